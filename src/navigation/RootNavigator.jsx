import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';

import {useCurrentUser} from '../hooks/useCurrentUser';
import {selectIsSessionRestored} from '../store/sessionSlice';
import {useTheme} from '../ThemeContext';
import LaunchScreen from './LaunchScreen';
import {getAvailableRoutes} from './routes';
import SessionEffects from './SessionEffects';
import {usePendingLinks} from './usePendingLinks';

const Stack = createNativeStackNavigator();

// React Native's StatusBar component has no effect in an app built with the iOS 27 SDK.
const SCREEN_OPTIONS = {headerShown: false, statusBarStyle: 'light'};

export default function RootNavigator() {
  const {colors, isDark} = useTheme();
  const isSessionRestored = useSelector(selectIsSessionRestored);
  const user = useCurrentUser();
  const navigationRef = useNavigationContainerRef();
  const openPendingLinks = usePendingLinks(navigationRef);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors, isDark],
  );

  if (!isSessionRestored) {
    return <LaunchScreen />;
  }
  return (
    // The key discards the navigation state when the user changes.
    <NavigationContainer
      key={user?.id}
      ref={navigationRef}
      theme={navigationTheme}
      onReady={openPendingLinks}
      onStateChange={openPendingLinks}>
      {user && !user.needsSignUpReview && <SessionEffects />}
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(getAvailableRoutes(user)).map(([name, {component, options}]) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
