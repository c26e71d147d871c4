import { addDays } from 'date-fns';
import { sampleSize } from 'lodash';
import { EDIT_SCHEMAS } from './editSchemas';
import type { RecordMetadata, RecordOf, Resource } from './types';

const INVITE_CODE_ALPHABET = [...'23456789ABCDEFGHJKMNPQRSTUVWXYZ'];
const INVITE_CODE_LENGTH = 8;
const INVITE_LIFETIME_DAYS = 14;

type RecordParsers = {
  [R in Resource]: (body: unknown, metadata: RecordMetadata, userId: string) => RecordOf<R>;
};

/** Each validates the body of a PUT and adds the values that the server gives a new record. */
export const RECORD_PARSERS: RecordParsers = {
  schools: (body, metadata, createdBy) => ({
    ...metadata,
    ...EDIT_SCHEMAS.schools.parse(body),
    createdBy,
  }),
  members: (body, metadata) => ({
    ...metadata,
    ...EDIT_SCHEMAS.members.parse(body),
    userId: metadata.id,
    joinedAt: metadata.createdAt,
  }),
  invites: (body, metadata) => ({
    ...metadata,
    ...EDIT_SCHEMAS.invites.parse(body),
    code: sampleSize(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH).join(''),
    expiresAt: addDays(new Date(), INVITE_LIFETIME_DAYS).toISOString(),
    usedBy: null,
  }),
  classes: (body, metadata) => ({ ...metadata, ...EDIT_SCHEMAS.classes.parse(body) }),
  subjects: (body, metadata) => ({ ...metadata, ...EDIT_SCHEMAS.subjects.parse(body) }),
  students: (body, metadata) => ({ ...metadata, ...EDIT_SCHEMAS.students.parse(body) }),
  books: (body, metadata, createdBy) => ({
    ...metadata,
    ...EDIT_SCHEMAS.books.parse(body),
    createdBy,
  }),
  tags: (body, metadata, createdBy) => ({
    ...metadata,
    ...EDIT_SCHEMAS.tags.parse(body),
    createdBy,
  }),
  plans: (body, metadata, ownerId) => ({ ...metadata, ...EDIT_SCHEMAS.plans.parse(body), ownerId }),
  slots: (body, metadata) => ({ ...metadata, ...EDIT_SCHEMAS.slots.parse(body) }),
  entries: (body, metadata) => ({ ...metadata, ...EDIT_SCHEMAS.entries.parse(body) }),
  events: (body, metadata, userId) => ({ ...metadata, ...EDIT_SCHEMAS.events.parse(body), userId }),
};
