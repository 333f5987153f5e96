import {Platform, Vibration} from 'react-native';

import {vibration} from '../../../src/services/native/vibration';

const ENTRIES_PER_PULSE = Platform.select({ios: 1, android: 2});

test.each([
  ['success', 1],
  ['warning', 2],
  ['error', 3],
])('the %s pattern has a pulse count of %i', (pattern, pulseCount) => {
  vibration.vibrate(pattern);

  expect(Vibration.vibrate.mock.lastCall[0]).toHaveLength(pulseCount * ENTRIES_PER_PULSE);
});
