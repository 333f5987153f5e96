import NotificationPermissionBanner from '../../components/feedback/NotificationPermissionBanner';
import SwitchRow from '../../components/inputs/SwitchRow';
import Section from '../../components/layout/Section';
import RowGroup from '../../components/lists/RowGroup';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {useUpdateNotificationPreferenceMutation} from '../../services/api';

const CATEGORY_ROWS = [
  {category: 'messages', title: 'Messages', subtitle: 'Alerts, and an email if they stay unread'},
  {category: 'events', title: 'Events', subtitle: 'Reminders and updates for your tickets'},
  {category: 'news', title: 'News', subtitle: 'Newsletters and notices'},
  {category: 'membership', title: 'Membership', subtitle: 'Renewal reminders'},
];

export default function NotificationSection() {
  const permission = useNotificationPermission();

  return (
    <Section title="Notifications">
      {permission.isMissing && <NotificationPermissionBanner permission={permission} />}
      <RowGroup>
        {CATEGORY_ROWS.map(row => (
          <CategorySwitch key={row.category} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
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
