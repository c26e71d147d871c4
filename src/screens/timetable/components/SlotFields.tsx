import type { ReactElement } from 'react';
import { SelectField } from '../../../components/forms/SelectField';
import { formatTimeRange, listDayPeriods } from '../../../domain/timetable/slots';
import type { Lesson } from '../../../domain/timetable/types';
import { describeAvailability } from '../../../domain/timetable/wording';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectSchool } from '../../../store/selectors/session';
import { selectSlots } from '../../../store/selectors/timetable';
import type { TimeSlot } from '../../../types/records';
import { SingleDayField } from './SingleDayField';

interface SlotFieldsProps {
  slot: TimeSlot;
  onChange(slotId: string): void;
  findClashingLesson(slotId: string): Lesson | undefined;
}

/** Chooses an entry's day and period. Choosing another day keeps the period's index. */
export function SlotFields({ slot, onChange, findClashingLesson }: SlotFieldsProps): ReactElement {
  const slots = useAppSelector(selectSlots);
  const { weekDays } = useAppSelector(selectSchool);
  const periods = listDayPeriods(slots, slot.day);

  const changeDay = (day: number): void => {
    const dayPeriods = listDayPeriods(slots, day);
    onChange((dayPeriods[periods.indexOf(slot)] ?? dayPeriods.at(-1) ?? slot).id);
  };

  return (
    <>
      <SingleDayField
        label="Day"
        weekDays={weekDays.filter(day => listDayPeriods(slots, day).length > 0)}
        value={slot.day}
        onChange={changeDay}
      />
      <SelectField
        label="Period"
        icon="time-outline"
        options={periods.map(period => ({
          value: period.id,
          label: formatTimeRange(period),
          description: describeAvailability(findClashingLesson(period.id)),
        }))}
        value={slot.id}
        onChange={onChange}
      />
    </>
  );
}
