import { buildBook, buildClass, buildTag } from '../../../test/recordBuilders';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import { createRecord, deleteRecords, updateRecord } from '../records/recordActions';
import { selectBookByIsbn, selectBookCount, selectTaggedBookCount } from './books';
import { createShardedSelector, selectTable } from './records';
import { selectClasses } from './school';

const ISBN = '9781234567897';
// The first two characters of an id choose its shard.
const book = buildBook({ id: 'aa000000-0000-4000-8000-000000000000', isbn: ISBN });
const otherShardBook = buildBook({ id: 'bb000000-0000-4000-8000-000000000000' });
const printedTags = [1, 2].map(() => buildTag({ targetId: book.id, state: 'printed' }));

async function startOfflineDevice() {
  const { device } = await startSyncedDevice({
    records: {
      books: [book, otherShardBook],
      tags: [...printedTags, buildTag({ targetId: otherShardBook.id })],
      classes: [buildClass({ name: '10A' })],
    },
  });
  device.goOffline();
  return device;
}

describe('selectors with waiting edits', () => {
  it('count a created book', async () => {
    const device = await startOfflineDevice();

    device.dispatch(createRecord('books', { title: 'Holes' }));

    expect(selectBookCount(device.state)).toBe(3);
  });

  it('do not find a book by its former ISBN', async () => {
    const device = await startOfflineDevice();
    expect(selectBookByIsbn(device.state, ISBN)?.id).toBe(book.id);

    device.dispatch(updateRecord('books', book, { isbn: null }));

    expect(selectBookByIsbn(device.state, ISBN)).toBeUndefined();
  });

  it('count a book with two printed tags once, and one with a draft not at all', async () => {
    const device = await startOfflineDevice();

    expect(selectTaggedBookCount(device.state)).toBe(1);
  });

  it('do not count a deleted book as tagged', async () => {
    const device = await startOfflineDevice();

    device.dispatch(deleteRecords('books', [book]));

    expect(selectTaggedBookCount(device.state)).toBe(0);
  });

  it('sort a created class among the pulled ones', async () => {
    const device = await startOfflineDevice();

    device.dispatch(createRecord('classes', buildClass({ name: '4B' })));

    expect(selectClasses(device.state).map(({ name }) => name)).toEqual(['4B', '10A']);
  });
});

describe('memoisation', () => {
  it('maps only the edited shard again', async () => {
    const device = await startOfflineDevice();
    const mapShard = jest.fn(records => records.length);
    const selectCounts = createShardedSelector('books', mapShard, counts => counts);
    selectCounts(device.state);
    mapShard.mockClear();

    device.dispatch(updateRecord('books', book, { notes: 'Torn' }));
    selectCounts(device.state);

    expect(mapShard.mock.calls).toEqual([[[expect.objectContaining({ id: book.id })]]]);
  });

  it("keeps a table's identity through an edit of another resource", async () => {
    const device = await startOfflineDevice();
    const expectedTable = selectTable(device.state, 'tags');

    device.dispatch(updateRecord('books', book, { notes: 'Torn' }));

    expect(selectTable(device.state, 'tags')).toBe(expectedTable);
  });
});
