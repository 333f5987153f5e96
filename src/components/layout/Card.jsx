import {StyleSheet, View} from 'react-native';

import {radii, shadows, spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Touchable from '../buttons/Touchable';
import {SurfaceContext} from './SurfaceContext';

/** With `isPadded` false the children reach the edges and are clipped to the corners. */
export default function Card({isPadded = true, onPress, style, ...viewProps}) {
  const {colors} = useTheme();
  const Container = onPress ? Touchable : View;

  return (
    <SurfaceContext value="surface">
      <Container
        onPress={onPress}
        style={[
          styles.card,
          isPadded ? styles.padded : styles.clipped,
          {backgroundColor: colors.surface},
          style,
        ]}
        {...viewProps}
      />
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  card: {borderRadius: radii.card, boxShadow: shadows.card},
  padded: {gap: spacing.md, padding: spacing.lg},
  clipped: {overflow: 'hidden'},
});
