import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '../constants/theme';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a component's styles once per theme and returns the hook that reads them. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (theme: Theme) => T & StyleSheet.NamedStyles<T>,
): () => T {
  const lightStyles = StyleSheet.create<T>(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create<T>(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
