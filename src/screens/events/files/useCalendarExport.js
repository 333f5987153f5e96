import {useDispatch} from 'react-redux';

import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {shareServerFile} from '../../../services/api/transfers';

/** Returns `[exportCalendar, isExporting]`, which shares the event's iCalendar file `fileName`. */
export function useCalendarExport(eventId, fileName) {
  const dispatch = useDispatch();
  const url = `/events/${eventId}/${fileName}`;

  return useAsyncAction(() =>
    dispatch(shareServerFile({url, fileName, mimeType: 'text/calendar'})),
  );
}
