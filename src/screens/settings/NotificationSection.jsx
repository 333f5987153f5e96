import BellSlashIcon from 'react-native-heroicons/outline/BellSlashIcon';

import Banner from '../../components/Banner';
import RowGroup from '../../components/RowGroup';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {useUpdateNotificationPreferenceMutation} from '../../services/api';
import {useServices} from '../../services/ServicesContext';

const CATEGORY_ROWS = [
  {category: 'messages', title: 'Messages', subtitle: 'Alerts, and an email if they stay unread'},
  {category: 'events', title: 'Events', subtitle: 'Reminders and updates for your tickets'},
  {category: 'news', title: 'News', subtitle: 'Announcements and newsletters'},
  {category: 'membership', title: 'Membership', subtitle: 'Renewal reminders'},
];

export default function NotificationSection() {
  return (
    <Section title="Notifications">
      <PermissionBanner />
      <RowGroup>
        {CATEGORY_ROWS.map(row => (
          <CategorySwitch key={row.category} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}

function PermissionBanner() {
  const {linking} = useServices();
  const {status, requestPermission} = useNotificationPermission();
  const actionsByStatus = {
    undetermined: {label: 'Turn on alerts', onPress: requestPermission},
    denied: {label: 'Open Settings', onPress: () => linking.openSettings()},
  };
  const action = actionsByStatus[status];

  return action ? (
    <Banner
      tone="warning"
      icon={BellSlashIcon}
      title="Alerts are off on this phone."
      message="Emails and in-app badges still work."
      action={action}
    />
  ) : null;
}

function CategorySwitch({category, ...rowProps}) {
  const {mutedCategories} = useCurrentUser();
  const [updatePreference, {originalArgs}] = useUpdateNotificationPreferenceMutation();
  const [savePreference, isSaving] = useAsyncAction(isEnabled =>
    updatePreference({category, notificationPreference: {isEnabled}}).unwrap(),
  );
  const pendingValue = isSaving ? originalArgs?.notificationPreference.isEnabled : undefined;

  return (
    <SwitchRow
      value={pendingValue ?? !mutedCategories.includes(category)}
      onChange={savePreference}
      {...rowProps}
    />
  );
}
