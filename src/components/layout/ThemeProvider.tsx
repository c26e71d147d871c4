import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { darkTheme, lightTheme } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppStore';
import { ThemeContext } from '../../hooks/useTheme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeMode = useAppSelector(state => state.preferences.themeMode);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
