import WebSocket from 'ws';

import {tokenizeTestCard} from '../../dev/fakeCardTokenizer';
import {createFakePushService} from '../../dev/fakePushService';
import {createTestCamera} from './createTestCamera';
import {createTestFileSystem} from './createTestFileSystem';
import {createTestKeychain} from './createTestKeychain';
import {createTestLinking} from './createTestLinking';
import {createTestNetwork} from './createTestNetwork';
import {createTestNotifications} from './createTestNotifications';
import {createTestStorage} from './createTestStorage';
import TestDatePicker from './TestDatePicker';
import TestDocumentViewer from './TestDocumentViewer';

export const PICKED_IMAGE = {
  uri: 'file:///cache/photo.jpg',
  name: 'photo.jpg',
  type: 'image/jpeg',
  size: 2048,
  width: 800,
  height: 600,
};

export const PICKED_DOCUMENT = {
  uri: 'file:///cache/members.csv',
  name: 'members.csv',
  type: 'text/csv',
  size: 512,
};

function spyOnMethods(service) {
  return Object.fromEntries(
    Object.entries(service).map(([name, method]) => [name, jest.fn(method)]),
  );
}

/**
 * Returns in-memory services in which every function is a `jest.fn`.
 *
 * @param {Partial<import('../../src/services/types').Services>} [overrides] Replaces whole services.
 */
export function createTestServices(overrides) {
  const {QrScanner, ...cameraMethods} = createTestCamera();

  return {
    serverUrl: 'http://lapel.invalid',
    keychain: spyOnMethods(createTestKeychain()),
    storage: spyOnMethods(createTestStorage()),
    network: spyOnMethods(createTestNetwork()),
    WebSocket,
    linking: spyOnMethods(createTestLinking()),
    share: {shareLink: jest.fn(async () => {}), shareFile: jest.fn(async () => {})},
    clipboard: {copyText: jest.fn()},
    vibration: {vibrate: jest.fn()},
    camera: {...spyOnMethods(cameraMethods), QrScanner},
    imagePicker: {pickImage: jest.fn(async () => ({status: 'picked', file: PICKED_IMAGE}))},
    documentPicker: {
      pickDocument: jest.fn(async () => ({status: 'picked', file: PICKED_DOCUMENT})),
    },
    compressor: {compressImage: jest.fn(async file => file)},
    datePicker: {DatePicker: TestDatePicker},
    fileSystem: spyOnMethods(createTestFileSystem()),
    DocumentViewer: TestDocumentViewer,
    canDisplayOfficeFiles: true,
    contacts: {saveContact: jest.fn(async () => 'saved')},
    notifications: spyOnMethods(createTestNotifications()),
    tokenizeCard: jest.fn(tokenizeTestCard),
    pushService: spyOnMethods(createFakePushService()),
    ...overrides,
  };
}
