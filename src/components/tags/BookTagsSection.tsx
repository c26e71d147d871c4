import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatNumber } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBookTags } from '../../store/selectors/tags';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';
import { TagRow } from './TagRow';

const MAX_SHOWN_TAG_COUNT = 2;

export function BookTagsSection({ bookId }: { bookId: string }): ReactElement {
  const navigation = useNavigation();
  const tags = useAppSelector(state => selectBookTags(state, bookId));
  const showAllAction = {
    label: `See all ${formatNumber(tags.length)}`,
    onPress: () => navigation.navigate('Tags', { bookId }),
  };

  return (
    <View style={styles.section}>
      <SectionHeader title="Tags" action={tags.length > 1 ? showAllAction : undefined} />
      {tags.slice(0, MAX_SHOWN_TAG_COUNT).map(tag => (
        <TagRow
          key={tag.id}
          tag={tag}
          isTargetHidden
          onPress={() => navigation.navigate('TagDetail', { tagId: tag.id })}
        />
      ))}
      {tags.length === 0 && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="pricetag" />}
            title="No tags yet"
            subtitle="Print one, and this book counts as tagged."
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
