import { useQuery } from '@tanstack/react-query';

import type { Timestamp } from '@/types/time';
import { SECOND_MS } from '@/utils/duration';

import { useServices } from './useServices';

const TICK_INTERVAL_MS = 15 * SECOND_MS;

/** The current time, renewed every 15 s and on return to the foreground. */
export function useNow(): Timestamp {
  const { clock } = useServices();
  return useQuery({
    queryKey: ['now'],
    queryFn: () => clock.now(),
    initialData: () => clock.now(),
    refetchInterval: TICK_INTERVAL_MS,
  }).data;
}
