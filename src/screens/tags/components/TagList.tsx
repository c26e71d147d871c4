import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { TextButton } from '../../../components/common/TextButton';
import { ContentList } from '../../../components/layout/ContentList';
import { NoResultsState } from '../../../components/states/NoResultsState';
import { TagRow } from '../../../components/tags/TagRow';
import { sizes, spacing } from '../../../constants/theme';
import { EMPTY_TAG_FILTER, type TagFilter } from '../../../domain/tags/tagFilter';
import { formatCount } from '../../../domain/text';
import { useAppSelector } from '../../../hooks/useAppStore';
import type { Selection } from '../../../hooks/useSelection';
import { selectTagsMatching } from '../../../store/selectors/tags';
import type { Tag } from '../../../types/records';
import { TagFilterBar } from './TagFilterBar';

function SelectButton({
  tags,
  selection,
}: {
  tags: readonly Tag[];
  selection: Selection;
}): ReactElement {
  const { selectedIds, selectIds } = selection;
  if (!selectedIds) {
    return <TextButton isSmall label="Select" onPress={() => selectIds([])} />;
  }
  return tags.every(({ id }) => selectedIds.has(id)) ? (
    <TextButton isSmall label="Select none" onPress={() => selectIds([])} />
  ) : (
    <TextButton
      isSmall
      label="Select all"
      onPress={() => selectIds([...selectedIds, ...tags.map(({ id }) => id)])}
    />
  );
}

interface TagListProps {
  initialBookId: string | null;
  selection: Selection;
}

export function TagList({ initialBookId, selection }: TagListProps): ReactElement {
  const navigation = useNavigation();
  const list = useRef<FlashListRef<Tag>>(null);
  const [filter, setFilter] = useState<TagFilter>({ ...EMPTY_TAG_FILTER, bookId: initialBookId });
  const deferredFilter = useDeferredValue(filter);
  const tags = useAppSelector(state => selectTagsMatching(state, deferredFilter));
  const { selectedIds, toggleId } = selection;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [deferredFilter]);
  const openTag = useCallback(
    ({ id }: Tag) => navigation.navigate('TagDetail', { tagId: id }),
    [navigation],
  );
  const toggleTag = useCallback(({ id }: Tag) => toggleId(id), [toggleId]);

  return (
    <>
      <View style={styles.toolbar}>
        <TagFilterBar filter={filter} onChange={setFilter} />
        <View style={styles.summary}>
          <AppText variant="caption" color="textMuted" aria-live="polite">
            {formatCount(tags.length, 'tag')} · Newest first
          </AppText>
          {tags.length > 0 && <SelectButton tags={tags} selection={selection} />}
        </View>
      </View>
      <ContentList
        ref={list}
        data={tags}
        keyExtractor={tag => tag.id}
        hasFloatingButton={!selectedIds}
        renderItem={({ item: tag }) => (
          <TagRow
            tag={tag}
            isChecked={selectedIds?.has(tag.id)}
            onPress={selectedIds ? toggleTag : openTag}
            onLongPress={toggleTag}
          />
        )}
        ListEmptyComponent={
          <NoResultsState
            noun="tags"
            query={deferredFilter.query}
            onClear={() => setFilter(EMPTY_TAG_FILTER)}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.sm,
  },
});
