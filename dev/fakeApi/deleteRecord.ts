import { without } from 'lodash';
import { checkOtherAdminExists } from './constraints';
import { HttpError } from './errors';
import type { MemberContext } from './FakeDatabase';
import type { FakeSchool } from './FakeSchool';
import { releaseGrouping } from './groupings';
import { checkWritePermission, getVisibleRecord } from './permissions';
import type { Resource, Schemas } from './types';

function detachBook(school: FakeSchool, id: string): void {
  school.deleteRecords('tags', tag => tag.targetId === id && tag.state === 'draft');
  school.updateRecords(
    'tags',
    tag => tag.targetId === id,
    () => ({ state: 'archived' as const, targetId: null }),
  );
  school.updateRecords(
    'plans',
    plan => plan.bookIds.includes(id),
    plan => ({ bookIds: without(plan.bookIds, id) }),
  );
}

function detachClass(school: FakeSchool, id: string): void {
  school.deleteRecords('students', student => student.classId === id);
  school.updateRecords(
    'tags',
    tag => tag.classId === id,
    () => ({ classId: null }),
  );
}

function detachSlot(school: FakeSchool, id: string): void {
  const entryCount = school.listRecords('entries', entry => entry.slotId === id).length;
  if (entryCount > 0) {
    throw new HttpError(409, 'entries_exist', { conflict: { entryCount } });
  }
  school.updateRecords(
    'plans',
    plan => plan.slotId === id,
    () => ({ slotId: null }),
  );
}

function detachMember(school: FakeSchool, id: string): void {
  checkOtherAdminExists(school, id);
  school.deleteRecords('entries', entry => entry.teacherId === id);
  school.updateRecords(
    'classes',
    classGroup => classGroup.teacherIds.includes(id),
    classGroup => ({ teacherIds: without(classGroup.teacherIds, id) }),
  );
}

const CASCADES: Partial<Record<Resource, (school: FakeSchool, id: string) => void>> = {
  books: detachBook,
  classes: detachClass,
  members: detachMember,
  slots: detachSlot,
};

/** Deletes a record and updates those that refer to it. A repeated deletion succeeds. */
export function deleteRecord(
  context: MemberContext,
  resource: Resource,
  id: string,
  reassignTo: string | null = null,
): Schemas['Deletion'] {
  const { school, member } = context;
  if (!school.isDeleted(resource, id)) {
    checkWritePermission(member, resource, getVisibleRecord(context, resource, id));
    if (resource === 'classes' || resource === 'subjects') {
      releaseGrouping(context, resource, id, reassignTo);
    }
    CASCADES[resource]?.(school, id);
    school.deleteRecord(resource, id);
  }
  return { revision: school.revision };
}
