import type { RecordMetadata, RecordTypes, RecordValues } from '../../types/records';

type WithOptional<T, K extends keyof T> = Omit<T, K> & Partial<Pick<T, K>>;

/** What a caller gives to create each kind of record on the device. */
export interface NewRecordValues {
  classes: RecordValues<'classes'>;
  subjects: RecordValues<'subjects'>;
  students: RecordValues<'students'>;
  books: Partial<RecordValues<'books'>> & { title: string };
  tags: WithOptional<RecordValues<'tags'>, 'state' | 'printedAt'>;
  plans: RecordValues<'plans'>;
  entries: RecordValues<'entries'>;
  events: RecordValues<'events'>;
}

export type CreatableResourceName = keyof NewRecordValues;

const BOOK_DEFAULTS: Omit<RecordValues<'books'>, 'title'> = {
  author: null,
  isbn: null,
  classId: null,
  subjectId: null,
  gradeLevel: null,
  copies: 1,
  notes: '',
  isLookupPending: false,
  coverMediaId: null,
};

type RecordBuilders = {
  [R in CreatableResourceName]: (
    fields: NewRecordValues[R] & RecordMetadata,
    userId: string,
  ) => RecordTypes[R];
};

const RECORD_BUILDERS: RecordBuilders = {
  classes: fields => fields,
  subjects: fields => fields,
  students: fields => fields,
  books: (fields, userId) => ({ ...BOOK_DEFAULTS, ...fields, createdBy: userId }),
  tags: (fields, userId) => ({ state: 'draft', printedAt: null, ...fields, createdBy: userId }),
  plans: (fields, userId) => ({ ...fields, ownerId: userId }),
  entries: fields => fields,
  events: (fields, userId) => ({ ...fields, userId }),
};

/** Predicts the record that the server will store, for screens to show until it is pulled. */
export function buildRecord<R extends CreatableResourceName>(
  resource: R,
  fields: NewRecordValues[R] & RecordMetadata,
  userId: string,
): RecordTypes[R] {
  return RECORD_BUILDERS[resource](fields, userId);
}
