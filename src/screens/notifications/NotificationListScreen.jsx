import BellIcon from 'react-native-heroicons/outline/BellIcon';
import EnvelopeOpenIcon from 'react-native-heroicons/outline/EnvelopeOpenIcon';
import {useDispatch} from 'react-redux';

import IconButton from '../../components/buttons/IconButton';
import EmptyState from '../../components/feedback/EmptyState';
import NotificationPermissionBanner from '../../components/feedback/NotificationPermissionBanner';
import Screen from '../../components/layout/Screen';
import PagedList from '../../components/lists/PagedList';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useNotificationPermission} from '../../hooks/useNotificationPermission';
import {useUnreadNotificationCount} from '../../hooks/useUnreadNotificationCount';
import {
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
} from '../../services/api';
import {openNotification} from '../../services/notifications/openNotification';
import NotificationRow from './NotificationRow';

export default function NotificationListScreen({navigation}) {
  const dispatch = useDispatch();
  const notificationsQuery = useListNotificationsInfiniteQuery({});
  const hasUnread = useUnreadNotificationCount() > 0;
  const permission = useNotificationPermission();
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();
  const [markAllRead, isMarkingRead] = useAsyncAction(() => markAllNotificationsRead().unwrap());

  return (
    <Screen
      title="Notifications"
      headerRight={
        hasUnread && (
          <IconButton
            icon={EnvelopeOpenIcon}
            label="Mark all read"
            isBusy={isMarkingRead}
            onPress={markAllRead}
          />
        )
      }>
      <PagedList
        query={notificationsQuery}
        header={permission.isMissing && <NotificationPermissionBanner permission={permission} />}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() =>
              dispatch(openNotification({path: notification.path, notificationId: notification.id}))
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={BellIcon}
            title="No notifications yet"
            message="Updates about your events, your membership and the news appear here."
            action={{
              label: 'Notification settings',
              onPress: () => navigation.navigate('Settings'),
            }}
          />
        }
      />
    </Screen>
  );
}
