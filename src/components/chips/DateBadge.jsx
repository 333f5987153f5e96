import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {formatDayOfMonth, formatMonth, formatYear, isCurrentYear} from '../../utils/dates';
import FontScaleLimit from '../text/FontScaleLimit';
import Text from '../text/Text';

/** `background` is a key of `colors`: 'surface' on a cover, 'surfaceMuted' on a card. */
export default function DateBadge({instant, timeZone, background = 'surfaceMuted'}) {
  const {colors} = useTheme();

  return (
    <FontScaleLimit>
      <View style={[styles.badge, {backgroundColor: colors[background]}]}>
        <Text variant="overline" color="textSecondary">
          {formatMonth(instant, timeZone)}
        </Text>
        <Text variant="title">{formatDayOfMonth(instant, timeZone)}</Text>
        {!isCurrentYear(instant, timeZone) && (
          <Text variant="overline" color="textSecondary">
            {formatYear(instant, timeZone)}
          </Text>
        )}
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 50,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 7,
    borderRadius: radii.button,
  },
});
