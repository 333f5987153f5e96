import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import {useDispatch} from 'react-redux';

import ListRow from '../../components/lists/ListRow';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {shareServerFile} from '../../services/api/transfers';

const DATA_ARCHIVE = {url: '/me/data.zip', fileName: 'lapel-data.zip', mimeType: 'application/zip'};

export default function DownloadDataRow() {
  const dispatch = useDispatch();
  const [downloadData, isDownloading] = useAsyncAction(async () => {
    try {
      await dispatch(shareServerFile(DATA_ARCHIVE));
    } catch (error) {
      // A failed download has a status, but not the server's message.
      throw error.status === 403 ? {...error, message: 'Verify your email address first.'} : error;
    }
  });

  return (
    <ListRow
      icon={ArrowDownTrayIcon}
      hasIconCircle={false}
      title={isDownloading ? 'Preparing your data…' : 'Download my data'}
      subtitle="Profile, contacts, messages and more"
      chevron={false}
      disabled={isDownloading}
      onPress={downloadData}
    />
  );
}
