import { mixColors } from '../utils/mixColors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, gutter: 16 } as const;

export const radii = {
  badge: 8,
  field: 12,
  tile: 12,
  button: 14,
  card: 16,
  banner: 24,
  sheet: 28,
  pill: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  field: 48,
  button: 52,
  header: 56,
  maxContentWidth: 720,
} as const;

/** PostScript names, which are also the file names in `src/assets/fonts`. */
export const fonts = {
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
} as const;

/** The system's text size is followed up to this factor. */
export const MAX_FONT_SCALE = 1.6;

export const motion = {
  pressScale: 0.96,
  pressDurationMs: 90,
  enterOffset: 20,
  openDurationMs: 250,
  closeDurationMs: 200,
} as const;

/** Base colours for tints, covers and charts. They are the same in both themes. */
export const accents = {
  brand: '#4F46E5',
  violet: '#6D28D9',
  info: '#0369A1',
  success: '#047857',
  warning: '#B45309',
  danger: '#B91C1C',
  neutral: '#565F70',
} as const;

export const subjectColors = [
  '#4F46E5',
  '#0369A1',
  '#047857',
  '#B45309',
  '#BE185D',
  '#7C3AED',
  '#0F766E',
] as const;

const lightColors = {
  background: '#F5F3FF',
  surface: '#FFFFFF',
  border: '#E4E1F2',
  fieldBorder: '#8B87A3',
  text: '#111827',
  textMuted: '#565F70',
  primary: '#4F46E5',
  onPrimary: '#FFFFFF',
  primaryTint: '#EDE9FE',
  errorText: '#B91C1C',
  /** Text and shapes on an accent colour or a gradient. */
  onAccent: '#FFFFFF',
  highlightOnAccent: 'rgba(255, 255, 255, 0.16)',
  shadeOnAccent: 'rgba(15, 11, 30, 0.22)',
  backdrop: 'rgba(15, 11, 30, 0.5)',
  /** Label and page previews, which stay white in the dark theme. */
  paper: '#FFFFFF',
};

export type ThemeColors = typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
  gradients: Record<'banner' | 'menu', readonly [string, string]>;
  /** Values for the `boxShadow` style. */
  shadows: Record<'card' | 'raised', string>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  gradients: { banner: ['#4338CA', '#7C3AED'], menu: ['#6D28D9', '#4C1D95'] },
  shadows: {
    card: '0px 2px 8px rgba(79, 70, 229, 0.05)',
    raised: '0px 8px 20px rgba(79, 70, 229, 0.28)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    background: '#0F0B1E',
    surface: '#1A1533',
    border: '#2C2550',
    fieldBorder: '#756E9C',
    text: '#F8FAFC',
    textMuted: '#A9B0C3',
    primary: '#A5B4FC',
    onPrimary: '#0F0B1E',
    primaryTint: '#2A2159',
    errorText: '#FCA5A5',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
  gradients: { banner: ['#312E81', '#5B21B6'], menu: ['#1A1533', '#1A1533'] },
  shadows: {
    card: '0px 2px 8px rgba(0, 0, 0, 0.2)',
    raised: '0px 8px 20px rgba(0, 0, 0, 0.45)',
  },
};

export interface Tint {
  background: string;
  text: string;
}

/** Derives a tinted background and its text colour, with a contrast above 6.5, from `accent`. */
export function getTint(theme: Theme, accent: string): Tint {
  return {
    background: mixColors(accent, theme.colors.surface, theme.isDark ? 0.26 : 0.13),
    text: theme.isDark ? mixColors(accent, '#FFFFFF', 0.45) : mixColors(accent, '#000000', 0.72),
  };
}

/** Lightens `accent` in the dark theme, so that a bar or ring keeps a contrast above 3. */
export function getChartColor(theme: Theme, accent: string): string {
  return theme.isDark ? mixColors(accent, '#FFFFFF', 0.6) : accent;
}
