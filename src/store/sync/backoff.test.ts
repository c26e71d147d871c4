import { computeBackoffMs } from './backoff';

describe('computeBackoffMs', () => {
  it.each([
    { failureCount: 1, maxDelayMs: 1000 },
    { failureCount: 2, maxDelayMs: 2000 },
    { failureCount: 5, maxDelayMs: 16_000 },
    { failureCount: 5000, maxDelayMs: 30_000 },
  ])('waits up to $maxDelayMs ms after $failureCount failures', ({ failureCount, maxDelayMs }) => {
    const delayMs = computeBackoffMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  });
});
