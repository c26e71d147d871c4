import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildBook,
  buildClass,
  buildStudent,
  buildTag,
  USER_ID,
} from '../../../test/recordBuilders';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { chooseOption, pressButton, pressRadio } from '../../../test/userActions';
import type { Tag } from '../../types/records';

const classGroup = buildClass({ teacherIds: [USER_ID] });
const students = ['Amara Okafor', 'Leo Marchetti'].map(name =>
  buildStudent({ name, classId: classGroup.id }),
);
const book = buildBook({ isbn: '9780064400558', classId: classGroup.id });
const otherBook = buildBook({ title: 'Matilda' });
const records = { classes: [classGroup], students, books: [book, otherBook] };

async function saveTags(app: RenderedApp): Promise<Tag[]> {
  await pressButton('Save');
  await waitFor(() => expect(app.getCurrentRoute()?.name).not.toBe('TagEditor'));
  await app.synchronize();
  return app.school.listRecords('tags');
}

describe('the template gallery', () => {
  it('shows only the templates of the chosen kind', async () => {
    await renderApp({ records, route: ['Templates'] });

    await pressRadio('Folder tabs');

    expect(screen.getAllByRole('button', { name: /mm, Avery/ })).toHaveLength(2);
  });

  it('is not returned to after saving', async () => {
    const app = await renderApp({ records, route: ['Templates', { bookIds: [book.id] }] });
    await pressButton(/^Book label,/);
    await saveTags(app);

    app.goBack();

    expect(app.getCurrentRoute()?.name).toBe('Home');
  });
});

describe('a new tag', () => {
  it("is a draft for each student of the teacher's class", async () => {
    const app = await renderApp({ records, route: ['TagEditor'] });
    await chooseOption(/^Book:/, /Charlotte's Web/);

    const tags = await saveTags(app);

    expect(tags).toMatchObject(
      students.map(({ name }) => ({ studentName: name, state: 'draft', codeValue: book.isbn })),
    );
  });

  it("keeps a chosen student's class when a book of another class is chosen", async () => {
    const otherClass = buildClass({ name: '5A' });
    const books = [buildBook({ classId: otherClass.id })];
    await renderApp({
      records: { classes: [classGroup, otherClass], students, books },
      route: ['TagEditor'],
    });
    await chooseOption(/^Student:/, /^Whole class/);

    await chooseOption(/^Book:/, /Charlotte's Web/);

    expect(await screen.findByRole('button', { name: 'Class: 4B' })).toBeOnTheScreen();
  });

  it('is made for each selected book, with the class of that book', async () => {
    const app = await renderApp({
      records,
      route: ['TagEditor', { bookIds: [book.id, otherBook.id] }],
    });

    const tags = await saveTags(app);

    expect(tags).toMatchObject([
      { targetId: book.id, classId: classGroup.id },
      { targetId: otherBook.id, classId: null },
    ]);
  });

  it('takes a typed student and a short code for a folder', async () => {
    const app = await renderApp({ route: ['TagEditor', { templateId: 'folder-tab' }] });
    fireEvent.changeText(screen.getByLabelText('Folder name'), ' Science ');
    await pressButton(/^Student:/);
    fireEvent.changeText(screen.getByLabelText('Find or add a name'), 'Zoë');
    await pressButton('Add “Zoë”');

    const [tag] = await saveTags(app);

    expect(tag).toMatchObject({
      targetLabel: 'Science',
      studentName: 'Zoë',
      codeValue: `T-${tag?.id.slice(0, 8)}`,
    });
  });

  it('is created once when Save is pressed twice', async () => {
    const app = await renderApp({ records, route: ['TagEditor', { bookIds: [book.id] }] });
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Tag saved as a draft');
    await app.synchronize();
    expect(app.school.listRecords('tags')).toHaveLength(1);
  });

  it.each(['0', '201'])('refuses %s copies', async copies => {
    await renderApp({ records, route: ['TagEditor', { bookIds: [book.id] }] });
    fireEvent.changeText(screen.getByLabelText('Copies'), copies);

    await pressButton('Save');

    expect(await screen.findByText('Choose 1 to 200.')).toBeOnTheScreen();
  });

  it('asks for another book when its book is deleted on another device', async () => {
    const app = await renderApp({ records, route: ['TagEditor', { bookIds: [book.id] }] });
    app.school.deleteRecord('books', book.id);
    await app.synchronize();

    await pressButton('Save');

    expect(await screen.findByText('Choose the book that this tag is for.')).toBeOnTheScreen();
  });

  it("offers a QR code when a barcode leaves no room for the student's name", async () => {
    const name = 'Maximiliana Wolfeschlegelstein';
    await renderApp({
      records: { ...records, students: [buildStudent({ name, classId: classGroup.id })] },
      route: ['TagEditor', { templateId: 'class-tab', bookIds: [book.id] }],
    });
    await chooseOption(/^Student:/, name);
    await pressRadio('Barcode');
    await screen.findByText(/Wolfeschlegelstein” won't print in full/);

    await pressButton('Use a QR code');

    expect(screen.queryByText(/won't print in full/)).not.toBeOnTheScreen();
  });
});

describe('an existing tag', () => {
  const tag = buildTag({ targetId: otherBook.id, targetLabel: 'Matilda', state: 'printed' });
  const options = { records: { ...records, tags: [tag] } };

  it('takes the ISBN of its new book and keeps its state', async () => {
    const app = await renderApp({ ...options, route: ['TagEditor', { tagId: tag.id }] });
    await chooseOption(/^Book:/, /Charlotte's Web/);

    const tags = await saveTags(app);

    expect(tags).toMatchObject([{ targetId: book.id, codeValue: book.isbn, state: 'printed' }]);
  });

  it('keeps a field that another device changed while the form was open', async () => {
    const app = await renderApp({ ...options, route: ['TagEditor', { tagId: tag.id }] });
    app.school.putRecord('tags', { ...tag, studentName: 'Leo Marchetti' });
    await app.synchronize();
    await pressButton('Increase copies');

    const tags = await saveTags(app);

    expect(tags).toMatchObject([{ studentName: 'Leo Marchetti', copies: 2 }]);
  });
});
