import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { PressableScale } from '../../../components/animations/PressableScale';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Field } from '../../../components/forms/Field';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { sizes, spacing } from '../../../constants/theme';
import type { BookGroupField } from '../../../domain/books/grouping';
import { BOOK_SORT_ORDERS, type BookSortOrder } from '../../../domain/books/sortKeys';
import { formatCount, joinDetails } from '../../../domain/text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTheme } from '../../../hooks/useTheme';
import type { LibraryState } from '../hooks/useLibrary';

const SORT_LABELS: Record<BookSortOrder, string> = {
  title: 'A to Z',
  author: 'Author',
  newest: 'Newest',
};
const SORT_OPTIONS = BOOK_SORT_ORDERS.map(value => ({ value, label: SORT_LABELS[value] }));
const GROUP_OPTIONS: { value: BookGroupField | 'none'; label: string }[] = [
  { value: 'none', label: 'None' },
  { value: 'classId', label: 'Class' },
  { value: 'subjectId', label: 'Subject' },
  { value: 'gradeLevel', label: 'Grade' },
];

/** Shows the number of books and their order, and opens the choices of order and grouping. */
export function ArrangementButton({ library }: { library: LibraryState }): ReactElement {
  const { colors } = useTheme();
  const sheet = useDisclosure();
  const { sortOrder, groupField } = library.criteria;
  const bookCount = formatCount(library.results.entries.length, 'book');
  const summary = joinDetails([bookCount, SORT_LABELS[sortOrder]]);

  return (
    <>
      <PressableScale
        label={`Sort and group: ${summary}`}
        onPress={sheet.open}
        style={styles.button}
      >
        <AppText variant="caption" color="textMuted" numberOfLines={1} style={styles.summary}>
          {summary}
        </AppText>
        <Icon name="swap-vertical" size={16} color={colors.primary} />
      </PressableScale>
      <BottomSheet
        title="Sort and group"
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        footer={<Button label="Done" onPress={sheet.close} />}
      >
        <Field label="Sort by">
          <SegmentedControl
            label="Sort by"
            options={SORT_OPTIONS}
            value={sortOrder}
            onChange={value => library.setArrangement({ groupField, sortOrder: value })}
          />
        </Field>
        <Field label="Group by" style={styles.groupField}>
          <SegmentedControl
            label="Group by"
            options={GROUP_OPTIONS}
            value={groupField ?? 'none'}
            onChange={value =>
              library.setArrangement({ sortOrder, groupField: value === 'none' ? null : value })
            }
          />
        </Field>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  summary: { flexShrink: 1 },
  groupField: { marginVertical: spacing.sm },
});
