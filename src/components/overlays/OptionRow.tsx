import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { PressableScale } from '../animations/PressableScale';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SelectionMark } from '../common/SelectionMark';

export interface PickerOption<T> {
  value: T;
  label: string;
  description?: string;
  /** Shown as a dot before the label. */
  color?: string;
  isDisabled?: boolean;
}

interface OptionRowProps extends Omit<PickerOption<unknown>, 'value'> {
  isSelected: boolean;
  isMultiple: boolean;
  leading?: ReactNode;
  onPress(): void;
}

export function OptionRow({
  label,
  description,
  color,
  isDisabled = false,
  isSelected,
  isMultiple,
  leading,
  onPress,
}: OptionRowProps): ReactElement {
  const { colors } = useTheme();
  const enabledColor = isSelected && !isMultiple ? 'primary' : 'text';

  return (
    <PressableScale
      label={description ? `${label}, ${description}` : label}
      role={isMultiple ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      {color ? <View style={[styles.dot, { backgroundColor: color }]} /> : null}
      <View style={styles.texts}>
        <AppText
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isDisabled ? 'textMuted' : enabledColor}
          numberOfLines={2}
        >
          {label}
        </AppText>
        {description ? (
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {description}
          </AppText>
        ) : null}
      </View>
      {isMultiple && <SelectionMark isSelected={isSelected} />}
      {!isMultiple && isSelected && <Icon name="checkmark" size={22} color={colors.primary} />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  dot: { width: 12, height: 12, borderRadius: radii.pill },
  texts: { flex: 1 },
});
