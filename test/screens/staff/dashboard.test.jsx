import {screen} from '@testing-library/react-native';

import {formatCompactNumber} from '../../../src/screens/staff/dashboard/formatCompactNumber';
import {createPeriod} from '../../support/eventFactories';
import {renderApp} from '../../support/renderApp';
import {setUpTestEnvironment} from '../../support/setUpTestEnvironment';
import {createDashboard, createStaffEvent} from '../../support/staffFactories';

const environment = setUpTestEnvironment();

async function renderDashboard(overrides) {
  environment.server.setResponse('GET /staff/dashboard', createDashboard(overrides));
  await renderApp(environment, {path: '/staff'});
}

test('a chart bar tells screen readers its month and exact value', async () => {
  const monthlyCents = [{month: '2027-03-01', value: 1234567}];

  await renderDashboard({
    revenue: [{currency: 'EUR', duesCents: 1234567, ticketCents: 0, monthlyCents}],
  });

  expect(await screen.findByLabelText('Mar: €12,345.67')).toBeOnTheScreen();
});

test('only the event in progress offers Scan', async () => {
  const events = [createStaffEvent(createPeriod(-10)), createStaffEvent({id: 'event-2'})];

  await renderDashboard({events});

  expect(await screen.findAllByText('Scan')).toHaveLength(1);
});

test('the checklist counts the completed steps', async () => {
  await renderDashboard({remainingSetupSteps: ['tiers', 'events']});

  expect(await screen.findByText('5 of 7 done')).toBeOnTheScreen();
});

test('the scanner stays reachable when the figures fail to load', async () => {
  environment.server.setError('GET /staff/dashboard', 503);

  await renderApp(environment, {path: '/staff'});

  await screen.findByText('This didn’t load');
  expect(screen.getByText('Check-in scanner')).toBeOnTheScreen();
});

test.each([
  [590, '590'],
  [12449, '12.4K'],
  [999999, '1M'],
  [-1500, '-1.5K'],
])('formatCompactNumber gives %d as %s', (value, expectedText) => {
  expect(formatCompactNumber(value)).toBe(expectedText);
});
