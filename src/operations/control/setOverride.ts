import type { OverrideChange } from '@/types/control';
import type { Services } from '@/types/services';

import { runInWriteQueue } from './writeQueue';

/** Applies the owner's toggle, and resolves once the inverter shows it. */
export function setOverride(
  services: Services,
  plantId: string,
  change: OverrideChange,
): Promise<void> {
  return runInWriteQueue(services, plantId, (_, send) =>
    send({ type: 'override', change, source: 'owner', reason: 'ownerEdit' }),
  );
}
