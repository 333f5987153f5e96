import {useObjectOutput} from 'react-native-vision-camera';

// A new array would recreate the output and restart the camera session.
const OBJECT_TYPES = ['qr'];

export function useQrOutput(onCodeScanned) {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned([code]) {
      if (code?.value) {
        onCodeScanned(code.value);
      }
    },
  });
}
