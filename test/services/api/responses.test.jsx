import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {createPost} from '../../support/factories';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';

const environment = setUpTestEnvironment();
const post = createPost();
const POST_ROUTE = `GET /posts/${post.id}`;
const FAKE_TIMER_OPTIONS = {
  advanceTimers: true,
  doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
};

function openPost() {
  return renderApp(environment, {path: `/posts/${post.id}/view`});
}

async function cachePostAndQuit() {
  environment.server.setResponse(POST_ROUTE, post);
  await openPost();
  await screen.findByText(post.body);
  await screen.unmountAsync();
}

/** Resolves once `route` is requested. The request gets no response. */
function holdRequests(route) {
  return new Promise(resolve => {
    environment.server.setHandler(route, () => new Promise(() => resolve()));
  });
}

async function expireRequest(requestReceived) {
  await act(() => requestReceived);
  await act(() => jest.advanceTimersByTimeAsync(15_000));
}

afterEach(() => jest.useRealTimers());

test('a request times out after 15 seconds', async () => {
  jest.useFakeTimers(FAKE_TIMER_OPTIONS);
  const postRequested = holdRequests(POST_ROUTE);
  await openPost();
  await screen.findByLabelText('Loading');

  await expireRequest(postRequested);

  expect(await screen.findByText('This is taking too long. Try again.')).toBeOnTheScreen();
});

test('a network error after 15 seconds counts as a timeout', async () => {
  jest.useFakeTimers(FAKE_TIMER_OPTIONS);
  environment.server.setHandler(POST_ROUTE, () => {
    jest.setSystemTime(Date.now() + 15_000);
    environment.server.httpServer.closeAllConnections();
  });

  await openPost();

  expect(await screen.findByText('This is taking too long. Try again.')).toBeOnTheScreen();
});

test('Retry loads the content after a server error', async () => {
  environment.server.setError(POST_ROUTE, 503);
  await openPost();
  const retryButton = await screen.findByRole('button', {name: 'Retry'});
  environment.server.setResponse(POST_ROUTE, post);

  await userEvent.press(retryButton);

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test('a 403 shows "Not allowed"', async () => {
  environment.server.setError(POST_ROUTE, 403);

  await openPost();

  expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
});

test('a 401 deletes the token', async () => {
  environment.server.setError(POST_ROUTE, 401);

  await openPost();

  await waitFor(() => expect(environment.services.keychain.deleteToken).toHaveBeenCalled());
});

test('an unreachable server shows cached content under the Offline banner', async () => {
  await cachePostAndQuit();
  environment.server.stopServer();

  await openPost();

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('a server that answers no request in time counts as unreachable', async () => {
  jest.useFakeTimers(FAKE_TIMER_OPTIONS);
  const postRequested = holdRequests(POST_ROUTE);
  const healthRequested = holdRequests('GET /health');
  await openPost();
  await screen.findByLabelText('Loading');

  await expireRequest(postRequested);
  await expireRequest(healthRequested);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('a proxy error page counts as an unreachable server', async () => {
  await cachePostAndQuit();
  environment.server.httpServer.removeAllListeners('request');
  environment.server.httpServer.on('request', (request, response) =>
    response.writeHead(502).end('<h1>Bad Gateway</h1>'),
  );

  await openPost();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
});

test('a hanging request does not delay cached content', async () => {
  await cachePostAndQuit();
  environment.server.setUnresponsive(POST_ROUTE);

  await openPost();

  expect(await screen.findByText(post.body)).toBeOnTheScreen();
});

test('cached content is revalidated', async () => {
  await cachePostAndQuit();
  environment.server.setResponse(POST_ROUTE, {...post, body: 'Voting was extended.'});

  await openPost();

  expect(await screen.findByText('Voting was extended.')).toBeOnTheScreen();
});

test('cached content is withdrawn after a 404', async () => {
  await cachePostAndQuit();
  environment.server.setError(POST_ROUTE, 404);

  await openPost();

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
