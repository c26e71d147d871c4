import type { RecordValues, TimeSlot, TimetableEntry } from '../../types/records';
import type { TimeOfDay } from '../calendar';

/** `end` is exclusive. Times compare chronologically as strings. */
export interface TimeRange {
  start: TimeOfDay;
  end: TimeOfDay;
}

export type EntryFields = RecordValues<'entries'>;

/** An entry in a form, where a choice can still be missing. */
export type EntryDraft = { [Field in keyof EntryFields]: EntryFields[Field] | null };

/** An entry with its references resolved for display. */
export interface Lesson {
  entry: TimetableEntry;
  slot: TimeSlot;
  className: string;
  subjectName: string;
  subjectColor: string;
  teacherName: string;
}

/** Whose lessons a view shows. */
export type TimetableScope =
  { kind: 'school' } | { kind: 'class'; classId: string } | { kind: 'teacher'; teacherId: string };
