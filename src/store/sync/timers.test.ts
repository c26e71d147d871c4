import { startSyncedDevice } from '../../../test/startSyncedDevice';

/** Never connects by itself, so that only the timers under test cause requests. */
class StubSocket {
  static instances: StubSocket[] = [];
  onopen?: () => void;
  onclose?: () => void;
  send = jest.fn();
  close = jest.fn();

  constructor() {
    StubSocket.instances.push(this);
  }
}

function openAndCloseLatestSocket(): void {
  const socket = StubSocket.instances.at(-1);
  socket?.onopen?.();
  socket?.onclose?.();
}

beforeEach(() => {
  StubSocket.instances = [];
  Object.assign(globalThis, { WebSocket: StubSocket });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});

afterEach(() => jest.useRealTimers());

it('pulls every minute without a socket', async () => {
  const { api, device } = await startSyncedDevice();
  const pullCount = api.listRequests('GET /sync').length;
  const { cache } = device.state;

  await jest.advanceTimersByTimeAsync(60_000);
  await device.waitForState(state => state.cache !== cache);

  expect(api.listRequests('GET /sync')).toHaveLength(pullCount + 1);
});

it('backs off from a server that accepts each socket and closes it at once', async () => {
  await startSyncedDevice();

  for (let second = 0; second < 20; second += 1) {
    openAndCloseLatestSocket();
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(StubSocket.instances.length).toBeLessThan(8);
});
