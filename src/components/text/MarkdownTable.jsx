import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../theme';

const MIN_COLUMN_WIDTH = 84;

/** Fills the width, and scrolls sideways when its columns would be too narrow for their words. */
export default function MarkdownTable({columnCount, children}) {
  const {fontScale} = useWindowDimensions();
  const width = columnCount * MIN_COLUMN_WIDTH * fontScale;

  return (
    <ScrollView horizontal style={styles.table} contentContainerStyle={styles.content}>
      <View style={[styles.content, {width}]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: {flexGrow: 0, marginBottom: spacing.md},
  content: {flexGrow: 1},
});
