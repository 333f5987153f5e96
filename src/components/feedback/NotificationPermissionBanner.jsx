import BellSlashIcon from 'react-native-heroicons/outline/BellSlashIcon';

import {useServices} from '../../services/ServicesContext';
import Banner from './Banner';

/** `permission` is a result of `useNotificationPermission` whose `isMissing` is set. */
export default function NotificationPermissionBanner({permission: {status, requestPermission}}) {
  const {linking} = useServices();
  const action =
    status === 'denied'
      ? {label: 'Open Settings', onPress: () => linking.openSettings()}
      : {label: 'Turn on alerts', onPress: requestPermission};

  return (
    <Banner
      tone="warning"
      icon={BellSlashIcon}
      title="Alerts are off on this phone."
      message="Emails and in-app badges still work."
      action={action}
    />
  );
}
