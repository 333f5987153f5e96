import {createEmitter} from '../../createEmitter';
import {deviceLog} from '../deviceLog';
import {getPermission, readSetting, requestPermission, writeSetting} from '../deviceSettings';

const SCHEDULE_SETTING = 'scheduledNotifications';

const presses = createEmitter();

export const pressNotification = presses.emit;

export function getScheduledNotifications() {
  return readSetting(SCHEDULE_SETTING, []);
}

function getScheduleWithout(id) {
  return getScheduledNotifications().filter(notification => notification.id !== id);
}

export const notifications = {
  getPermission: async () => getPermission('notifications'),
  requestPermission: async () => requestPermission('notifications'),
  getScheduledIds: async () => getScheduledNotifications().map(({id}) => id),
  cancelNotification: async id => writeSetting(SCHEDULE_SETTING, getScheduleWithout(id)),
  cancelAllNotifications: async () => writeSetting(SCHEDULE_SETTING, []),
  subscribeToPress: presses.subscribe,

  async displayNotification(notification) {
    if (getPermission('notifications') === 'granted') {
      deviceLog.displayedNotifications.push(notification);
    }
  },

  async scheduleNotification(notification) {
    writeSetting(SCHEDULE_SETTING, [...getScheduleWithout(notification.id), notification]);
  },

  async setBadgeCount(count) {
    deviceLog.badgeCount = count;
  },

  async getInitialData() {
    const path = new URLSearchParams(window.location.search).get('notification');
    return path ? {path} : null;
  },
};
