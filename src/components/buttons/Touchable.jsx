import {Pressable, StyleSheet} from 'react-native';

import {opacities} from '../../theme';

/** A Pressable with the button role, press feedback and a dimmed disabled state. */
export default function Touchable({
  disabled = false,
  isDimmed = disabled,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [style, pressed && styles.pressed, isDimmed && styles.dimmed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  dimmed: {opacity: opacities.disabled},
});
