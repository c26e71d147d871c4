import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import type { FieldChange } from './describeChange';

export function FieldChangeList({ fields }: { fields: readonly FieldChange[] }): ReactElement {
  const styles = useStyles();
  const values = fields.flatMap(({ label, value, keptValue }) =>
    keptValue === undefined
      ? [{ label, value }]
      : [
          { label: `${label} (yours)`, value },
          { label: `${label} (theirs)`, value: keptValue },
        ],
  );

  return (
    <View style={styles.list}>
      {values.map(({ label, value }) => (
        <View key={label} style={styles.field}>
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
          <AppText selectable>{value}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  // Two short values share a row, and a longer one takes its own.
  field: { minWidth: '50%', maxWidth: '100%', paddingRight: spacing.sm },
}));
