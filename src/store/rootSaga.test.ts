import { once } from 'node:events';
import { startSyncedDevice } from '../../test/startSyncedDevice';
import { synchronize } from './sync/syncActions';
import { createRecord } from './records/recordActions';
import { coverRequested } from './uploads/coversSlice';

/** The cover saga does not handle a failure of `findFile`, so it ends every saga of the school. */
async function startWithFailedSaga() {
  const context = await startSyncedDevice();
  const { files, crashReporter } = context.device.services;
  const error = new Error('Cannot read the file');
  jest.spyOn(files, 'findFile').mockRejectedValueOnce(error);
  await new Promise<void>(resolve => {
    jest.spyOn(crashReporter, 'recordError').mockImplementation(() => resolve());
    context.device.dispatch(coverRequested('cover-id'));
  });
  return { ...context, error };
}

it('reports a failed saga', async () => {
  const { device, error } = await startWithFailedSaga();

  expect(device.services.crashReporter.recordError).toHaveBeenCalledWith(error, 'workspace_saga');
});

it('restarts a failed saga and sends the edits made meanwhile', async () => {
  const { api, device, school } = await startWithFailedSaga();

  device.dispatch(createRecord('books', { title: 'Holes' }));
  await once(api.database, 'change');

  expect(school.listRecords('books')).toMatchObject([{ title: 'Holes' }]);
});

it('settles a sync that is requested while the sagas are down', async () => {
  const { device } = await startWithFailedSaga();

  await expect(device.dispatch(synchronize())).resolves.toBeUndefined();
});
