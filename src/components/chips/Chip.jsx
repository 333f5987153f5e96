import {StyleSheet, View} from 'react-native';

import {radii, tones} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Touchable from '../buttons/Touchable';
import Icon from '../graphics/Icon';
import Text from '../text/Text';

const HIT_SLOP = {top: 9, bottom: 9};

/** `tone` is a key of `tones`. With `onPress` the chip is a button. */
export default function Chip({label, icon, tone = 'neutral', onPress, style, ...pressableProps}) {
  const {colors} = useTheme();
  const {background, foreground} = tones[tone];
  const chipStyle = [styles.chip, {backgroundColor: colors[background]}];

  const content = (
    <>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="chip" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </>
  );

  return (
    <View style={[styles.container, style]}>
      {onPress ? (
        <Touchable hitSlop={HIT_SLOP} onPress={onPress} style={chipStyle} {...pressableProps}>
          {content}
        </Touchable>
      ) : (
        <View style={chipStyle}>{content}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The row container keeps the chip at its content's width in a parent that stretches children.
  container: {maxWidth: '100%', flexDirection: 'row'},
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: {flexShrink: 1},
});
