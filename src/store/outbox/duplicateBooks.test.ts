import {
  buildBook,
  buildClass,
  buildPlan,
  buildSubject,
  buildTag,
} from '../../../test/recordBuilders';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import {
  adjustBookCopies,
  createRecord,
  deleteRecords,
  updateRecord,
} from '../records/recordActions';
import { selectFailures } from '../selectors/sync';
import { retryFailures } from './failureActions';

const ISBN = '9781234567897';
const OTHER_ISBN = '9781234567835';
const existingBook = buildBook({ isbn: ISBN, copies: 10 });
const classGroup = buildClass();
const subject = buildSubject();

/** The offline device adds `duplicate` while another device adds `existingBook`. */
async function startWithDuplicate() {
  const context = await startSyncedDevice({
    records: { classes: [classGroup], subjects: [subject] },
  });
  context.device.goOffline();
  const duplicate = context.device.dispatch(createRecord('books', { title: 'Holes', isbn: ISBN }));
  context.school.putRecord('books', existingBook);
  return { ...context, duplicate };
}

describe('a new book whose ISBN the server already has', () => {
  it('becomes a failure that names the existing book', async () => {
    const { device } = await startWithDuplicate();

    await device.goOnline();

    expect(device.listRecords('books')).toMatchObject([{ id: existingBook.id }]);
    expect(selectFailures(device.state)).toMatchObject([
      { error: { code: 'duplicate_isbn', conflict: { id: existingBook.id } } },
    ]);
  });

  it('resolves to the existing book for a screen that is open', async () => {
    const { device, duplicate } = await startWithDuplicate();

    await device.goOnline();

    expect(device.findRecord('books', duplicate.id)?.id).toBe(existingBook.id);
  });

  it('passes its waiting tags, plans and edits to the existing book', async () => {
    const { device, duplicate, school } = await startWithDuplicate();
    const plan = buildPlan({ classId: classGroup.id, subjectId: subject.id });
    device.dispatch(createRecord('tags', buildTag({ targetId: duplicate.id })));
    device.dispatch(createRecord('plans', { ...plan, bookIds: [duplicate.id] }));
    device.dispatch(updateRecord('books', duplicate, { notes: 'Torn' }));

    await device.goOnline();

    expect(school.listRecords('tags')).toMatchObject([{ targetId: existingBook.id }]);
    expect(school.listRecords('plans')).toMatchObject([{ bookIds: [existingBook.id] }]);
    expect(school.listRecords('books')).toMatchObject([
      { title: existingBook.title, notes: 'Torn' },
    ]);
  });

  it('passes on a tag from a form that was open during the sync', async () => {
    const { device, duplicate, school } = await startWithDuplicate();
    await device.goOnline();

    device.dispatch(createRecord('tags', buildTag({ targetId: duplicate.id })));
    await device.synchronize();

    expect(school.listRecords('tags')).toMatchObject([{ targetId: existingBook.id }]);
  });

  it('offers all its copies, and leaves the count of the existing book alone', async () => {
    const { device, duplicate, school } = await startWithDuplicate();
    device.dispatch(updateRecord('books', duplicate, { copies: 3 }));
    device.dispatch(adjustBookCopies(duplicate, 1));

    await device.goOnline();

    expect(school.findRecord('books', existingBook.id)?.copies).toBe(10);
    expect(selectFailures(device.state)).toMatchObject([{ record: { copies: 4 } }]);
  });

  it('is saved as its own book if the user has corrected its ISBN', async () => {
    const { device, duplicate, school } = await startWithDuplicate();
    device.dispatch(updateRecord('books', duplicate, { isbn: OTHER_ISBN, title: 'Wonder' }));

    await device.goOnline();

    expect(selectFailures(device.state)).toEqual([]);
    expect(school.listRecords('books')).toMatchObject([
      { id: existingBook.id, isbn: ISBN, title: existingBook.title },
      { id: duplicate.id, isbn: OTHER_ISBN, title: 'Wonder' },
    ]);
  });

  it('does not delete the existing book if the user has deleted it', async () => {
    const { device, duplicate, school } = await startWithDuplicate();
    device.dispatch(deleteRecords('books', [duplicate]));

    await device.goOnline();

    expect(school.listRecords('books')).toHaveLength(1);
    expect(selectFailures(device.state)).toEqual([]);
  });

  it('can be retried after the existing book is deleted', async () => {
    const { device, duplicate, school } = await startWithDuplicate();
    await device.goOnline();
    school.deleteRecord('books', existingBook.id);

    device.dispatch(retryFailures(selectFailures(device.state)));
    await device.synchronize();

    expect(device.findRecord('books', duplicate.id)?.title).toBe('Holes');
  });
});
