import NotificationListScreen from './NotificationListScreen';

export const notificationsRoutes = {
  NotificationList: {component: NotificationListScreen, path: 'notifications'},
};
