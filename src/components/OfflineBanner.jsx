import SignalSlashIcon from 'react-native-heroicons/outline/SignalSlashIcon';

import Banner from './Banner';

export default function OfflineBanner({message = 'Showing what was last saved', style}) {
  return (
    <Banner
      tone="warning"
      icon={SignalSlashIcon}
      title="Offline"
      message={`· ${message}`}
      style={style}
    />
  );
}
