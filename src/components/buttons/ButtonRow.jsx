import {Children} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../theme';
import {useMaxFontScale} from '../text/FontScaleLimit';

const MIN_BUTTON_WIDTH = 132;

/** Gives its children equal widths, and stacks them when they do not fit side by side. */
export default function ButtonRow({style, children}) {
  const fontScale = Math.min(useWindowDimensions().fontScale, useMaxFontScale('label'));

  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={[styles.cell, {flexBasis: MIN_BUTTON_WIDTH * fontScale}]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  cell: {flexGrow: 1, flexShrink: 1},
});
