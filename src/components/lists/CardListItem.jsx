import {StyleSheet, View} from 'react-native';

import {radii} from '../../theme';
import {useTheme} from '../../ThemeContext';
import Divider from '../layout/Divider';

/** Wraps a row of a virtualized list, so that consecutive rows look like one RowGroup. */
export default function CardListItem({isFirst, isLast, children}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        {backgroundColor: colors.surface},
      ]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {overflow: 'hidden'},
  first: {borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card},
  last: {borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card},
});
