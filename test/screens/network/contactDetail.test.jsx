import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';

import {fillField, pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {createContact, setNetworkResponses} from './networkFactories';

const environment = setUpTestEnvironment();

async function openContact(overrides) {
  setNetworkResponses(environment.server, overrides);
  await renderApp(environment, {path: '/contacts/connection-1'});
  await screen.findByLabelText('Notes');
}

const pressText = async text => userEvent.press(await screen.findByText(text));
const setIsOnline = isOnline => act(async () => environment.services.network.setIsOnline(isOnline));
const getReminders = () => environment.services.notifications.getScheduledNotifications();
const getSentEdits = () =>
  environment.server.getRequests('PATCH /connections/connection-1').map(request => request.body);

test('leaving the screen saves the notes', async () => {
  await openContact();

  fireEvent.changeText(screen.getByLabelText('Notes'), 'Send the policy');
  await userEvent.press(screen.getByLabelText('Back'));

  await waitFor(() => expect(getSentEdits()).toEqual([{notes: 'Send the policy'}]));
});

test('notes edited higher in the stack replace the earlier draft', async () => {
  const profile = createContact({connectionId: 'connection-1'});
  environment.server.setResponse(`GET /profiles/${profile.id}`, profile);
  await openContact();
  await fillField('Notes', 'First draft');
  await act(async () => environment.services.linking.emitUrl(`lapel://profiles/${profile.id}`));
  await pressText('View contact');

  await fillField('Notes', 'Second draft');
  await pressControl('Back');
  await pressControl('Back');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Second draft');
});

test('only the last offline edit of a field is sent', async () => {
  await openContact({tags: ['mentor', 'speaker', 'hiring']});
  await setIsOnline(false);
  await pressText('Edit tags');

  await userEvent.press(screen.getByRole('checkbox', {name: 'Mentor'}));
  await userEvent.press(screen.getByRole('checkbox', {name: 'Hiring'}));
  await setIsOnline(true);

  await waitFor(() => expect(getSentEdits()).toEqual([{tags: ['speaker']}]));
});

test('a follow-up set offline schedules its reminder', async () => {
  await openContact();
  await setIsOnline(false);

  await pressText('Set a reminder');
  await pressText('Set reminder');

  await waitFor(() =>
    expect(getReminders()).toMatchObject([
      {title: 'Follow up with Tomás Reyes', data: {path: '/contacts/connection-1'}},
    ]),
  );
});

test('a reminder opens its contact without the server', async () => {
  setNetworkResponses(environment.server, {
    notes: 'Send the policy',
    followUpAt: '2099-03-01T15:00:00Z',
  });
  environment.server.setUnresponsive('GET /connections/connection-1');

  await renderApp(environment, {path: '/contacts/connection-1'});

  expect(await screen.findByDisplayValue('Send the policy')).toBeOnTheScreen();
});

test('Mark as done cancels the reminder', async () => {
  await openContact({followUpAt: '2099-03-01T15:00:00Z'});
  await waitFor(() => expect(getReminders()).toHaveLength(1));

  await pressText('Follow up');
  await pressText('Mark as done');

  await waitFor(() => expect(getReminders()).toEqual([]));
});

test('Somewhere else clears the event', async () => {
  await openContact({
    metAtEvent: {id: 'event-1', title: 'Summit', startsAt: '2026-03-18T14:00:00Z', timezone: 'UTC'},
  });

  await pressText('Met at Summit');
  await pressText('Somewhere else');

  await waitFor(() => expect(getSentEdits()).toEqual([{metAtEventId: null}]));
});

test('Save to phone passes the contact details to the device', async () => {
  await openContact();

  await pressText('Save to phone');

  expect(environment.services.contacts.saveContact).toHaveBeenCalledWith(
    expect.objectContaining({name: 'Tomás Reyes', email: 'reyes@example.org'}),
  );
});

test('denied contacts access replaces Save to phone with an explanation', async () => {
  environment.services.contacts.saveContact.mockResolvedValue('denied');
  await openContact();

  await pressText('Save to phone');

  expect(await screen.findByText('Open Settings')).toBeOnTheScreen();
  expect(screen.queryByText('Save to phone')).toBeNull();
});

test('a deleted user cannot be messaged', async () => {
  await openContact({contact: createContact({name: 'Deleted user', isDeleted: true})});

  expect(screen.queryByText('Message')).toBeNull();
});

test('a confirmed deletion closes the contact', async () => {
  environment.server.setHandler('DELETE /connections/connection-1', () => ({status: 204}));
  await openContact();

  await userEvent.press(screen.getByLabelText('More options'));
  await pressText('Delete contact');
  await pressText('Delete');

  await waitFor(() => expect(screen.queryAllByLabelText('Notes').length).toBe(0));
});
