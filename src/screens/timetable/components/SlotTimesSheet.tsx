import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { TimeField } from '../../../components/forms/DateTimeFields';
import { FieldRow } from '../../../components/forms/FieldRow';
import { SwitchRow } from '../../../components/forms/SwitchRow';
import type { ModalControls } from '../../../components/overlays/AppModal';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { retimeSlot, type RetimingRequest } from '../../../domain/timetable/slotRetiming';
import { formatSlotStart } from '../../../domain/timetable/wording';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useToast } from '../../../hooks/useToast';
import { selectSlots } from '../../../store/selectors/timetable';
import type { TimeSlot } from '../../../types/records';

export function SlotTimesSheet({
  slot,
  ...controls
}: ModalControls & { slot: TimeSlot }): ReactElement {
  const slots = useAppSelector(selectSlots);
  const { updateRecords } = useRecordActions();
  const toast = useToast();
  const [error, setError] = useState<string>();
  const [request, setRequest] = useState<RetimingRequest>({
    start: slot.start,
    end: slot.end,
    appliesToAllDays: true,
    shiftsLaterSlots: true,
  });

  const changeRequest = (changes: Partial<RetimingRequest>): void => {
    setRequest({ ...request, ...changes });
    setError(undefined);
  };
  const saveTimes = (): void => {
    const retiming = retimeSlot(slots, slot, request);
    if (retiming.error !== undefined) {
      setError(retiming.error);
      return;
    }
    updateRecords(
      'slots',
      retiming.changedSlots.map(record => ({
        record,
        changes: { start: record.start, end: record.end },
      })),
    );
    controls.onClose();
    toast.showSuccess('Times changed');
  };

  return (
    <BottomSheet
      {...controls}
      title={formatSlotStart(slot)}
      footer={<Button label="Save times" onPress={saveTimes} />}
    >
      <ScrollView>
        <FieldRow>
          <TimeField
            label="Starts"
            value={request.start}
            onChange={start => changeRequest({ start })}
          />
          <TimeField label="Ends" value={request.end} onChange={end => changeRequest({ end })} />
        </FieldRow>
        <SwitchRow
          label="Move the rest of the day"
          description="Later periods and breaks follow the new end"
          value={request.shiftsLaterSlots}
          onChange={shiftsLaterSlots => changeRequest({ shiftsLaterSlots })}
        />
        <SwitchRow
          label="Change every day"
          description="Wherever these times are the same"
          value={request.appliesToAllDays}
          onChange={appliesToAllDays => changeRequest({ appliesToAllDays })}
        />
      </ScrollView>
      {error ? <Notice tone="danger" message={error} /> : null}
    </BottomSheet>
  );
}
