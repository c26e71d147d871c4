import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { Footer } from '../../../components/layout/Footer';
import { ActionSheet, type SheetAction } from '../../../components/overlays/ActionSheet';
import { getScopeFields } from '../../../domain/timetable/scope';
import { useDisclosure } from '../../../hooks/useDisclosure';
import type { TimetableView } from '../useTimetableView';
import { DayCopySheet } from './DayCopySheet';

export function AdminFooter({ view }: { view: TimetableView }): ReactElement {
  const navigation = useNavigation();
  const toolsSheet = useDisclosure();
  const copySheet = useDisclosure();
  const actions: SheetAction[] = [
    {
      label: 'Copy a day',
      description: "Repeat one day's lessons on another",
      icon: 'copy',
      onPress: copySheet.open,
    },
    {
      label: 'Change period times',
      description: 'Lessons stay where they are',
      icon: 'time',
      onPress: () => navigation.navigate('SlotTimes'),
    },
    {
      label: 'Slot Generator',
      description: 'Set up periods and breaks afresh',
      icon: 'calendar',
      onPress: () => navigation.navigate('SlotGenerator'),
    },
  ];

  return (
    <>
      <Footer>
        <Button
          isCompact
          variant="secondary"
          icon="options-outline"
          label="Tools"
          onPress={toolsSheet.open}
        />
        <Button
          isCompact
          icon="flash"
          label="Quick fill"
          onPress={() => navigation.navigate('BulkAssign', getScopeFields(view.scope))}
        />
      </Footer>
      <ActionSheet
        title="Timetable tools"
        actions={actions}
        isOpen={toolsSheet.isOpen}
        onClose={toolsSheet.close}
      />
      <DayCopySheet view={view} isOpen={copySheet.isOpen} onClose={copySheet.close} />
    </>
  );
}
