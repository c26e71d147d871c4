import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBook, buildClass } from '../../../test/recordBuilders';
import { renderApp, type RenderedApp } from '../../../test/renderApp';

const KNOWN_ISBN = '9780142501122';
const UNKNOWN_ISBN = '9781234567897';

function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function saveBook(app: RenderedApp): Promise<void> {
  pressButton('Save book');
  await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('BookDetail'));
  await app.synchronize();
}

async function scanCode(app: RenderedApp, code: string): Promise<void> {
  pressButton('Scan the barcode');
  await screen.findByTestId('code-scanner');
  app.platform.camera.detectCode(code);
}

describe('adding a book', () => {
  it('saves an ISBN-10 as its ISBN-13 and opens the book', async () => {
    const app = await renderApp({ route: ['BookEditor'] });

    typeText('ISBN', '1-234-56789-X');
    typeText('Title', ' Moon ');
    await saveBook(app);

    expect(app.school.listRecords('books')).toMatchObject([{ title: 'Moon', isbn: UNKNOWN_ISBN }]);
  });

  it('shows the errors of the title and the ISBN, and stays open', async () => {
    const app = await renderApp({ route: ['BookEditor'] });

    typeText('ISBN', '9780000000001');
    pressButton('Save book');

    expect(await screen.findByText(/mistyped digit/)).toBeOnTheScreen();
    expect(screen.getByText("Enter the book's title.")).toBeOnTheScreen();
    expect(app.getCurrentRoute()?.name).toBe('BookEditor');
  });

  it("fills in the class's grade", async () => {
    await renderApp({ route: ['BookEditor'], records: { classes: [buildClass()] } });

    pressButton('Class: No class');
    fireEvent.press(await screen.findByRole('radio', { name: '4B' }));

    expect(screen.getByLabelText('Grade')).toHaveDisplayValue('Year 4');
  });

  it('asks before discarding what was typed', async () => {
    const app = await renderApp({ route: ['BookEditor'] });

    typeText('Title', 'Moon');
    app.goBack();

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it("asks for the printed ISBN after a scan of a shop's barcode", async () => {
    const app = await renderApp({ route: ['BookEditor'] });

    await scanCode(app, '078073004508');

    expect(await screen.findByText(/ISBN printed inside/)).toBeOnTheScreen();
  });
});

describe('the ISBN lookup', () => {
  it("fills the title and author for the route's ISBN", async () => {
    await renderApp({ route: ['BookEditor', { isbn: KNOWN_ISBN }] });

    expect(await screen.findByDisplayValue('Room on the Broom')).toBeOnTheScreen();
    expect(screen.getByLabelText('Author')).toHaveDisplayValue('Julia Donaldson');
  });

  it('keeps a title that was typed', async () => {
    await renderApp({ route: ['BookEditor'] });

    typeText('Title', 'Big book edition');
    typeText('ISBN', KNOWN_ISBN);

    expect(await screen.findByDisplayValue('Julia Donaldson')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Big book edition');
  });

  it('replaces the details of a previous ISBN', async () => {
    await renderApp({ route: ['BookEditor', { isbn: KNOWN_ISBN }] });
    await screen.findByDisplayValue('Room on the Broom');

    typeText('ISBN', '9780152802172');

    expect(await screen.findByDisplayValue('Stellaluna')).toBeOnTheScreen();
  });

  it('says when the ISBN is unknown', async () => {
    await renderApp({ route: ['BookEditor', { isbn: UNKNOWN_ISBN }] });

    expect(await screen.findByText(/couldn't find this ISBN/)).toBeOnTheScreen();
  });

  it('says when the lookup fails', async () => {
    const { api } = await renderApp({ route: ['BookEditor'] });
    api.refuseRequests('GET /isbn', { status: 503, code: 'lookup_timeout' });

    typeText('ISBN', KNOWN_ISBN);

    expect(await screen.findByText(/isn't available just now/)).toBeOnTheScreen();
  });

  it('waits while offline and runs on reconnect', async () => {
    const app = await renderApp({ route: ['BookEditor'] });
    await app.setOffline(true);
    typeText('ISBN', KNOWN_ISBN);
    await screen.findByText(/offline, so type the details/);

    await app.setOffline(false);

    expect(await screen.findByDisplayValue('Room on the Broom')).toBeOnTheScreen();
  });
});

describe('a duplicate ISBN', () => {
  const book = buildBook({ isbn: UNKNOWN_ISBN, copies: 2 });

  it('opens the existing book and offers the copies that were entered', async () => {
    const app = await renderApp({ route: ['BookEditor'], records: { books: [book] } });
    typeText('ISBN', '123456789X');
    typeText('Copies', '3');
    await saveBook(app);

    pressButton('Add 3 copies');
    await app.synchronize();

    expect(app.school.listRecords('books')).toMatchObject([{ id: book.id, copies: 5 }]);
  });

  it('opens the existing book when scanned', async () => {
    const app = await renderApp({ route: ['BookEditor'], records: { books: [book] } });

    await scanCode(app, UNKNOWN_ISBN);

    expect(await screen.findByRole('button', { name: 'Add 1 copy' })).toBeOnTheScreen();
  });

  it('is an error when another book is being edited', async () => {
    const edited = buildBook({ title: 'Matilda' });
    const records = { books: [book, edited] };
    await renderApp({ route: ['BookEditor', { bookId: edited.id }], records });

    typeText('ISBN', UNKNOWN_ISBN);
    pressButton('Save book');

    expect(await screen.findByText("“Charlotte's Web” already has this ISBN.")).toBeOnTheScreen();
  });
});

describe('editing a book', () => {
  const book = buildBook();

  it('keeps a field that another device changed while the form was open', async () => {
    const records = { books: [book] };
    const app = await renderApp({ route: ['BookEditor', { bookId: book.id }], records });
    app.school.putRecords('books', [{ ...book, copies: 7 }]);
    await app.synchronize();

    typeText('Notes', 'Top shelf');
    await saveBook(app);

    expect(app.school.listRecords('books')).toMatchObject([{ copies: 7, notes: 'Top shelf' }]);
  });

  it('says when the book has been deleted on another device', async () => {
    const records = { books: [book] };
    const app = await renderApp({ route: ['BookEditor', { bookId: book.id }], records });

    app.school.deleteRecord('books', book.id);
    await app.synchronize();

    expect(screen.getByText('This book has been deleted')).toBeOnTheScreen();
  });

  it('keeps typed text when the book is deleted elsewhere, and saves it as a new book', async () => {
    const records = { books: [book] };
    const app = await renderApp({ route: ['BookEditor', { bookId: book.id }], records });
    typeText('Title', 'Moon');
    app.school.deleteRecord('books', book.id);
    await app.synchronize();

    await saveBook(app);

    expect(app.school.listRecords('books')).toMatchObject([{ title: 'Moon' }]);
  });
});
