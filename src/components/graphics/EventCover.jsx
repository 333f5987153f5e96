import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';

import {coverGradients} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {selectById} from '../../utils/selectById';
import Gradient from './Gradient';
import RemoteImage from './RemoteImage';

/**
 * The event's photo, over a gradient chosen by its id. `style` sets the size and corners. Set
 * `hasScrim` when `children` include bare text, and `isThumbnail` to load the small photo.
 */
export default function EventCover({
  event,
  isThumbnail = false,
  hasScrim = false,
  style,
  children,
}) {
  const {colors} = useTheme();
  const [startColor, endColor] = selectById(coverGradients, event.id);
  const url = isThumbnail
    ? (event.coverThumbnailUrl ?? event.coverUrl)
    : (event.coverUrl ?? event.coverThumbnailUrl);

  // A photo can be white anywhere. The gradient needs only more of its own darker color.
  const scrim = url
    ? {startColor: colors.scrim, startOpacity: 0.45, endOpacity: 0.72}
    : {startColor, startOpacity: 0.1, endOpacity: 0.5};

  return (
    <View style={[styles.cover, {backgroundColor: startColor}, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Gradient startColor={startColor} endColor={endColor} />
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 358 128"
          preserveAspectRatio="xMaxYMax slice"
          style={StyleSheet.absoluteFill}>
          <G fill={colors.onHeader}>
            <Circle cx="185" cy="-26" r="70" fillOpacity={0.08} />
            <Circle cx="298" cy="133" r="118" fillOpacity={0.1} />
            <Circle cx="298" cy="133" r="75" fillOpacity={0.14} />
          </G>
        </Svg>
        {Boolean(url) && <RemoteImage url={url} style={StyleSheet.absoluteFill} />}
        {hasScrim && <Gradient direction="vertical" {...scrim} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {overflow: 'hidden'},
});
