module.exports = {
  dependencies: {
    // iOS reads QR codes with AVFoundation, so only Android links ML Kit.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
