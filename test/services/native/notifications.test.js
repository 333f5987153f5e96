import './mockNativeLibraries';

import notifee, {AuthorizationStatus, EventType} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {NativeModules, Platform} from 'react-native';

import {createNotifications} from '../../../src/services/native/notifications';

const {NotifeeApiModule} = NativeModules;
const NOTIFICATION = {
  id: 'event-1',
  title: 'Summit',
  body: 'Starts soon',
  data: {path: '/events/1'},
};
const PRESS_EVENT = {type: EventType.PRESS, detail: {notification: NOTIFICATION}};

jest.spyOn(notifee, 'onForegroundEvent');
jest.spyOn(notifee, 'onBackgroundEvent');

function mockAuthorizationStatus(authorizationStatus) {
  NotifeeApiModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: {alarm: 1},
  });
}

function emitEvent(handlerName, event) {
  return notifee[handlerName].mock.lastCall[0](event);
}

function subscribeToPress() {
  const listener = jest.fn();
  createNotifications().subscribeToPress(listener);
  return listener;
}

afterEach(() => createAsyncStorage('lapel-device').clear());

test('the permission is undetermined before the first prompt', async () => {
  mockAuthorizationStatus(
    Platform.select({ios: AuthorizationStatus.NOT_DETERMINED, android: AuthorizationStatus.DENIED}),
  );

  expect(await createNotifications().getPermission()).toBe('undetermined');
});

test.each([
  ['granted', AuthorizationStatus.AUTHORIZED],
  ['denied', AuthorizationStatus.DENIED],
])('requestPermission reports %s', async (expectedStatus, authorizationStatus) => {
  mockAuthorizationStatus(authorizationStatus);

  expect(await createNotifications().requestPermission()).toBe(expectedStatus);
});

test('displayNotification passes the notification to the system', async () => {
  mockAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

  await createNotifications().displayNotification(NOTIFICATION);

  expect(NotifeeApiModule.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining(NOTIFICATION),
  );
});

test('displayNotification escapes HTML only where the system parses it', async () => {
  const text = 'Q&A with <ana@example.org>';
  const expectedText = Platform.select({ios: text, android: 'Q&amp;A with &lt;ana@example.org>'});
  mockAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

  await createNotifications().displayNotification({...NOTIFICATION, title: text, body: text});

  expect(NotifeeApiModule.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({title: expectedText, body: expectedText}),
  );
});

test('displayNotification shows nothing without the permission', async () => {
  mockAuthorizationStatus(AuthorizationStatus.DENIED);

  await createNotifications().displayNotification(NOTIFICATION);

  expect(NotifeeApiModule.displayNotification).not.toHaveBeenCalled();
});

test('scheduleNotification creates a timestamp trigger', async () => {
  const timestamp = Date.now() + 60000;
  mockAuthorizationStatus(AuthorizationStatus.AUTHORIZED);

  await createNotifications().scheduleNotification({...NOTIFICATION, timestamp});

  expect(NotifeeApiModule.createTriggerNotification.mock.lastCall).toMatchObject([
    NOTIFICATION,
    {timestamp},
  ]);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'a press from %s reaches the listener',
  async handlerName => {
    const listener = subscribeToPress();

    await emitEvent(handlerName, PRESS_EVENT);

    expect(listener).toHaveBeenCalledWith(NOTIFICATION.data);
  },
);

test('a dismissal does not reach the listener', async () => {
  const listener = subscribeToPress();

  await emitEvent('onForegroundEvent', {...PRESS_EVENT, type: EventType.DISMISSED});

  expect(listener).not.toHaveBeenCalled();
});

test('getInitialData returns the press that launched the app', async () => {
  NotifeeApiModule.getInitialNotification.mockResolvedValueOnce({notification: NOTIFICATION});

  expect(await createNotifications().getInitialData()).toEqual(NOTIFICATION.data);
});

test('getInitialData returns a press that arrived before any listener', async () => {
  const notifications = createNotifications();

  await emitEvent('onForegroundEvent', PRESS_EVENT);

  expect(await notifications.getInitialData()).toEqual(NOTIFICATION.data);
});
