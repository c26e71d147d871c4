import times from 'lodash/times';
import { buildBook } from '../../../test/recordBuilders';
import { startSyncedDevice } from '../../../test/startSyncedDevice';
import { createRecord } from '../records/recordActions';
import {
  selectFailures,
  selectIsOnline,
  selectIsServerFailing,
  selectWaitingCount,
} from '../selectors/sync';

const OUTAGE = { status: 503, code: 'service_unavailable' };

describe('a failed attempt', () => {
  it.each([408, 429, 500, 503])('keeps the edit waiting after status %i', async status => {
    const { api, device } = await startSyncedDevice();
    api.refuseRequests('PUT /books', { status, code: 'refused' });

    device.dispatch(createRecord('books', { title: 'Holes' }));
    await device.synchronize();

    expect(selectWaitingCount(device.state)).toBe(1);
    expect(selectFailures(device.state)).toEqual([]);
  });

  it('is repeated without a trigger', async () => {
    const { api, device, school } = await startSyncedDevice();
    api.refuseRequests('PUT /books', OUTAGE, 1);

    device.dispatch(createRecord('books', { title: 'Holes' }));
    await device.waitForState(state => selectWaitingCount(state) === 0);

    expect(school.listRecords('books')).toHaveLength(1);
  });

  it('counts as offline when the server cannot be reached', async () => {
    const { api, device } = await startSyncedDevice();
    api.setOffline(true);

    await device.synchronize();

    expect(selectIsOnline(device.state)).toBe(false);
  });

  it('is not reported as a server failure the first time', async () => {
    const { api, device } = await startSyncedDevice();
    api.refuseRequests('GET /sync', OUTAGE, 1);

    await device.synchronize();

    expect(selectIsServerFailing(device.state)).toBe(false);
  });

  it('is reported as a server failure when it repeats', async () => {
    const { api, device } = await startSyncedDevice();
    api.refuseRequests('GET /sync', OUTAGE);

    await device.synchronize();
    await device.synchronize();
    await device.synchronize();

    expect(selectIsServerFailing(device.state)).toBe(true);
  });

  it('is forgotten after a success', async () => {
    const { api, device } = await startSyncedDevice();
    api.refuseRequests('GET /sync', OUTAGE, 1);
    await device.synchronize();

    await device.synchronize();

    expect(device.state.sync).toMatchObject({ failureCount: 0, errorCode: null });
  });
});

describe('triggers', () => {
  it('pulls when the socket announces a change', async () => {
    const { device, school } = await startSyncedDevice();

    const { id } = school.putRecord('books', buildBook());
    await device.waitForState(() => device.findRecord('books', id));

    expect(device.listRecords('books')).toHaveLength(1);
  });

  it('pulls what it missed while the socket was closed', async () => {
    const { api, device, school } = await startSyncedDevice();

    api.closeSockets();
    const { id } = school.putRecord('books', buildBook());
    await device.waitForState(() => device.findRecord('books', id));

    expect(device.listRecords('books')).toHaveLength(1);
  });

  it('pulls on return to the foreground', async () => {
    const { api, device } = await startSyncedDevice();
    const pullCount = api.listRequests('GET /sync').length;
    const { cache } = device.state;

    device.services.appLifecycle.enterForeground();
    await device.waitForState(state => state.cache !== cache);

    expect(api.listRequests('GET /sync').length).toBeGreaterThan(pullCount);
  });

  it('coalesces a burst of requests', async () => {
    const { api, device } = await startSyncedDevice();
    const pullCount = api.listRequests('GET /sync').length;

    await Promise.all(times(50, () => device.synchronize()));

    expect(api.listRequests('GET /sync').length - pullCount).toBeLessThanOrEqual(3);
  });

  it('sends nothing without a network', async () => {
    const { api, device } = await startSyncedDevice();
    device.goOffline();

    device.dispatch(createRecord('books', { title: 'Holes' }));
    await device.synchronize();

    expect(api.listRequests('PUT')).toEqual([]);
  });

  it('does not wait for a request from before a network change', async () => {
    const { api, device, school } = await startSyncedDevice();
    const requestReceived = api.stallNextRequest('PUT /books');
    device.dispatch(createRecord('books', { title: 'Holes' }));
    await requestReceived;

    device.goOffline();
    await device.goOnline();

    expect(school.listRecords('books')).toHaveLength(1);
  }, 5000);
});
