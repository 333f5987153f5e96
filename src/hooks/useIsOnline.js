import {useSelector} from 'react-redux';

import {selectIsOnline} from '../store/connectivitySlice';

export function useIsOnline() {
  return useSelector(selectIsOnline);
}
