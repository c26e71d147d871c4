import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { PLAN_STATUSES } from '../../../components/timetable/planStatuses';
import { joinDetails } from '../../../domain/text';
import {
  abbreviateName,
  formatLessonTitle,
  formatSlotStart,
} from '../../../domain/timetable/wording';
import type { PeriodProps } from '../usePeriodProps';
import { GridCell } from './GridCell';

/** One period of a teacher or a class. `columnName` names a column that is not a day. */
export function PeriodCell({
  slot,
  lesson,
  plan,
  scope,
  isCurrent,
  onPress,
  columnName,
}: PeriodProps & { columnName?: string }): ReactElement {
  const labelParts = [columnName, formatSlotStart(slot), isCurrent && 'Now'];
  if (!lesson) {
    return (
      <GridCell
        label={joinDetails([...labelParts, 'Free'])}
        icon={onPress && 'add'}
        isHighlighted={isCurrent}
        onPress={onPress}
      />
    );
  }
  const { subjectName, className, teacherName, entry } = lesson;
  const status = plan && PLAN_STATUSES[plan.state];
  const counterpart = scope.kind === 'teacher' ? className : abbreviateName(teacherName);
  return (
    <GridCell
      label={joinDetails([
        ...labelParts,
        formatLessonTitle(lesson),
        teacherName,
        entry.room,
        status?.label,
      ])}
      accent={lesson.subjectColor}
      lines={compact([subjectName, counterpart, scope.kind !== 'teacher' && entry.room])}
      icon={scope.kind === 'teacher' ? status?.icon : undefined}
      isHighlighted={isCurrent}
      onPress={onPress}
    />
  );
}
