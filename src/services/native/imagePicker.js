import {launchCamera, launchImageLibrary} from 'react-native-image-picker';

import {camera} from './camera';
import {moveToTemporaryDirectory} from './fileSystem';

// With these options both platforms re-encode HEIC as JPEG, within the server's pixel limit.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  assetRepresentationMode: 'compatible',
  maxWidth: 2560,
  maxHeight: 2560,
  quality: 0.9,
  // Swiping the default sheet away can invoke the library's callback twice, which crashes on iOS.
  presentationStyle: 'fullScreen',
};

// iOS reports JPEG as `image/jpg`, and Android keeps a HEIC source's type after re-encoding it.
const JPEG_TYPE_ALIASES = ['image/jpg', 'image/heic', 'image/heif'];

async function createLocalFile({uri: pickedUri, type: reportedType, fileSize, width, height}) {
  const type =
    !reportedType || JPEG_TYPE_ALIASES.includes(reportedType) ? 'image/jpeg' : reportedType;
  const uri = await moveToTemporaryDirectory(pickedUri);
  return {uri, name: `photo.${type.split('/')[1]}`, type, size: fileSize, width, height};
}

export const imagePicker = {
  async pickImage(source) {
    // Without the permission, `launchCamera` fails on Android and shows a black view on iOS.
    if (source === 'camera' && (await camera.requestPermission()) === 'denied') {
      return {status: 'denied'};
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, errorCode, assets} = await launchPicker(PICKER_OPTIONS);
    if (didCancel) {
      return {status: 'cancelled'};
    }
    if (errorCode === 'permission') {
      return {status: 'denied'};
    }
    // A photo that cannot be read, such as one in iCloud while offline, has no dimensions.
    return assets?.[0]?.width > 0
      ? {status: 'picked', file: await createLocalFile(assets[0])}
      : {status: 'unavailable'};
  },
};
