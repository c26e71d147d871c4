import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { radii, spacing } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import type { FieldChange } from './describeChange';

/** A longer value gets a row of its own. */
const MAX_COLUMN_TEXT_LENGTH = 24;

function FieldValue({ label, value }: FieldChange): ReactElement {
  const styles = useStyles();
  return (
    <View style={value.length > MAX_COLUMN_TEXT_LENGTH ? styles.row : styles.column}>
      <AppText variant="caption" color="textMuted">
        {label}
      </AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

export function FieldChangeList({ fields }: { fields: readonly FieldChange[] }): ReactElement {
  const values = fields.flatMap(({ label, value, keptValue }) =>
    keptValue === undefined
      ? [{ label, value }]
      : [
          { label: `${label} (yours)`, value },
          { label: `${label} (theirs)`, value: keptValue },
        ],
  );
  return (
    <View style={useStyles().list}>
      {values.map(field => (
        <FieldValue key={field.label} {...field} />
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
  row: { width: '100%' },
  column: { width: '50%', paddingRight: spacing.sm },
}));
