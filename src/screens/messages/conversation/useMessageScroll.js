import {useCallback, useEffect, useRef, useState} from 'react';

/** Scrolls once to the first unread row, and to the end whenever the user sends a message. */
export function useMessageScroll(rows) {
  const listRef = useRef(null);
  const hasShownUnreadRef = useRef(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const scrollToEnd = useCallback(() => listRef.current?.scrollToEnd({animated: false}), []);

  const firstUnreadIndex = rows.findIndex(row => row.isFirstUnread);
  useEffect(() => {
    if (isLoaded && firstUnreadIndex >= 0 && !hasShownUnreadRef.current) {
      hasShownUnreadRef.current = true;
      listRef.current.scrollToIndex({index: firstUnreadIndex, viewPosition: 0.2, animated: false});
    }
  }, [firstUnreadIndex, isLoaded]);

  const pendingCount = rows.filter(row => row.message.outboxStatus).length;
  const previousPendingCountRef = useRef(pendingCount);
  useEffect(() => {
    if (pendingCount > previousPendingCountRef.current) {
      scrollToEnd();
    }
    previousPendingCountRef.current = pendingCount;
  }, [pendingCount, scrollToEnd]);

  const onLoad = useCallback(() => setIsLoaded(true), []);
  const onScroll = useCallback(({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) => {
    const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsFarFromEnd(distanceFromEnd > layoutMeasurement.height / 2);
  }, []);

  return {listProps: {ref: listRef, onLoad, onScroll}, isFarFromEnd, scrollToEnd};
}
