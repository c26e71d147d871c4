import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import type { Tag } from '../../../types/records';

interface TagChoiceSheetProps {
  tags: readonly Tag[];
  onClose(): void;
}

/** Opens when several tags share the scanned code. */
export function TagChoiceSheet({ tags, onClose }: TagChoiceSheetProps): ReactElement {
  const navigation = useNavigation();
  return (
    <PickerSheet
      title="Which tag is this?"
      options={tags.map(tag => ({
        value: tag.id,
        label: tag.targetLabel,
        description: tag.studentName ?? undefined,
      }))}
      selectedValues={[]}
      onSelect={tagId => navigation.navigate('TagDetail', { tagId })}
      isOpen={tags.length > 0}
      onClose={onClose}
    />
  );
}
