import { fork } from 'node:child_process';
import { once } from 'node:events';

import { expect, it, onTestFinished } from 'vitest';

it('exits when the IPC channel to its parent closes', async () => {
  const child = fork(new URL('../workerMain.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
  });
  onTestFinished(() => void child.kill());
  child.send({ imageUri: new URL('missing.jpg', import.meta.url).href, currency: 'USD' });
  await once(child, 'message');

  child.disconnect();

  expect(await once(child, 'exit')).toEqual([0, null]);
});
