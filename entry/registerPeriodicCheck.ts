import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';

import type { ServicesLoader } from './createServicesLoader';

/** The system stores this name: a change orphans the registered task. */
const TASK_NAME = 'periodic-check';
const MIN_INTERVAL_MINUTES = 15;

export function registerPeriodicCheck(loadServices: ServicesLoader): void {
  // expo-task-manager logs a rejection and reports the task as finished.
  defineTask(TASK_NAME, async () => {
    await runPeriodicCheck(await loadServices());
    return BackgroundTaskResult.Success;
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
