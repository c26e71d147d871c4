import {
  buildBook,
  buildClass,
  buildMember,
  buildPlan,
  buildSubject,
  buildTag,
} from '../../../test/recordBuilders';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import { selectTaggedBookCount } from '../selectors/books';
import { selectFailures } from '../selectors/sync';
import { moveBooks } from './bookActions';
import { deleteRecords } from './recordActions';

const classGroup = buildClass();
const subject = buildSubject();
const colleague = buildMember();
const book = buildBook({ classId: classGroup.id, gradeLevel: '2' });
const printedTag = buildTag({ targetId: book.id, state: 'printed' });
const draftTag = buildTag({ targetId: book.id });
const planFields = { classId: classGroup.id, subjectId: subject.id, bookIds: [book.id] };
const ownPlan = buildPlan(planFields);
const records = {
  members: [colleague],
  classes: [classGroup],
  subjects: [subject],
  books: [book],
  tags: [printedTag, draftTag],
  plans: [ownPlan, buildPlan({ ...planFields, ownerId: colleague.id })],
};

describe('deleting a book', () => {
  it('deletes draft tags and archives printed ones while offline', async () => {
    const { device } = await startSyncedDevice({ records });
    device.goOffline();

    device.dispatch(deleteRecords('books', [book]));

    expect(device.listRecords('tags')).toMatchObject([{ id: printedTag.id, state: 'archived' }]);
    expect(selectTaggedBookCount(device.state)).toBe(0);
  });

  it('archives a draft that another device printed before the deletion was sent', async () => {
    const { device, school } = await startSyncedDevice({ records });
    device.goOffline();
    device.dispatch(deleteRecords('books', [book]));
    school.putRecord('tags', { ...draftTag, state: 'printed' });

    device.goOnline();
    await device.synchronize();

    expect(device.findRecord('tags', draftTag.id)).toMatchObject({ state: 'archived' });
  });

  it("unlinks the book from the user's plans while offline", async () => {
    const { device } = await startSyncedDevice({ records });
    device.goOffline();

    device.dispatch(deleteRecords('books', [book]));

    expect(device.findRecord('plans', ownPlan.id)?.bookIds).toEqual([]);
  });

  it("syncs without a rejection when a colleague's plan uses the book", async () => {
    const { device } = await startSyncedDevice({ records });

    device.dispatch(deleteRecords('books', [book]));
    await device.synchronize();

    expect(selectFailures(device.state)).toEqual([]);
    expect(device.listRecords('plans').flatMap(plan => plan.bookIds)).toEqual([]);
  });
});

it('leaves the class and grade alone when books move only to a subject', async () => {
  const { device } = await startSyncedDevice({ records });

  device.dispatch(moveBooks([book], { classId: undefined, subjectId: subject.id }));

  expect(device.findRecord('books', book.id)).toMatchObject({
    classId: classGroup.id,
    gradeLevel: '2',
    subjectId: subject.id,
  });
});
