import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMember, USER_ID } from '../../../test/recordBuilders';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import type { MediaRecord } from '../../services/mediaRequests';
import { addMediaFile } from '../../store/uploads/mediaActions';

function addServerFile({ school }: RenderedApp, overrides: Partial<MediaRecord> = {}): void {
  const id = randomUUID();
  const record: MediaRecord = {
    id,
    kind: 'label_sheet',
    fileName: '4B labels.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 5,
    isLandscape: false,
    ownerId: USER_ID,
    createdAt: new Date().toISOString(),
    url: `/media/${id}`,
    ...overrides,
  };
  school.mediaFiles.set(id, { record, content: new Blob(['%PDF-']) });
}

async function addLocalFile({ platform, getStore }: RenderedApp): Promise<void> {
  const source = platform.files.createFile('4B labels.pdf', 'application/pdf', '%PDF-');
  const description = { kind: 'label_sheet', isLandscape: false } as const;
  await act(() => getStore().dispatch(addMediaFile(source, description)));
}

async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function chooseFileAction(label: string): Promise<void> {
  await pressButton(/^4B labels\.pdf/);
  await pressButton(label);
}

describe('RecentFilesScreen', () => {
  it('says how files get here when there are none', async () => {
    await renderApp({ route: ['RecentFiles'] });

    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });

  it('prints a file of another device in its own orientation', async () => {
    const app = await renderApp();
    addServerFile(app, { isLandscape: true });
    app.navigate('RecentFiles');

    await chooseFileAction('Print');

    await waitFor(() =>
      expect(app.platform.printer.printPdf).toHaveBeenCalledWith(
        expect.objectContaining({ name: '4B labels.pdf' }),
        { isLandscape: true },
      ),
    );
  });

  it('names the colleague who made a label sheet', async () => {
    const colleague = buildMember({ id: randomUUID(), displayName: 'Grace Lin' });
    const app = await renderApp({ records: { members: [colleague] } });
    addServerFile(app, { ownerId: colleague.id });

    app.navigate('RecentFiles');

    expect(await screen.findByRole('button', { name: /labels.*Grace Lin/ })).toBeOnTheScreen();
  });

  it('filters by kind', async () => {
    const app = await renderApp();
    addServerFile(app);
    addServerFile(app, { kind: 'plan_export', fileName: 'Week 2.pdf' });
    app.navigate('RecentFiles');

    fireEvent.press(await screen.findByRole('radio', { name: 'Plans' }));

    expect(screen.getByText('Week 2.pdf')).toBeOnTheScreen();
    expect(screen.queryByText('4B labels.pdf')).not.toBeOnTheScreen();
  });

  it('shares a file that waits to upload while offline', async () => {
    const app = await renderApp({ route: ['RecentFiles'] });
    await app.setOffline(true);
    await addLocalFile(app);

    await chooseFileAction('Share');

    await waitFor(() => expect(app.platform.shareSheet.shareFile).toHaveBeenCalled());
    expect(screen.getByText('Waiting to upload')).toBeOnTheScreen();
  });

  it('explains that a file of another device needs a connection', async () => {
    const app = await renderApp();
    addServerFile(app);
    app.navigate('RecentFiles');
    await screen.findByText('4B labels.pdf');
    await app.setOffline(true);

    await chooseFileAction('Print');

    expect(await screen.findByText(/Connect to open it/)).toBeOnTheScreen();
  });

  it('shows why an upload failed, and uploads again on request', async () => {
    const app = await renderApp({ route: ['RecentFiles'] });
    app.api.refuseRequests('POST /media', { status: 503, code: 'storage_not_configured' }, 1);
    await addLocalFile(app);
    await screen.findByText(/isn't set up to store files/);

    await chooseFileAction('Upload again');

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  it('deletes a refused file after a confirmation', async () => {
    const app = await renderApp({ route: ['RecentFiles'] });
    app.api.refuseRequests('POST /media', { status: 413, code: 'too_large' });
    await addLocalFile(app);
    await screen.findByText('Not uploaded');

    await chooseFileAction('Delete');
    await screen.findByText('Delete this file?');
    await pressButton('Delete');

    expect(await screen.findByText('No files yet')).toBeOnTheScreen();
  });

  it('loads the list on Retry after a failure', async () => {
    const app = await renderApp();
    addServerFile(app);
    app.api.refuseRequests('GET /media', { status: 503, code: 'service_unavailable' }, 1);
    app.navigate('RecentFiles');

    await pressButton('Retry');

    expect(await screen.findByText('4B labels.pdf')).toBeOnTheScreen();
  });
});
