import { snapshotRepository } from '@/database/snapshotRepository';
import {
  createLiveReading,
  getPlantStatus,
} from '@/domain/reading/combineInverterReadings';
import { callCloud } from '@/operations/session/callCloud';
import type { PlantSnapshot } from '@/types/reading';
import type { Services } from '@/types/services';

import { getPlantTarget } from './getPlantTarget';

/** Keeps the previous reading when no inverter reports values. */
export async function refreshSnapshot(
  services: Services,
  plantId: string,
): Promise<PlantSnapshot> {
  const target = await getPlantTarget(services, plantId);
  const inverters = await callCloud(services, session =>
    services.cloud.readInverters(session, target),
  );
  return snapshotRepository.update(services.database, plantId, previous => ({
    status: getPlantStatus(inverters),
    fetchedAt: services.clock.now(),
    inverters,
    reading: createLiveReading(plantId, inverters) ?? previous?.reading,
  }));
}
