import type { components } from '../services/generated/api';

export type ApiSchemas = components['schemas'];

export type School = ApiSchemas['SchoolRecord'];
export type Member = ApiSchemas['MemberRecord'];
export type Invite = ApiSchemas['InviteRecord'];
export type ClassGroup = ApiSchemas['ClassRecord'];
export type Subject = ApiSchemas['SubjectRecord'];
export type Student = ApiSchemas['StudentRecord'];
export type Book = ApiSchemas['BookRecord'];
export type Tag = ApiSchemas['TagRecord'];
export type LessonPlan = ApiSchemas['PlanRecord'];
export type TimeSlot = ApiSchemas['SlotRecord'];
export type TimetableEntry = ApiSchemas['EntryRecord'];
export type UsageEvent = ApiSchemas['EventRecord'];

export type Role = Member['role'];

export interface RecordTypes {
  schools: School;
  members: Member;
  invites: Invite;
  classes: ClassGroup;
  subjects: Subject;
  students: Student;
  books: Book;
  tags: Tag;
  plans: LessonPlan;
  slots: TimeSlot;
  entries: TimetableEntry;
  events: UsageEvent;
}

export type ResourceName = keyof RecordTypes;

/** The resources that the server's change feed delivers. Usage events are only uploaded. */
export type PulledResourceName = keyof ApiSchemas['Changes'];

/** The fields that every record has. */
export type RecordMetadata = Pick<Book, 'id' | 'schoolId' | 'revision' | 'createdAt' | 'updatedAt'>;

type ServerField = keyof RecordMetadata | 'createdBy' | 'ownerId' | 'userId' | 'joinedAt';

/** The fields of a record that a user can write. */
export type RecordValues<R extends ResourceName> = Omit<RecordTypes[R], ServerField>;
