import {screen} from '@testing-library/react-native';

import {createPage} from '../../support/factories';
import {fillField, pressControl} from '../../support/formActions';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {createDashboard} from '../../support/staffFactories';

const LEDGER_ENTRY = {
  id: 'payment-1',
  paymentId: 'payment-1',
  createdAt: '2027-03-01T12:00:00Z',
  payerName: 'Owen Gallagher',
  description: 'Membership dues: Associate',
  amountCents: 12000,
  currency: 'USD',
  isRefund: false,
  method: 'manual',
  status: 'succeeded',
  invoiceReference: 'M-7KQ2M9XD',
};
const environment = setUpTestEnvironment();

test('the search for a paid invoice continues in the ledger', async () => {
  environment.server.setResponse('GET /staff/invoices', createPage([]));
  environment.server.setHandler('GET /staff/ledger', ({params}) => ({
    body: createPage(params.query === '7KQ2' ? [LEDGER_ENTRY] : []),
  }));
  await renderApp(environment, {path: '/staff/payments'});
  await fillField('Search payer or reference', '7KQ2');

  await pressControl('Search the ledger');

  expect(await screen.findByText(/M-7KQ2M9XD/)).toBeOnTheScreen();
});

test('the revenue chart opens the ledger', async () => {
  const revenue = [{currency: 'USD', duesCents: 12000, ticketCents: 0, monthlyCents: []}];
  environment.server.setResponse('GET /staff/dashboard', createDashboard({revenue}));
  environment.server.setResponse('GET /staff/ledger', createPage([LEDGER_ENTRY]));
  await renderApp(environment, {path: '/staff'});

  await pressControl(/Revenue in USD/);

  expect(await screen.findByText('Owen Gallagher')).toBeOnTheScreen();
});
