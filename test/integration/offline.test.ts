import { millisecondsInDay } from 'date-fns/constants';
import { times } from 'lodash';
import { addMember, createSchool, signUpUser, type TestUser } from '../../dev/api/accounts';
import { getTestUrl } from '../../dev/stack/testUrls';
import { retryFailures } from '../../src/store/outbox/failureActions';
import {
  adjustBookCopies,
  createRecord,
  deleteRecords,
  updateRecord,
} from '../../src/store/records/recordActions';
import { selectSessionStage } from '../../src/store/selectors/session';
import { selectFailures, selectWaitingCount } from '../../src/store/selectors/sync';
import { signOut } from '../../src/store/session/sessionActions';
import type { Book } from '../../src/types/records';
import { buildTag } from '../recordBuilders';
import { shiftClock } from '../shiftClock';
import { type LossyProxy, startLossyProxy } from '../startLossyProxy';
import { TestDevice } from '../TestDevice';

const ISBN = '9781234567897';
const apiUrl = getTestUrl('TEST_API_URL');

let admin: TestUser;
let teacher: TestUser;
let book: Book;
let proxy: LossyProxy;
/** Reaches the server through `proxy`. */
let deviceA: TestDevice;
let deviceB: TestDevice;

/** Reconnects B and then A, and lets B pull what A sent. */
async function reconnectDevices(): Promise<void> {
  await deviceB.goOnline();
  await deviceA.goOnline();
  await deviceB.synchronize();
}

function expectBookOnBothDevices(expected: Partial<Book>): void {
  expect(deviceA.findRecord('books', book.id)).toMatchObject(expected);
  expect(deviceB.findRecord('books', book.id)).toMatchObject(expected);
}

beforeEach(async () => {
  admin = await signUpUser(apiUrl, { displayName: 'Helen Brooks' });
  await createSchool(admin);
  teacher = await addMember(admin, { displayName: 'Maya Hart', role: 'teacher' });
  book = await admin.api.saveRecord('books', { title: 'Matilda', copies: 2 });
  proxy = await startLossyProxy(apiUrl);
  [deviceA, deviceB] = await Promise.all([TestDevice.start(proxy.url), TestDevice.start(apiUrl)]);
  await Promise.all([deviceA.signIn(teacher), deviceB.signIn(admin)]);
  deviceA.goOffline();
});

describe('edits on two devices', () => {
  it('pushes an offline edit to the other device on reconnection', async () => {
    deviceA.dispatch(updateRecord('books', book, { notes: 'Torn cover' }));

    await deviceA.goOnline();

    await deviceB.waitForState(() => deviceB.findRecord('books', book.id)?.notes);
    expectBookOnBothDevices({ notes: 'Torn cover' });
  });

  it('keeps changes of different fields', async () => {
    deviceA.dispatch(updateRecord('books', book, { notes: 'Torn cover' }));
    const values = { name: '4B', gradeLevel: '', teacherIds: [] };
    const { id: classId } = deviceB.dispatch(createRecord('classes', values));
    deviceB.dispatch(updateRecord('books', book, { classId }));

    await reconnectDevices();

    expectBookOnBothDevices({ notes: 'Torn cover', classId });
    expect(selectFailures(deviceA.state)).toEqual([]);
  });

  it('counts a copy that each device added', async () => {
    deviceB.goOffline();
    deviceA.dispatch(adjustBookCopies(book, 1));
    deviceB.dispatch(adjustBookCopies(book, 1));

    await reconnectDevices();

    expectBookOnBothDevices({ copies: 4 });
  });

  it('makes one book with both tags of an ISBN that both devices added', async () => {
    deviceB.goOffline();
    for (const device of [deviceA, deviceB]) {
      const { id } = device.dispatch(createRecord('books', { title: 'Holes', isbn: ISBN }));
      device.dispatch(createRecord('tags', buildTag({ targetId: id, codeValue: ISBN })));
    }

    await reconnectDevices();

    const books = deviceA.listRecords('books').filter(({ isbn }) => isbn === ISBN);
    const expectedTags = [{ targetId: books[0]?.id }, { targetId: books[0]?.id }];
    expect(books).toHaveLength(1);
    expect(deviceA.listRecords('tags')).toMatchObject(expectedTags);
    expect(deviceB.listRecords('tags')).toMatchObject(expectedTags);
  });

  it('lets a deletion beat a later edit, and keeps the content of that edit', async () => {
    deviceB.dispatch(deleteRecords('books', [book]));
    await deviceB.synchronize();
    deviceA.dispatch(updateRecord('books', book, { notes: 'Torn cover' }));

    await reconnectDevices();

    expect([...deviceA.listRecords('books'), ...deviceB.listRecords('books')]).toEqual([]);
    expect(selectFailures(deviceA.state)).toMatchObject([
      { error: { code: 'record_deleted' }, record: { notes: 'Torn cover' } },
    ]);
  });

  it('keeps the last of several quick edits of one field', async () => {
    times(5, index => deviceA.dispatch(updateRecord('books', book, { notes: `Note ${index}` })));

    await reconnectDevices();

    expectBookOnBothDevices({ notes: 'Note 4' });
    expect(selectFailures(deviceA.state)).toEqual([]);
  });
});

// The devices share this process's clock, so it is shifted only while B is idle.
describe('a wrong device clock', () => {
  async function editTitleOnAThenB(offsetMs: number): Promise<void> {
    shiftClock(offsetMs);
    deviceA.dispatch(updateRecord('books', book, { title: 'From A' }));
    shiftClock(0);
    // Signing in takes longer than the error of B's clock offset, so B's edit is clearly later.
    await deviceB.signIn(admin);
    deviceB.dispatch(updateRecord('books', book, { title: 'From B' }));
    await deviceB.synchronize();
    shiftClock(offsetMs);
    await reconnectDevices();
  }

  it('lets the later edit win over a clock that is a day ahead, and tells the loser', async () => {
    await editTitleOnAThenB(millisecondsInDay);

    expectBookOnBothDevices({ title: 'From B' });
    expect(selectFailures(deviceA.state)).toMatchObject([
      { error: { code: 'superseded' }, record: { title: 'From A' } },
    ]);
  });

  it('applies a superseded edit that the user retries', async () => {
    await editTitleOnAThenB(millisecondsInDay);

    deviceA.dispatch(retryFailures(selectFailures(deviceA.state)));
    await reconnectDevices();

    expectBookOnBothDevices({ title: 'From A' });
    expect(selectFailures(deviceA.state)).toEqual([]);
  });

  it('keeps an edit from a clock that is a day behind', async () => {
    shiftClock(-millisecondsInDay);
    deviceA.dispatch(updateRecord('books', book, { title: 'From A' }));

    await reconnectDevices();

    expectBookOnBothDevices({ title: 'From A' });
  });
});

describe('a lost response', () => {
  async function reconnectAndRetry(): Promise<void> {
    await deviceA.goOnline();
    await deviceA.waitForState(state => state.outbox.mutations.length === 0);
    await deviceB.synchronize();
  }

  it('leaves exactly 40 new books on both devices, also after a restart', async () => {
    times(40, index => deviceA.dispatch(createRecord('books', { title: `Book ${index}` })));
    await deviceA.restart();
    proxy.dropNextResponse('PUT /books');

    await reconnectAndRetry();

    expect(proxy.droppedCount).toBe(1);
    expect(deviceA.listRecords('books')).toHaveLength(41);
    expect(deviceB.listRecords('books')).toHaveLength(41);
    expect(selectFailures(deviceA.state)).toEqual([]);
  });

  it('adds a copy once', async () => {
    deviceA.dispatch(adjustBookCopies(book, 1));
    proxy.dropNextResponse('POST /books');

    await reconnectAndRetry();

    expect(proxy.droppedCount).toBe(1);
    expectBookOnBothDevices({ copies: 3 });
  });

  it('never shows an added copy twice', async () => {
    deviceA.dispatch(adjustBookCopies(book, 1));
    proxy.dropNextResponse('POST /books');
    const shownCounts = new Set<number | undefined>();
    deviceA.store.subscribe(() => shownCounts.add(deviceA.findRecord('books', book.id)?.copies));

    await reconnectAndRetry();

    expect([...shownCounts]).toEqual([3]);
  });

  it('reports no failure for a deletion', async () => {
    deviceA.dispatch(deleteRecords('books', [book]));
    proxy.dropNextResponse('DELETE /books');

    await reconnectAndRetry();

    expect(proxy.droppedCount).toBe(1);
    expect(selectFailures(deviceA.state)).toEqual([]);
  });
});

describe('the end of a session', () => {
  it('counts the unsent changes for the sign-out warning', () => {
    times(3, index => deviceA.dispatch(createRecord('books', { title: `Book ${index}` })));

    expect(selectWaitingCount(deviceA.state)).toBe(3);
  });

  it('shows the next user of the device nothing of the last', async () => {
    const nextUser = await signUpUser(apiUrl, { displayName: 'Jo Reed' });
    await createSchool(nextUser, { name: 'Hillview' });
    deviceA.dispatch(createRecord('books', { title: 'Unsent' }));

    await deviceA.dispatch(signOut());
    await deviceA.goOnline();
    await deviceA.signIn(nextUser);

    expect(deviceA.listRecords('books')).toEqual([]);
    expect(await nextUser.api.listRecords('books')).toEqual([]);
    expect([...deviceA.services.storage.values].join()).not.toMatch(/Matilda|Unsent|Maya/);
  });

  it('erases the school from the device of a removed member', async () => {
    await admin.api.request('DELETE', `/members/${teacher.userId}`);

    await deviceA.goOnline();

    expect(selectSessionStage(deviceA.state)).toBe('needsSchool');
    expect([...deviceA.services.storage.values].join()).not.toContain('Matilda');
  });
});
