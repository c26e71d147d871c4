import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ActionSheet } from '../../components/overlays/ActionSheet';
import { NotFoundState } from '../../components/states/NotFoundState';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../types/navigation';
import { TagDetails } from './components/TagDetails';
import { useTagActions } from './hooks/useTagActions';

export function TagDetailScreen({ route, navigation }: ScreenProps<'TagDetail'>): ReactElement {
  const { tagId } = route.params;
  const tag = useRecord('tags', tagId);
  const menu = useDisclosure();
  const { sheetActions, restoreTags } = useTagActions(tag ? [tag] : [], action => {
    if (action === 'delete') {
      navigation.goBack();
    }
  });

  if (!tag) {
    return (
      <Screen title="Tag">
        <NotFoundState noun="tag" />
      </Screen>
    );
  }

  const footer = (
    <Footer>
      <Button
        label="Edit"
        variant="secondary"
        onPress={() => navigation.navigate('TagEditor', { tagId })}
      />
      {tag.state === 'archived' ? (
        <Button label="Restore" icon="arrow-undo-outline" onPress={restoreTags} />
      ) : (
        <Button
          label={tag.state === 'printed' ? 'Print again' : 'Print tag'}
          icon="print-outline"
          onPress={() => navigation.navigate('PrintSheet', { tagIds: [tagId] })}
        />
      )}
    </Footer>
  );

  return (
    <Screen
      title="Tag"
      action={{ icon: 'ellipsis-horizontal', label: 'More actions', onPress: menu.open }}
      footer={footer}
    >
      <ScrollContent>
        <TagDetails tag={tag} />
      </ScrollContent>
      <ActionSheet title="Tag" actions={sheetActions} isOpen={menu.isOpen} onClose={menu.close} />
    </Screen>
  );
}
