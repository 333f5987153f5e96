import {useEffect, useState} from 'react';
import {Image, StyleSheet} from 'react-native';

import {useServices} from '../../services/ServicesContext';
import {radii} from '../../theme';
import {useTheme} from '../../ThemeContext';
import {resolveServerUrl} from '../../utils/resolveServerUrl';
import RemoteImage from '../graphics/RemoteImage';

const DEFAULT_ASPECT_RATIO = 16 / 9;

/** A full-width image that takes its own aspect ratio once that is known. */
export default function MarkdownImage({url, description}) {
  const {colors} = useTheme();
  const absoluteUrl = resolveServerUrl(useServices().serverUrl, url);
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  useEffect(() => {
    Image.getSize(
      absoluteUrl,
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(DEFAULT_ASPECT_RATIO),
    );
  }, [absoluteUrl]);

  return (
    <RemoteImage
      url={absoluteUrl}
      role="img"
      accessible={Boolean(description)}
      aria-label={description}
      style={[styles.image, {aspectRatio, backgroundColor: colors.surfaceMuted}]}
    />
  );
}

const styles = StyleSheet.create({
  image: {width: '100%', borderRadius: radii.field},
});
