import { waitFor } from '@testing-library/react-native';
import type { FakeApi } from '../../../dev/fakeApi/FakeApi';
import { buildBook, buildInvite } from '../../../test/recordBuilders';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import type { TestDevice } from '../../../test/TestDevice';
import { createRecord } from '../records/recordActions';
import { selectSessionStage } from '../selectors/session';
import { createSchool, deleteAccount, joinSchool, signIn, signOut, signUp } from './sessionActions';

const NEW_USER = { email: 'jo@school.example', password: 'a-long-password', displayName: 'Jo' };
const SCHOOL = { name: 'Hillview', termStart: '2026-09-07', weekDays: [1] };

/** The device holds a pulled book, an unsent book and a file. */
async function startWithLocalData() {
  const context = await startSyncedDevice({ records: { books: [buildBook({ title: 'Pulled' })] } });
  const { device } = context;
  const { files } = device.services;
  device.goOffline();
  device.dispatch(createRecord('books', { title: 'Unsent' }));
  await files.storeFile(files.createFile('tags.pdf', 'application/pdf', 'PDF'), 'key');
  return context;
}

function revokeAllSessions(api: FakeApi): void {
  api.database.revokeSessions(() => true);
}

function expectNoSchoolData({ services }: TestDevice): void {
  expect([...services.storage.values].join()).not.toMatch(/Pulled|Unsent/);
  expect(services.files.storedFiles.size).toBe(0);
}

describe('an expired session', () => {
  async function startWithExpiredSession() {
    const context = await startWithLocalData();
    revokeAllSessions(context.api);
    await context.device.goOnline();
    return context;
  }

  it('signs the user out and remembers the account', async () => {
    const { device, user } = await startWithExpiredSession();

    expect(device.state.session).toMatchObject({
      account: null,
      expiredAccount: { userId: user.id },
    });
  });

  it('erases the cached records', async () => {
    const { device } = await startWithExpiredSession();

    expect([...device.services.storage.values].join()).not.toContain('Pulled');
  });

  it('erases everything once the account has been deleted elsewhere', async () => {
    const { api, device, user } = await startWithExpiredSession();
    api.database.users.delete(user.id);

    await device.restart();

    await waitFor(() => expectNoSchoolData(device));
    expect([...device.services.storage.values].join()).not.toContain(user.email);
  });

  it("erases a deleted account's outbox without ending another user's session", async () => {
    const { api, device, school, user } = await startWithExpiredSession();
    api.database.addMember(school, api.database.createUser(NEW_USER), 'admin');
    await device.signIn(NEW_USER);
    api.database.users.delete(user.id);

    await device.restart();

    await waitFor(() => expect([...device.services.storage.values].join()).not.toContain('Unsent'));
    expect(device.state.session.account?.email).toBe(NEW_USER.email);
  });

  it('resumes the outbox when the same user signs in, also after a restart', async () => {
    const { device, school, user } = await startWithExpiredSession();
    await device.restart();

    await device.signIn(user);

    expect(school.listRecords('books')).toMatchObject([{ title: 'Pulled' }, { title: 'Unsent' }]);
  });

  it('keeps the outbox from another member of the same school', async () => {
    const { api, device, school } = await startWithExpiredSession();
    api.database.addMember(school, api.database.createUser(NEW_USER), 'teacher');

    await device.signIn(NEW_USER);

    expect(device.listRecords('books')).toMatchObject([{ title: 'Pulled' }]);
  });

  it("keeps the outbox through another user's session", async () => {
    const { api, device, school, user } = await startWithExpiredSession();
    api.database.addMember(school, api.database.createUser(NEW_USER), 'teacher');
    await device.signIn(NEW_USER);
    await device.dispatch(signOut());

    await device.signIn(user);

    expect(school.listRecords('books')).toHaveLength(2);
  });

  it("erases a former school at sign-in, also after another user's session", async () => {
    const { api, device, school, user } = await startWithExpiredSession();
    api.database.addMember(school, api.database.createUser(NEW_USER), 'admin');
    await device.signIn(NEW_USER);
    await device.dispatch(signOut());
    school.deleteRecord('members', user.id);

    await device.dispatch(signIn(user));

    expectNoSchoolData(device);
  });
});

describe('lost access', () => {
  it('erases the school but stays signed in for not_a_member', async () => {
    const { device, school, user } = await startWithLocalData();
    school.deleteRecord('members', user.id);

    await device.goOnline();

    expect(selectSessionStage(device.state)).toBe('needsSchool');
    expectNoSchoolData(device);
  });

  it('erases everything for account_deleted', async () => {
    const { api, device, user } = await startWithLocalData();
    api.database.users.delete(user.id);

    await device.goOnline();

    expect(device.state.session).toEqual({ account: null, expiredAccount: null });
    expect(device.services.tokenStorage.token).toBeNull();
    expectNoSchoolData(device);
  });
});

describe('signOut', () => {
  it('revokes the session', async () => {
    const { api, device } = await startSyncedDevice();
    const token = device.services.tokenStorage.token ?? '';

    await device.dispatch(signOut());

    expect(() => api.database.authenticateUser(token)).toThrow('session_expired');
  });

  it('erases the device when the server cannot be reached', async () => {
    const { api, device } = await startWithLocalData();
    api.setOffline(true);

    await device.dispatch(signOut());

    expect(device.services.tokenStorage.token).toBeNull();
    expectNoSchoolData(device);
  });

  it('revokes the session once the server can be reached again', async () => {
    const { api, device } = await startWithLocalData();
    const token = device.services.tokenStorage.token ?? '';
    api.setOffline(true);
    await device.dispatch(signOut());

    api.setOffline(false);
    await device.restart();

    await waitFor(() => expect([...device.services.storage.values].join()).not.toContain(token));
    expect(() => api.database.authenticateUser(token)).toThrow('session_expired');
  });

  it('erases the device when the session has already expired', async () => {
    const { api, device } = await startWithLocalData();
    revokeAllSessions(api);

    await device.dispatch(signOut());

    expectNoSchoolData(device);
  });
});

describe('a new user', () => {
  async function startSignedUp() {
    const context = await startSyncedDevice({ records: { invites: [buildInvite()] } });
    await context.device.dispatch(signOut());
    await context.device.dispatch(signUp(NEW_USER));
    return context;
  }

  it('needs a school', async () => {
    const { device } = await startSignedUp();

    expect(selectSessionStage(device.state)).toBe('needsSchool');
  });

  it('keeps no file after deleting the account', async () => {
    const { device } = await startSignedUp();
    const { files } = device.services;
    await files.storeFile(files.createFile('export.json', 'application/json', '{}'), 'export');

    await device.dispatch(deleteAccount({ deleteSchool: false }));

    expect(files.storedFiles.size).toBe(0);
  });

  it('becomes the administrator of a created school', async () => {
    const { device } = await startSignedUp();

    await device.dispatch(createSchool(SCHOOL));
    await device.synchronize();

    expect(device.listRecords('members')).toMatchObject([{ displayName: 'Jo', role: 'admin' }]);
  });

  it('joins a school with an invite code', async () => {
    const { device, school } = await startSignedUp();

    await device.dispatch(joinSchool(buildInvite().code));
    await device.synchronize();

    expect(device.listRecords('schools')).toMatchObject([{ id: school.id }]);
  });
});
