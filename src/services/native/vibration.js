import {Platform, Vibration} from 'react-native';

// One, two or three pulses. Android alternates pause and pulse durations in milliseconds. iOS has a
// fixed 400 ms pulse and takes only the delays between pulse starts.
const PATTERNS = {
  success: {android: [0, 80], ios: [0]},
  warning: {android: [0, 150, 120, 150], ios: [0, 600]},
  error: {android: [0, 250, 120, 250, 120, 250], ios: [0, 600, 600]},
};

export const vibration = {
  vibrate: pattern => Vibration.vibrate(PATTERNS[pattern][Platform.OS]),
};
