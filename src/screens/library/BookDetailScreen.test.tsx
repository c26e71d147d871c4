import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildBook,
  buildClass,
  buildPlan,
  buildSubject,
  buildTag,
} from '../../../test/recordBuilders';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import type { Book } from '../../types/records';

const classGroup = buildClass();
const subject = buildSubject();
const book = buildBook({ classId: classGroup.id, isbn: '9780064400558', notes: 'Top shelf' });

function renderBook(overrides: Partial<Book> = {}): Promise<RenderedApp> {
  return renderApp({
    route: ['BookDetail', { bookId: book.id }],
    records: {
      classes: [classGroup],
      subjects: [subject],
      books: [{ ...book, ...overrides }],
      tags: [buildTag({ targetId: book.id, studentName: 'Leo Marchetti' })],
      plans: [buildPlan({ classId: classGroup.id, subjectId: subject.id, bookIds: [book.id] })],
    },
  });
}

async function chooseAction(name: string): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'More actions' }));
  fireEvent.press(await screen.findByRole('button', { name }));
}

it("shows the book's class, ISBN and notes", async () => {
  await renderBook();

  expect(screen.getByLabelText('Class: 4B')).toBeOnTheScreen();
  expect(screen.getByText('9780064400558')).toBeOnTheScreen();
  expect(screen.getByText('Top shelf')).toBeOnTheScreen();
});

it('starts a tag for the book', async () => {
  const app = await renderBook();

  fireEvent.press(screen.getByRole('button', { name: 'New tag' }));

  expect(app.getCurrentRoute()).toMatchObject({
    name: 'TagEditor',
    params: { bookIds: [book.id] },
  });
});

it('adds a copy', async () => {
  await renderBook();

  await chooseAction('Add a copy');

  expect(await screen.findByLabelText('Copies: 2')).toBeOnTheScreen();
});

it('refuses a copy past the limit', async () => {
  await renderBook({ copies: 9999 });

  await chooseAction('Add a copy');

  expect(await screen.findByText('A book can have 1 to 9,999 copies.')).toBeOnTheScreen();
});

it('names the tags and plans before deleting', async () => {
  await renderBook();

  await chooseAction('Delete book');

  expect(
    await screen.findByText(/draft tag \(Leo Marchetti\).*“Story openings”/s),
  ).toBeOnTheScreen();
});

it('deletes the book and goes back', async () => {
  const app = await renderBook();
  await chooseAction('Delete book');
  await screen.findByText("Delete “Charlotte's Web”?");

  fireEvent.press(screen.getByRole('button', { name: 'Delete book' }));
  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Home'));
  await app.synchronize();

  expect(app.school.listRecords('books')).toEqual([]);
});

it('says when the book has been deleted on another device', async () => {
  const app = await renderBook();

  app.school.deleteRecord('books', book.id);
  await app.synchronize();

  expect(screen.getByText('This book has been deleted')).toBeOnTheScreen();
});
