import {getPermission, requestPermission} from '../deviceSettings';
import QrScanner from './QrScanner';

export const camera = {
  getPermission: async () => getPermission('camera'),
  requestPermission: async () => requestPermission('camera'),
  QrScanner,
};
