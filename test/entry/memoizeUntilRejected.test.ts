import { memoizeUntilRejected } from '../../entry/memoizeUntilRejected';

it('loads once for concurrent and later callers', async () => {
  const load = jest.fn().mockResolvedValue('services');
  const getValue = memoizeUntilRejected(load);

  await Promise.all([getValue(), getValue()]);
  await getValue();

  expect(load).toHaveBeenCalledTimes(1);
});

it('loads again after a rejection', async () => {
  const load = jest
    .fn()
    .mockRejectedValueOnce(new Error('The database is locked'))
    .mockResolvedValue('services');
  const getValue = memoizeUntilRejected(load);

  await expect(getValue()).rejects.toThrow('The database is locked');

  expect(await getValue()).toBe('services');
});
