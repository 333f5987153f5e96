import {act, fireEvent, screen} from '@testing-library/react-native';

import CameraGate from '../../src/components/camera/CameraGate';
import {createTestServices} from '../standIns/createTestServices';
import {resetAppState, setAppState} from '../support/appState';
import {renderComponent} from './renderComponent';

function renderGate(permission, props) {
  const services = createTestServices();
  services.camera.setPermission(permission);
  return renderComponent(<CameraGate purpose="scan cards" {...props} />, {services});
}

beforeEach(resetAppState);

test('scans after the first prompt is accepted', async () => {
  const onCodeScanned = jest.fn();
  const {camera} = await renderGate('undetermined', {onCodeScanned});

  camera.emitScan('7K2M9XQ4TB6D');

  expect(onCodeScanned).toHaveBeenCalledWith('7K2M9XQ4TB6D');
});

test('a denied permission offers the system settings', async () => {
  const {linking} = await renderGate('denied');

  fireEvent.press(screen.getByRole('button', {name: 'Open Settings'}));

  expect(linking.openSettings).toHaveBeenCalled();
});

test('starts the scanner after the permission is granted in the settings', async () => {
  const {camera} = await renderGate('denied');

  await setAppState('background');
  camera.setPermission('granted');
  await setAppState('active');

  expect(screen.getByTestId('qr-scanner')).toBeOnTheScreen();
});

test('does not prompt again on returning to the foreground', async () => {
  const services = createTestServices();
  services.camera.requestPermission.mockResolvedValue('denied');
  await renderComponent(<CameraGate purpose="scan cards" />, {services});

  await setAppState('background');
  await setAppState('active');

  expect(services.camera.requestPermission).toHaveBeenCalledTimes(1);
});

test('stops the scanner in the background', async () => {
  await renderGate('granted');

  await setAppState('background');

  expect(screen.getByTestId('qr-scanner')).toHaveProp('isActive', false);
});

test('explains a missing camera', async () => {
  const {camera} = await renderGate('granted');

  act(() => camera.emitUnavailable());

  expect(screen.getByText('No camera found')).toBeOnTheScreen();
});
