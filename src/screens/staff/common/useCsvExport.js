import {useDispatch} from 'react-redux';

import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {shareServerFile} from '../../../services/api/transfers';

/** Returns `[exportFile, isExporting]`. `exportFile` opens the share sheet with the file at `url`. */
export function useCsvExport(url) {
  const dispatch = useDispatch();
  const fileName = url.split('/').at(-1);

  return useAsyncAction(() => dispatch(shareServerFile({url, fileName, mimeType: 'text/csv'})));
}
