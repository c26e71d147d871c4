import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { GradientFill } from './GradientFill';

interface BannerProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The violet gradient card. Its text uses the `onAccent` colour. */
export function Banner({ style, children }: BannerProps): ReactElement {
  const styles = useStyles();
  const { gradients } = useTheme();
  return (
    <View style={[styles.banner, style]}>
      <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <GradientFill colors={gradients.banner} direction="diagonal" />
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.bottomCircle]} />
      </View>
      {children}
    </View>
  );
}

/** A darker panel inside a banner. */
export function BannerPanel({ style, children }: BannerProps): ReactElement {
  return <View style={[useStyles().panel, style]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors, gradients, shadows }) => ({
  banner: {
    padding: spacing.lg + 2,
    borderRadius: radii.banner,
    backgroundColor: gradients.banner[0],
    boxShadow: shadows.raised,
  },
  backdrop: { borderRadius: radii.banner, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: colors.highlightOnAccent,
  },
  topCircle: { width: 220, height: 220, top: -124, right: -96, opacity: 0.7 },
  bottomCircle: { width: 160, height: 160, bottom: -116, right: 16, opacity: 0.45 },
  panel: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.shadeOnAccent,
  },
}));
