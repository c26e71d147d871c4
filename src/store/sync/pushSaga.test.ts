import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import times from 'lodash/times';
import type { FakeApi } from '../../../dev/fakeApi/FakeApi';
import { buildBook, buildTag } from '../../../test/recordBuilders';
import { shiftClock } from '../../../test/shiftClock';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import {
  adjustBookCopies,
  createRecord,
  createRecords,
  deleteRecords,
  recordUsageEvent,
  updateRecord,
} from '../records/recordActions';
import { selectFailures, selectWaitingCount } from '../selectors/sync';

const book = buildBook();
const OUTAGE = { status: 503, code: 'service_unavailable' };

async function startOfflineDevice() {
  const context = await startSyncedDevice({ records: { books: [book] } });
  context.device.goOffline();
  return context;
}

/** Describes each write as its method, its path and, for a batch, its size. */
function listWrites(api: FakeApi): string[] {
  return api
    .listRequests()
    .filter(({ method, path }) => method !== 'GET' && !path.startsWith('/auth'))
    .map(({ method, path, body }) =>
      Array.isArray(body) ? `${method} ${path} x${body.length}` : `${method} ${path}`,
    );
}

function listSentTimesMs(api: FakeApi): number[] {
  const edits = api.listRequests('PUT /books').flatMap(({ body }) => body as { updatedAt: string });
  return edits.map(({ updatedAt }) => Date.parse(updatedAt));
}

describe('the order of requests', () => {
  it('follows the order of the edits and batches runs of one resource', async () => {
    const { api, device } = await startOfflineDevice();
    device.dispatch(createRecord('books', { title: 'Holes' }));
    device.dispatch(createRecord('books', { title: 'Matilda' }));
    device.dispatch(createRecord('tags', buildTag()));
    device.dispatch(adjustBookCopies(book, 1));
    device.dispatch(createRecord('books', { title: 'Wonder' }));
    device.dispatch(deleteRecords('books', [book]));

    await device.goOnline();

    expect(listWrites(api)).toEqual([
      'PUT /books x2',
      'PUT /tags x1',
      `POST /books/${book.id}/copies`,
      'PUT /books x1',
      `DELETE /books/${book.id}`,
    ]);
  });

  it('puts at most 500 records in a batch', async () => {
    const { api, device } = await startOfflineDevice();
    const valuesList = times(501, index => ({ title: `Book ${index}` }));
    device.dispatch(createRecords('books', valuesList));

    await device.goOnline();

    expect(listWrites(api)).toEqual(['PUT /books x500', 'PUT /books x1']);
  });

  it('does not let usage events break up a run', async () => {
    const { api, device } = await startOfflineDevice();
    times(3, index => {
      device.dispatch(createRecord('books', { title: `Book ${index}` }));
      device.dispatch(recordUsageEvent('scan'));
    });

    await device.goOnline();

    expect(listWrites(api)).toEqual(['PUT /books x3', 'PUT /events x3']);
  });

  it('splits a batch that is too large for the server', async () => {
    const { api, device, school } = await startOfflineDevice();
    device.dispatch(createRecords('books', [{ title: 'Holes' }, { title: 'Matilda' }]));
    api.refuseRequests('PUT /books', { status: 413, code: 'too_large' }, 1);

    await device.goOnline();

    expect(selectFailures(device.state)).toEqual([]);
    expect(school.listRecords('books')).toHaveLength(3);
  });

  it('names only the fields that an update changed', async () => {
    const { api, device } = await startOfflineDevice();
    device.dispatch(updateRecord('books', book, { title: book.title, notes: 'Torn' }));

    await device.goOnline();

    expect(api.listRequests('PUT')).toMatchObject([{ body: [{ changedFields: ['notes'] }] }]);
  });
});

describe('an acknowledged edit', () => {
  async function acknowledgeWithoutPull() {
    const context = await startSyncedDevice({ records: { books: [book] } });
    const releasePulls = context.api.holdRequests('GET /sync');
    context.device.dispatch(adjustBookCopies(book, 1));
    await context.device.waitForState(state => selectWaitingCount(state) === 0);
    return { ...context, releasePulls };
  }

  it('stays visible until it is pulled', async () => {
    const { device } = await acknowledgeWithoutPull();

    expect(device.findRecord('books', book.id)?.copies).toBe(2);
  });

  it('leaves the outbox when the cursor reaches it', async () => {
    const { device, releasePulls } = await acknowledgeWithoutPull();

    releasePulls();
    await device.synchronize();

    expect(device.state.outbox.mutations).toEqual([]);
    expect(device.findRecord('books', book.id)?.copies).toBe(2);
  });

  it('is not sent again after a restart', async () => {
    const { api, device, releasePulls } = await acknowledgeWithoutPull();

    await device.restart();
    releasePulls();
    await device.synchronize();

    expect(listWrites(api)).toHaveLength(1);
  });
});

describe('the time of an edit', () => {
  it("is converted to the server's clock", async () => {
    const { api, device } = await startOfflineDevice();
    const startTimeMs = Date.now();
    shiftClock(millisecondsInDay);
    device.dispatch(createRecord('books', { title: 'Holes' }));

    await device.goOnline();

    expect(Math.abs(listSentTimesMs(api)[0]! - startTimeMs)).toBeLessThan(millisecondsInMinute);
  });

  it('is the same in a retry', async () => {
    const { api, device } = await startOfflineDevice();
    device.dispatch(createRecord('books', { title: 'Holes' }));
    api.refuseRequests('PUT /books', OUTAGE, 1);
    await device.goOnline();
    shiftClock(millisecondsInDay);

    await device.synchronize();

    const [firstTimeMs] = listSentTimesMs(api);
    expect(listSentTimesMs(api)).toEqual([firstTimeMs, firstTimeMs]);
  });

  it('is not in the future if the clock was put back before sending', async () => {
    const { api, device } = await startOfflineDevice();
    shiftClock(millisecondsInDay);
    device.dispatch(createRecord('books', { title: 'Holes' }));
    shiftClock(0);

    await device.goOnline();

    expect(listSentTimesMs(api)[0]).toBeLessThanOrEqual(Date.now());
  });

  it('is not in the future after one edit was sent with a stale offset', async () => {
    const { api, device } = await startSyncedDevice();
    shiftClock(millisecondsInDay);
    device.dispatch(createRecord('books', { title: 'Holes' }));
    await device.synchronize();

    device.dispatch(createRecord('books', { title: 'Wonder' }));
    await device.synchronize();

    expect(listSentTimesMs(api)[1]).toBeLessThan(new Date().getTime() + millisecondsInMinute);
  });

  it('stays after an earlier edit when the clock changes across a restart', async () => {
    const { api, device, school } = await startOfflineDevice();
    device.dispatch(updateRecord('books', book, { notes: 'First' }));
    device.dispatch(updateRecord('books', book, { notes: 'Second' }));
    api.refuseRequests('PUT /books', OUTAGE, 1);
    await device.goOnline();
    shiftClock(millisecondsInDay);

    await device.restart();
    await device.synchronize();

    expect(school.findRecord('books', book.id)?.notes).toBe('Second');
  });
});
