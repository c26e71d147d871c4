import find from 'lodash/find';
import times from 'lodash/times';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import { TestDevice } from '../../../test/TestDevice';
import { eraseAccount } from '../session/sessionLifecycle';
import { coverRequested } from './coversSlice';
import {
  addMediaFile,
  MAX_RECENT_FILE_COUNT,
  openMediaFile,
  refreshMediaFiles,
  retryUpload,
} from './mediaActions';
import type { MediaFile } from './mediaFile';
import { selectMediaFiles, setMediaFiles } from './mediaFileList';

async function addFile(device: TestDevice, kind: MediaFile['kind'] = 'label_sheet') {
  const source = device.services.files.createFile('Étiquettes 4B.pdf', 'application/pdf', '%PDF-');
  return (await device.dispatch(addMediaFile(source, { kind, isLandscape: true }))).mediaId;
}

async function waitForFile(device: TestDevice, expected: Partial<MediaFile>): Promise<MediaFile> {
  const findFile = () => find(selectMediaFiles(device.state), expected) as MediaFile;
  await device.waitForState(findFile);
  return findFile();
}

describe('the upload queue', () => {
  it('uploads a file with its description', async () => {
    const { device, school } = await startSyncedDevice();

    const id = await addFile(device);
    await waitForFile(device, { uploadState: 'uploaded' });

    expect(school.mediaFiles.get(id)?.record).toMatchObject({
      kind: 'label_sheet',
      fileName: 'Étiquettes 4B.pdf',
      isLandscape: true,
    });
  });

  it('uploads a file that was made offline before a restart', async () => {
    const { device, school } = await startSyncedDevice();
    device.goOffline();
    const id = await addFile(device);

    await device.restart();
    await device.goOnline();
    await waitForFile(device, { uploadState: 'uploaded' });

    expect([...school.mediaFiles.keys()]).toEqual([id]);
  });

  it('retries by itself after an outage of the store', async () => {
    const { api, device } = await startSyncedDevice();
    api.refuseRequests('POST /media', { status: 503, code: 'storage_unavailable' }, 1);

    await addFile(device);
    await waitForFile(device, { uploadState: 'uploaded' });

    expect(api.listRequests('POST /media')).toHaveLength(2);
  });

  it('keeps a refused file and goes on with the next', async () => {
    const { api, device } = await startSyncedDevice();
    api.refuseRequests('POST /media', { status: 413, code: 'too_large' }, 1);
    const refusedId = await addFile(device);

    await waitForFile(device, { id: await addFile(device), uploadState: 'uploaded' });

    expect(await waitForFile(device, { id: refusedId })).toMatchObject({ errorCode: 'too_large' });
    expect(device.services.files.storedFiles.has(refusedId)).toBe(true);
  });

  it('sends a refused file again on request', async () => {
    const { api, device, school } = await startSyncedDevice();
    api.refuseRequests('POST /media', { status: 413, code: 'too_large' }, 1);
    const id = await addFile(device);
    await waitForFile(device, { uploadState: 'failed' });

    device.dispatch(retryUpload(id));
    await waitForFile(device, { uploadState: 'uploaded' });

    expect(school.mediaFiles.size).toBe(1);
  });

  it('tries a server without a store again at the next start', async () => {
    const { api, device, school } = await startSyncedDevice();
    api.refuseRequests('POST /media', { status: 503, code: 'storage_not_configured' }, 1);
    await addFile(device);
    await waitForFile(device, { uploadState: 'failed' });

    await device.restart();
    await waitForFile(device, { uploadState: 'uploaded' });

    expect(school.mediaFiles.size).toBe(1);
  });

  it('reports a file whose content left the device', async () => {
    const { device } = await startSyncedDevice();
    device.goOffline();
    await device.services.files.deleteFile(await addFile(device));

    await device.goOnline();

    expect((await waitForFile(device, { uploadState: 'failed' })).errorCode).toBe('file_missing');
  });

  it('is erased with the account', async () => {
    const { device, user } = await startSyncedDevice();
    device.goOffline();
    await addFile(device);

    await device.dispatch(eraseAccount());
    await device.goOnline();
    await device.signIn(user);

    expect(selectMediaFiles(device.state)).toEqual([]);
    expect(device.services.files.storedFiles.size).toBe(0);
  });
});

describe('the recent files', () => {
  it('open on another device', async () => {
    const { api, device, user } = await startSyncedDevice();
    await waitForFile(device, { id: await addFile(device), uploadState: 'uploaded' });
    const tablet = await (await TestDevice.start(api.url)).signIn(user);

    await tablet.dispatch(refreshMediaFiles());
    const localFile = await tablet.dispatch(openMediaFile(await waitForFile(tablet, {})));

    expect(tablet.services.files.readFile(localFile).toString()).toBe('%PDF-');
  });

  it('lose a file that expired on the server, with its content', async () => {
    const { device, school } = await startSyncedDevice();
    await waitForFile(device, { id: await addFile(device), uploadState: 'uploaded' });
    school.mediaFiles.clear();

    await device.dispatch(refreshMediaFiles());

    expect(selectMediaFiles(device.state)).toEqual([]);
    expect(device.services.files.storedFiles.size).toBe(0);
  });

  it('keep a file that is still uploading', async () => {
    const { api, device } = await startSyncedDevice();
    api.holdRequests('POST /media');
    const id = await addFile(device);

    await device.dispatch(refreshMediaFiles());

    expect(selectMediaFiles(device.state)).toMatchObject([{ id, uploadState: 'waiting' }]);
  });

  it.each([
    ['uploaded', MAX_RECENT_FILE_COUNT],
    ['waiting', MAX_RECENT_FILE_COUNT + 1],
  ] as const)('past the limit, keep %s files to a count of %i', async (uploadState, expected) => {
    const { device } = await startSyncedDevice();
    device.goOffline();
    const file = await waitForFile(device, { id: await addFile(device) });
    const files = times(MAX_RECENT_FILE_COUNT, index => ({ ...file, id: `${index}`, uploadState }));
    device.dispatch(setMediaFiles(files));

    await addFile(device);

    expect(selectMediaFiles(device.state)).toHaveLength(expected);
  });
});

describe('a cover', () => {
  async function loadCover(device: TestDevice, id: string): Promise<void> {
    device.dispatch(coverRequested(id));
    await device.waitForState(state => state.covers[id]);
  }

  it('is served from the device that uploaded it', async () => {
    const { api, device } = await startSyncedDevice();
    const id = await addFile(device, 'cover');
    await device.waitForState(state => selectMediaFiles(state).length === 0);

    await loadCover(device, id);

    expect(api.listRequests('GET /media')).toEqual([]);
  });

  it('is downloaded once by another device, which then has it offline', async () => {
    const { api, device, user } = await startSyncedDevice();
    const id = await addFile(device, 'cover');
    await device.waitForState(state => selectMediaFiles(state).length === 0);
    const tablet = await (await TestDevice.start(api.url)).signIn(user);

    await Promise.all([loadCover(tablet, id), loadCover(tablet, id)]);
    tablet.goOffline();
    await tablet.restart();
    await loadCover(tablet, id);

    expect(api.listRequests('GET /media')).toHaveLength(1);
  });
});
