import { buildBook, buildClass, buildTag, USER_ID } from '../../../test/recordBuilders';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import { EMPTY_BOOK_FILTERS, OWN_CLASSES, type BookFilters } from '../../domain/books/filters';
import { createRecord, deleteRecords, updateRecord, updateRecords } from '../records/recordActions';
import type { RootState } from '../types';
import { selectLibraryResults } from './library';

function selectTitles(state: RootState, filters: Partial<BookFilters> = {}): string[] {
  const { entries } = selectLibraryResults(state, {
    query: '',
    filters: { ...EMPTY_BOOK_FILTERS, ...filters },
    sortOrder: 'title',
    groupField: null,
  });
  return entries.map(({ book }) => book.title);
}

it('keeps the order through an addition, a rename and a deletion', async () => {
  const corduroy = buildBook({ title: 'Corduroy' });
  const holes = buildBook({ title: 'Holes' });
  const books = [holes, corduroy, buildBook({ title: 'Matilda' })];
  const { device } = await startSyncedDevice({ records: { books } });
  selectTitles(device.state);

  device.dispatch(createRecord('books', { title: 'Frindle' }));
  device.dispatch(updateRecord('books', corduroy, { title: 'Wonder' }));
  device.dispatch(deleteRecords('books', [holes]));

  expect(selectTitles(device.state)).toEqual(['Frindle', 'Matilda', 'Wonder']);
});

it('keeps the order when renamed books move between chunks', async () => {
  const books = Array.from({ length: 600 }, (_item, index) =>
    buildBook({ title: `Book ${index}` }),
  );
  const { device } = await startSyncedDevice({ records: { books } });
  const titles = books.map(book => book.title);
  device.goOffline();
  selectTitles(device.state);

  const updates = books.map((record, index) => ({
    record,
    changes: { title: titles[599 - index] },
  }));
  device.dispatch(
    updateRecords(
      'books',
      updates.filter((_update, index) => index < 250 || index >= 350),
    ),
  );

  expect(selectTitles(device.state)).toEqual(titles);
});

it("counts as a teacher's own the books of their class or none, and those they added or tagged", async () => {
  const ownClass = buildClass({ teacherIds: [USER_ID] });
  const otherClass = buildClass({ name: '5A' });
  const tagged = buildBook({ title: 'Tagged', classId: otherClass.id, createdBy: null });
  const books = [
    tagged,
    buildBook({ title: 'Added', classId: otherClass.id }),
    buildBook({ title: 'Own class', classId: ownClass.id, createdBy: null }),
    buildBook({ title: 'No class', createdBy: null }),
    buildBook({ title: 'Other class', classId: otherClass.id, createdBy: null }),
  ];
  const tags = [buildTag({ targetId: tagged.id })];

  const { device } = await startSyncedDevice({
    records: { classes: [ownClass, otherClass], books, tags },
  });

  expect(selectTitles(device.state, { classId: OWN_CLASSES })).toEqual([
    'Added',
    'No class',
    'Own class',
    'Tagged',
  ]);
});

it('counts a book as tagged only for a printed tag', async () => {
  const printed = buildBook({ title: 'Printed' });
  const drafted = buildBook({ title: 'Drafted' });
  const tags = [
    buildTag({ targetId: printed.id, state: 'printed' }),
    buildTag({ targetId: drafted.id }),
  ];

  const { device } = await startSyncedDevice({ records: { books: [printed, drafted], tags } });

  expect(selectTitles(device.state, { isTagged: true })).toEqual(['Printed']);
});
