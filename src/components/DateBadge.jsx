import {StyleSheet, View} from 'react-native';

import {radii} from '../theme';
import {useTheme} from '../ThemeContext';
import {formatDayOfMonth, formatMonth} from '../utils/dates';
import Text from './Text';

/** `background` is a key of `colors`: 'surface' on a cover, 'surfaceMuted' on a card. */
export default function DateBadge({instant, timeZone, background = 'surfaceMuted', style}) {
  const {colors} = useTheme();

  return (
    <View style={[styles.badge, {backgroundColor: colors[background]}, style]}>
      <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {formatMonth(instant, timeZone)}
      </Text>
      <Text variant="title" maxFontSizeMultiplier={1.3}>
        {formatDayOfMonth(instant, timeZone)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 50,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
});
