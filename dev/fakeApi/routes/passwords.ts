import { addDays } from 'date-fns';
import { z } from 'zod';
import { normalizeInviteCode } from '../../../src/domain/invites';
import { buildFieldError, HttpError } from '../errors';
import type { Route, RouteRequest } from '../router';
import type { Schemas } from '../types';

const FAKE_RESET_CODE = 'R3SETC2D';

const newPasswordSchema = z.object({ newPassword: z.string().min(8).max(128) });
const changeSchema = newPasswordSchema.extend({ currentPassword: z.string() });
const resetSchema = newPasswordSchema.extend({ email: z.email(), code: z.string() });

function changePassword(request: RouteRequest): Response {
  const user = request.authenticateUser();
  const { currentPassword, newPassword } = changeSchema.parse(request.body);
  if (currentPassword !== user.password) {
    throw buildFieldError('currentPassword', 'does not match', 'wrong_password');
  }
  user.password = newPassword;
  request.database.revokeSessions(
    ({ token, userId }) => userId === user.id && token !== request.token,
  );
  return new Response(null, { status: 204 });
}

function issueResetCode(request: RouteRequest): Schemas['IssuedResetCode'] {
  const { school, member } = request.authenticateMember();
  const user = request.database.users.get(request.id);
  if (!user || !school.findRecord('members', user.id)) {
    throw new HttpError(404, 'not_found');
  }
  if (member.role !== 'admin' || member.id === user.id) {
    throw new HttpError(403, 'forbidden');
  }
  user.resetCode = FAKE_RESET_CODE;
  return { code: user.resetCode, expiresAt: addDays(new Date(), 1).toISOString() };
}

function resetPassword({ database, body }: RouteRequest): Schemas['SessionGrant'] {
  const { email, code, newPassword } = resetSchema.parse(body);
  const user = database.findUserByEmail(email);
  if (user?.resetCode !== normalizeInviteCode(code)) {
    throw buildFieldError('code', 'is unknown, used or expired', 'invalid_reset_code');
  }
  user.password = newPassword;
  delete user.resetCode;
  database.revokeSessions(({ userId }) => userId === user.id);
  return database.grantSession(user);
}

export const PASSWORD_ROUTES: Route[] = [
  { method: 'PUT', path: '/me/password', handle: changePassword },
  { method: 'POST', path: '/members/:id/reset-code', handle: issueResetCode },
  { method: 'POST', path: '/auth/reset-password', handle: resetPassword },
];
