import { buildFieldError } from './errors';
import type { FakeSchool } from './FakeSchool';
import { EDIT_SCHEMAS } from './editSchemas';
import type { RecordOf, Resource } from './types';

const REFERENCED_RESOURCES: Record<string, Resource> = {
  bookIds: 'books',
  classId: 'classes',
  slotId: 'slots',
  subjectId: 'subjects',
  targetId: 'books',
  teacherId: 'members',
  teacherIds: 'members',
};

function isNullable(resource: Resource, field: string): boolean {
  return Object.entries(EDIT_SCHEMAS[resource].shape).some(
    ([name, schema]) => name === field && schema.safeParse(null).success,
  );
}

/** Drops optional references to deleted records. Throws for any other unknown id in `fields`. */
export function resolveReferences<R extends Resource>(
  school: FakeSchool,
  resource: R,
  record: RecordOf<R>,
  fields: string[],
): RecordOf<R> {
  const replacements: Record<string, string[] | null> = {};
  for (const [field, value] of Object.entries(record)) {
    const target = REFERENCED_RESOURCES[field];
    if (!target || !value || !fields.includes(field)) {
      continue;
    }
    let ids = [value].flat().map(String);
    const undeletedIds = ids.filter(id => !school.isDeleted(target, id));
    if (Array.isArray(value)) {
      ids = replacements[field] = undeletedIds;
    } else if (undeletedIds.length === 0 && isNullable(resource, field)) {
      ids = [];
      replacements[field] = null;
    }
    if (ids.some(id => !school.findRecord(target, id))) {
      throw buildFieldError(field, `must name a record of ${target}`, 'invalid_reference');
    }
  }
  return { ...record, ...replacements };
}
