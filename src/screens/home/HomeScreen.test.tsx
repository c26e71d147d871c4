import { screen, userEvent } from '@testing-library/react-native';
import {
  buildBook,
  buildClass,
  buildEntry,
  buildSlot,
  buildSubject,
  buildTag,
} from '../../../test/recordBuilders';
import { renderApp } from '../../../test/renderApp';

const book = buildBook();
const printedTag = buildTag({ targetId: book.id, state: 'printed' });

describe('Home', () => {
  it('counts the books and the tagged books', async () => {
    await renderApp({ records: { books: [book, buildBook()], tags: [printedTag] } });

    expect(screen.getByRole('button', { name: 'Books: 2' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Tagged: 1' })).toBeOnTheScreen();
  });

  it.each([
    ['Tagged: 0', { name: 'Library', params: { isTagged: true } }],
    ['Search the library', { name: 'Library', params: { isSearchFocused: true } }],
    ['Plans this week: 0', { name: 'Plans' }],
    ['New Tag', { name: 'Templates' }],
    [/^Invite your teachers/, { name: 'Invites' }],
  ])('opens the screen behind %s', async (name, expectedRoute) => {
    const app = await renderApp();

    await userEvent.press(screen.getByRole('button', { name }));

    expect(app.getCurrentRoute()).toMatchObject(expectedRoute);
  });
});

describe('the next steps', () => {
  it('count a finished step as done', async () => {
    await renderApp({ records: { books: [book] } });

    expect(screen.getByText('Set up your school · 2 of 5 done')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Add your first book/ })).not.toBeOnTheScreen();
  });

  it("leave out an administrator's steps for a teacher", async () => {
    await renderApp({ role: 'teacher' });

    expect(screen.getByText('Plan your first lesson')).toBeOnTheScreen();
    expect(screen.queryByText('Invite your teachers')).not.toBeOnTheScreen();
  });

  it('disappear when all are done', async () => {
    const records = { classes: [buildClass()], books: [book], tags: [printedTag] };

    await renderApp({ role: 'librarian', records });

    expect(screen.queryByText('Next steps')).not.toBeOnTheScreen();
  });

  it('leave the banner once the timetable has a lesson', async () => {
    const [slot, classGroup, subject] = [buildSlot(), buildClass(), buildSubject()];
    const entry = buildEntry({ slotId: slot.id, classId: classGroup.id, subjectId: subject.id });

    await renderApp({
      records: { slots: [slot], classes: [classGroup], subjects: [subject], entries: [entry] },
    });

    expect(screen.queryByText(/of 5 done/)).not.toBeOnTheScreen();
  });

  it('stay hidden after a restart', async () => {
    const app = await renderApp();
    await userEvent.press(screen.getByRole('button', { name: 'Hide' }));

    await app.restart();

    expect(screen.queryByText('Next steps')).not.toBeOnTheScreen();
  });
});
