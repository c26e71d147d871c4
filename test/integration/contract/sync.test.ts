import { once } from 'node:events';
import { WebSocket } from 'ws';
import { addMember } from '../../../dev/api/accounts';
import { describeContract, getRefusal } from './describeContract';
import { createBook, createEntry, pullChanges } from './records';

describeContract('the change feed', context => {
  it('delivers the changes and deletions after a cursor', async () => {
    const deletedBook = await createBook(context.admin);
    const { cursor } = await pullChanges(context.admin);
    const { id } = await createBook(context.admin);
    await context.admin.api.request('DELETE', `/books/${deletedBook.id}`);

    expect(await pullChanges(context.admin, { cursor })).toMatchObject({
      changes: { books: [{ id }], members: [] },
      deletedIds: { books: [deletedBook.id], members: [] },
      hasMore: false,
    });
  });

  it('cuts a page at the limit', async () => {
    const { cursor } = await pullChanges(context.admin);
    const { id, revision } = await createBook(context.admin);
    await createBook(context.admin);

    expect(await pullChanges(context.admin, { cursor, limit: '1' })).toMatchObject({
      changes: { books: [{ id }] },
      revision,
      latestRevision: revision + 1,
      hasMore: true,
    });
  });

  it('reports an entry that moved to another teacher as a deletion', async () => {
    const teacher = await addMember(context.admin, { displayName: 'Maya', role: 'teacher' });
    const entry = await createEntry(context.admin, { teacherId: teacher.userId });
    const { cursor } = await pullChanges(teacher);
    const edit = { ...entry, teacherId: context.admin.userId, updatedAt: null };
    await context.admin.api.saveRecord('entries', edit);

    const page = await pullChanges(teacher, { cursor });

    expect(page).toMatchObject({ changes: { entries: [] }, deletedIds: { entries: [entry.id] } });
  });

  it('expires a cursor when the role changes', async () => {
    const teacher = await addMember(context.admin, { displayName: 'Maya', role: 'teacher' });
    const { cursor } = await pullChanges(teacher);
    const edit = { id: teacher.userId, displayName: 'Maya', role: 'librarian' } as const;
    await context.admin.api.saveRecord('members', edit);

    const refusal = await getRefusal(pullChanges(teacher, { cursor }));

    expect(refusal).toMatchObject({ status: 410, code: 'cursor_expired' });
  });
});

describeContract('the socket', context => {
  let socket: WebSocket;

  beforeEach(async () => {
    socket = new WebSocket(`${context.apiUrl}/ws`);
    await once(socket, 'open');
  });

  afterEach(() => socket.terminate());

  it('reports a change after the revision of the greeting', async () => {
    const { revision } = await pullChanges(context.admin);
    const received = once(socket, 'message');
    socket.send(JSON.stringify({ token: context.admin.api.token, revision }));

    const book = await createBook(context.admin);

    const event = JSON.parse(String(await received.then(([data]) => data)));
    expect(event).toEqual({ event: 'record.changed', revision: book.revision });
  });

  it('closes with 4401 for an unknown token', async () => {
    socket.send(JSON.stringify({ token: 'unknown' }));

    const [code] = await once(socket, 'close');

    expect(code).toBe(4401);
  });
});
