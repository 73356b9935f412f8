import { expect, it } from 'vitest';

import { createChildProcessTask } from '../childProcessTask';

it.each([
  ['maxHeapMb', { maxHeapMb: 32, timeoutMs: 600_000 }],
  ['timeoutMs', { maxHeapMb: 32, timeoutMs: 1 }],
])('resolves to undefined if the process exceeds %s', async (_limitName, limits) => {
  const runTask = createChildProcessTask(new URL('exhaustHeapMain.ts', import.meta.url), limits);

  expect(await runTask('lender', {})).toBeUndefined();
});
