import { Mutex } from 'async-mutex';

import type { RunExclusive } from '@/types/runExclusive';

export function createKeyedMutex(): RunExclusive {
  const mutexes = new Map<string, Mutex>();
  return (key, task) => {
    const mutex = mutexes.get(key) ?? new Mutex();
    mutexes.set(key, mutex);
    return mutex.runExclusive(task);
  };
}
