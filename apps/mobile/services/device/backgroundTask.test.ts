import { waitFor } from '@testing-library/react-native';
import { registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { backgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const [, runSystemTask] = defineTask.mock.lastCall;

it('runs the registered task when the system wakes the app', async () => {
  const task = jest.fn();
  backgroundTask.register(task);

  await runSystemTask();

  expect(task).toHaveBeenCalledTimes(1);
});

it('does not run a task that was unregistered', async () => {
  const task = jest.fn();
  const unregisterTask = backgroundTask.register(task);

  unregisterTask();
  await runSystemTask();

  expect(task).not.toHaveBeenCalled();
});

it('logs a warning when the system refuses the registration', async () => {
  const error = new Error('Background tasks are restricted');
  registerTaskAsync.mockRejectedValue(error);
  jest.spyOn(console, 'warn').mockImplementation();

  backgroundTask.register(jest.fn());

  await waitFor(() => expect(console.warn).toHaveBeenCalledWith(error));
});
