import type { components } from '../../src/services/generated/api';

export type Schemas = components['schemas'];
export type Member = Schemas['MemberRecord'];

export type SyncedResource = keyof Schemas['Changes'];
export type Resource = SyncedResource | 'events';

type RecordTypes = { [R in SyncedResource]: Schemas['Changes'][R][number] } & {
  events: Schemas['EventRecord'];
};
export type RecordOf<R extends Resource> = RecordTypes[R];

/** The fields that every record has. */
export type RecordMetadata = Pick<
  Schemas['BookRecord'],
  'id' | 'schoolId' | 'revision' | 'createdAt' | 'updatedAt'
>;

export const SYNCED_RESOURCES: SyncedResource[] = [
  'schools',
  'members',
  'invites',
  'classes',
  'subjects',
  'students',
  'books',
  'tags',
  'plans',
  'slots',
  'entries',
];
export const RESOURCES: Resource[] = [...SYNCED_RESOURCES, 'events'];
