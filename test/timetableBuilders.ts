import type { Lesson } from '../src/domain/timetable/types';
import type { TimeSlot, TimetableEntry } from '../src/types/records';

const METADATA = {
  schoolId: 'school',
  revision: 1,
  createdAt: '2027-01-04T08:00:00Z',
  updatedAt: '2027-01-04T08:00:00Z',
};

export function buildPeriod(day: number, start: string, end: string): TimeSlot {
  return { ...METADATA, id: `slot-${day}-${start}`, day, start, end, kind: 'period' };
}

export function buildBreak(day: number, start: string, end: string): TimeSlot {
  return { ...buildPeriod(day, start, end), kind: 'break' };
}

/** Maya Hart teaches Maths with 4B, unless `values` names other records. */
export function buildLesson(slot: TimeSlot, values: Partial<TimetableEntry> = {}): Lesson {
  return {
    entry: {
      ...METADATA,
      id: `entry-${slot.id}`,
      slotId: slot.id,
      classId: 'class-4b',
      subjectId: 'subject-maths',
      teacherId: 'teacher-maya',
      room: null,
      ...values,
    },
    slot,
    className: '4B',
    subjectName: 'Maths',
    subjectColor: '#0369A1',
    teacherName: 'Maya Hart',
  };
}
