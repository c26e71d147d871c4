import { deleteRecord } from '../deleteRecord';
import { HttpError } from '../errors';
import type { FakeSchool } from '../FakeSchool';
import type { Route, RouteRequest } from '../router';
import type { Schemas } from '../types';

function reassignEntries(school: FakeSchool, sourceId: string, targetId: string): void {
  const entries = school.listRecords('entries', entry => entry.teacherId === sourceId);
  const [conflict] = school.listRecords(
    'entries',
    entry => entry.teacherId === targetId && entries.some(({ slotId }) => slotId === entry.slotId),
  );
  if (conflict) {
    throw new HttpError(409, 'teacher_clash', { conflict });
  }
  school.putRecords(
    'entries',
    entries.map(entry => ({ ...entry, teacherId: targetId })),
  );
}

function deleteSchool({ database }: RouteRequest, school: FakeSchool): Schemas['Deletion'] {
  database.schools.delete(school.id);
  database.emit('change');
  return { revision: school.revision };
}

function removeMember(request: RouteRequest): Schemas['Deletion'] {
  const context = request.authenticateMember();
  const { school, member } = context;
  const isSoleMember = request.id === member.id && school.listRecords('members').length === 1;
  if (isSoleMember && request.query.get('deleteSchool') === 'true') {
    return deleteSchool(request, school);
  }
  const reassignTo = request.query.get('reassignTo');
  if (reassignTo && member.role === 'admin') {
    reassignEntries(school, request.id, reassignTo);
  }
  return deleteRecord(context, 'members', request.id);
}

function deleteAccount(request: RouteRequest): Response {
  const { database, query } = request;
  const { id } = request.authenticateUser();
  const context = database.findMembership(id);
  if (context) {
    const admins = context.school.listRecords('members', ({ role }) => role === 'admin');
    if (query.get('deleteSchool') === 'true' && admins.every(admin => admin.id === id)) {
      deleteSchool(request, context.school);
    } else {
      deleteRecord(context, 'members', id);
    }
  }
  for (const school of database.schools.values()) {
    school.deleteRecords('plans', plan => plan.ownerId === id);
    school.deleteRecords('tags', tag => tag.createdBy === id);
    school.deleteRecords('events', event => event.userId === id);
  }
  database.users.delete(id);
  return new Response(null, { status: 204 });
}

export const DELETION_ROUTES: Route[] = [
  { method: 'DELETE', path: '/me', handle: deleteAccount },
  { method: 'DELETE', path: '/members/:id', handle: removeMember },
];
