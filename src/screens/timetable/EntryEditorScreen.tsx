import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { NotFoundState } from '../../components/states/NotFoundState';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../types/navigation';
import { AdminOnly } from './components/AdminOnly';
import { AssignmentFields } from './components/AssignmentFields';
import { OwnPlanRow } from './components/OwnPlanRow';
import { SlotFields } from './components/SlotFields';
import { useEntryForm } from './useEntryForm';

export function EntryEditorScreen({ route: { params } }: ScreenProps<'EntryEditor'>): ReactElement {
  const entry = useRecord('entries', params.entryId);
  const [initialEntry] = useState(entry);
  const form = useEntryForm(params, initialEntry);
  const slot = useRecord('slots', form.slotId);
  // Removing the entry here also deletes it, while the screen is already on its way out.
  const isEntryDeleted = useIsFocused() && params.entryId !== undefined && !entry;
  const title = params.entryId ? 'Edit lesson' : 'Add lesson';

  if (isEntryDeleted || !slot) {
    return (
      <Screen title={title}>
        <NotFoundState noun={isEntryDeleted ? 'lesson' : 'period'} />
      </Screen>
    );
  }
  return (
    <AdminOnly>
      <Screen
        title={title}
        footer={
          <Footer>
            {initialEntry && (
              <Button variant="secondary" label="Remove" onPress={form.removeEntry} />
            )}
            <Button label="Save lesson" onPress={form.saveEntry} />
          </Footer>
        }
      >
        <ScrollContent>
          <SectionHeader title="Lesson" />
          <AssignmentFields control={form.control} concurrentLessons={form.concurrentLessons} />
          {form.clashMessage ? <Notice tone="danger" message={form.clashMessage} /> : null}
          {form.roomWarning ? <Notice tone="warning" message={form.roomWarning} /> : null}
          <SectionHeader title="When" />
          <SlotFields
            slot={slot}
            onChange={form.setSlotId}
            findClashingLesson={slotId => form.findClashInSlot(slotId)?.lesson}
          />
          {entry && params.date ? <OwnPlanRow entry={entry} date={params.date} /> : null}
        </ScrollContent>
      </Screen>
    </AdminOnly>
  );
}
