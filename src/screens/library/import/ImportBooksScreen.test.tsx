import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBook } from '../../../../test/recordBuilders';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../../../test/renderApp';

const IMPORT_REQUEST = 'POST /books/import';
const BUSY_REFUSAL = { status: 503, code: 'service_unavailable' };
const CSV = 'Title,Author\nHoles,Louis Sachar\n,Ann Lee\nMomo,Michael Ende';

function renderImport(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderApp({ route: ['ImportBooks'], ...options });
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function pickFile({ platform }: RenderedApp, content: string, overrides = {}): Promise<void> {
  const file = platform.files.createFile('books.csv', 'text/csv', content);
  platform.documentPicker.pickFile.mockResolvedValueOnce({ ...file, ...overrides });
  await pressButton('Choose a file');
}

async function mapColumn(columnLabel: string, fieldLabel: string): Promise<void> {
  await pressButton(columnLabel);
  fireEvent.press(await screen.findByRole('radio', { name: fieldLabel }));
}

function listTitles({ school }: RenderedApp): string[] {
  return school.listRecords('books').map(book => book.title);
}

describe('Import books', () => {
  it('previews a file without adding its books', async () => {
    const app = await renderImport();

    await pickFile(app, CSV);

    expect(await screen.findByText('Momo')).toBeOnTheScreen();
    expect(listTitles(app)).toEqual([]);
  });

  it('adds the valid rows and names the skipped one', async () => {
    const app = await renderImport();
    await pickFile(app, CSV);

    await pressButton('Add 2 books');

    expect(await screen.findByText('2 books added')).toBeOnTheScreen();
    expect(screen.getByText('Row 2 · line 3 of the file')).toBeOnTheScreen();
    expect(listTitles(app)).toEqual(['Holes', 'Momo']);
  });

  it('leads to the Library when every book is there already', async () => {
    const app = await renderImport({ records: { books: [buildBook({ title: 'Holes' })] } });
    await pickFile(app, 'Title\nHoles');

    await pressButton('Open Library');

    expect(app.getCurrentRoute()?.name).toBe('Library');
  });

  it('asks for the title column when no header is recognised', async () => {
    const app = await renderImport();

    await pickFile(app, 'Titel\nMomo');

    expect(await screen.findByText(/which column holds the titles/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add books' })).toBeDisabled();
  });

  it('imports with the columns that the user mapped', async () => {
    const app = await renderImport();
    await pickFile(app, 'Nr,Titel\n1,Momo');
    await mapColumn('Titel is read as: Left out', 'Title');

    await pressButton('Add 1 book');

    await waitFor(() => expect(listTitles(app)).toEqual(['Momo']));
  });

  it('keeps the previous mapping when a new preview fails', async () => {
    const app = await renderImport();
    await pickFile(app, CSV);
    await screen.findByText('Momo');
    app.api.refuseRequests(IMPORT_REQUEST, BUSY_REFUSAL);

    await mapColumn('Author is read as: Author', 'Left out');

    expect(await screen.findByText(/busy just now/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('Author is read as: Author')).toBeOnTheScreen();
  });

  it('keeps the preview when the import fails', async () => {
    const app = await renderImport();
    await pickFile(app, CSV);
    await screen.findByText('Momo');
    app.api.refuseRequests(IMPORT_REQUEST, BUSY_REFUSAL);

    await pressButton('Add 2 books');

    expect(await screen.findByText(/busy just now/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add 2 books' })).toBeEnabled();
  });

  it('retries a failed preview with the same file', async () => {
    const app = await renderImport();
    app.api.refuseRequests(IMPORT_REQUEST, BUSY_REFUSAL, 1);
    await pickFile(app, CSV);

    await pressButton('Retry');

    expect(await screen.findByText('Momo')).toBeOnTheScreen();
  });

  it('returns to the introduction on Cancel', async () => {
    const app = await renderImport();
    const requestArrival = app.api.stallNextRequest(IMPORT_REQUEST);
    await pickFile(app, CSV);
    await requestArrival;

    await pressButton('Cancel');

    expect(await screen.findByText('Files that work')).toBeOnTheScreen();
  });

  it.each([
    ['%PDF-1.7', /This is a PDF/],
    ['', /no books in this list/],
  ])('names the cause for the content %p', async (content, expectedMessage) => {
    const app = await renderImport();

    await pickFile(app, content);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('refuses a file over 50 MB without sending it', async () => {
    const app = await renderImport();

    await pickFile(app, CSV, { sizeBytes: 51 * 1024 * 1024 });

    expect(await screen.findByText(/over 50 MB/)).toBeOnTheScreen();
    expect(app.api.listRequests(IMPORT_REQUEST)).toEqual([]);
  });

  it('says why no file can be chosen offline', async () => {
    const app = await renderImport();

    await app.setOffline(true);

    expect(screen.getByText(/Importing needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeDisabled();
  });
});
