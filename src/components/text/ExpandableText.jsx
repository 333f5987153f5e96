import {useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing, typography} from '../../theme';
import TextButton from '../buttons/TextButton';
import {useMaxFontScale} from './FontScaleLimit';
import Text from './Text';

/** Truncates the string `children` to `numberOfLines`, with "Read more" if that hides any of it. */
export default function ExpandableText({numberOfLines = 3, style, children}) {
  const {fontScale} = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [overflowingText, setOverflowingText] = useState(null);
  const maxFontScale = useMaxFontScale('body');

  const lineHeight = typography.body.lineHeight * Math.min(fontScale, maxFontScale);
  const collapsedHeight = lineHeight * numberOfLines;
  const isOverflowing = overflowingText === children;

  function detectOverflow({nativeEvent}) {
    if (nativeEvent.layout.height > collapsedHeight + lineHeight / 2) {
      setOverflowingText(children);
    }
  }

  return (
    <View style={style}>
      {/* A ScrollView lays the text out at its full height, which a View with maxHeight does not. */}
      <ScrollView
        scrollEnabled={false}
        showsVerticalScrollIndicator={false}
        style={[styles.viewport, !isExpanded && {maxHeight: collapsedHeight}]}>
        <Text
          color="textSecondary"
          numberOfLines={isOverflowing && !isExpanded ? numberOfLines : undefined}
          onLayout={detectOverflow}>
          {children}
        </Text>
      </ScrollView>
      {isOverflowing && (
        <TextButton
          label={isExpanded ? 'Show less' : 'Read more'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: {flexGrow: 0},
  toggle: {alignSelf: 'flex-start', marginVertical: -spacing.sm},
});
