import { setImmediate } from 'node:timers/promises';

import { expect, it } from 'vitest';

import { createBatchQueue } from '../createBatchQueue';

/** Each result lists the items of its batch. The items "fail" and "hang" do that to their batch. */
function createEchoQueue(maxBatchSize = 10) {
  return createBatchQueue(async (_key, items: string[]) => {
    if (items.includes('fail')) {
      throw new Error('The batch failed');
    }
    if (items.includes('hang')) {
      await new Promise(() => {});
    }
    return items.map(() => items.join(''));
  }, maxBatchSize);
}

it('starts another batch when one is full', async () => {
  const enqueueItem = createEchoQueue(2);

  const results = await Promise.all(['a', 'b', 'c'].map((item) => enqueueItem('key', item)));

  expect(results).toEqual(['ab', 'ab', 'c']);
});

it('holds a batch back while the previous one of its key runs', async () => {
  const enqueueItem = createEchoQueue(1);
  void enqueueItem('key', 'hang');

  const result = await Promise.race([enqueueItem('key', 'a'), setImmediate('pending')]);

  expect(result).toBe('pending');
});

it('does not hold back the batch of another key', async () => {
  const enqueueItem = createEchoQueue();
  void enqueueItem('key', 'hang');

  expect(await enqueueItem('otherKey', 'a')).toBe('a');
});

it('runs the next batch after a failure', async () => {
  const enqueueItem = createEchoQueue(1);

  const results = await Promise.allSettled(['fail', 'a'].map((item) => enqueueItem('key', item)));

  expect(results.map((result) => result.status)).toEqual(['rejected', 'fulfilled']);
});
