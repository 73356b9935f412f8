import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { backgroundTask, defineBackgroundTask } from '../backgroundTask';

jest.mock('expo-background-task');
jest.mock('expo-task-manager');

it.each([
  ['Success', () => Promise.resolve()],
  ['Failed', () => Promise.reject(new Error('Injected'))],
])('reports the result %s to the system', async (resultName, runTask) => {
  defineBackgroundTask(runTask);
  const [, executeTask] = defineTask.mock.calls.find(([name]) => name === 'refresh');

  expect(await executeTask()).toBe(BackgroundTaskResult[resultName]);
});

it('registers the task for every 15 minutes', async () => {
  await backgroundTask.register();

  expect(registerTaskAsync).toHaveBeenCalledWith('refresh', { minimumInterval: 15 });
});

it('unregisters the same task', async () => {
  await backgroundTask.unregister();

  expect(unregisterTaskAsync).toHaveBeenCalledWith('refresh');
});
