import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useIsOnline} from '../../hooks/useIsOnline';
import {selectLocalTicketList} from '../../services/checkin/scanOutbox';
import {synchronizeTicketList} from '../../services/checkin/ticketListSync';
import {SECOND_MS} from '../../utils/dates';

const POLL_INTERVAL_MS = 5 * SECOND_MS;

/** Keeps the event's ticket list current while the screen is visible. `list` is null at first. */
export function useTicketList(eventId) {
  const dispatch = useDispatch();
  const list = useSelector(state => selectLocalTicketList(state, eventId));
  const [error, setError] = useState(null);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  const refreshList = useCallback(
    () => dispatch(synchronizeTicketList(eventId)).then(() => setError(null), setError),
    [dispatch, eventId],
  );

  // `isOnline` is a dependency so that a reconnection polls at once.
  useEffect(() => {
    let isPolling = isFocused && isAppActive;
    let timer;

    async function pollList() {
      await refreshList();
      if (isPolling) {
        timer = setTimeout(pollList, POLL_INTERVAL_MS);
      }
    }

    if (isPolling) {
      pollList();
    }
    return () => {
      isPolling = false;
      clearTimeout(timer);
    };
  }, [isAppActive, isFocused, isOnline, refreshList]);

  return {list, error, refreshList};
}
