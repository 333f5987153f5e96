import {useScheduledReminders} from '../../src/hooks/useScheduledReminders';
import {HOUR_MS} from '../../src/utils/dates';
import {renderComponent} from '../components/renderComponent';
import {resetAppState, setAppState} from '../support/appState';

const HOURLY_REMINDERS = Array.from({length: 21}, (_, index) => ({
  id: index + 1,
  timestamp: Date.now() + (index + 1) * HOUR_MS,
}));

function Reminders() {
  useScheduledReminders('session', HOURLY_REMINDERS);
  return null;
}

beforeEach(resetAppState);

test('schedules at most 20 reminders of a group', async () => {
  const {notifications} = await renderComponent(<Reminders />);

  expect(await notifications.getScheduledIds()).toHaveLength(20);
});

test('schedules a later reminder once an earlier one has passed', async () => {
  const {notifications} = await renderComponent(<Reminders />);
  await setAppState('background');
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(HOURLY_REMINDERS[0].timestamp);

  await setAppState('active');

  nowSpy.mockRestore();
  expect(await notifications.getScheduledIds()).toContain('session:21');
});
