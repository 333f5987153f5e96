import {createEmitter} from './createEmitter';

const CANNED_NOTIFICATIONS = [
  {
    id: 'canned-announcement',
    title: 'New announcement',
    body: 'Nominations for the board are now open.',
    data: {path: '/notifications'},
  },
  {
    id: 'canned-renewal',
    title: 'Time to renew',
    body: 'Your membership expires in 30 days.',
    data: {path: '/membership'},
  },
];

/** Returns a PushService whose `emitMessage` delivers its argument, or else a canned notification. */
export function createFakePushService() {
  const messages = createEmitter();
  let cannedCount = 0;

  function getNextCannedNotification() {
    return CANNED_NOTIFICATIONS[cannedCount++ % CANNED_NOTIFICATIONS.length];
  }

  return {
    getToken: async () => 'fake-device-token',
    register: async () => {},
    onMessage: messages.subscribe,
    emitMessage: (notification = getNextCannedNotification()) => messages.emit(notification),
  };
}
