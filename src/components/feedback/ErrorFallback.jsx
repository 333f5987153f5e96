import {Platform, StatusBar, StyleSheet, View} from 'react-native';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';

import {useTheme} from '../../ThemeContext';
import EmptyState from './EmptyState';

export default function ErrorFallback({onRetry}) {
  const {colors, isDark} = useTheme();

  return (
    <View style={[styles.container, {backgroundColor: colors.background}]}>
      {/* On iOS, view controllers own the status bar, and without the navigator it adapts itself. */}
      {Platform.OS === 'android' && (
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      )}
      <EmptyState
        icon={ExclamationTriangleIcon}
        title="Something went wrong"
        message="Lapel ran into a problem. Your tickets and messages are safe."
        action={{label: 'Try again', onPress: onRetry}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1},
});
