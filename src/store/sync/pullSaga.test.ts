import { randomUUID } from 'node:crypto';
import times from 'lodash/times';
import { buildBook, buildSchool } from '../../../test/recordBuilders';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import { createRecord, updateRecord } from '../records/recordActions';
import { selectSessionStage } from '../selectors/session';
import { selectWaitingCount } from '../selectors/sync';

const book = buildBook();

describe('pulling', () => {
  it('reads every page of the feed', async () => {
    const { device } = await startSyncedDevice({
      records: { books: times(2600, () => buildBook()) },
    });

    expect(device.listRecords('books')).toHaveLength(2600);
  });

  it('removes a deleted record', async () => {
    const { device, school } = await startSyncedDevice({ records: { books: [book] } });
    school.deleteRecord('books', book.id);

    await device.synchronize();

    expect(device.listRecords('books')).toEqual([]);
  });

  it('lays a waiting edit over a newer pulled record', async () => {
    const { api, device, school } = await startSyncedDevice({ records: { books: [book] } });
    device.goOffline();
    device.dispatch(updateRecord('books', book, { notes: 'Torn' }));
    school.putRecord('books', { ...book, title: 'Holes' });
    api.refuseRequests('PUT', { status: 503, code: 'service_unavailable' });

    await device.goOnline();

    expect(device.findRecord('books', book.id)).toMatchObject({ title: 'Holes', notes: 'Torn' });
  });
});

describe('an expired cursor', () => {
  it('replaces the cache', async () => {
    const { device, school } = await startSyncedDevice({ records: { books: [book] } });
    school.deleteRecord('books', book.id);
    school.syncEpoch = 'restored';

    await device.synchronize();

    expect(device.listRecords('books')).toEqual([]);
  });

  it('keeps the outbox', async () => {
    const { device, school } = await startSyncedDevice();
    device.goOffline();
    device.dispatch(createRecord('books', { title: 'Holes' }));
    school.syncEpoch = 'restored';

    await device.goOnline();

    expect(school.listRecords('books')).toMatchObject([{ title: 'Holes' }]);
  });

  it('leaves the old records readable until the new pull is complete', async () => {
    const { api, device, school } = await startSyncedDevice({ records: { books: [book] } });
    api.holdRequests('GET /me');
    school.syncEpoch = 'restored';

    device.services.appLifecycle.enterForeground();
    await device.waitForState(state => state.cache.position === null);

    expect(selectSessionStage(device.state)).toBe('ready');
    expect(device.listRecords('books')).toHaveLength(1);
  });

  it('sends an edit again at once if a restored backup lacks it', async () => {
    const { api, device, school } = await startSyncedDevice({ records: { books: [book] } });
    const releasePulls = api.holdRequests('GET /sync');
    device.dispatch(updateRecord('books', book, { notes: 'Torn' }));
    await device.waitForState(state => selectWaitingCount(state) === 0);
    school.putRecord('books', book);
    school.syncEpoch = 'restored';

    releasePulls();
    await device.waitForState(state => state.outbox.mutations.length === 0);

    expect(school.findRecord('books', book.id)?.notes).toBe('Torn');
  }, 5000);

  it("opens the user's new school without the edits for the old one", async () => {
    const { api, device, school, user } = await startSyncedDevice({ records: { books: [book] } });
    device.goOffline();
    device.dispatch(createRecord('books', { title: 'Holes' }));
    school.deleteRecord('members', user.id);
    const newSchool = api.database.createSchool(buildSchool({ id: randomUUID() }));
    api.database.addMember(newSchool, user, 'teacher');

    await device.goOnline();
    await device.waitForState(state => selectSessionStage(state) === 'ready');

    expect(device.listRecords('schools')).toMatchObject([{ id: newSchool.id }]);
    expect([...device.listRecords('books'), ...newSchool.listRecords('books')]).toEqual([]);
  });
});
