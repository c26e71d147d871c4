import { useState, type ReactElement } from 'react';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { listDaySlots } from '../../domain/timetable/slots';
import { useAppSelector } from '../../hooks/useAppStore';
import { useDisclosure } from '../../hooks/useDisclosure';
import { selectSchool } from '../../store/selectors/session';
import { selectSlots } from '../../store/selectors/timetable';
import type { TimeSlot } from '../../types/records';
import { AdminOnly } from './components/AdminOnly';
import { RejectionNotice } from './components/RejectionNotice';
import { SingleDayField } from './components/SingleDayField';
import { SlotList } from './components/SlotList';
import { SlotTimesSheet } from './components/SlotTimesSheet';

export function SlotTimesScreen(): ReactElement {
  const slots = useAppSelector(selectSlots);
  const weekDays = useAppSelector(selectSchool).weekDays.filter(
    day => listDaySlots(slots, day).length > 0,
  );
  const [day, setDay] = useState(weekDays[0]);
  const [editedSlot, setEditedSlot] = useState<TimeSlot>();
  const sheet = useDisclosure();

  const editSlot = (slot: TimeSlot): void => {
    setEditedSlot(slot);
    sheet.open();
  };

  return (
    <AdminOnly>
      <Screen title="Period times">
        <ScrollContent>
          <RejectionNotice />
          <Notice message="Tap a period or break to change its times. Its lessons and plans stay with it." />
          <SingleDayField label="Day" weekDays={weekDays} value={day} onChange={setDay} />
          <SlotList slots={slots.filter(slot => slot.day === day)} onPress={editSlot} />
        </ScrollContent>
        {editedSlot && (
          <SlotTimesSheet
            slot={editedSlot}
            isOpen={sheet.isOpen}
            onClose={sheet.close}
            onClosed={() => setEditedSlot(undefined)}
          />
        )}
      </Screen>
    </AdminOnly>
  );
}
