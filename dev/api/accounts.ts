import { randomUUID } from 'node:crypto';
import { format, startOfISOWeek, subWeeks } from 'date-fns';
import { TEST_PASSWORD } from '../seed/testLogins';
import { ApiClient, type Schemas } from './ApiClient';

const WEEKS_SINCE_TERM_START = 8;

export interface TestUser {
  userId: string;
  email: string;
  password: string;
  displayName: string;
  /** Sends this user's session token. */
  api: ApiClient;
}

interface UserDetails {
  displayName: string;
  /** Defaults to a unique address. */
  email?: string;
}

async function openSession(apiUrl: string, path: string, details: object): Promise<TestUser> {
  const { token, userId, email, displayName } = await new ApiClient(apiUrl).request<
    Schemas['SessionGrant']
  >('POST', path, { ...details, password: TEST_PASSWORD });
  return { userId, email, displayName, password: TEST_PASSWORD, api: new ApiClient(apiUrl, token) };
}

/** Creates a user who has no school. */
export function signUpUser(
  apiUrl: string,
  { displayName, email = `user-${randomUUID().slice(0, 8)}@school.example` }: UserDetails,
): Promise<TestUser> {
  return openSession(apiUrl, '/auth/signup', { displayName, email });
}

export function signInUser(apiUrl: string, email: string): Promise<TestUser> {
  return openSession(apiUrl, '/auth/signin', { email });
}

/** Makes `user` the administrator of a new school, in this machine's time zone. */
export function createSchool(
  user: TestUser,
  overrides: Partial<Schemas['SchoolEdit']> = {},
): Promise<Schemas['SchoolRecord']> {
  const termStart = subWeeks(startOfISOWeek(new Date()), WEEKS_SINCE_TERM_START);
  return user.api.saveRecord('schools', {
    name: 'Riverside Primary',
    termStart: format(termStart, 'yyyy-MM-dd'),
    weekDays: [1, 2, 3, 4, 5],
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...overrides,
  });
}

/** Signs up a user, who joins the school of `admin` through an invite. */
export async function addMember(
  admin: TestUser,
  { role, ...details }: UserDetails & Pick<Schemas['InviteEdit'], 'role'>,
): Promise<TestUser> {
  const user = await signUpUser(admin.api.apiUrl, details);
  const { code } = await admin.api.saveRecord('invites', { role });
  await user.api.request('POST', '/invites/redeem', { code });
  return user;
}
