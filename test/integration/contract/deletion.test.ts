import { addMember } from '../../../dev/api/accounts';
import { describeContract, getRefusal } from './describeContract';
import { createBook, createClass, createEntry, createPlan, createTag } from './records';

describeContract('deleting records', context => {
  function sendDelete(path: string): Promise<unknown> {
    return context.admin.api.request('DELETE', path);
  }

  it('accepts a repeated deletion', async () => {
    const { id } = await createBook(context.admin);
    const expectedDeletion = await sendDelete(`/books/${id}`);

    expect(await sendDelete(`/books/${id}`)).toEqual(expectedDeletion);
  });

  it('refuses an edit of a deleted record', async () => {
    const { id } = await createBook(context.admin);
    await sendDelete(`/books/${id}`);

    const refusal = await getRefusal(createBook(context.admin, { id }));

    expect(refusal).toMatchObject({ status: 409, code: 'record_deleted' });
  });

  it("deletes a book's draft tags and archives its printed ones", async () => {
    const { id: targetId } = await createBook(context.admin);
    await createTag(context.admin, { targetId });
    const printedAt = '2020-01-01T00:00:00Z';
    const { id } = await createTag(context.admin, { targetId, state: 'printed', printedAt });

    await sendDelete(`/books/${targetId}`);

    const tags = await context.admin.api.listRecords('tags');
    expect(tags).toMatchObject([{ id, state: 'archived', targetId: null }]);
  });

  it('unlinks a deleted book from plans', async () => {
    const book = await createBook(context.admin);
    const plan = await createPlan(context.admin, { bookIds: [book.id] });

    await sendDelete(`/books/${book.id}`);

    expect(await context.admin.api.getRecord('plans', plan.id)).toMatchObject({ bookIds: [] });
  });

  it('refuses to delete a class that is in use, with counts', async () => {
    const { classId } = await createPlan(context.admin);
    await createBook(context.admin, { classId });

    expect(await getRefusal(sendDelete(`/classes/${classId}`))).toMatchObject({
      status: 409,
      code: 'in_use',
      conflict: { bookCount: 1, planCount: 1, entryCount: 0 },
    });
  });

  it("moves a class's books to reassignTo", async () => {
    const source = await createClass(context.admin);
    const target = await createClass(context.admin);
    const { id } = await createBook(context.admin, { classId: source.id });

    await sendDelete(`/classes/${source.id}?reassignTo=${target.id}`);

    expect(await context.admin.api.getRecord('books', id)).toMatchObject({ classId: target.id });
  });

  it("deletes a class's students", async () => {
    const { id: classId } = await createClass(context.admin);
    await context.admin.api.saveRecord('students', { classId, name: 'Amara' });

    await sendDelete(`/classes/${classId}`);

    expect(await context.admin.api.listRecords('students')).toEqual([]);
  });

  it('refuses to delete a slot that has an entry', async () => {
    const { slotId } = await createEntry(context.admin);

    const refusal = await getRefusal(sendDelete(`/slots/${slotId}`));

    expect(refusal).toMatchObject({ code: 'entries_exist', conflict: { entryCount: 1 } });
  });

  it('takes a removed member off their classes', async () => {
    const { userId } = await addMember(context.admin, { displayName: 'Maya', role: 'teacher' });
    const { id } = await createClass(context.admin, { teacherIds: [userId] });

    await sendDelete(`/members/${userId}`);

    expect(await context.admin.api.getRecord('classes', id)).toMatchObject({ teacherIds: [] });
  });
});
