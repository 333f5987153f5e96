import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../theme';
import {useTheme} from '../ThemeContext';
import Text from './Text';
import Touchable from './Touchable';

const MAX_LABEL_SCALE = 1.3;

/** Two to four tabs. `options` are `{value, label}`. */
export default function SegmentedControl({options, value, onChange, style}) {
  const {colors} = useTheme();

  return (
    <View role="tablist" style={[styles.track, {backgroundColor: colors.surfaceMuted}, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}>
            <View
              style={[
                styles.segment,
                {backgroundColor: isSelected ? colors.primary : colors.surfaceMuted},
              ]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {flexDirection: 'row', paddingHorizontal: 3, borderRadius: radii.pill},
  touchTarget: {flexGrow: 1, flexShrink: 1, paddingVertical: 3},
  segment: {
    minHeight: 38,
    paddingHorizontal: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
