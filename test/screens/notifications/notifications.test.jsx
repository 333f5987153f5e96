import {screen, waitFor} from '@testing-library/react-native';

import {startChatServer} from '../../standIns/startChatServer';
import {createConversation} from '../../support/chatFactories';
import {createPage, createPost} from '../../support/factories';
import {pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {waitForRequestBody} from '../../support/waitForRequestBody';

const environment = setUpTestEnvironment();
const post = createPost();
const notification = {
  id: 'notification-1',
  category: 'news',
  title: 'New announcement',
  body: 'Read it now.',
  path: `/posts/${post.id}/view`,
  isRead: false,
  createdAt: '2026-03-09T14:00:00Z',
};
const READ_ROUTE = `POST /notifications/${notification.id}/read`;

function findUnreadBell() {
  return screen.findByRole('button', {name: 'Notifications, 1 unread'});
}

beforeEach(() => {
  environment.server.setResponse('GET /notifications', createPage([notification]));
  environment.server.setResponse('GET /notifications/unread', {unreadCount: 1});
  environment.server.setResponse(`GET /posts/${post.id}`, post);
});

test('a press that launches the app marks its notification as read', async () => {
  const data = {path: notification.path, notificationId: notification.id};
  environment.services.notifications.getInitialData.mockResolvedValue(data);

  await renderApp(environment);

  await waitFor(() => expect(environment.server.getRequests(READ_ROUTE)).toHaveLength(1));
});

test('a row opens its screen even if marking it as read fails', async () => {
  environment.server.setError(READ_ROUTE, 500);
  await renderApp(environment, {path: '/notifications'});

  await pressControl(/^Unread, New announcement/);

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test('the device token is registered at sign-in', async () => {
  await renderApp(environment);

  expect(await waitForRequestBody(environment.server, 'POST /devices')).toEqual({
    token: 'fake-device-token',
    platform: 'ios',
  });
});

test('the bell counts when the push service fails', async () => {
  environment.services.pushService.getToken.mockRejectedValue(new Error('Provider unavailable'));

  await renderApp(environment);

  expect(await findUnreadBell()).toBeOnTheScreen();
});

test('no device is registered without a push service', async () => {
  environment.services.pushService = null;

  await renderApp(environment);

  await findUnreadBell();
  expect(environment.server.getRequests('POST /devices')).toEqual([]);
});

test('launching does not request the permission', async () => {
  await renderApp(environment);

  await findUnreadBell();
  expect(environment.services.notifications.requestPermission).not.toHaveBeenCalled();
});

test('the app icon counts unread messages and notifications', async () => {
  startChatServer(environment.server, [createConversation()]).addMessage();

  await renderApp(environment);

  const {setBadgeCount} = environment.services.notifications;
  await waitFor(() => expect(setBadgeCount).toHaveBeenLastCalledWith(2));
});

test('with the permission denied, the inbox links to the system settings', async () => {
  environment.services.notifications.setPermission('denied');
  await renderApp(environment, {path: '/notifications'});

  await pressControl('Open Settings');

  expect(environment.services.linking.openSettings).toHaveBeenCalled();
});
