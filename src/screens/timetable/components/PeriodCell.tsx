import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { PLAN_STATUSES } from '../../../components/timetable/planStatuses';
import { joinDetails } from '../../../domain/text';
import { buildSubjectLines } from '../../../domain/timetable/subjectLines';
import {
  abbreviateName,
  formatLessonTitle,
  formatSlotStart,
} from '../../../domain/timetable/wording';
import type { PeriodProps } from '../usePeriodProps';
import { GridCell } from './GridCell';

interface PeriodCellProps extends PeriodProps {
  lineWidthEm: number;
  /** Names a column that is not a day. */
  columnName?: string;
}

/** One period of a teacher or a class. */
export function PeriodCell({
  slot,
  lesson,
  plan,
  scope,
  isCurrent,
  onPress,
  lineWidthEm,
  columnName,
}: PeriodCellProps): ReactElement {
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
  const subjectLines = buildSubjectLines(subjectName, lineWidthEm);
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
      lines={compact([...subjectLines, counterpart, scope.kind !== 'teacher' && entry.room])}
      titleLineCount={subjectLines.length}
      icon={scope.kind === 'teacher' ? status?.icon : undefined}
      isHighlighted={isCurrent}
      onPress={onPress}
    />
  );
}
