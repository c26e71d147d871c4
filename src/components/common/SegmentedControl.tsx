import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from './AppText';

interface SegmentedControlProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  onChange(value: NoInfer<T>): void;
}

export function SegmentedControl<T extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="smallStrong"
                color={isSelected ? 'onPrimary' : 'textMuted'}
                numberOfLines={1}
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    minHeight: sizes.field,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.badge,
  },
  selected: { backgroundColor: colors.primary },
}));
