import { HttpError } from './errors';
import type { MemberContext } from './FakeDatabase';
import type { Member, RecordOf, Resource } from './types';

type Rules = { [R in Resource]?: (member: Member, record: RecordOf<R>) => boolean };

function isAdmin(member: Member): boolean {
  return member.role === 'admin';
}

// A resource without a rule is open to every member.
const READ_RULES: Rules = {
  invites: isAdmin,
  plans: (member, plan) => isAdmin(member) || plan.ownerId === member.id,
  entries: (member, entry) => isAdmin(member) || entry.teacherId === member.id,
  events: (member, event) => isAdmin(member) || event.userId === member.id,
};

const WRITE_RULES: Rules = {
  schools: isAdmin,
  members: (member, { id, role }) => isAdmin(member) || (id === member.id && role === member.role),
  invites: isAdmin,
  plans: (member, plan) => plan.ownerId === member.id,
  slots: isAdmin,
  entries: isAdmin,
  events: (member, event) => event.userId === member.id,
};

export function requireAdmin(member: Member): void {
  if (!isAdmin(member)) {
    throw new HttpError(403, 'forbidden', { message: `role must be admin, got ${member.role}` });
  }
}

export function isVisible<R extends Resource>(
  member: Member,
  resource: R,
  record: RecordOf<R>,
): boolean {
  return READ_RULES[resource]?.(member, record) ?? true;
}

export function checkWritePermission<R extends Resource>(
  member: Member,
  resource: R,
  record: RecordOf<R>,
): void {
  if (WRITE_RULES[resource]?.(member, record) === false) {
    const message = `Member ${member.id} may not change ${resource}/${record.id}`;
    throw new HttpError(403, 'forbidden', { message });
  }
}

export function getVisibleRecord<R extends Resource>(
  { school, member }: MemberContext,
  resource: R,
  id: string,
): RecordOf<R> {
  const record = school.findRecord(resource, id);
  if (!record || !isVisible(member, resource, record)) {
    throw new HttpError(404, 'not_found', { message: `No record of ${resource} has id ${id}` });
  }
  return record;
}
