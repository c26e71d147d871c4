import type { ReactElement } from 'react';
import { accents } from '../../../constants/theme';
import { joinDetails } from '../../../domain/text';
import { findClash, findLessonInSameRoom } from '../../../domain/timetable/clashes';
import type { EntryDraft, Lesson } from '../../../domain/timetable/types';
import {
  abbreviateName,
  describeAvailability,
  formatLessonTitle,
  formatSlotStart,
} from '../../../domain/timetable/wording';
import type { TimeSlot } from '../../../types/records';
import { GridCell } from './GridCell';

interface BulkAssignCellProps {
  slot: TimeSlot;
  /** Every lesson of `slot`. */
  lessons: readonly Lesson[];
  draft: Omit<EntryDraft, 'slotId'>;
  addedIds: readonly string[];
  onPress(): void;
}

/** Shows the class's lesson, or that the teacher is with another class, or that both are free. */
export function BulkAssignCell({
  slot,
  lessons,
  draft,
  addedIds,
  onPress,
}: BulkAssignCellProps): ReactElement {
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
    return (
      <GridCell
        label={label}
        accent={classLesson.subjectColor}
        lines={[classLesson.subjectName, abbreviateName(classLesson.teacherName)]}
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
