import isEqual from 'lodash/isEqual';
import { memo, type ReactElement } from 'react';
import { shallowEqual } from 'react-redux';
import { accents } from '../../../constants/theme';
import { joinDetails } from '../../../domain/text';
import { findClash, findLessonInSameRoom } from '../../../domain/timetable/clashes';
import { buildSubjectLines } from '../../../domain/timetable/subjectLines';
import type { EntryDraft } from '../../../domain/timetable/types';
import {
  abbreviateName,
  describeAvailability,
  formatLessonTitle,
  formatSlotStart,
} from '../../../domain/timetable/wording';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectLessonsBySlotId } from '../../../store/selectors/timetable';
import type { TimeSlot } from '../../../types/records';
import { GridCell } from './GridCell';

interface BulkAssignCellProps {
  slot: TimeSlot;
  lineWidthEm: number;
  draft: Omit<EntryDraft, 'slotId'>;
  /** The entries of `slot` that were added on this screen. */
  addedIds: readonly string[];
  onToggle(slotId: string): void;
}

/** Shows the class's lesson, or that the teacher is with another class, or that both are free. */
function BulkAssignCellContent({
  slot,
  lineWidthEm,
  draft,
  addedIds,
  onToggle,
}: BulkAssignCellProps): ReactElement {
  const lessons = useAppSelector(
    state => selectLessonsBySlotId(state)[slot.id] ?? [],
    shallowEqual,
  );
  const onPress = (): void => onToggle(slot.id);
  const candidate = { ...draft, slotId: slot.id };
  const classLesson = lessons.find(({ entry }) => entry.classId === draft.classId);
  const busyLesson = classLesson ?? findClash(lessons, candidate)?.lesson;
  const isAdded = classLesson !== undefined && addedIds.includes(classLesson.entry.id);
  const isRoomTaken = findLessonInSameRoom(lessons, candidate) !== undefined;
  const label = joinDetails([
    formatSlotStart(slot),
    isAdded ? `Added: ${formatLessonTitle(classLesson)}` : describeAvailability(busyLesson),
    !busyLesson && isRoomTaken && 'Room in use',
  ]);

  if (classLesson) {
    const subjectLines = buildSubjectLines(classLesson.subjectName, lineWidthEm);
    return (
      <GridCell
        label={label}
        accent={classLesson.subjectColor}
        lines={[...subjectLines, abbreviateName(classLesson.teacherName)]}
        titleLineCount={subjectLines.length}
        icon={isAdded ? 'checkmark-circle' : undefined}
        isHighlighted={isAdded}
        onPress={onPress}
      />
    );
  }
  if (busyLesson) {
    const lines = ['Busy', busyLesson.className];
    return (
      <GridCell
        label={label}
        accent={accents.neutral}
        lines={lines}
        icon="lock-closed"
        onPress={onPress}
      />
    );
  }
  const lines = isRoomTaken ? ['Room', 'in use'] : [];
  return <GridCell label={label} lines={lines} icon="add" onPress={onPress} />;
}

// Compared by value, because `draft` and `addedIds` are rebuilt on each render of the screen.
export const BulkAssignCell = memo(BulkAssignCellContent, isEqual);
