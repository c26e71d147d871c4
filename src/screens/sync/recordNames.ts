import type { IconName } from '../../components/common/Icon';
import { formatWeekDay } from '../../domain/calendar';
import { selectRecord } from '../../store/selectors/records';
import type { RootState } from '../../store/types';
import type { RecordTypes, ResourceName } from '../../types/records';

export const RESOURCE_LABELS: Record<ResourceName, { noun: string; icon: IconName }> = {
  schools: { noun: 'school', icon: 'school' },
  members: { noun: 'colleague', icon: 'person' },
  invites: { noun: 'invite code', icon: 'person-add' },
  classes: { noun: 'class', icon: 'people' },
  subjects: { noun: 'subject', icon: 'color-palette' },
  students: { noun: 'student', icon: 'person' },
  books: { noun: 'book', icon: 'book' },
  tags: { noun: 'tag', icon: 'pricetag' },
  plans: { noun: 'lesson plan', icon: 'document-text' },
  slots: { noun: 'period', icon: 'time' },
  entries: { noun: 'lesson', icon: 'calendar' },
  events: { noun: 'activity', icon: 'stats-chart' },
};

/** Returns what a user would call `record`. */
export function getRecordName(state: RootState, record: RecordTypes[ResourceName]): string {
  if ('title' in record) {
    return record.title;
  }
  if ('name' in record) {
    return record.name;
  }
  if ('displayName' in record) {
    return record.displayName;
  }
  if ('targetLabel' in record) {
    return record.targetLabel;
  }
  if ('day' in record) {
    return `${formatWeekDay(record.day, 'long')} at ${record.start}`;
  }
  if ('teacherId' in record) {
    const subjectName = selectRecord(state, 'subjects', record.subjectId)?.name ?? 'Lesson';
    const className = selectRecord(state, 'classes', record.classId)?.name ?? 'a deleted class';
    return `${subjectName} with ${className}`;
  }
  return 'code' in record ? record.code : record.type;
}
