/** How each field that a user can edit is worded. A field means the same in every resource. */

import capitalize from 'lodash/capitalize';
import castArray from 'lodash/castArray';
import { getTagTemplate } from '../../constants/tagTemplates';
import { formatCalendarDate, formatWeekDay } from '../../domain/calendar';
import { getSubjectColorName } from '../../domain/classes';
import { parseRichTextBlocks } from '../../domain/plans/richTextBlocks';
import { ROLE_LABELS } from '../../domain/roles';
import { CODE_TYPE_NAMES, TARGET_TYPE_NAMES } from '../../domain/tags/tagNames';
import { selectRecord } from '../../store/selectors/records';
import type { RootState } from '../../store/types';
import type { PulledResourceName } from '../../types/records';
import { getRecordName } from './recordNames';

interface FieldFormat {
  label: string;
  /** The resource whose ids the field holds. */
  reference?: PulledResourceName;
  formatValue?(value: string): string;
}

function formatRichText(html: string): string {
  return parseRichTextBlocks(html)
    .map(
      ({ marker, spans }) => (marker ? `${marker} ` : '') + spans.map(span => span.text).join(''),
    )
    .join('\n');
}

function createNameFormatter(names: Record<string, string>): (value: string) => string {
  return value => names[value] ?? value;
}

function formatDate(date: string): string {
  return formatCalendarDate(date, 'EEE d MMM yyyy');
}

/** In display order. Fields that users never see are left out. */
export const FIELD_FORMATS: Readonly<Record<string, FieldFormat>> = {
  title: { label: 'Title' },
  name: { label: 'Name' },
  displayName: { label: 'Name' },
  targetLabel: { label: 'Text' },
  author: { label: 'Author' },
  isbn: { label: 'ISBN' },
  targetType: { label: 'For', formatValue: createNameFormatter(TARGET_TYPE_NAMES) },
  targetId: { label: 'Book', reference: 'books' },
  templateId: { label: 'Template', formatValue: id => getTagTemplate(id).name },
  studentName: { label: 'Student' },
  classId: { label: 'Class', reference: 'classes' },
  subjectId: { label: 'Subject', reference: 'subjects' },
  gradeLevel: { label: 'Grade' },
  teacherId: { label: 'Teacher', reference: 'members' },
  teacherIds: { label: 'Teachers', reference: 'members' },
  schoolName: { label: 'School' },
  codeType: { label: 'Code', formatValue: createNameFormatter(CODE_TYPE_NAMES) },
  copies: { label: 'Copies' },
  coverMediaId: { label: 'Cover', formatValue: () => 'A picture' },
  colour: { label: 'Colour', formatValue: getSubjectColorName },
  date: { label: 'Date', formatValue: formatDate },
  slotId: { label: 'Period', reference: 'slots' },
  day: { label: 'Day', formatValue: day => formatWeekDay(Number(day), 'long') },
  start: { label: 'Starts' },
  end: { label: 'Ends' },
  kind: { label: 'Type', formatValue: capitalize },
  room: { label: 'Room' },
  durationMin: { label: 'Duration', formatValue: minutes => `${minutes} min` },
  state: { label: 'Status', formatValue: capitalize },
  role: { label: 'Role', formatValue: createNameFormatter(ROLE_LABELS) },
  termStart: { label: 'Term start', formatValue: formatDate },
  weekDays: { label: 'School days', formatValue: day => formatWeekDay(Number(day), 'short') },
  timeZone: { label: 'Time zone' },
  notes: { label: 'Notes' },
  objectives: { label: 'Objectives', formatValue: formatRichText },
  bookIds: { label: 'Books', reference: 'books' },
  activities: { label: 'Activities', formatValue: formatRichText },
  assessment: { label: 'Assessment', formatValue: formatRichText },
};

/** Lists the items of an array field, the one value of another, and nothing for an empty one. */
export function listFieldValues(record: object, field: string): string[] {
  const value: unknown = Reflect.get(record, field);
  return castArray(value ?? []).map(String);
}

/** Returns an empty string for an empty field. */
export function formatField(state: RootState, record: object, field: string): string {
  const { reference, formatValue = String }: Partial<FieldFormat> = FIELD_FORMATS[field] ?? {};
  const formatItem = (value: string): string => {
    if (!reference) {
      return formatValue(value);
    }
    const referenced = selectRecord(state, reference, value);
    return referenced ? getRecordName(state, referenced) : '(deleted)';
  };
  return listFieldValues(record, field).map(formatItem).join(', ');
}
