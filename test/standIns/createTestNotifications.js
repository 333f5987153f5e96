import {createEmitter} from '../../dev/createEmitter';
import {createTestPermission} from './createTestPermission';

export function createTestNotifications() {
  const scheduledById = new Map();
  const presses = createEmitter();

  return {
    ...createTestPermission(),
    displayNotification: async () => {},
    getScheduledIds: async () => [...scheduledById.keys()],
    getScheduledNotifications: () => [...scheduledById.values()],
    cancelAllNotifications: async () => scheduledById.clear(),
    setBadgeCount: async () => {},
    getInitialData: async () => null,
    subscribeToPress: presses.subscribe,
    emitPress: presses.emit,

    async scheduleNotification(notification) {
      scheduledById.set(notification.id, notification);
    },

    async cancelNotification(id) {
      scheduledById.delete(id);
    },
  };
}
