import { controlsRepository } from '@/database/controlsRepository';
import {
  isWriteApplied,
  isWriteLost,
  reconcileControls,
} from '@/domain/control/reconcileControls';
import { getPlantTarget } from '@/operations/plants/getPlantTarget';
import { callCloud } from '@/operations/session/callCloud';
import type { PlantControls } from '@/types/control';
import type { Services } from '@/types/services';

import { setActivityOutcome } from './recordActivity';

/** Reads are serialised, so an older read never replaces a newer one. */
export function refreshControls(
  services: Services,
  plantId: string,
): Promise<PlantControls> {
  const { cloud, database, clock } = services;
  return services.runExclusive(`controls:${plantId}`, async () => {
    const target = await getPlantTarget(services, plantId);
    const state = await callCloud(services, session =>
      cloud.readControls(session, target),
    );
    const now = clock.now();
    const stored = await controlsRepository.get(database, plantId);
    // The activity log is updated first, so the next read repeats an interrupted update.
    for (const write of stored?.pendingWrites ?? []) {
      if (isWriteApplied(write, state)) {
        await setActivityOutcome(services, plantId, write, 'confirmed');
      } else if (isWriteLost(write, now)) {
        await setActivityOutcome(services, plantId, write, 'unconfirmed');
      }
    }
    return controlsRepository.update(database, plantId, previous =>
      reconcileControls(previous, state, now),
    );
  });
}

/** Changes stored controls. Throws unless `refreshControls` has stored them. */
export function updateControls(
  { database }: Services,
  plantId: string,
  transform: (controls: PlantControls) => PlantControls,
): Promise<PlantControls> {
  return controlsRepository.update(database, plantId, controls => {
    if (!controls) {
      throw new RangeError(`No controls are stored for plantId ${plantId}`);
    }
    return transform(controls);
  });
}
