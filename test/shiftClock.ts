import { registerCleanUp } from './cleanUp';

const getRealTimeMs = Date.now;

/** Makes `Date.now()` run `offsetMs` ahead of the real time until the test ends. */
export function shiftClock(offsetMs: number): void {
  Date.now = () => getRealTimeMs() + offsetMs;
  registerCleanUp(() => {
    Date.now = getRealTimeMs;
  });
}
