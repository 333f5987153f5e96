import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';

import {createAccount, createPage} from '../../support/factories';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {createConnection, createContact, setNetworkResponses} from './networkFactories';

const environment = setUpTestEnvironment();

beforeEach(() => {
  setNetworkResponses(environment.server, {tags: ['mentor'], followUpAt: new Date().toISOString()});
  environment.server.setResponse('GET /directory', createPage([]));
});

async function openNetworkTab(options) {
  await renderApp(environment, options);
  await userEvent.press(await screen.findByRole('tab', {name: 'Network'}));
}

const getLastParams = route => environment.server.getRequests(route).at(-1).params;

test('a follow-up that is due shows Today', async () => {
  await openNetworkTab();

  expect(await screen.findByText('Today')).toBeOnTheScreen();
});

test('a follow-up that is marked as done offline leaves the list', async () => {
  await openNetworkTab();
  await userEvent.press(await screen.findByText('Today'));
  await act(async () => environment.services.network.setIsOnline(false));

  await userEvent.press(await screen.findByText('Follow up'));
  await userEvent.press(screen.getByText('Mark as done'));
  await userEvent.press(screen.getByLabelText('Back'));

  expect(screen.queryByText('Follow up')).not.toBeOnTheScreen();
});

test('a tag chip filters the contacts', async () => {
  await openNetworkTab();

  await userEvent.press(await screen.findByRole('radio', {name: 'Mentor'}));

  await waitFor(() => expect(getLastParams('GET /connections').tag).toBe('mentor'));
});

test('an offline search filters the cached contacts', async () => {
  const contact = createContact({id: 'user-3', name: 'Aiko Tanaka'});
  const connections = [
    createConnection({notes: 'Hedging'}),
    createConnection({id: 'connection-2', contact}),
  ];
  setNetworkResponses(environment.server);
  environment.server.setResponse('GET /connections', createPage(connections));
  await openNetworkTab();
  await screen.findByText(contact.name);
  await act(async () => environment.services.network.setIsOnline(false));

  fireEvent.changeText(screen.getByRole('searchbox'), 'hedg');

  await waitForElementToBeRemoved(() => screen.getByText(contact.name));
  expect(screen.getByText('Tomás Reyes')).toBeOnTheScreen();
});

function setSecondContactPage(response) {
  const firstPage = {items: [createConnection({tags: ['mentor']})], nextCursor: 'second'};
  environment.server.setHandler('GET /connections', ({params}) =>
    params.cursor ? response : {body: firstPage},
  );
}

test('contacts beyond the first page show from the cache', async () => {
  const {server, services} = environment;
  const contact = createContact({id: 'user-3', name: 'Zoë Webb'});
  setSecondContactPage({body: createPage([createConnection({id: 'connection-2', contact})])});
  await renderApp(environment);
  await waitFor(async () => {
    const key = (await services.storage.getAllKeys()).find(name => /listConnections/.test(name));
    expect(await services.storage.getItem(key)).toContain(contact.name);
  });
  await screen.unmountAsync();
  server.setUnresponsive('GET /connections');

  await openNetworkTab();

  expect(await screen.findByText(contact.name)).toBeOnTheScreen();
});

test('an offline search of an incomplete cache asks for a connection', async () => {
  setSecondContactPage({status: 500});
  await openNetworkTab();
  await screen.findByRole('button', {name: /Mentor/});
  await act(async () => environment.services.network.setIsOnline(false));

  fireEvent.changeText(screen.getByRole('searchbox'), 'webb');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('a profile offers Message only if a conversation can start', async () => {
  const profile = createContact({connectionId: null, canMessage: false});
  environment.server.setResponse(`GET /profiles/${profile.id}`, profile);

  await renderApp(environment, {path: `/profiles/${profile.id}`});

  await screen.findByText('Connect');
  expect(screen.queryByText('Message')).not.toBeOnTheScreen();
});

test('the directory combines the typed text with the interest', async () => {
  await openNetworkTab();
  await userEvent.press(screen.getByText('Directory'));

  await userEvent.press(await screen.findByText('Risk'));
  fireEvent.changeText(screen.getByRole('searchbox'), 'rey');

  await waitFor(() =>
    expect(getLastParams('GET /directory')).toEqual({query: 'rey', interest: 'risk'}),
  );
});

test('a non-member is invited to join instead of browsing', async () => {
  await openNetworkTab({user: createAccount({role: 'attendee', isMember: false})});

  await userEvent.press(screen.getByText('Directory'));

  expect(screen.getByText('The directory is for members')).toBeOnTheScreen();
});
