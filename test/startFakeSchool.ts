import { FakeApi } from '../dev/fakeApi/FakeApi';
import type { FakeUser } from '../dev/fakeApi/FakeDatabase';
import type { FakeSchool } from '../dev/fakeApi/FakeSchool';
import { type Member, type RecordOf, type Resource, RESOURCES } from '../dev/fakeApi/types';
import { TEST_LOGINS, TEST_PASSWORD } from '../dev/seed/testLogins';
import { registerCleanUp } from './cleanUp';
import { buildSchool, USER_ID } from './recordBuilders';

export interface FakeSchoolOptions {
  /** The role of the user `USER_ID`. Defaults to `admin`. */
  role?: Member['role'];
  school?: Partial<RecordOf<'schools'>>;
  records?: { [R in Resource]?: RecordOf<R>[] };
}

export interface FakeSchoolContext {
  api: FakeApi;
  /** The server's side of the data: read what arrived, or write as another device would. */
  school: FakeSchool;
  user: FakeUser;
}

/** Starts the fake API with one school and one member, and stops it after the test. */
export async function startFakeSchool({
  role = 'admin',
  school: schoolFields,
  records = {},
}: FakeSchoolOptions = {}): Promise<FakeSchoolContext> {
  const api = await FakeApi.start();
  registerCleanUp(() => api.stop());

  const { email, displayName } = TEST_LOGINS.maya;
  const user = api.database.createUser({
    id: USER_ID,
    email,
    displayName,
    password: TEST_PASSWORD,
  });
  const school = api.database.createSchool(buildSchool(schoolFields));
  api.database.addMember(school, user, role);
  for (const resource of RESOURCES) {
    school.putRecords(resource, records[resource] ?? []);
  }
  return { api, school, user };
}
