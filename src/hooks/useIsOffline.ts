import { reachabilityRepository } from '@/database/reachabilityRepository';

import { useHasNetwork } from './useHasNetwork';
import { useAppRecord } from './useRecord';

/** True with no network, and on a network that does not reach the cloud. */
export function useIsOffline(): boolean {
  const hasNetwork = useHasNetwork();
  const isCloudReachable = useAppRecord(reachabilityRepository);
  return !hasNetwork || isCloudReachable === false;
}
