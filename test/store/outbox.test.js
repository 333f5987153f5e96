import {deviceConnectivityChanged} from '../../src/store/connectivitySlice';
import {createStore} from '../../src/store/createStore';
import {entryQueued, selectOutboxEntries} from '../../src/store/outboxSlice';
import {endSession, startSession} from '../../src/store/sessionThunks';
import {OFFLINE_ERROR, TIMEOUT_ERROR} from '../../src/utils/errors';
import {createTestServices} from '../standIns/createTestServices';
import {createAccount} from '../support/factories';

const REFUSAL = {status: 422, code: 'invalid_input', message: 'Refused.'};

let services;
let sendText;
let reportRefusal;

async function createSignedInStore({isOnline = true, user = createAccount()} = {}) {
  const sendEntries =
    ([entry]) =>
    () =>
      sendText(entry.payload.text);
  const store = createStore(services, {
    message: {sendEntries, maxAttempts: 3},
    note: {sendEntries, reportRefusal: (entries, error) => () => reportRefusal(error)},
  });
  store.dispatch(deviceConnectivityChanged(isOnline));
  await store.dispatch(startSession({token: 'token', user}));
  return store;
}

function advanceFiveMinutes() {
  return jest.advanceTimersByTimeAsync(300_000);
}

async function queueTexts(store, type, ...texts) {
  texts.forEach(text => store.dispatch(entryQueued({type, payload: {text}})));
  await advanceFiveMinutes();
}

function getSentTexts() {
  return sendText.mock.calls.flat();
}

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  sendText = jest.fn(async () => {});
  reportRefusal = jest.fn();
});

afterEach(() => jest.clearAllTimers());

test('entries queued offline are sent in order after reconnection', async () => {
  const store = await createSignedInStore({isOnline: false});
  await queueTexts(store, 'message', 'first', 'second');

  store.dispatch(deviceConnectivityChanged(true));
  await advanceFiveMinutes();

  expect(getSentTexts()).toEqual(['first', 'second']);
});

test('queued entries survive a restart', async () => {
  await queueTexts(await createSignedInStore({isOnline: false}), 'message', 'first', 'second');

  await createSignedInStore();
  await advanceFiveMinutes();

  expect(getSentTexts()).toEqual(['first', 'second']);
});

test('a sent entry is not sent again after a restart', async () => {
  await queueTexts(await createSignedInStore(), 'message', 'first');

  await createSignedInStore();
  await advanceFiveMinutes();

  expect(getSentTexts()).toEqual(['first']);
});

test('an entry fails after maxAttempts and unblocks its queue', async () => {
  sendText.mockImplementation(text => (text === 'first' ? Promise.reject(TIMEOUT_ERROR) : null));

  await queueTexts(await createSignedInStore(), 'message', 'first', 'second');

  expect(getSentTexts()).toEqual(['first', 'first', 'first', 'second']);
});

test('attempts without a connection do not count', async () => {
  sendText.mockRejectedValue(OFFLINE_ERROR);
  const store = await createSignedInStore();

  await queueTexts(store, 'message', 'first');

  expect(selectOutboxEntries(store.getState())).toMatchObject([
    {status: 'queued', attemptCount: 0},
  ]);
});

test('an entry without maxAttempts stays queued after many timeouts', async () => {
  sendText.mockRejectedValue(TIMEOUT_ERROR);
  const store = await createSignedInStore();

  await queueTexts(store, 'note', 'first');

  expect(selectOutboxEntries(store.getState())).toMatchObject([{status: 'queued'}]);
});

test('a refusal is reported once', async () => {
  sendText.mockRejectedValue(REFUSAL);

  await queueTexts(await createSignedInStore(), 'note', 'first');

  expect(reportRefusal.mock.calls).toEqual([[REFUSAL]]);
});

test('a stalled queue does not delay another queue', async () => {
  sendText.mockReturnValueOnce(new Promise(() => {}));
  const store = await createSignedInStore();
  await queueTexts(store, 'message', 'stalled');

  await queueTexts(store, 'note', 'independent');

  expect(getSentTexts()).toEqual(['stalled', 'independent']);
});

test.each([
  ['a 401 keeps the outbox for the same user', true, 'user-1', ['first']],
  ['another user does not inherit a kept outbox', true, 'user-2', []],
  ['sign-out deletes the outbox', false, 'user-1', []],
])('%s', async (title, keepsOutbox, nextUserId, expectedTexts) => {
  const store = await createSignedInStore({isOnline: false});
  await queueTexts(store, 'message', 'first');

  await store.dispatch(endSession({keepsOutbox}));
  await createSignedInStore({user: createAccount({id: nextUserId})});
  await advanceFiveMinutes();

  expect(getSentTexts()).toEqual(expectedTexts);
});
