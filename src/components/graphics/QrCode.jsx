import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {useTheme} from '../../ThemeContext';

const QUIET_ZONE_RATIO = 0.11;

/** `size` includes the white quiet zone. `label` is the accessible name. */
export default function QrCode({value, size = 232, label, style}) {
  const {colors} = useTheme();
  const padding = Math.round(size * QUIET_ZONE_RATIO);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.container,
        {padding, borderRadius: padding, backgroundColor: colors.qrBackground},
        style,
      ]}>
      <QRCode
        value={value}
        size={size - 2 * padding}
        color={colors.qrForeground}
        backgroundColor={colors.qrBackground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {alignSelf: 'center'},
});
