import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { useAppSelector } from '../store/hooks';
import { selectPreferences } from '../store/preferencesSlice';
import { ThemeContext } from '../theme/ThemeContext';
import { themes } from '../theme/themes';

type Props = { children: ReactNode };

export function AppThemeProvider({ children }: Props): ReactNode {
  const { setNativeTheme } = useServices();
  const preferredTheme = useAppSelector(selectPreferences).theme;
  const systemTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = themes[preferredTheme === 'system' ? systemTheme : preferredTheme];

  useEffect(() => setNativeTheme(preferredTheme), [setNativeTheme, preferredTheme]);

  useEffect(() => {
    // The window's color shows behind the keyboard and during screen transitions.
    void setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.name === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
