import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing, typography } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  error,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useFieldStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, style]}>
      <AppText variant="smallStrong" aria-hidden>
        {label}
      </AppText>
      {children}
      {error ? (
        <View role="alert" aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={16} color={colors.errorText} />
          <AppText variant="small" color="errorText" style={styles.errorMessage}>
            {error}
          </AppText>
        </View>
      ) : null}
      {!error && hint ? (
        <AppText variant="small" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

/** The outlined box and the text that every kind of field shares. */
export const useFieldStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.xs + 2 },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  errorMessage: { flex: 1 },
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.primary, boxShadow: `0px 0px 0px 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.errorText, boxShadow: 'none' },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The box shows the focus instead.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multilineInput: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.sm },
}));
