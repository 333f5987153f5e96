import ArrowUpOnSquareIcon from 'react-native-heroicons/outline/ArrowUpOnSquareIcon';

import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useServices} from '../../services/ServicesContext';
import IconButton from './IconButton';

/** A header button that shares the server's public page at `path`. */
export default function ShareButton({title, path}) {
  const {serverUrl, share} = useServices();
  const [sharePage] = useAsyncAction(() =>
    share.shareLink({title, message: title, url: serverUrl + path}),
  );

  return <IconButton icon={ArrowUpOnSquareIcon} label="Share" onPress={sharePage} />;
}
