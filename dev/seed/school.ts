import { addMember, createSchool, signUpUser, type TestUser } from '../api/accounts';
import { ApiResponseError, type Schemas } from '../api/ApiClient';
import { TEST_LOGINS } from './testLogins';

export type Staff = Record<keyof typeof TEST_LOGINS, TestUser>;

/** Resolves null when the administrator's address is taken, which means the seed has run. */
export async function signUpAdminIfNew(apiUrl: string): Promise<TestUser | null> {
  try {
    return await signUpUser(apiUrl, TEST_LOGINS.admin);
  } catch (error) {
    if (error instanceof ApiResponseError && error.status === 409) {
      return null;
    }
    throw error;
  }
}

export async function seedSchool(
  admin: TestUser,
): Promise<{ school: Schemas['SchoolRecord']; staff: Staff }> {
  const school = await createSchool(admin);
  const staff = {
    admin,
    maya: await addMember(admin, TEST_LOGINS.maya),
    daniel: await addMember(admin, TEST_LOGINS.daniel),
    priya: await addMember(admin, TEST_LOGINS.priya),
    tomas: await addMember(admin, TEST_LOGINS.tomas),
    librarian: await addMember(admin, TEST_LOGINS.librarian),
  };
  return { school, staff };
}
