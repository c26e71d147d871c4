import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '../../../components/books/BookCover';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { PressableCard } from '../../../components/common/Card';
import { SelectionMark } from '../../../components/common/SelectionMark';
import { spacing } from '../../../constants/theme';
import { getDisplayTitle, isUntitled } from '../../../domain/books/titles';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecord } from '../../../hooks/useRecord';
import { selectTaggedBookIds } from '../../../store/selectors/books';
import type { Book } from '../../../types/records';
import { describeTaggedStatus, TaggedStatus } from './TaggedStatus';

interface BookRowProps {
  book: Book;
  /** Undefined outside the selection mode. */
  isSelected: boolean | undefined;
  onOpen(book: Book): void;
  onToggle(bookId: string): void;
}

function BookRowContent({ book, isSelected, onOpen, onToggle }: BookRowProps): ReactElement {
  const subject = useRecord('subjects', book.subjectId);
  const classGroup = useRecord('classes', book.classId);
  const isTagged = useAppSelector(state => selectTaggedBookIds(state).has(book.id));
  const title = getDisplayTitle(book);
  const subtitle = isUntitled(book) ? `ISBN ${book.isbn}` : book.author;
  const details = [
    title,
    subtitle,
    subject?.name,
    classGroup?.name,
    describeTaggedStatus(isTagged),
  ];

  return (
    <PressableCard
      label={details.filter(Boolean).join(', ')}
      isChecked={isSelected}
      onPress={() => (isSelected === undefined ? onOpen(book) : onToggle(book.id))}
      onLongPress={() => onToggle(book.id)}
      style={styles.card}
    >
      {isSelected !== undefined && <SelectionMark isSelected={isSelected} />}
      <BookCover book={book} />
      <View style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={isUntitled(book) ? 'textMuted' : 'text'}
          numberOfLines={1}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="textMuted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
        <View style={styles.badges}>
          {subject && <Badge label={subject.name} accent={subject.colour} />}
          {classGroup && <Badge label={classGroup.name} />}
          <View style={styles.status}>
            <TaggedStatus isTagged={isTagged} />
          </View>
        </View>
      </View>
    </PressableCard>
  );
}

export const BookRow = memo(BookRowContent);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm + 2,
  },
  texts: { flex: 1 },
  badges: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    marginTop: spacing.xs,
  },
  status: { marginLeft: 'auto' },
});
