import {screen, waitFor} from '@testing-library/react-native';

import {fillField, pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {createMyTickets, createTicket} from '../../support/ticketFactories';

const TICKET_PATH = '/events/event-1/ticket';

const environment = setUpTestEnvironment();

async function signInWithTicket() {
  const {getScheduledNotifications} = environment.services.notifications;
  environment.server.setResponse('GET /me/tickets', createMyTickets({tickets: [createTicket()]}));
  await renderApp(environment);
  await waitFor(() => expect(getScheduledNotifications()).toHaveLength(2));
}

async function openTicket(ticketOverrides) {
  environment.server.setResponse(
    'GET /me/tickets',
    createMyTickets({tickets: [createTicket(ticketOverrides)]}),
  );
  await renderApp(environment, {path: TICKET_PATH});
}

async function openTicketOptions(ticketOverrides) {
  await openTicket(ticketOverrides);
  await pressControl('Ticket options');
}

test('a ticket that was never opened shows after an offline cold start', async () => {
  await signInWithTicket();
  await screen.unmountAsync();
  environment.server.stopServer();

  await renderApp(environment, {path: TICKET_PATH});

  expect(await screen.findByText('7KQ2-M9XD-4TVB')).toBeOnTheScreen();
});

test('reminders are scheduled a day and an hour before the event', async () => {
  await signInWithTicket();

  const reminders = environment.services.notifications.getScheduledNotifications();
  expect(reminders.map(reminder => reminder.timestamp)).toEqual([
    Date.parse('2099-03-17T13:00:00Z'),
    Date.parse('2099-03-18T12:00:00Z'),
  ]);
});

test('the only ticket of a guest has its seat number in the order', async () => {
  await openTicket({seatNumber: 2, seatCount: 3});

  expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
});

test('a ticket for another year names that year', async () => {
  await openTicket();

  expect(await screen.findByText(/^Mar 18, 2099, 9:00 AM/)).toBeOnTheScreen();
});

test('a buyer who holds no seat is not offered the event room', async () => {
  await openTicket({isHolder: false});

  await screen.findByText('Confirmed');
  expect(screen.queryByText('Join event room')).toBeNull();
});

test('no change is offered after its deadline', async () => {
  const deadline = '2020-01-01T00:00:00Z';

  await openTicketOptions({changeDeadline: deadline, cancellationDeadline: deadline});

  expect(screen.getByText(/can no longer be changed/)).toBeOnTheScreen();
  expect(screen.queryByText(/Transfer ticket|Change name|Cancel ticket/)).toBeNull();
});

test('cancellation names the refund before it is confirmed', async () => {
  await openTicketOptions({cancellationDeadline: '2099-01-01T00:00:00Z'});

  await pressControl('Cancel ticket');

  expect(await screen.findByText(/You get \$249\.00 back/)).toBeOnTheScreen();
});

test('a transfer sends the new holder’s name and address', async () => {
  const route = `POST /tickets/${createTicket().id}/transfer`;
  environment.server.setResponse(route, null);
  await openTicketOptions({changeDeadline: '2099-01-01T00:00:00Z'});
  await pressControl('Transfer ticket');
  await fillField('Their name', 'Jonas Weber');
  await fillField('Their email', 'jonas@example.org');

  await pressControl('Send ticket');

  await screen.findByText('Ticket sent to Jonas Weber');
  expect(environment.server.getRequests(route)[0].body).toEqual({
    name: 'Jonas Weber',
    email: 'jonas@example.org',
  });
});
