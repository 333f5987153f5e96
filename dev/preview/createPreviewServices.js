import {tokenizeTestCard} from '../fakeCardTokenizer';
import {camera} from './standIns/camera';
import {clipboard} from './standIns/clipboard';
import {contacts} from './standIns/contacts';
import DatePicker from './standIns/DatePicker';
import {documentPicker} from './standIns/documentPicker';
import DocumentViewer from './standIns/DocumentViewer';
import {fileSystem} from './standIns/fileSystem';
import {imagePicker} from './standIns/imagePicker';
import {keychain} from './standIns/keychain';
import {linking} from './standIns/linking';
import {network} from './standIns/network';
import {notifications} from './standIns/notifications';
import {pushService} from './standIns/pushService';
import {share} from './standIns/share';
import {storage} from './standIns/storage';
import {vibration} from './standIns/vibration';

/** @returns {import('../../src/services/types').Services} */
export function createPreviewServices() {
  return {
    serverUrl: window.lapelServerUrl ?? import.meta.env.VITE_SERVER_URL,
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
    compressor: {compressImage: async file => file},
    datePicker: {DatePicker},
    fileSystem,
    DocumentViewer,
    canDisplayOfficeFiles: false,
    contacts,
    notifications,
    tokenizeCard: tokenizeTestCard,
    pushService,
  };
}
