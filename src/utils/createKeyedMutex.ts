import { Mutex } from 'async-mutex';

export type RunExclusive = <Result>(
  key: string,
  task: () => Promise<Result>,
) => Promise<Result>;

/** Returns a function that runs the tasks of one key one at a time, in order. */
export function createKeyedMutex(): RunExclusive {
  const mutexes = new Map<string, Mutex>();
  return (key, task) => {
    const mutex = mutexes.get(key) ?? new Mutex();
    mutexes.set(key, mutex);
    return mutex.runExclusive(task);
  };
}
