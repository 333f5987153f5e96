import {useNavigation} from '@react-navigation/native';
import ArrowDownTrayIcon from 'react-native-heroicons/outline/ArrowDownTrayIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';
import {useSelector} from 'react-redux';

import Chip from '../../../components/chips/Chip';
import ChipRow from '../../../components/chips/ChipRow';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {selectQueuedScans} from '../../../services/checkin/scanOutbox';
import {formatCount} from '../../../utils/text';

/** A chip for each way in which the device and the server differ. Nothing while they agree. */
export default function SyncStatus({eventId, list, hasDownloadFailed}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const queuedCount = useSelector(state => selectQueuedScans(state, eventId).length);

  const chips = [
    (!isOnline || hasDownloadFailed) && {
      icon: SignalSlashIcon,
      tone: 'warning',
      label: isOnline ? 'Poor connection' : 'Offline',
    },
    !list && {
      icon: ArrowDownTrayIcon,
      label: hasDownloadFailed ? 'No ticket list on this phone' : 'Loading the ticket list…',
    },
    queuedCount > 0 && {icon: ClockIcon, label: `${formatCount(queuedCount, 'scan')} waiting`},
    list?.conflictCount > 0 && {
      icon: ExclamationTriangleIcon,
      tone: 'danger',
      label: `Review ${formatCount(list.conflictCount, 'conflict')}`,
      onPress: () => navigation.navigate('CheckinConflicts', {eventId}),
    },
  ].filter(Boolean);

  return (
    chips.length > 0 && (
      <ChipRow isCentered>
        {chips.map(chip => (
          <Chip key={chip.label} tone="header" {...chip} />
        ))}
      </ChipRow>
    )
  );
}
