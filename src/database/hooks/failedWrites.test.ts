import { retryFailedWrites, runWrite, useFailedWrites } from './failedWrites';

const createWriteThatFailsOnce = () =>
  jest.fn().mockRejectedValueOnce(new Error('SQLITE_FULL'));

it('keeps a failed write', async () => {
  await runWrite('fontSize', createWriteThatFailsOnce());

  expect(Object.keys(useFailedWrites.getState())).toEqual(['fontSize']);
});

it('discards a failed write once its retry succeeds', async () => {
  await runWrite('fontSize', createWriteThatFailsOnce());

  await retryFailedWrites();

  expect(useFailedWrites.getState()).toEqual({});
});

it('does not retry a write that a later one superseded', async () => {
  const staleWrite = createWriteThatFailsOnce();
  await runWrite('fontSize', staleWrite);
  await runWrite('fontSize', jest.fn());

  await retryFailedWrites();

  expect(staleWrite).toHaveBeenCalledTimes(1);
});
