import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '../../../../components/books/BookCover';
import { AppText } from '../../../../components/common/AppText';
import { Badge } from '../../../../components/common/Badge';
import { Card } from '../../../../components/common/Card';
import { accents, spacing } from '../../../../constants/theme';
import { compareNames, formatCount, joinDetails } from '../../../../domain/text';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { selectSubjects } from '../../../../store/selectors/school';
import type { ImportedBook } from '../../../../types/catalogue';

export function SampleBookCard({ book }: { book: ImportedBook }): ReactElement {
  const { title, author, isbn, className, subjectName, gradeLevel, copies } = book;
  const subject = useAppSelector(selectSubjects).find(
    ({ name }) => compareNames(name, subjectName ?? '') === 0,
  );
  const badgeLabels = [
    className,
    gradeLevel && `Grade: ${gradeLevel}`,
    copies > 1 && formatCount(copies, 'copy', 'copies'),
  ].filter(label => typeof label === 'string');

  return (
    <Card style={styles.card}>
      <BookCover book={{ title, isbn, subjectId: subject?.id ?? null, coverMediaId: null }} />
      <View style={styles.details}>
        <View>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small" color="textMuted" numberOfLines={2}>
            {joinDetails([author, isbn ?? 'No ISBN'])}
          </AppText>
        </View>
        {(subjectName !== null || badgeLabels.length > 0) && (
          <View style={styles.badges}>
            {subjectName && <Badge label={subjectName} accent={subject?.colour ?? accents.brand} />}
            {badgeLabels.map((label, index) => (
              <Badge key={index} label={label} />
            ))}
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
