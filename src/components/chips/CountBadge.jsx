import {StyleSheet, View} from 'react-native';

import {fonts, radii} from '../../theme';
import {useTheme} from '../../ThemeContext';
import FontScaleLimit from '../text/FontScaleLimit';
import Text from '../text/Text';

const MAX_COUNT = 99;

const TONE_COLORS = {
  danger: {background: 'badge', foreground: 'onBadge'},
  primary: {background: 'primary', foreground: 'onPrimary'},
  neutral: {background: 'surfaceMuted', foreground: 'textSecondary'},
};

/** Renders nothing when `count` is 0. */
export default function CountBadge({count, tone = 'danger', style}) {
  const {colors} = useTheme();
  const {background, foreground} = TONE_COLORS[tone];

  if (!count) {
    return null;
  }
  return (
    <FontScaleLimit>
      <View style={[styles.badge, {backgroundColor: colors[background]}, style]}>
        <Text color={foreground} style={styles.label}>
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </Text>
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
  },
  label: {fontFamily: fonts.bold, fontSize: 11, lineHeight: 14},
});
