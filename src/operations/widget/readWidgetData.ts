import { listPlants } from '@/database/plantRepository';
import { snapshotRepository } from '@/database/snapshotRepository';
import { hasActiveSession } from '@/operations/session/hasActiveSession';
import type { Services } from '@/types/services';
import type { WidgetData } from '@/types/widget';

/** Uses the widget's plant, or the active plant when that is unset or gone. */
export async function readWidgetData(services: Services): Promise<WidgetData> {
  const { database } = services;
  if (!(await hasActiveSession(services))) {
    return { isLinked: false };
  }

  const { widgetPlantId, activePlantId, powerUnit } = services.getPreferences();
  const plants = await listPlants(database);
  const plant =
    plants.find(({ id }) => id === widgetPlantId) ??
    plants.find(({ id }) => id === activePlantId);
  if (!plant) {
    return { isLinked: true, powerUnit };
  }

  const snapshot = await snapshotRepository.get(database, plant.id);
  return {
    isLinked: true,
    plantId: plant.id,
    plantName: plant.name,
    timeZone: plant.timeZone,
    reading: snapshot?.reading,
    powerUnit,
  };
}
