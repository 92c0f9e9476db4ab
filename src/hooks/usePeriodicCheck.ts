import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';
import { MINUTE_MS, SECOND_MS } from '@/utils/duration';

import { useServices } from './useServices';

const CHECK_INTERVAL_MS = 15 * MINUTE_MS;

/** Lets the first screen draw and make its own reads first. */
const START_DELAY_MS = 3 * SECOND_MS;

/** Checks after launch, on foreground, on reconnect and every 15 minutes. */
export function usePeriodicCheck(): void {
  const services = useServices();
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasStarted(true), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useQuery({
    queryKey: ['periodicCheck'],
    queryFn: async () => {
      await runPeriodicCheck(services);
      return null;
    },
    enabled: hasStarted,
    refetchInterval: CHECK_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
    notifyOnChangeProps: [],
  });
}
