import { controlsRepository } from '@/database/controlsRepository';

import { useIsOffline } from './useIsOffline';
import { usePlantRecord } from './useRecord';

type WriteRestriction = 'offline' | 'viewOnly' | 'unsupported';

/** Why the active plant cannot be written to. `RestrictionNotice` explains it. */
export function useWriteRestriction(): WriteRestriction | undefined {
  const isOffline = useIsOffline();
  const controls = usePlantRecord(controlsRepository);
  if (isOffline) {
    return 'offline';
  }
  if (controls && controls.state.access !== 'write') {
    return controls.state.access;
  }
  return controls?.isWriteDenied ? 'viewOnly' : undefined;
}
