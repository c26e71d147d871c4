import { buildBook } from '../../../test/recordBuilders';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import type { TestDevice } from '../../../test/TestDevice';
import { localValueSet } from '../localValuesSlice';
import { themeModeChosen } from '../preferencesSlice';
import { createRecord, updateRecord } from '../records/recordActions';
import { selectSessionStage } from '../selectors/session';
import { signOut } from '../session/sessionActions';

const book = buildBook();

async function startOfflineDevice() {
  const context = await startSyncedDevice({ records: { books: [book] } });
  context.device.goOffline();
  return context;
}

function findKey({ services }: TestDevice, part: string): string {
  return services.storage.getAllKeys().find(key => key.includes(part))!;
}

describe('a restart', () => {
  it('restores the session and the records without a network', async () => {
    const { device } = await startOfflineDevice();

    await device.restart();

    expect(selectSessionStage(device.state)).toBe('ready');
    expect(device.listRecords('books')).toMatchObject([{ id: book.id }]);
  });

  it('restores the outbox in order, whatever the order of the stored keys', async () => {
    const { device } = await startOfflineDevice();
    device.dispatch(updateRecord('books', book, { notes: 'First' }));
    device.dispatch(updateRecord('books', book, { notes: 'Second' }));
    const { storage } = device.services;
    jest.spyOn(storage, 'getAllKeys').mockReturnValue(storage.getAllKeys().reverse());

    await device.restart();

    expect(device.findRecord('books', book.id)?.notes).toBe('Second');
  });

  it('continues from the stored cursor', async () => {
    const { api, device } = await startOfflineDevice();
    const expectedCursor = device.state.cache.position?.cursor;
    const pullCount = api.listRequests('GET /sync').length;

    await device.restart();
    await device.goOnline();

    expect(api.listRequests('GET /sync')[pullCount]?.query.get('cursor')).toBe(expectedCursor);
  });

  it('does not bring back a record that a new full pull lacked', async () => {
    const { device, school } = await startOfflineDevice();
    school.deleteRecord('books', book.id);
    school.syncEpoch = 'restored';
    await device.goOnline();
    device.goOffline();

    await device.restart();

    expect(selectSessionStage(device.state)).toBe('ready');
    expect(device.listRecords('books')).toEqual([]);
  });

  it('restores local values', async () => {
    const { device } = await startOfflineDevice();
    device.dispatch(localValueSet({ key: 'draft', value: { title: 'Holes' } }));

    await device.restart();

    expect(device.state.localValues).toEqual({ draft: { title: 'Holes' } });
  });

  it('restores the preferences, also after a sign-out', async () => {
    const { device } = await startOfflineDevice();
    device.dispatch(themeModeChosen('dark'));
    await device.dispatch(signOut());

    await device.restart();

    expect(device.state.preferences.themeMode).toBe('dark');
  });
});

describe('a damaged cache', () => {
  it.each([
    { keyPart: 'cache/books/', value: '{"truncated' },
    { keyPart: 'cache/books/', value: 'null' },
    { keyPart: 'cache/manifest', value: '' },
  ])('is rebuilt, keeping the outbox, if $keyPart holds $value', async ({ keyPart, value }) => {
    const { device } = await startOfflineDevice();
    device.dispatch(createRecord('books', { title: 'Holes' }));
    device.services.storage.set(findKey(device, keyPart), value);

    await device.restart();
    await device.goOnline();

    const titles = device.listRecords('books').map(({ title }) => title);
    expect(titles.sort()).toEqual([book.title, 'Holes']);
  });
});

describe('an edit', () => {
  it('writes one storage key, and no part of the cache', async () => {
    const { device } = await startOfflineDevice();
    const setValue = jest.spyOn(device.services.storage, 'set');

    device.dispatch(updateRecord('books', book, { notes: 'Torn' }));

    expect(setValue.mock.calls).toEqual([
      [expect.stringContaining('mutations/'), expect.anything()],
    ]);
  });
});
