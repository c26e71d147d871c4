import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { spacing } from '../../../constants/theme';
import { formatNumber } from '../../../domain/text';
import { useRecord } from '../../../hooks/useRecord';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { Book } from '../../../types/records';

const LONG_VALUE_LENGTH = 8;

function Fact({ label, value }: { label: string; value?: string | null }): ReactElement {
  const variant = value && value.length > LONG_VALUE_LENGTH ? 'smallStrong' : 'section';
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value ?? 'none'}`}
      style={useStyles().fact}
    >
      <AppText variant={variant} color={value ? 'text' : 'textMuted'} isCentered>
        {value ?? '–'}
      </AppText>
      <AppText variant="caption" color="textMuted" isCentered>
        {label}
      </AppText>
    </View>
  );
}

export function BookFacts({ book }: { book: Book }): ReactElement {
  const styles = useStyles();
  const classGroup = useRecord('classes', book.classId);

  return (
    <Card style={styles.card}>
      <View style={styles.facts}>
        <Fact label="Class" value={classGroup?.name} />
        <View style={styles.divider} />
        <Fact label="Grade" value={book.gradeLevel?.replace(/^grade\s+/i, '')} />
        <View style={styles.divider} />
        <Fact label="Copies" value={formatNumber(book.copies)} />
      </View>
      {book.isbn ? (
        <View style={[styles.row, styles.isbn]}>
          <AppText variant="small" color="textMuted">
            ISBN
          </AppText>
          <AppText variant="bodyStrong" selectable>
            {book.isbn}
          </AppText>
        </View>
      ) : null}
      {book.notes ? (
        <View style={styles.row}>
          <AppText variant="small" color="textMuted">
            Notes
          </AppText>
          <AppText selectable>{book.notes}</AppText>
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 0 },
  facts: { flexDirection: 'row', paddingVertical: spacing.md },
  fact: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.xs },
  divider: { width: 1, backgroundColor: colors.border },
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  isbn: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
