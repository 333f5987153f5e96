import {StyleSheet, View} from 'react-native';

export default function ChipRow({isCentered = false, children}) {
  return <View style={[styles.row, isCentered && styles.centered]}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  centered: {justifyContent: 'center'},
});
