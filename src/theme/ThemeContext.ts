import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { themes, type Theme } from './themes';

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets: Partial<Record<Theme['name'], Styles>> = {};
  return function useStyles(): Styles {
    const theme = useTheme();
    return (styleSheets[theme.name] ??= StyleSheet.create(buildStyles(theme)));
  };
}
