import { z } from 'zod';
import { HttpError } from '../errors';
import type { Route, RouteRequest } from '../router';
import type { Schemas } from '../types';

const signInSchema = z.object({ email: z.email().toLowerCase(), password: z.string().max(128) });
const signUpSchema = signInSchema.extend({
  password: z.string().min(8).max(128),
  displayName: z.string().trim().min(1),
});

function signUp({ database, body }: RouteRequest): Response {
  const details = signUpSchema.parse(body);
  if (database.findUserByEmail(details.email)) {
    const fieldErrors = { email: 'email already has an account' };
    throw new HttpError(409, 'email_taken', { fieldErrors });
  }
  return Response.json(database.grantSession(database.createUser(details)), { status: 201 });
}

function signIn({ database, body }: RouteRequest): Schemas['SessionGrant'] {
  const { email, password } = signInSchema.parse(body);
  const user = database.findUserByEmail(email);
  if (user?.password !== password) {
    const fieldErrors = { password: 'email and password do not match an account' };
    throw new HttpError(401, 'invalid_credentials', { fieldErrors });
  }
  return database.grantSession(user);
}

function signOut(request: RouteRequest): Response {
  request.authenticateUser();
  request.database.revokeSessions(({ token }) => token === request.token);
  return new Response(null, { status: 204 });
}

function getAccount(request: RouteRequest): Schemas['Account'] {
  return request.database.getAccount(request.authenticateUser());
}

function exportAccount(request: RouteRequest): Pick<Schemas['AccountExport'], 'account' | 'plans'> {
  const account = getAccount(request);
  const plans = [...request.database.schools.values()].flatMap(school =>
    school.listRecords('plans', plan => plan.ownerId === account.userId),
  );
  return { account, plans };
}

export const ACCOUNT_ROUTES: Route[] = [
  { method: 'POST', path: '/auth/signup', handle: signUp },
  { method: 'POST', path: '/auth/signin', handle: signIn },
  { method: 'POST', path: '/auth/signout', handle: signOut },
  { method: 'GET', path: '/me', handle: getAccount },
  { method: 'GET', path: '/me/export', handle: exportAccount },
];
