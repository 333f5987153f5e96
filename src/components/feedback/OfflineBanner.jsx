import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import FontScaleLimit from '../text/FontScaleLimit';
import Banner from './Banner';

export default function OfflineBanner({message = 'Showing saved content', style}) {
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
