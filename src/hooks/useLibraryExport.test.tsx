import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBook } from '../../test/recordBuilders';
import { renderApp, type RenderedApp } from '../../test/renderApp';

function renderLibrary(): Promise<RenderedApp> {
  return renderApp({ route: ['Library'], records: { books: [buildBook({ title: 'Holes' })] } });
}

async function exportLibrary(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Import or export' }));
  fireEvent.press(await screen.findByRole('button', { name: /Export the library/ }));
}

describe('exporting the library', () => {
  it('shares the file that the server built', async () => {
    const { platform } = await renderLibrary();

    await exportLibrary();

    await waitFor(() => expect(platform.shareSheet.shareFile).toHaveBeenCalled());
    const files = platform.shareSheet.shareFile.mock.calls.flat();
    expect(files.map(file => platform.files.readFile(file).toString())).toEqual(['Title\nHoles']);
  });

  it('offers to retry when the download fails', async () => {
    const { api } = await renderLibrary();
    api.refuseRequests('GET /books/export', { status: 503, code: 'service_unavailable' });

    await exportLibrary();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('says that it needs a connection when offline', async () => {
    const app = await renderLibrary();
    await app.setOffline(true);

    await exportLibrary();

    expect(await screen.findByText(/Exporting needs a connection/)).toBeOnTheScreen();
  });
});
