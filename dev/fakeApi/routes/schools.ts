import { isPast } from 'date-fns';
import { z } from 'zod';
import { buildFieldError, HttpError } from '../errors';
import { RECORD_PARSERS } from '../recordParsers';
import type { Route, RouteRequest } from '../router';
import { buildMetadata, saveRecord } from '../saveRecord';
import type { Member, Schemas } from '../types';

const redeemSchema = z.object({
  code: z.string().transform(code => code.replace(/[\s-]/g, '').toUpperCase()),
});

function saveSchool(request: RouteRequest): Schemas['SavedSchool'] {
  const { database, id, body } = request;
  const user = request.authenticateUser();
  const context = database.findMembership(user.id);
  if (context?.school.id === id) {
    return saveRecord(context, 'schools', id, body);
  }
  if (database.schools.has(id)) {
    throw new HttpError(404, 'not_found');
  }
  if (context) {
    throw new HttpError(409, 'already_a_member');
  }
  const record = RECORD_PARSERS.schools(body, buildMetadata(id, id, body), user.id);
  const school = database.createSchool(record);
  const { revision } = school;
  database.addMember(school, user, 'admin');
  return { ...record, revision, supersededFields: [] };
}

function redeemInvite(request: RouteRequest): Member {
  const { database } = request;
  const user = request.authenticateUser();
  const { code } = redeemSchema.parse(request.body);
  if (database.findMembership(user.id)) {
    throw new HttpError(409, 'already_a_member');
  }
  for (const school of database.schools.values()) {
    const [invite] = school.listRecords('invites', candidate => candidate.code === code);
    if (!invite) {
      continue;
    }
    if (invite.usedBy) {
      throw buildFieldError('code', 'was already redeemed', 'invite_used');
    }
    if (isPast(invite.expiresAt)) {
      throw buildFieldError('code', 'has expired', 'invite_expired');
    }
    school.putRecord('invites', { ...invite, usedBy: user.id });
    return database.addMember(school, user, invite.role);
  }
  throw buildFieldError('code', 'matches no invite', 'invite_not_found');
}

export const SCHOOL_ROUTES: Route[] = [
  { method: 'PUT', path: '/schools/:id', handle: saveSchool },
  { method: 'POST', path: '/invites/redeem', handle: redeemInvite },
];
