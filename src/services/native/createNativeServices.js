import {camera} from './camera';
import {clipboard} from './clipboard';
import {compressor} from './compressor';
import {contacts} from './contacts';
import DatePicker from './DatePicker';
import {documentPicker} from './documentPicker';
import DocumentViewer, {canDisplayOfficeFiles} from './DocumentViewer';
import {fileSystem} from './fileSystem';
import {imagePicker} from './imagePicker';
import {keychain} from './keychain';
import {linking} from './linking';
import {network} from './network';
import {createNotifications} from './notifications';
import {share} from './share';
import {storage} from './storage';
import {vibration} from './vibration';

/** @returns {import('../types').Services} */
export function createNativeServices({serverUrl, tokenizeCard, pushService}) {
  return {
    serverUrl,
    keychain,
    storage,
    network,
    WebSocket,
    linking,
    share,
    clipboard,
    vibration,
    camera,
    imagePicker,
    documentPicker,
    compressor,
    datePicker: {DatePicker},
    fileSystem,
    DocumentViewer,
    canDisplayOfficeFiles: canDisplayOfficeFiles(),
    contacts,
    notifications: createNotifications(),
    tokenizeCard,
    pushService,
  };
}
