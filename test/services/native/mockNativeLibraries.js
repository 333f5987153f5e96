// Import this before any adapter. It replaces the libraries' native code, which Jest cannot load.
import {NativeModules} from 'react-native';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nodeFileSystemLibrary'));

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

jest.mock('react-native-compressor', () => ({Image: {compress: jest.fn()}}));

jest.mock('react-native-contacts', () => ({addContact: jest.fn(), requestPermission: jest.fn()}));

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly'},
  getGenericPassword: jest.fn(async () => false),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: {cameraPermissionStatus: 'not-determined', requestCameraPermission: jest.fn()},
  getDefaultCameraDevice: jest.fn(),
  useObjectOutput: jest.fn(),
}));

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

jest.mock('react-native-webview', () => ({WebView: 'WebView'}));

// These libraries process arguments and results in JavaScript, so that part stays real.
NativeModules.RNCNetInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState: jest.fn(async () => ({type: 'wifi', isConnected: true})),
};

NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};

NativeModules.ReactNativeKCKeepAwake = {activate: jest.fn(), deactivate: jest.fn()};

NativeModules.RNDocumentPicker = {pick: jest.fn(), keepLocalCopy: jest.fn()};

NativeModules.NotifeeApiModule = {
  ANDROID_API_LEVEL: 36,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  displayNotification: jest.fn(async () => {}),
  cancelAllNotifications: jest.fn(async () => {}),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({authorizationStatus: 0, android: {alarm: 0}})),
  getTriggerNotificationIds: jest.fn(async () => []),
  requestPermission: jest.fn(async () => ({})),
  setBadgeCount: jest.fn(async () => {}),
};

afterEach(() => {
  jest.clearAllMocks();
});
