import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../hooks/useTheme';

/** Gives the stack the app's background, which shows between screens during a transition. */
export function useNavigationTheme(): Theme {
  const { isDark, colors } = useTheme();
  return useMemo(() => {
    const base = isDark ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.background } };
  }, [isDark, colors]);
}
