import {useEffect, useState} from 'react';
import {Image, StyleSheet} from 'react-native';

import {radii} from '../theme';
import {useTheme} from '../ThemeContext';

const DEFAULT_ASPECT_RATIO = 16 / 9;

/** A full-width image that takes its own aspect ratio once that is known. */
export default function MarkdownImage({uri, description}) {
  const {colors} = useTheme();
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setAspectRatio(width / height),
      () => setAspectRatio(DEFAULT_ASPECT_RATIO),
    );
  }, [uri]);

  return (
    <Image
      source={{uri}}
      accessible={Boolean(description)}
      aria-label={description}
      style={[styles.image, {aspectRatio, backgroundColor: colors.surfaceMuted}]}
    />
  );
}

const styles = StyleSheet.create({
  image: {width: '100%', borderRadius: radii.field},
});
