import './mockNativeLibraries';

import {act, renderAsync, screen} from '@testing-library/react-native';
import {NativeModules, Platform} from 'react-native';
import {getDefaultCameraDevice, useObjectOutput, VisionCamera} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

import {camera} from '../../../src/services/native/camera';

const emitFrame = Platform.select({
  ios: values => useObjectOutput.mock.lastCall[0].onObjectsScanned(values.map(value => ({value}))),
  android: values =>
    useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned(values.map(rawValue => ({rawValue}))),
});

async function renderScanner(device) {
  const handlers = {onCodeScanned: jest.fn(), onUnavailable: jest.fn()};
  getDefaultCameraDevice.mockResolvedValue(device);
  await renderAsync(<camera.QrScanner isActive isTorchOn {...handlers} />);
  return handlers;
}

function startSession() {
  act(() => screen.root.props.onStarted());
}

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['not-determined', 'undetermined'],
])('the native status %s is reported as %s', async (nativeStatus, expectedStatus) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(await camera.getPermission()).toBe(expectedStatus);
});

test('a refused prompt is denied even if the system would prompt again', async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await camera.requestPermission()).toBe('denied');
});

test('an accepted prompt is granted', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(true);

  expect(await camera.requestPermission()).toBe('granted');
});

test('QrScanner has a preview that can be clipped and covered', async () => {
  await renderScanner({});

  expect(screen.root).toHaveProp('implementationMode', 'compatible');
});

test('QrScanner keeps the screen on', async () => {
  await renderScanner({});

  expect(NativeModules.ReactNativeKCKeepAwake.activate).toHaveBeenCalled();
});

test('QrScanner lets the screen lock once it is inactive', async () => {
  const handlers = await renderScanner({});
  NativeModules.ReactNativeKCKeepAwake.deactivate.mockClear();

  await screen.rerenderAsync(<camera.QrScanner isActive={false} {...handlers} />);

  expect(NativeModules.ReactNativeKCKeepAwake.deactivate).toHaveBeenCalled();
});

test('QrScanner reports the code in a frame', async () => {
  const {onCodeScanned} = await renderScanner({});

  emitFrame(['7K2M9XQ4TB6D']);

  expect(onCodeScanned).toHaveBeenCalledWith('7K2M9XQ4TB6D');
});

test('QrScanner ignores a frame without a code', async () => {
  const {onCodeScanned} = await renderScanner({});

  emitFrame([]);

  expect(onCodeScanned).not.toHaveBeenCalled();
});

test('QrScanner is unavailable without a camera device', async () => {
  const {onUnavailable} = await renderScanner(undefined);

  expect(onUnavailable).toHaveBeenCalled();
});

test('QrScanner is unavailable if the session fails to start', async () => {
  const {onUnavailable} = await renderScanner({});

  screen.root.props.onError(new Error('Camera is in use'));

  expect(onUnavailable).toHaveBeenCalled();
});

test('QrScanner stays available after an error in a running session', async () => {
  const {onUnavailable} = await renderScanner({});
  startSession();

  screen.root.props.onError(new Error('Torch change was cancelled'));

  expect(onUnavailable).not.toHaveBeenCalled();
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, torchMode is %s', async (hasTorch, expectedTorchMode) => {
  await renderScanner({hasTorch});

  startSession();

  expect(screen.root.props.torchMode).toBe(expectedTorchMode);
});
