import type { ReactElement } from 'react';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { formatCalendarDate, type CalendarDate } from '../../../domain/calendar';
import { useAppSelector } from '../../../hooks/useAppStore';
import { usePeriodPlans } from '../../../hooks/usePeriodPlans';
import { selectOwnLessons } from '../../../store/selectors/timetable';
import type { TimetableEntry } from '../../../types/records';

interface OwnPlanRowProps {
  entry: TimetableEntry;
  date: CalendarDate;
}

/** Takes an administrator who teaches this lesson to its plan. */
export function OwnPlanRow({ entry, date }: OwnPlanRowProps): ReactElement | null {
  const lesson = useAppSelector(selectOwnLessons).find(item => item.entry.id === entry.id);
  const { findPlan, openPlan } = usePeriodPlans();
  if (!lesson) {
    return null;
  }
  const period = { ...lesson, date };
  return (
    <RowGroup>
      <ListRow
        title={findPlan(period) ? 'Open your plan' : 'Add a plan'}
        subtitle={formatCalendarDate(date, 'EEEE d MMMM')}
        leading={<IconTile icon="document-text" />}
        onPress={() => openPlan(period)}
      />
    </RowGroup>
  );
}
