import {StyleSheet, View} from 'react-native';

import {radii} from '../../theme';
import {useTheme} from '../../ThemeContext';

/** `progress` is from 0 to 1. `label` is the accessible name. */
export default function ProgressBar({progress, label, color = 'primary', style}) {
  const {colors} = useTheme();
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.surfaceMuted}, style]}>
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, alignSelf: 'stretch', overflow: 'hidden', borderRadius: radii.pill},
  fill: {height: '100%', borderRadius: radii.pill},
});
