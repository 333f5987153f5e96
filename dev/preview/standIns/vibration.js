import {deviceLog} from '../deviceLog';

export const vibration = {
  vibrate(pattern) {
    deviceLog.vibrations.push(pattern);
  },
};
