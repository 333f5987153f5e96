import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Camera, getDefaultCameraDevice} from 'react-native-vision-camera';

import {useQrOutput} from './useQrOutput';

async function findCameraDevice() {
  const device = (await getDefaultCameraDevice('back')) ?? (await getDefaultCameraDevice('front'));
  if (!device) {
    throw new Error('The device has no back or front camera');
  }
  return device;
}

/** @param {import('../types').QrScannerProps} props */
export default function QrScanner({isActive, isTorchOn, onCodeScanned, onUnavailable, style}) {
  const [device, setDevice] = useState(null);
  const [isRunning, setIsRunning] = useState(false);
  const hasStartedRef = useRef(false);
  const output = useQrOutput(onCodeScanned);
  const reportUnavailable = useEffectEvent(() => onUnavailable());

  // `useCameraDevice` returns undefined both while loading and when there is no camera.
  useEffect(() => {
    findCameraDevice().then(setDevice, () => reportUnavailable());
  }, []);

  // Scanning needs no touches, so the phone would lock between two attendees.
  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    activateKeepAwake();
    return deactivateKeepAwake;
  }, [isActive]);

  function handleStarted() {
    hasStartedRef.current = true;
    setIsRunning(true);
  }

  // After the first start, errors are recoverable: a cancelled torch change, for example.
  function handleError() {
    if (!hasStartedRef.current) {
      onUnavailable();
    }
  }

  if (!device) {
    return null;
  }

  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={style}
      // Android's default preview, a SurfaceView, supports neither layering nor transparency.
      implementationMode="compatible"
      device={device}
      outputs={[output]}
      isActive={isActive}
      torchMode={isRunning && device.hasTorch ? torchMode : undefined}
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={handleError}
    />
  );
}
