import {StyleSheet} from 'react-native';

import {spacing} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Card from '../layout/Card';
import ListRow from '../lists/ListRow';
import SelectionMark from './SelectionMark';

/** One choice of several. Other props, such as `title`, `subtitle` and `value`, go to ListRow. */
export default function RadioCard({isSelected, ...rowProps}) {
  const {colors} = useTheme();

  return (
    <Card
      isPadded={false}
      style={[styles.card, {borderColor: isSelected ? colors.primary : colors.border}]}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        leading={<SelectionMark isSelected={isSelected} />}
        hasTrailingIndicator={false}
        chevron={false}
        style={styles.row}
        {...rowProps}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {borderWidth: 2},
  row: {paddingVertical: spacing.lg},
});
