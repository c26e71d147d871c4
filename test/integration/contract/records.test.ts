import { randomUUID } from 'node:crypto';
import { addMember, createSchool, signUpUser, type TestUser } from '../../../dev/api/accounts';
import { describeContract, getRefusal } from './describeContract';
import { createBook, createClass, createEntry, createPlan, createSlot, createTag } from './records';

describeContract('saving records', context => {
  it('fills in defaults and the values that the server owns', async () => {
    const book = await createBook(context.admin, { title: ' Holes ', author: '' });

    expect(book).toEqual({
      id: expect.any(String),
      schoolId: expect.any(String),
      revision: expect.any(Number),
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
      createdBy: context.admin.userId,
      title: 'Holes',
      author: null,
      isbn: null,
      classId: null,
      subjectId: null,
      gradeLevel: null,
      copies: 1,
      notes: '',
      isLookupPending: false,
      coverMediaId: null,
      supersededFields: [],
    });
  });

  it('writes only the changed fields', async () => {
    const { id } = await createBook(context.admin, { updatedAt: '2020-01-01T00:00:00Z' });

    const edit = { id, title: 'Stale', notes: 'Torn', changedFields: ['notes'] };
    const book = await createBook(context.admin, edit);

    expect(book).toMatchObject({ title: 'Matilda', notes: 'Torn' });
  });

  it('reports an edit that is older than the record as superseded', async () => {
    const { id } = await createBook(context.admin);

    const edit = { id, title: 'Old', changedFields: ['title'], updatedAt: '2020-01-01T00:00:00Z' };
    const book = await createBook(context.admin, edit);

    expect(book).toMatchObject({ title: 'Matilda', supersededFields: ['title'] });
  });

  it('keeps the revision when a request is repeated', async () => {
    const edit = { id: randomUUID(), updatedAt: '2020-01-01T00:00:00Z' };
    const { revision } = await createBook(context.admin, edit);

    expect(await createBook(context.admin, edit)).toMatchObject({ revision, supersededFields: [] });
  });

  it('names an invalid field', async () => {
    const refusal = await getRefusal(createBook(context.admin, { title: '' }));

    expect(refusal).toMatchObject({ status: 422, fieldErrors: { title: expect.any(String) } });
  });

  it('refuses an unknown reference', async () => {
    const refusal = await getRefusal(createBook(context.admin, { classId: randomUUID() }));

    expect(refusal).toMatchObject({ status: 422, code: 'invalid_reference' });
  });

  it('drops an optional reference to a deleted record', async () => {
    const { id: classId } = await createClass(context.admin);
    await context.admin.api.request('DELETE', `/classes/${classId}`);

    expect(await createBook(context.admin, { classId })).toMatchObject({ classId: null });
  });

  it('fails a bad record of a batch alone', async () => {
    const edits = ['', 'Holes'].map(title => ({ id: randomUUID(), title }));

    const results = await context.admin.api.request('PUT', '/books', edits);

    expect(results).toMatchObject([
      { status: 422, error: { code: 'validation_failed' } },
      { status: 200, record: { title: 'Holes' } },
    ]);
  });

  it('stores an ISBN-10 as its ISBN-13', async () => {
    const book = await createBook(context.admin, { isbn: '1-234-56783-0' });

    expect(book.isbn).toBe('9781234567835');
  });

  it('refuses an ISBN with a wrong check digit', async () => {
    const refusal = await getRefusal(createBook(context.admin, { isbn: '9780000000001' }));

    expect(refusal).toMatchObject({ status: 422, fieldErrors: { isbn: expect.any(String) } });
  });

  it('answers a duplicate ISBN with the existing book', async () => {
    const { id } = await createBook(context.admin, { isbn: '9781234567897' });

    const refusal = await getRefusal(createBook(context.admin, { isbn: '9781234567897' }));

    expect(refusal).toMatchObject({ status: 409, code: 'duplicate_isbn', conflict: { id } });
  });

  it('applies a repeated copy adjustment once', async () => {
    const path = `/books/${(await createBook(context.admin)).id}/copies`;
    const adjustment = { mutationId: randomUUID(), delta: 2 };
    await context.admin.api.request('POST', path, adjustment);

    expect(await context.admin.api.request('POST', path, adjustment)).toMatchObject({ copies: 3 });
  });

  it('refuses to remove the last copy', async () => {
    const path = `/books/${(await createBook(context.admin)).id}/copies`;

    const request = context.admin.api.request('POST', path, {
      mutationId: randomUUID(),
      delta: -1,
    });

    expect(await getRefusal(request)).toMatchObject({ status: 422, code: 'copies_out_of_range' });
  });

  it('refuses to archive a draft tag', async () => {
    const refusal = await getRefusal(createTag(context.admin, { state: 'archived' }));

    expect(refusal).toMatchObject({ status: 409, code: 'invalid_state_change' });
  });

  it("answers a teacher's second entry in a slot with the first", async () => {
    const { id, slotId } = await createEntry(context.admin);

    const refusal = await getRefusal(createEntry(context.admin, { slotId }));

    expect(refusal).toMatchObject({ status: 409, code: 'teacher_clash', conflict: { id } });
  });
});

describeContract('permissions', context => {
  let teacher: TestUser;

  beforeAll(async () => {
    teacher = await addMember(context.admin, { displayName: 'Maya Hart', role: 'teacher' });
  });

  it("answers a class's second entry in a slot with the first", async () => {
    const { id, slotId, classId } = await createEntry(context.admin);

    const request = createEntry(context.admin, { slotId, classId, teacherId: teacher.userId });

    expect(await getRefusal(request)).toMatchObject({ code: 'class_clash', conflict: { id } });
  });

  it('does not let a teacher edit the timetable', async () => {
    expect(await getRefusal(createSlot(teacher))).toMatchObject({ status: 403, code: 'forbidden' });
  });

  it("hides another member's plan from a teacher", async () => {
    const { id } = await createPlan(context.admin);

    expect(await getRefusal(teacher.api.getRecord('plans', id))).toMatchObject({ status: 404 });
  });

  it("does not let an administrator change a teacher's plan", async () => {
    const plan = await createPlan(teacher);

    const request = context.admin.api.saveRecord('plans', { ...plan, title: 'Changed' });

    expect(await getRefusal(request)).toMatchObject({ status: 403, code: 'forbidden' });
  });

  it("hides a school's records from another school", async () => {
    const { id } = await createBook(context.admin);
    const outsider = await signUpUser(context.apiUrl, { displayName: 'Jo' });
    await createSchool(outsider);

    expect(await getRefusal(outsider.api.getRecord('books', id))).toMatchObject({ status: 404 });
  });
});
