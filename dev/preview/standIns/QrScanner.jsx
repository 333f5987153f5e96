import jsQR from 'jsqr';
import {useEffect, useEffectEvent, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {hasCamera} from '../deviceSettings';

const FRAME_INTERVAL_MS = 100;

async function decodeQrImage(file) {
  const bitmap = await createImageBitmap(file);
  const {width, height} = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data ?? null;
}

/** Treats the chosen image as the camera's view, and reports its QR code once per frame. */
export default function QrScanner({isActive, isTorchOn, onCodeScanned, onUnavailable, style}) {
  const [code, setCode] = useState(null);
  const reportCode = useEffectEvent(value => onCodeScanned(value));

  useEffect(() => {
    if (!hasCamera()) {
      onUnavailable();
    }
  }, [onUnavailable]);

  useEffect(() => {
    if (isActive && code) {
      const intervalId = setInterval(() => reportCode(code), FRAME_INTERVAL_MS);
      return () => clearInterval(intervalId);
    }
  }, [isActive, code]);

  async function handleChange(event) {
    const [file] = event.target.files;
    setCode(file ? await decodeQrImage(file) : null);
  }

  return (
    <View style={[styles.viewfinder, isTorchOn && styles.torchOn, style]}>
      <input
        className="camera-input"
        type="file"
        accept="image/*"
        aria-label="Camera image"
        title="Choose an image of a QR code"
        onChange={handleChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {backgroundImage: 'radial-gradient(circle at 50% 40%, #3B4354, #1A1E28)'},
  torchOn: {backgroundImage: 'radial-gradient(circle at 50% 40%, #6B7488, #1A1E28)'},
});
