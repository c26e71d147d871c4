import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '../../../components/books/BookCover';
import { Button } from '../../../components/common/Button';
import { TextButton } from '../../../components/common/TextButton';
import { Field } from '../../../components/forms/Field';
import { spacing } from '../../../constants/theme';
import { useCoverPicker } from '../../../hooks/useCoverPicker';
import { useRecordActions } from '../../../hooks/useRecordActions';
import type { Book } from '../../../types/records';

export function CoverField({ book }: { book: Book }): ReactElement {
  const { pickCover } = useCoverPicker();
  const { updateRecord } = useRecordActions();
  return (
    <Field label="Cover" hint="A change of cover is saved straight away.">
      <View style={styles.row}>
        <BookCover book={book} />
        <Button
          isCompact
          variant="tinted"
          icon="image-outline"
          label="Choose a picture"
          onPress={() => pickCover(book)}
          style={styles.button}
        />
        {book.coverMediaId ? (
          <TextButton
            isSmall
            label="Remove"
            accessibilityLabel="Remove the cover"
            onPress={() => updateRecord('books', book, { coverMediaId: null })}
          />
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  button: { flexShrink: 1 },
});
