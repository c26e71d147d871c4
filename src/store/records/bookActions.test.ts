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
import { deleteBooks, moveBooks } from './bookActions';

const classGroup = buildClass();
const subject = buildSubject();
const colleague = buildMember();
const book = buildBook({ classId: classGroup.id, gradeLevel: '2' });
const printedTag = buildTag({ targetId: book.id, state: 'printed' });
const planFields = { classId: classGroup.id, subjectId: subject.id, bookIds: [book.id] };
const ownPlan = buildPlan(planFields);
const records = {
  members: [colleague],
  classes: [classGroup],
  subjects: [subject],
  books: [book],
  tags: [printedTag, buildTag({ targetId: book.id })],
  plans: [ownPlan, buildPlan({ ...planFields, ownerId: colleague.id })],
};

describe('deleteBooks', () => {
  it('deletes draft tags and archives printed ones while offline', async () => {
    const { device } = await startSyncedDevice({ records });
    device.goOffline();

    device.dispatch(deleteBooks([book]));

    expect(device.listRecords('tags')).toMatchObject([{ id: printedTag.id, state: 'archived' }]);
    expect(selectTaggedBookCount(device.state)).toBe(0);
  });

  it("unlinks the book from the user's plans while offline", async () => {
    const { device } = await startSyncedDevice({ records });
    device.goOffline();

    device.dispatch(deleteBooks([book]));

    expect(device.findRecord('plans', ownPlan.id)?.bookIds).toEqual([]);
  });

  it("syncs without a rejection when a colleague's plan uses the book", async () => {
    const { device } = await startSyncedDevice({ records });

    device.dispatch(deleteBooks([book]));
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
