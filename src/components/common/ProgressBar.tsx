import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  isOnBanner?: boolean;
}

export function ProgressBar({
  label,
  progress,
  isOnBanner = false,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  const trackColor = isOnBanner ? colors.highlightOnAccent : colors.border;
  const fillColor = isOnBanner ? colors.onAccent : colors.primary;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: trackColor }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: fillColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill },
});
