import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Footer } from '../../../components/layout/Footer';
import { ActionSheet } from '../../../components/overlays/ActionSheet';
import { formatCount } from '../../../domain/text';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { Tag } from '../../../types/records';
import { useTagActions } from '../hooks/useTagActions';

interface TagSelectionFooterProps {
  tags: readonly Tag[];
  onFinished(): void;
}

export function TagSelectionFooter({ tags, onFinished }: TagSelectionFooterProps): ReactElement {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const { sheetActions } = useTagActions(tags, onFinished);
  const tagIds = tags.filter(({ state }) => state !== 'archived').map(({ id }) => id);

  const openPrintSheet = (): void => {
    onFinished();
    navigation.navigate('PrintSheet', { tagIds });
  };

  return (
    <>
      <Footer>
        <Button
          label="More"
          variant="secondary"
          isDisabled={tags.length === 0}
          onPress={menu.open}
        />
        <Button
          label={tagIds.length > 0 ? `Print ${formatCount(tagIds.length, 'tag')}` : 'Print'}
          icon="print-outline"
          isDisabled={tagIds.length === 0}
          onPress={openPrintSheet}
        />
      </Footer>
      <ActionSheet
        title={`${formatCount(tags.length, 'tag')} selected`}
        actions={sheetActions}
        isOpen={menu.isOpen}
        onClose={menu.close}
      />
    </>
  );
}
