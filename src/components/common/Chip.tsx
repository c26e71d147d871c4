import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** `button` opens a picker and shows a chevron. */
  role?: 'radio' | 'checkbox' | 'button';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <PressableScale
      label={accessibilityLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText variant="smallStrong" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        {role === 'button' && <Icon name="chevron-down" size={14} color={colors[color]} />}
      </View>
    </PressableScale>
  );
}

/** One line of chips that scrolls to the screen's edges. Place it inside the page gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    maxWidth: 220,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
