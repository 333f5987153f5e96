import {useCallback, useEffect, useRef, useState} from 'react';

// This many rows are in view at the end of the list.
const VISIBLE_ROW_COUNT = 2;
// Within this fraction of its height from the end, the list follows new messages.
const END_THRESHOLD = 0.2;
const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

function getInitialScrollIndex(rows) {
  const index = rows.slice(0, -VISIBLE_ROW_COUNT).findIndex(row => row.isFirstUnread);
  return index >= 0 ? index : undefined;
}

/** Starts at the first unread row, and scrolls to the end whenever the user sends a message. */
export function useMessageScroll(rows, isUnreadRangeKnown) {
  const listRef = useRef(null);
  const [startPosition, setStartPosition] = useState(null);
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);
  const scrollToEnd = useCallback(() => listRef.current?.scrollToEnd({animated: false}), []);

  if (isUnreadRangeKnown && !startPosition) {
    setStartPosition({initialScrollIndex: getInitialScrollIndex(rows)});
  }

  const pendingCount = rows.filter(row => row.message.outboxStatus).length;
  const previousPendingCountRef = useRef(pendingCount);
  useEffect(() => {
    if (pendingCount > previousPendingCountRef.current) {
      scrollToEnd();
    }
    previousPendingCountRef.current = pendingCount;
  }, [pendingCount, scrollToEnd]);

  const onScroll = useCallback(({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) => {
    const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    setIsFarFromEnd(distanceFromEnd > layoutMeasurement.height * END_THRESHOLD);
  }, []);

  const listProps = {
    ref: listRef,
    onScroll,
    maintainVisibleContentPosition: CONTENT_POSITION,
    ...startPosition,
  };
  return {listProps, isFarFromEnd, scrollToEnd};
}
