import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import VideoCameraSlashIcon from 'react-native-heroicons/outline/VideoCameraSlashIcon';

import {useCameraPermission} from '../../hooks/useCameraPermission';
import {useIsAppActive} from '../../hooks/useIsAppActive';
import {useServices} from '../../services/ServicesContext';
import {useTheme} from '../../ThemeContext';
import EmptyState from '../feedback/EmptyState';
import FontScaleLimit from '../text/FontScaleLimit';
import Viewfinder from './Viewfinder';

/**
 * Renders the QR scanner with `children` over it, or the reason why it cannot run.
 *
 * @param {object} props
 * @param {string} props.purpose Completes "To …, open Settings", for example "scan cards".
 * @param {(value: string) => void} props.onCodeScanned Called for every frame that holds a code.
 * @param {{label: string, onPress: () => void}} [props.secondaryAction] Offered without a camera.
 * @param {(status: 'checking' | 'granted' | 'denied' | 'unavailable') => void} [props.onStatusChange]
 */
export default function CameraGate({
  purpose,
  isActive = true,
  isTorchOn = false,
  onCodeScanned,
  secondaryAction,
  onStatusChange,
  style,
  children,
}) {
  const {camera, linking} = useServices();
  const {colors} = useTheme();
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const status = isUnavailable ? 'unavailable' : permission;

  useEffect(() => {
    onStatusChange?.(status);
  }, [onStatusChange, status]);

  if (status === 'denied') {
    return (
      <CameraNotice
        title="Camera access is off"
        message={`To ${purpose}, open Settings, choose Lapel and turn on Camera.`}
        action={{label: 'Open Settings', onPress: () => linking.openSettings()}}
        secondaryAction={secondaryAction}
        style={style}
      />
    );
  }

  if (status === 'unavailable') {
    return (
      <CameraNotice
        title="No camera found"
        message={`Lapel couldn’t start a camera on this device, so it can’t ${purpose} here.`}
        action={{label: 'Try again', onPress: () => setIsUnavailable(false)}}
        secondaryAction={secondaryAction}
        style={style}
      />
    );
  }

  return (
    <View style={[styles.container, {backgroundColor: colors.cameraBackground}, style]}>
      {status === 'granted' && (
        <>
          <camera.QrScanner
            isActive={isActive && isFocused && isAppActive}
            isTorchOn={isTorchOn}
            onCodeScanned={onCodeScanned}
            onUnavailable={() => setIsUnavailable(true)}
            style={StyleSheet.absoluteFill}
          />
          <Viewfinder />
        </>
      )}
      {children}
    </View>
  );
}

function CameraNotice({style, ...emptyStateProps}) {
  const {colors} = useTheme();

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.container, {backgroundColor: colors.background}, style]}
      contentContainerStyle={styles.notice}>
      <FontScaleLimit>
        <EmptyState icon={VideoCameraSlashIcon} {...emptyStateProps} />
      </FontScaleLimit>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
  notice: {flexGrow: 1, paddingBottom: 96},
});
