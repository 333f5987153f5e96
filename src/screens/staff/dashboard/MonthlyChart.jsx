import {StyleSheet, View} from 'react-native';

import Card from '../../../components/layout/Card';
import Text from '../../../components/text/Text';
import {spacing} from '../../../theme';
import {useTheme} from '../../../ThemeContext';
import {formatMonth} from '../../../utils/dates';

const MAX_BAR_HEIGHT = 72;
const MIN_BAR_HEIGHT = 4;
const MAX_LABEL_SCALE = 1.15;

/**
 * A card with one bar for each `{month, value}` of `entries`. `formatValue` gives a bar's visible
 * label, and `describeValue` the exact value for screen readers.
 */
export default function MonthlyChart({
  title,
  period,
  entries,
  currentMonthIndex,
  formatValue,
  describeValue,
  onPress,
  children,
}) {
  const {colors} = useTheme();
  const maxValue = Math.max(1, ...entries.map(entry => entry.value));

  function renderBar({month, value}, index) {
    const monthName = formatMonth(month, 'UTC');
    const height = Math.max(MIN_BAR_HEIGHT, (value / maxValue) * MAX_BAR_HEIGHT);
    const barColor = index === currentMonthIndex ? colors.accent : colors.chartBar;

    return (
      <View
        key={month}
        accessible
        role="img"
        aria-label={`${monthName}: ${describeValue(value)}`}
        style={styles.column}>
        <BarLabel>{formatValue(value)}</BarLabel>
        <View
          style={[styles.bar, {height, backgroundColor: value > 0 ? barColor : colors.border}]}
        />
        <BarLabel>{monthName}</BarLabel>
      </View>
    );
  }

  return (
    <Card onPress={onPress}>
      <View style={styles.header}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {period}
        </Text>
      </View>
      {children}
      <View style={styles.bars}>{entries.map(renderBar)}</View>
    </Card>
  );
}

function BarLabel({children}) {
  return (
    <Text variant="chip" color="textSecondary" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bars: {flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -spacing.xs},
  column: {flex: 1, alignItems: 'center', gap: spacing.xs},
  bar: {width: '82%', borderRadius: spacing.sm},
});
