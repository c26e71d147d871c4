import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BookCover } from '../../../components/books/BookCover';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { RowGroup } from '../../../components/common/RowGroup';
import { TagStateBadge } from '../../../components/tags/TagStateBadge';
import { sizes, spacing } from '../../../constants/theme';
import { getPreferredSheet } from '../../../domain/labels/sheetChoice';
import { getBookDerivedValues, hasOutdatedBarcode } from '../../../domain/tags/tagLabel';
import { CODE_TYPE_NAMES, TARGET_TYPE_NAMES } from '../../../domain/tags/tagNames';
import { joinDetails } from '../../../domain/text';
import { useRecord } from '../../../hooks/useRecord';
import { useTagLabel } from '../../../hooks/useTagLabel';
import type { Tag } from '../../../types/records';
import { useSheetPreferences } from '../hooks/useSheetPreferences';
import { LargeLabelPreview } from './LargeLabelPreview';

export function TagDetails({ tag }: { tag: Tag }): ReactElement {
  const navigation = useNavigation();
  const label = useTagLabel(tag);
  const book = useRecord('books', tag.targetId);
  const creator = useRecord('members', tag.createdBy);
  const sheet = getPreferredSheet(label.template, useSheetPreferences().preferences);
  const { studentName, targetLabel, className, code } = label.content;
  const { codeValue } = getBookDerivedValues(tag, book);
  const properties = [
    { name: TARGET_TYPE_NAMES[tag.targetType], value: !book && targetLabel },
    { name: 'Class', value: className },
    { name: 'School', value: tag.schoolName },
    { name: 'Code', value: joinDetails([CODE_TYPE_NAMES[tag.codeType], code && codeValue]) },
    { name: 'Copies', value: String(tag.copies) },
    { name: 'Last printed', value: tag.printedAt && format(tag.printedAt, 'd MMM yyyy') },
    { name: 'Made by', value: creator?.displayName },
  ].filter(({ value }) => value);

  return (
    <>
      <LargeLabelPreview
        label={label}
        sheet={sheet}
        caption={joinDetails([label.template.name, sheet.name])}
      />
      <View style={styles.row}>
        <AppText variant="title" role="heading" numberOfLines={3} style={styles.title}>
          {studentName ?? targetLabel}
        </AppText>
        <TagStateBadge state={tag.state} />
      </View>
      {hasOutdatedBarcode(tag, book) && (
        <Notice
          tone="warning"
          message="This book's ISBN has changed, so the printed barcode no longer opens it. Print the tag again."
        />
      )}
      {book && (
        <RowGroup>
          <ListRow
            leading={<BookCover book={book} width={32} />}
            title={book.title}
            subtitle={book.author ?? undefined}
            onPress={() => navigation.navigate('BookDetail', { bookId: book.id })}
          />
        </RowGroup>
      )}
      <RowGroup>
        {properties.map(({ name, value }) => (
          <View key={name} accessible style={[styles.row, styles.property]}>
            <AppText variant="small" color="textMuted">
              {name}
            </AppText>
            <AppText variant="bodyStrong" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  property: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  value: { flex: 1, textAlign: 'right' },
});
