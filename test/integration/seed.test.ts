import { signInUser } from '../../dev/api/accounts';
import { seedSchoolOnce } from '../../dev/seed';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { getTestUrl } from '../../dev/stack/testUrls';

const apiUrl = getTestUrl('TEST_API_URL');

describe('seedSchoolOnce', () => {
  beforeAll(() => seedSchoolOnce(apiUrl), 120_000);

  it.each(Object.values(TEST_LOGINS))('lets $email sign in as $role', async ({ email, role }) => {
    const { api, userId } = await signInUser(apiUrl, email);

    const member = await api.getRecord('members', userId);

    expect(member.role).toBe(role);
  });

  it('changes nothing when it runs again', async () => {
    const { api } = await signInUser(apiUrl, TEST_LOGINS.admin.email);
    const expectedBooks = await api.listRecords('books');

    await seedSchoolOnce(apiUrl);

    expect(await api.listRecords('books')).toEqual(expectedBooks);
  });
});
