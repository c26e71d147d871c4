import { useMemo, type ReactElement } from 'react';
import { FloatingButton } from '../../components/common/FloatingButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import { formatNumber } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useSelection } from '../../hooks/useSelection';
import { selectTagCount, selectTagsByIds } from '../../store/selectors/tags';
import type { ScreenProps } from '../../types/navigation';
import { TagList } from './components/TagList';
import { TagSelectionFooter } from './components/TagSelectionFooter';

export function TagsScreen({ route, navigation }: ScreenProps<'Tags'>): ReactElement {
  const bookId = route.params?.bookId;
  const hasTags = useAppSelector(selectTagCount) > 0;
  const refreshControl = useRefreshControl();
  const selection = useSelection();
  const { selectedIds, endSelection } = selection;
  const tagIds = useMemo(() => [...(selectedIds ?? [])], [selectedIds]);
  const selectedTags = useAppSelector(state => selectTagsByIds(state, tagIds));
  const selectionTitle =
    selectedTags.length > 0 ? `${formatNumber(selectedTags.length)} selected` : 'Select tags';

  const openTemplates = (): void =>
    navigation.navigate('Templates', bookId ? { bookIds: [bookId] } : undefined);

  return (
    <Screen
      title={selectedIds ? selectionTitle : 'Tags'}
      isTopLevel={!bookId}
      onClose={selectedIds ? endSelection : undefined}
      footer={selectedIds && <TagSelectionFooter tags={selectedTags} onFinished={endSelection} />}
    >
      {hasTags ? (
        <TagList key={bookId} initialBookId={bookId ?? null} selection={selection} />
      ) : (
        <ScrollContent refreshControl={refreshControl}>
          <EmptyState
            icon="pricetags"
            title="No tags yet"
            message="Make name labels for a whole class, or bookplates for your library, in about a minute."
            action={{ label: 'New tag', icon: 'add', onPress: openTemplates }}
          />
        </ScrollContent>
      )}
      {hasTags && !selectedIds && <FloatingButton label="New tag" onPress={openTemplates} />}
    </Screen>
  );
}
