import { buildBook } from '../../../test/recordBuilders';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import {
  createRecord,
  createRecords,
  deleteRecords,
  recordUsageEvent,
  updateRecord,
} from '../records/recordActions';
import { selectFailures, selectWaitingCount } from '../selectors/sync';
import { retryFailures } from './failureActions';
import { failuresDiscarded } from './outboxSlice';

const book = buildBook();
const FORBIDDEN = { status: 403, code: 'forbidden' };

async function startWithRejectedEdit() {
  const context = await startSyncedDevice({ records: { books: [book] } });
  context.api.refuseRequests('PUT /books', FORBIDDEN, 1);
  context.device.dispatch(updateRecord('books', book, { notes: 'Torn' }));
  await context.device.synchronize();
  return { ...context, failure: selectFailures(context.device.state)[0]! };
}

async function startWithSupersedingEdit() {
  const context = await startSyncedDevice({ records: { books: [book] } });
  context.device.goOffline();
  context.device.dispatch(updateRecord('books', book, { title: 'Mine' }));
  const updatedAt = new Date(Date.now() + 60_000).toISOString();
  context.school.putRecord('books', { ...book, title: 'Theirs', updatedAt });
  return context;
}

describe('a rejected edit', () => {
  it('is kept with its reason and its content', async () => {
    const { failure } = await startWithRejectedEdit();

    expect(failure).toMatchObject({ error: { code: 'forbidden' }, record: { notes: 'Torn' } });
  });

  it('no longer shows on its record', async () => {
    const { device } = await startWithRejectedEdit();

    expect(device.findRecord('books', book.id)?.notes).toBe('');
  });

  it('survives a restart', async () => {
    const { device, failure } = await startWithRejectedEdit();

    await device.restart();

    expect(selectFailures(device.state)).toEqual([failure]);
  });

  it('is sent again on retry', async () => {
    const { device, school, failure } = await startWithRejectedEdit();

    device.dispatch(retryFailures([failure]));
    await device.synchronize();

    expect(school.findRecord('books', book.id)?.notes).toBe('Torn');
    expect(selectFailures(device.state)).toEqual([]);
  });

  it('stays discarded after a restart', async () => {
    const { device, failure } = await startWithRejectedEdit();

    device.dispatch(failuresDiscarded([failure.id]));
    await device.restart();

    expect(selectFailures(device.state)).toEqual([]);
  });

  it('does not hold up the rest of its batch or later edits', async () => {
    const { device, school } = await startSyncedDevice();

    device.dispatch(createRecords('books', [{ title: '' }, { title: 'Holes' }]));
    device.dispatch(createRecord('subjects', { name: 'Art', colour: '#336699' }));
    await device.synchronize();

    expect(selectFailures(device.state)).toMatchObject([{ record: { title: '' } }]);
    expect(school.listRecords('books')).toMatchObject([{ title: 'Holes' }]);
    expect(school.listRecords('subjects')).toHaveLength(1);
  });

  it('is not reported if it is a usage event', async () => {
    const { api, device } = await startSyncedDevice();
    api.refuseRequests('PUT /events', FORBIDDEN);

    device.dispatch(recordUsageEvent('scan'));
    await device.synchronize();

    expect(device.state.outbox).toMatchObject({ mutations: [], failures: [] });
  });

  it('is not reported if it deletes a record that the server does not have', async () => {
    const { device } = await startSyncedDevice();

    device.dispatch(deleteRecords('books', [book]));
    await device.synchronize();

    expect(device.state.outbox).toMatchObject({ mutations: [], failures: [] });
  });
});

describe('a superseded edit', () => {
  it('gives way to the later edit and is kept with its content', async () => {
    const { device } = await startWithSupersedingEdit();

    await device.goOnline();

    expect(device.findRecord('books', book.id)?.title).toBe('Theirs');
    expect(selectFailures(device.state)).toMatchObject([
      { error: { code: 'superseded' }, record: { title: 'Mine' } },
    ]);
  });

  it('is listed once although an expired cursor sends it again', async () => {
    const { api, device, school } = await startWithSupersedingEdit();
    const releaseWrites = api.holdRequests('PUT');
    const synchronized = device.goOnline();
    await device.waitForState(state => state.outbox.mutations[0]?.sentAt);
    school.syncEpoch = 'restored';

    releaseWrites();
    await synchronized;
    await device.waitForState(state => selectWaitingCount(state) === 0);

    expect(selectFailures(device.state)).toHaveLength(1);
  });
});
