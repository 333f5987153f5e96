import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

// A new array would recreate the output and restart the camera session.
const BARCODE_FORMATS = ['qr-code'];

export function useQrOutput(onCodeScanned) {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onCodeScanned(barcode.rawValue);
      }
    },
    // An error affects one frame, and the next frame is scanned as usual.
    onError() {},
  });
}
