import {VisionCamera} from 'react-native-vision-camera';

import QrScanner from './QrScanner';

const PERMISSION_BY_STATUS = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  'not-determined': 'undetermined',
};

export const camera = {
  getPermission: async () => PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus],

  // Android still reports `not-determined` after a first refusal, so this uses the prompt's result.
  requestPermission: async () =>
    (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied',

  QrScanner,
};
