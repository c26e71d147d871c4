import { memoizeUntilRejected } from './memoizeUntilRejected';

it('shares one call between concurrent callers', async () => {
  const load = jest.fn().mockResolvedValue('value');
  const loadOnce = memoizeUntilRejected(load);

  await Promise.all([loadOnce(), loadOnce()]);

  expect(load).toHaveBeenCalledTimes(1);
});

it('calls again after a rejection', async () => {
  const load = jest.fn().mockRejectedValueOnce(new Error('locked')).mockResolvedValue('value');
  const loadOnce = memoizeUntilRejected(load);

  await expect(loadOnce()).rejects.toThrow('locked');

  await expect(loadOnce()).resolves.toBe('value');
});
