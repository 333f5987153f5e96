import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';

import {darkTheme, lightTheme} from './theme';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({children}) {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
