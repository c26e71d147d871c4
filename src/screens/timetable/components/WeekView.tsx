import { useState, type ReactElement } from 'react';
import { accents } from '../../../constants/theme';
import { getWeekDay, type CalendarDate } from '../../../domain/calendar';
import { formatCount, joinDetails } from '../../../domain/text';
import { listDaySlots } from '../../../domain/timetable/slots';
import { formatSlotStart } from '../../../domain/timetable/wording';
import { useAppSelector } from '../../../hooks/useAppStore';
import { useFocusedSelector } from '../../../hooks/useFocusedSelector';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { selectClasses } from '../../../store/selectors/school';
import { selectLessonsBySlotId } from '../../../store/selectors/timetable';
import type { TimeSlot } from '../../../types/records';
import { usePeriodProps } from '../usePeriodProps';
import type { TimetableView } from '../useTimetableView';
import { DayButton } from './DayButton';
import { GridCell } from './GridCell';
import { PeriodCell } from './PeriodCell';
import { ScheduleGrid, type GridColumn } from './ScheduleGrid';
import { SlotLessonsSheet } from './SlotLessonsSheet';

/** A column per school day. For the whole school, a cell counts its lessons and opens their list. */
export function WeekView({ view }: { view: TimetableView }): ReactElement {
  const { scope, dates, today, currentSlot } = view;
  const getPeriodProps = usePeriodProps(view);
  const lessonsBySlotId = useFocusedSelector(selectLessonsBySlotId);
  const classCount = useAppSelector(selectClasses).length;
  const sheet = useDisclosure();
  const [openedSlot, setOpenedSlot] = useState<TimeSlot>();

  const renderSchoolPeriod = (slot: TimeSlot): ReactElement => {
    const lessonCount = lessonsBySlotId[slot.id]?.length ?? 0;
    const isCurrent = slot === currentSlot;
    const isFull = lessonCount === classCount;
    const summary = `${lessonCount} of ${formatCount(classCount, 'class', 'classes')}`;
    const content =
      lessonCount === 0
        ? { icon: 'add' as const }
        : {
            accent: isFull ? accents.success : accents.brand,
            lines: [
              `${lessonCount} of ${classCount}`,
              isFull ? 'Full' : `${classCount - lessonCount} free`,
            ],
          };
    return (
      <GridCell
        {...content}
        label={joinDetails([formatSlotStart(slot), isCurrent && 'Now', summary])}
        isHighlighted={isCurrent}
        onPress={() => {
          setOpenedSlot(slot);
          sheet.open();
        }}
      />
    );
  };
  const buildColumn = (date: CalendarDate): GridColumn => ({
    key: String(getWeekDay(date)),
    heading: (
      <DayButton
        date={date}
        isToday={date === today}
        isActive={date === today}
        onPress={() => view.showDay(date)}
      />
    ),
    slots: listDaySlots(view.slots, getWeekDay(date)),
    renderPeriod: (slot, lineWidthEm) =>
      scope.kind === 'school' ? (
        renderSchoolPeriod(slot)
      ) : (
        <PeriodCell {...getPeriodProps(scope, date, slot)} lineWidthEm={lineWidthEm} />
      ),
  });

  return (
    <>
      <ScheduleGrid
        columns={dates.map(buildColumn)}
        currentSlot={currentSlot}
        initialColumnIndex={dates.indexOf(view.date)}
      />
      {openedSlot && (
        <SlotLessonsSheet slot={openedSlot} isOpen={sheet.isOpen} onClose={sheet.close} />
      )}
    </>
  );
}
