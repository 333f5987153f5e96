import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import {useSelector} from 'react-redux';

import Banner from '../../../components/feedback/Banner';
import {selectQueuedScanCount} from '../../../store/connectionOutbox';
import {formatCount} from '../../../utils/text';

export default function QueuedScansBanner() {
  const scanCount = useSelector(selectQueuedScanCount);

  return (
    scanCount > 0 && (
      <Banner
        icon={ClockIcon}
        message={`${formatCount(scanCount, 'scanned card')} will be added when you’re back online.`}
      />
    )
  );
}
