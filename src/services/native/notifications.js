import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

const UPDATES_CHANNEL = {id: 'updates', name: 'Messages and updates'};
const REMINDERS_CHANNEL = {id: 'reminders', name: 'Reminders'};
const HAS_PROMPTED_KEY = 'hasPromptedForNotifications';

// Separate from `storage`, which sign-out clears.
const deviceStorage = createAsyncStorage('lapel-device');

async function getPermission() {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first prompt too.
  const hasPrompted =
    Platform.OS === 'android'
      ? (await deviceStorage.getItem(HAS_PROMPTED_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return hasPrompted ? 'denied' : 'undetermined';
}

async function requestPermission() {
  await notifee.requestPermission();
  await deviceStorage.setItem(HAS_PROMPTED_KEY, 'true');
  return getPermission();
}

// notifee parses the title and the body as HTML on Android.
function escapeText(text) {
  return Platform.OS === 'android' ? text?.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

async function buildNotification({id, title, body, data}, channel) {
  const channelId = await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {channelId, smallIcon: 'ic_notification', pressAction: {id: 'default'}},
    ios: {sound: 'default'},
  };
}

async function displayNotification(notification) {
  if ((await getPermission()) === 'granted') {
    await notifee.displayNotification(await buildNotification(notification, UPDATES_CHANNEL));
  }
}

async function scheduleNotification({timestamp, ...notification}) {
  const {android} = await notifee.getNotificationSettings();
  const trigger = {type: TriggerType.TIMESTAMP, timestamp};
  // Without the exact-alarm permission, notifee uses WorkManager, which Doze can delay.
  if (android.alarm === AndroidNotificationSetting.ENABLED) {
    trigger.alarmManager = {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE};
  }
  await notifee.createTriggerNotification(
    await buildNotification(notification, REMINDERS_CHANNEL),
    trigger,
  );
}

/** Call this while the entry point loads: notifee requires its background handler by then. */
export function createNotifications() {
  const pressListeners = new Set();
  let undeliveredData = null;

  async function handleEvent({type, detail}) {
    // iOS can report the press that launched the app both here and in `getInitialNotification`.
    if (type !== EventType.PRESS || detail.initialNotification) {
      return;
    }
    const {data} = detail.notification;
    undeliveredData = pressListeners.size === 0 ? data : null;
    pressListeners.forEach(listener => listener(data));
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    getPermission,
    requestPermission,
    displayNotification,
    scheduleNotification,
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancelNotification: id => notifee.cancelNotification(id),
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    setBadgeCount: count => notifee.setBadgeCount(count),

    async getInitialData() {
      const initialPress = await notifee.getInitialNotification();
      const data = initialPress?.notification.data ?? undeliveredData;
      undeliveredData = null;
      return data;
    },

    subscribeToPress(listener) {
      pressListeners.add(listener);
      return () => {
        pressListeners.delete(listener);
      };
    },
  };
}
