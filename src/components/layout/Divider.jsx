import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../ThemeContext';

export default function Divider() {
  const {colors} = useTheme();

  return <View style={[styles.divider, {backgroundColor: colors.border}]} />;
}

const styles = StyleSheet.create({
  divider: {height: 1, alignSelf: 'stretch'},
});
