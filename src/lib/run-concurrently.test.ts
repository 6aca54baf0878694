import { throwIfAborted } from './abort';
import { runConcurrently } from './run-concurrently';

const endTask = () => new Promise((resolve) => setImmediate(resolve));

test('a failure is reported instead of the abort that it caused in another task', async () => {
  const run = runConcurrently([true, false], 2, async (isAborted) => {
    await endTask();
    if (isAborted) throwIfAborted(AbortSignal.abort());
    await endTask();
    throw new Error('drive removed');
  });
  await expect(run).rejects.toThrow('drive removed');
});
