import {StyleSheet, View} from 'react-native';

import Logo from '../components/graphics/Logo';
import {useTheme} from '../ThemeContext';

/** Continues the native launch screen while the session is read from the keychain. */
export default function LaunchScreen() {
  const {colors} = useTheme();

  return (
    <View style={[styles.screen, {backgroundColor: colors.header}]}>
      <Logo size={96} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, alignItems: 'center', justifyContent: 'center'},
});
