import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';

import {spacing} from '../../theme';
import SelectableChip from './SelectableChip';

/**
 * One choice of `options`, which are `{value, label}`. The row expects a parent with the standard
 * 16-point horizontal padding, and scrolls across that padding to the screen's edges.
 */
export default function FilterChips({options, value, onChange, label = 'Filter'}) {
  const scrollViewRef = useRef(null);
  const windowWidth = useWindowDimensions().width;
  const [initialValue] = useState(value);

  function scrollChipIntoView({nativeEvent: {layout}}) {
    const hiddenWidth = layout.x + layout.width + spacing.lg - windowWidth;
    if (hiddenWidth > 0) {
      scrollViewRef.current?.scrollTo({x: hiddenWidth, animated: false});
    }
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.container}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}>
        {options.map(option => (
          <SelectableChip
            key={String(option.value)}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onLayout={option.value === initialValue ? scrollChipIntoView : undefined}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginHorizontal: -spacing.lg, marginVertical: -spacing.xs},
  content: {gap: spacing.sm, paddingHorizontal: spacing.lg},
});
