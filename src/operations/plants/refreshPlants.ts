import { savePlants } from '@/database/plantRepository';
import { callCloud } from '@/operations/session/callCloud';
import type { Services } from '@/types/services';

export async function refreshPlants(services: Services): Promise<void> {
  const plants = await callCloud(services, session =>
    services.cloud.listPlants(session),
  );
  await savePlants(services.database, plants);
}
