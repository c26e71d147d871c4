import { PULLED_RESOURCES } from '../../src/store/records/table';
import type { RecordTypes, ResourceName } from '../../src/types/records';

export type {
  ApiSchemas as Schemas,
  Member,
  RecordMetadata,
  ResourceName as Resource,
} from '../../src/types/records';

export type RecordOf<R extends ResourceName> = RecordTypes[R];

export const RESOURCES: ResourceName[] = [...PULLED_RESOURCES, 'events'];
