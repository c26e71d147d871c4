import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '../../../components/books/BookCover';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { TextButton } from '../../../components/common/TextButton';
import { spacing } from '../../../constants/theme';
import { isMissingTitle, isUntitled } from '../../../domain/books/titles';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecord } from '../../../hooks/useRecord';
import { selectIsOnline } from '../../../store/selectors/sync';
import type { Book } from '../../../types/records';
import type { BatchScanEntry } from '../useBatchScan';

function describeEntry(entry: BatchScanEntry, book: Book, isOnline: boolean): string {
  if (entry.outcome === 'skipped') {
    return 'Already catalogued, skipped';
  }
  if (book.id !== entry.bookId) {
    return 'A colleague added it first';
  }
  if (entry.outcome === 'copyAdded') {
    return `Another copy, now ${entry.copyCount}`;
  }
  if (book.isLookupPending) {
    return isOnline ? 'Finding its title…' : 'Title comes once online';
  }
  return isUntitled(book) ? 'Title not found' : 'New book';
}

interface BatchScanRowProps {
  entry: BatchScanEntry;
  onUndo(entry: BatchScanEntry): void;
}

export function BatchScanRow({ entry, onUndo }: BatchScanRowProps): ReactElement | null {
  const navigation = useNavigation();
  const book = useRecord('books', entry.bookId);
  const isOnline = useAppSelector(selectIsOnline);
  if (!book) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <BookCover book={book} width={30} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {book.title}
        </AppText>
        <AppText variant="small" color="textMuted">
          {describeEntry(entry, book, isOnline)}
        </AppText>
      </View>
      {isMissingTitle(book) && (
        <TextButton
          isSmall
          label="Name"
          accessibilityLabel={`Name ${book.title}`}
          onPress={() => navigation.navigate('BookEditor', { bookId: book.id })}
        />
      )}
      {entry.outcome !== 'skipped' && (
        <TextButton
          isSmall
          label="Undo"
          accessibilityLabel={`Undo ${book.title}`}
          onPress={() => onUndo(entry)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
