import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '../../../components/books/BookCover';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { spacing } from '../../../constants/theme';
import { getDisplayTitle } from '../../../domain/books/titles';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecord } from '../../../hooks/useRecord';
import { selectTaggedBookIds } from '../../../store/selectors/books';
import type { Book } from '../../../types/records';
import { TaggedStatus } from './TaggedStatus';

const COVER_WIDTH = 104;
const LONG_TITLE_LENGTH = 48;

export function BookHeading({ book }: { book: Book }): ReactElement {
  const subject = useRecord('subjects', book.subjectId);
  const isTagged = useAppSelector(state => selectTaggedBookIds(state).has(book.id));
  const titleVariant = book.title.length > LONG_TITLE_LENGTH ? 'section' : 'title';

  return (
    <View style={styles.heading}>
      <BookCover book={book} width={COVER_WIDTH} />
      <View style={styles.texts}>
        <AppText variant={titleVariant} role="heading">
          {getDisplayTitle(book)}
        </AppText>
        {book.author ? <AppText color="textMuted">{book.author}</AppText> : null}
        <View style={styles.badges}>
          {subject && <Badge label={subject.name} accent={subject.colour} />}
          <TaggedStatus isTagged={isTagged} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1, gap: spacing.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
