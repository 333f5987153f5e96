import {useEffect} from 'react';
import {View} from 'react-native';

import {createEmitter} from '../../dev/createEmitter';
import {createTestPermission} from './createTestPermission';

export function createTestCamera() {
  const scans = createEmitter();
  const failures = createEmitter();

  function QrScanner({isActive, isTorchOn, onCodeScanned, onUnavailable}) {
    useEffect(
      () => (isActive ? scans.subscribe(onCodeScanned) : undefined),
      [isActive, onCodeScanned],
    );
    useEffect(() => failures.subscribe(onUnavailable), [onUnavailable]);

    return <View testID="qr-scanner" isActive={isActive} isTorchOn={isTorchOn} />;
  }

  return {
    ...createTestPermission(),
    QrScanner,
    emitScan: scans.emit,
    emitUnavailable: failures.emit,
  };
}
