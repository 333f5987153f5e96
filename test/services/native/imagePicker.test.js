import './mockNativeLibraries';

import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {VisionCamera} from 'react-native-vision-camera';

import {TEMPORARY_DIRECTORY} from '../../../src/services/native/filePaths';
import {imagePicker} from '../../../src/services/native/imagePicker';
import {createLibraryFile} from './createLibraryFile';

async function mockPickedAsset(fields) {
  const uri = await createLibraryFile('1.png');
  const asset = {uri, type: 'image/png', fileSize: 9, width: 4, height: 3, ...fields};
  launchImageLibrary.mockResolvedValue({assets: [asset]});
}

test('a picked asset becomes a temporary file', async () => {
  await mockPickedAsset();

  expect(await imagePicker.pickImage('library')).toEqual({
    status: 'picked',
    file: {
      uri: `file://${TEMPORARY_DIRECTORY}/1.png`,
      name: 'photo.png',
      type: 'image/png',
      size: 9,
      width: 4,
      height: 3,
    },
  });
});

test.each(['image/jpg', 'image/heic'])('a JPEG reported as %s gets its real type', async type => {
  await mockPickedAsset({type});

  const {file} = await imagePicker.pickImage('library');

  expect(file.type).toBe('image/jpeg');
});

test('an asset that the system could not decode is unavailable', async () => {
  await mockPickedAsset({width: 0, height: 0});

  expect(await imagePicker.pickImage('library')).toEqual({status: 'unavailable'});
});

test('the picker is full screen, so that it cannot be swiped away', async () => {
  launchImageLibrary.mockResolvedValue({didCancel: true});

  await imagePicker.pickImage('library');

  expect(launchImageLibrary.mock.lastCall[0].presentationStyle).toBe('fullScreen');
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
