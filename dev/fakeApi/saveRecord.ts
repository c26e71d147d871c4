import { get, isEqual, pick } from 'lodash';
import { CONSTRAINTS } from './constraints';
import { EDIT_SCHEMAS, editEnvelopeSchema } from './editSchemas';
import { buildFieldError, HttpError } from './errors';
import type { MemberContext } from './FakeDatabase';
import { checkWritePermission, getVisibleRecord } from './permissions';
import { RECORD_PARSERS } from './recordParsers';
import { resolveReferences } from './references';
import type { RecordMetadata, RecordOf, Resource } from './types';

export type SavedRecord<R extends Resource> = RecordOf<R> & { supersededFields: string[] };

/** Clamps an `updatedAt` in the future to the present. */
export function buildMetadata(id: string, schoolId: string, body: unknown): RecordMetadata {
  const { updatedAt } = editEnvelopeSchema.parse(body);
  const timeMs = Math.min(updatedAt ? Date.parse(updatedAt) : Infinity, Date.now());
  const time = new Date(timeMs).toISOString();
  return { id, schoolId, revision: 0, createdAt: time, updatedAt: time };
}

function listChangedFields(writableFields: string[], body: unknown): string[] {
  const changedFields = editEnvelopeSchema.parse(body).changedFields ?? writableFields;
  const unknownField = changedFields.find(field => !writableFields.includes(field));
  if (unknownField) {
    throw buildFieldError('changedFields', `${unknownField} is not a writable field`);
  }
  return changedFields;
}

function writeRecord<R extends Resource>(
  { school, member }: MemberContext,
  resource: R,
  record: RecordOf<R>,
  fields: string[],
): SavedRecord<R> {
  checkWritePermission(member, resource, record);
  const resolved = resolveReferences(school, resource, record, fields);
  CONSTRAINTS[resource]?.(school, resolved);
  return { ...school.putRecord(resource, resolved), supersededFields: [] };
}

/** Keeps one time per record, not per field: an edit older than the record loses as a whole. */
export function saveRecord<R extends Resource>(
  context: MemberContext,
  resource: R,
  id: string,
  body: unknown,
): SavedRecord<R> {
  const { school, member } = context;
  const edit = RECORD_PARSERS[resource](body, buildMetadata(id, school.id, body), member.id);
  if ((editEnvelopeSchema.parse(body).schoolId ?? school.id) !== school.id) {
    throw buildFieldError('schoolId', `must be ${school.id}`);
  }
  if (school.isDeleted(resource, id)) {
    throw new HttpError(409, 'record_deleted');
  }
  const writableFields = Object.keys(EDIT_SCHEMAS[resource].shape);
  if (!school.findRecord(resource, id)) {
    return writeRecord(context, resource, edit, writableFields);
  }

  const stored = getVisibleRecord(context, resource, id);
  checkWritePermission(member, resource, stored);
  const fields = listChangedFields(writableFields, body).filter(
    field => !isEqual(get(edit, field), get(stored, field)),
  );
  if (fields.length === 0 || Date.parse(edit.updatedAt) < Date.parse(stored.updatedAt)) {
    return { ...stored, supersededFields: fields };
  }
  const merged = { ...stored, ...pick(edit, fields), updatedAt: edit.updatedAt };
  return writeRecord(context, resource, merged, fields);
}
