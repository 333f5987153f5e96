import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import Banner from './Banner';
import FontScaleLimit from './FontScaleLimit';

export default function OfflineBanner({message = 'Showing what was last saved', style}) {
  return (
    <FontScaleLimit>
      <Banner
        tone="warning"
        icon={SignalSlashIcon}
        title="Offline"
        message={`· ${message}`}
        style={style}
      />
    </FontScaleLimit>
  );
}
