import type { UseQueryResult } from '@tanstack/react-query';

import { pollPlant } from '@/operations/plants/pollPlant';
import { SECOND_MS } from '@/utils/duration';

import { useCloudSync } from './useCloudSync';
import { usePlant } from './usePlant';

const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** Reads the active plant every 30 s while the app is in the foreground. */
export function usePlantPoll(): UseQueryResult<null> {
  const plantId = usePlant().id;
  return useCloudSync({
    key: ['snapshot', plantId],
    sync: services => pollPlant(services, plantId),
    intervalMs: POLL_INTERVAL_MS,
  });
}
