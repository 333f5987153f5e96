import {act, screen, userEvent, waitFor} from '@testing-library/react-native';

import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {CARD, setNetworkResponses} from './networkFactories';

const environment = setUpTestEnvironment();
const OTHER_CARD_URL = 'https://lapel.example.org/cards/other-token';

beforeEach(() => setNetworkResponses(environment.server));

function waitForStoredResponse(endpointName) {
  return waitFor(async () =>
    expect(await environment.services.storage.getAllKeys()).toContainEqual(
      expect.stringContaining(endpointName),
    ),
  );
}

async function openScanner() {
  await renderApp(environment, {path: '/scan-card'});
  await screen.findByTestId('qr-scanner');
  await waitForStoredResponse('getCard');
  await waitForStoredResponse('getOrganization');
}

const scanCode = text => act(async () => environment.services.camera.emitScan(text));
const setIsOnline = isOnline => act(async () => environment.services.network.setIsOnline(isOnline));
const getScanBodies = () =>
  environment.server.getRequests('POST /connections').map(request => request.body);

test.each([
  [CARD.url, 'That’s your own card'],
  ['7KQ2M9XD4TVB', 'That’s an event ticket'],
  ['https://lapel.example.org/memberships/token', 'That’s a membership card'],
  ['https://other.example.org/cards/token', 'That isn’t a Lapel card'],
])('scanning %s shows "%s"', async (text, expectedTitle) => {
  await openScanner();

  await scanCode(text);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a code that stays in the frame is submitted once', async () => {
  environment.server.setError('POST /connections', 404);
  await openScanner();

  await scanCode(OTHER_CARD_URL);
  await scanCode(OTHER_CARD_URL);

  await screen.findByText('This card isn’t available');
  expect(getScanBodies()).toHaveLength(1);
});

test('an offline scan is sent with its scan time on reconnection', async () => {
  await openScanner();
  await setIsOnline(false);
  await scanCode(OTHER_CARD_URL);
  const reconnectionTime = Date.now();

  await setIsOnline(true);

  await waitFor(() => expect(getScanBodies()).toHaveLength(1));
  expect(Date.parse(getScanBodies()[0].scannedAt)).toBeLessThanOrEqual(reconnectionTime);
});

test('a scan is queued when the server fails', async () => {
  environment.server.setError('POST /connections', 503);
  await openScanner();

  await scanCode(OTHER_CARD_URL);

  expect(await screen.findByText('Card saved')).toBeOnTheScreen();
});

test('a denied camera leads to sharing the card by link', async () => {
  environment.services.camera.setPermission('denied');
  await renderApp(environment, {path: '/scan-card'});

  await userEvent.press(await screen.findByText('Share my card by link instead'));
  await userEvent.press(await screen.findByText('Share'));

  expect(environment.services.share.shareLink).toHaveBeenCalledWith(
    expect.objectContaining({url: CARD.url}),
  );
});

test('the card shows from the cache without having been opened before', async () => {
  await renderApp(environment);
  await waitForStoredResponse('getCard');
  await screen.unmountAsync();
  environment.server.setUnresponsive('GET /me/card');

  await renderApp(environment, {path: '/me/card'});

  expect(await screen.findByLabelText('Business card QR code')).toBeOnTheScreen();
});

test('Copy link copies the new link after a reset', async () => {
  environment.server.setResponse('POST /me/card/reset', {
    cardToken: 'other-token',
    url: OTHER_CARD_URL,
  });
  await renderApp(environment, {path: '/me/card'});
  await userEvent.press(await screen.findByText('Reset link'));
  environment.server.setUnresponsive('GET /me/card');

  await userEvent.press(screen.getByText('Reset'));
  await screen.findAllByText('Your card has a new link');
  await userEvent.press(await screen.findByText('Copy link'));

  expect(environment.services.clipboard.copyText).toHaveBeenCalledWith(OTHER_CARD_URL);
});
