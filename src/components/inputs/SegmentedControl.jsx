import {StyleSheet, View} from 'react-native';

import {radii, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Touchable from '../buttons/Touchable';
import FontScaleLimit from '../text/FontScaleLimit';
import Text from '../text/Text';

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
              <FontScaleLimit>
                <Text
                  variant="captionStrong"
                  color={isSelected ? 'onPrimary' : 'textSecondary'}
                  numberOfLines={1}
                  adjustsFontSizeToFit>
                  {option.label}
                </Text>
              </FontScaleLimit>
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
