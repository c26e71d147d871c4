import { FlashList } from '@shopify/flash-list';
import partition from 'lodash/partition';
import xor from 'lodash/xor';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { SearchField } from '../../../components/forms/SearchField';
import type { ModalControls } from '../../../components/overlays/AppModal';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { TagRow } from '../../../components/tags/TagRow';
import { spacing } from '../../../constants/theme';
import { EMPTY_TAG_FILTER } from '../../../domain/tags/tagFilter';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectTagsMatching } from '../../../store/selectors/tags';

interface TagChecklistProps {
  tagIds: readonly string[];
  onChange(tagIds: string[]): void;
}

/** Mounted only while the sheet is open. The tags that were chosen by then stay on top. */
function TagChecklist({ tagIds, onChange }: TagChecklistProps): ReactElement {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const filter = useMemo(() => ({ ...EMPTY_TAG_FILTER, query: deferredQuery }), [deferredQuery]);
  const matches = useAppSelector(state => selectTagsMatching(state, filter));
  const selectedIds = useMemo(() => new Set(tagIds), [tagIds]);
  const [initialIds] = useState(selectedIds);
  const tags = useMemo(() => {
    const printableTags = matches.filter(({ state }) => state !== 'archived');
    return partition(printableTags, ({ id }) => initialIds.has(id)).flat();
  }, [matches, initialIds]);

  return (
    <>
      <SearchField label="Search student, title or code" value={query} onChangeText={setQuery} />
      <FlashList
        data={tags}
        keyExtractor={tag => tag.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: tag }) => (
          <View style={styles.row}>
            <TagRow
              tag={tag}
              isChecked={selectedIds.has(tag.id)}
              onPress={() => onChange(xor(tagIds, [tag.id]))}
            />
          </View>
        )}
        ListEmptyComponent={
          <AppText color="textMuted" isCentered style={styles.empty}>
            {query ? `No tags match “${query}”.` : 'There are no tags to print yet.'}
          </AppText>
        }
      />
    </>
  );
}

export function TagPickerSheet({
  tagIds,
  onChange,
  ...controls
}: TagChecklistProps & ModalControls): ReactElement {
  return (
    <BottomSheet
      {...controls}
      isTall
      title="Tags to print"
      footer={<Button label="Done" onPress={controls.onClose} />}
    >
      <TagChecklist tagIds={tagIds} onChange={onChange} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  empty: { paddingVertical: spacing.xxl },
});
