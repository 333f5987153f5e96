import {useCallback, useState} from 'react';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import TrashIcon from 'react-native-heroicons/outline/TrashIcon';
import {useDispatch, useSelector} from 'react-redux';

import IconButton from '../../../components/buttons/IconButton';
import ProgressBar from '../../../components/feedback/ProgressBar';
import ListRow from '../../../components/lists/ListRow';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useThunkResult} from '../../../hooks/useThunkResult';
import {selectDownloadProgress} from '../../../store/eventDownloadSlice';
import {formatFileSize, joinWithDot} from '../../../utils/text';
import {
  deleteEventFiles,
  downloadEvent,
  estimateDownloadSize,
  readDownloadStatus,
} from './eventDownload';

function describeContent(agenda, sizeBytes) {
  return agenda.presentations.length > 0
    ? joinWithDot('Agenda and slides', formatFileSize(sizeBytes))
    : 'Agenda and speakers';
}

function getRowProps(agenda, status, startDownload) {
  if (!status?.isDownloaded) {
    const subtitle = describeContent(agenda, estimateDownloadSize(agenda));
    return {
      icon: ArrowDownTrayIcon,
      title: 'Download for offline',
      subtitle,
      onPress: startDownload,
    };
  }
  if (status.isOutdated) {
    const subtitle = 'New files were added';
    return {icon: ArrowPathIcon, title: 'Update download', subtitle, onPress: startDownload};
  }
  const subtitle = describeContent(agenda, status.sizeBytes);
  return {icon: CheckIcon, tone: 'success', title: 'Available offline', subtitle};
}

function DownloadStatusRow({agenda}) {
  const dispatch = useDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const createThunk = useCallback(() => readDownloadStatus(agenda), [agenda]);
  const {data: status, reload} = useThunkResult(createThunk);

  const [startDownload] = useAsyncAction(() => dispatch(downloadEvent(agenda)));
  const [removeDownload, isRemoving] = useAsyncAction(async () => {
    await dispatch(deleteEventFiles(agenda.event.id));
    setIsConfirming(false);
    reload();
  });

  return (
    <>
      <ListRow
        {...getRowProps(agenda, status, startDownload)}
        accessory={
          status?.isDownloaded && (
            <IconButton
              icon={TrashIcon}
              label="Remove download"
              variant="plain"
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Remove this download?"
        message="You’ll need a connection to open this event’s slides again."
        confirmLabel="Remove"
        isDestructive
        isBusy={isRemoving}
        onConfirm={removeDownload}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export default function OfflineDownloadRow({agenda}) {
  const progress = useSelector(state => selectDownloadProgress(state, agenda.event.id));

  if (progress === undefined) {
    return <DownloadStatusRow agenda={agenda} />;
  }
  return (
    <ListRow
      icon={ArrowDownTrayIcon}
      hasIconCircle
      title="Downloading…"
      value={`${Math.floor(progress * 100)}%`}>
      <ProgressBar label="Downloading" progress={progress} />
    </ListRow>
  );
}
