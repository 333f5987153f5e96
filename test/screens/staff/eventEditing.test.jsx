import {screen, waitFor} from '@testing-library/react-native';

import {createSession, createTicketType, serveEvent} from '../../support/eventFactories';
import {createPerson} from '../../support/factories';
import {fillField, pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {createStaffEvent} from '../../support/staffFactories';
import {waitForRequestBody} from '../../support/waitForRequestBody';

const EVENT_PATH = '/staff/events/event-1';
const environment = setUpTestEnvironment();

async function renderEvent(pathSuffix, overrides) {
  environment.server.setResponse(`GET ${EVENT_PATH}`, createStaffEvent(overrides));
  await renderApp(environment, {path: EVENT_PATH + pathSuffix});
}

test('the form starts from the server’s event, not the cached one', async () => {
  await renderEvent('');
  await screen.findByLabelText('Edit details');
  environment.server.setResponse(`GET ${EVENT_PATH}`, createStaffEvent({title: 'Renamed'}));

  await pressControl('Edit details');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Renamed');
});

test('a new start moves the end by as much', async () => {
  await renderEvent('/edit');

  await pressControl(/^Starts/);
  await fillField('Starts picker', '2099-03-25T13:00:00Z');
  await pressControl('Save changes');

  const body = await waitForRequestBody(environment.server, `PUT ${EVENT_PATH}`);
  expect(body.endsAt).toBe('2099-03-26T21:00:00.000Z');
});

test('a new address discards the coordinates', async () => {
  await renderEvent('/edit', {lat: 40.7, lng: -74});

  await fillField('Address', '1 Market Street');
  await pressControl('Save changes');

  const body = await waitForRequestBody(environment.server, `PUT ${EVENT_PATH}`);
  expect(body).toMatchObject({lat: null, lng: null});
});

test('a tag that is typed but not added is saved', async () => {
  await renderEvent('/edit', {tags: ['risk']});

  await fillField('Add a tag', 'pens');
  await fillField('Add a tag', 'pensions');
  await pressControl('Save changes');

  const body = await waitForRequestBody(environment.server, `PUT ${EVENT_PATH}`);
  expect(body.tags).toEqual(['risk', 'pensions']);
});

test('an added tag becomes a selected chip', async () => {
  await renderEvent('/edit');

  await fillField('Add a tag', 'pensions');
  await pressControl('Add');

  expect(screen.getByRole('checkbox', {name: 'Pensions'})).toBeChecked();
});

test('a new venue warns that ticket holders are told', async () => {
  await renderEvent('/edit');

  await fillField('Venue', 'The Exchange');

  expect(screen.getByText(/ticket holders get the new time or venue/)).toBeOnTheScreen();
});

test('the form is not saved while its cover photo uploads', async () => {
  environment.services.compressor.compressImage.mockReturnValue(new Promise(() => {}));
  await renderEvent('/edit');
  await pressControl('Add cover photo');
  await pressControl('Choose from library');
  await screen.findByText('Uploading…');

  await pressControl('Save changes');

  expect(await screen.findByText('Wait for the upload to finish.')).toBeOnTheScreen();
});

test('a capacity below the seats sold is refused at its field', async () => {
  await renderEvent('/ticket-types/ticket-type-1');

  await fillField('Number of seats', '39');
  await pressControl('Save ticket type');

  expect(await screen.findByText(/Enter at least 40/)).toBeOnTheScreen();
});

test('a ticket type shows the length of its waitlist', async () => {
  await renderEvent('', {
    ticketTypes: [createTicketType({sold: 9, capacity: 9, waitlistCount: 3})],
  });

  expect(await screen.findByText('3 on the waitlist')).toBeOnTheScreen();
});

test('an event with registrations offers no deletion', async () => {
  await renderEvent('');

  await pressControl('More actions');

  await screen.findByText('Cancel event');
  expect(screen.queryByText('Delete event')).toBeNull();
});

test('cancelling sends the message for ticket holders', async () => {
  await renderEvent('');

  await pressControl('More actions');
  await pressControl('Cancel event');
  await fillField(/^Message to ticket holders/, 'The venue is flooded.');
  await pressControl('Cancel and refund');

  const body = await waitForRequestBody(environment.server, `POST ${EVENT_PATH}/cancellation`);
  expect(body).toEqual({reason: 'The venue is flooded.'});
});

test('duplicating opens the copy', async () => {
  const copy = createStaffEvent({id: 'event-2', published: false});
  environment.server.setResponse(`POST ${EVENT_PATH}/duplicates`, copy);
  environment.server.setResponse('GET /staff/events/event-2', copy);
  await renderEvent('');

  await pressControl('More actions');
  await pressControl('Duplicate');
  await pressControl('Create the copy');

  expect(await screen.findByText('Publish event')).toBeOnTheScreen();
});

test('a chosen speaker is saved with the session', async () => {
  const speaker = createPerson();
  serveEvent(environment.server, {sessions: [createSession()], speakers: [speaker]});
  await renderEvent('/sessions/session-1');

  await pressControl('Choose a speaker');
  await pressControl(new RegExp(speaker.name), 'radio');
  await pressControl('Save session');

  const body = await waitForRequestBody(environment.server, 'PUT /staff/sessions/session-1');
  expect(body.speakerIds).toEqual([speaker.id]);
});

test('a speaker created from a session joins that session', async () => {
  const speaker = createPerson();
  environment.server.setResponse(`POST ${EVENT_PATH}/speakers`, speaker);
  serveEvent(environment.server, {sessions: [createSession()]});
  await renderEvent('/sessions/session-1');

  await pressControl('New speaker');
  await fillField('Name', speaker.name);
  await pressControl('Save speaker');
  await pressControl('Save session');

  const body = await waitForRequestBody(environment.server, 'PUT /staff/sessions/session-1');
  expect(body.speakerIds).toEqual([speaker.id]);
});

test('an oversized presentation is refused before its upload', async () => {
  const file = {uri: 'file:///talk.pdf', name: 'talk.pdf', size: 200_000_000};
  environment.services.documentPicker.pickDocument.mockResolvedValue({status: 'picked', file});
  serveEvent(environment.server, {sessions: [createSession()]});
  await renderEvent('/sessions/session-1/presentations');

  await pressControl('Choose a file');

  expect(await screen.findByText(/too large/)).toBeOnTheScreen();
});

test('a stalled presentation upload can be stopped', async () => {
  environment.services.fileSystem.createUploadPart.mockResolvedValue(new Blob(['slides']));
  environment.server.setUnresponsive('POST /staff/sessions/session-1/presentations');
  serveEvent(environment.server, {sessions: [createSession()]});
  await renderEvent('/sessions/session-1/presentations');
  await pressControl('Choose a file');

  await pressControl('Upload');
  await pressControl('Stop the upload');

  expect(await screen.findByText('Stopped before it finished.')).toBeOnTheScreen();
});

test('deleting a session closes its edited form without another question', async () => {
  environment.server.setResponse('DELETE /staff/sessions/session-1', {});
  serveEvent(environment.server, {sessions: [createSession()]});
  await renderEvent('/sessions/session-1');
  await fillField('Title', 'Renamed');

  await pressControl('Delete session');
  await pressControl('Yes, delete it');

  await waitFor(() => expect(screen.queryByText('Edit session')).not.toBeOnTheScreen());
});
