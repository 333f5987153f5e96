import './mockNativeLibraries';

import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';

import {imagePicker} from '../../../src/services/native/imagePicker';

const ASSET = {uri: 'file:///cache/1.png', type: 'image/png', fileSize: 9, width: 4, height: 3};

test('a picked asset becomes a local file', async () => {
  launchImageLibrary.mockResolvedValue({assets: [ASSET]});

  expect(await imagePicker.pickImage('library')).toEqual({
    status: 'picked',
    file: {uri: ASSET.uri, name: 'photo.png', type: 'image/png', size: 9, width: 4, height: 3},
  });
});

test.each(['image/jpg', 'image/heic'])('a JPEG reported as %s gets its real type', async type => {
  launchImageLibrary.mockResolvedValue({assets: [{...ASSET, type}]});

  const {file} = await imagePicker.pickImage('library');

  expect(file.type).toBe('image/jpeg');
});

test.each([
  [{didCancel: true}, 'cancelled'],
  [{errorCode: 'permission'}, 'denied'],
  [{errorCode: 'camera_unavailable'}, 'unavailable'],
])('the response %j has the status %s', async (response, status) => {
  VisionCamera.requestCameraPermission.mockResolvedValue(true);
  launchCamera.mockResolvedValue(response);

  expect(await imagePicker.pickImage('camera')).toEqual({status});
});

test('the camera source is denied without the camera permission', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await imagePicker.pickImage('camera')).toEqual({status: 'denied'});
});
