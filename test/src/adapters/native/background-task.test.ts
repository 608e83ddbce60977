import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { backgroundTask } from '@/adapters/native/background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineTask(runTask) {
  backgroundTask.defineTask(runTask);
  const [name, execute] = TaskManager.defineTask.mock.lastCall;
  return { name, execute };
}

describe('backgroundTask', () => {
  it('reports success when the task resolves', async () => {
    const { execute } = defineTask(async () => undefined);
    await expect(execute()).resolves.toBe(BackgroundTask.BackgroundTaskResult.Success);
  });

  it('reports failure when the task rejects', async () => {
    const { execute } = defineTask(() => Promise.reject(new Error('No connection')));
    await expect(execute()).resolves.toBe(BackgroundTask.BackgroundTaskResult.Failed);
  });

  it('schedules the defined task every 15 minutes', async () => {
    const { name } = defineTask(jest.fn());
    await backgroundTask.scheduleTask();
    expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
  });

  it('cancels the defined task', async () => {
    const { name } = defineTask(jest.fn());
    await backgroundTask.cancelTask();
    expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(name);
  });
});
