import { controlsRepository } from '@/database/controlsRepository';
import { manualScheduleRepository } from '@/database/manualScheduleRepository';
import { listPlants } from '@/database/plantRepository';
import { listRestorableOverrides } from '@/domain/control/listRestorableOverrides';
import { restoreManualSchedule } from '@/operations/automation/restoreManualSchedule';
import { setOverride } from '@/operations/control/setOverride';
import type { ControlState, OverrideKind } from '@/types/control';
import type { Plant } from '@/types/plant';
import type { ScheduleSlot } from '@/types/schedule';
import type { Services } from '@/types/services';

/** What the app has changed on one plant's inverter. */
export interface PlantChanges {
  plant: Plant;
  state: ControlState;
  overrideKinds: OverrideKind[];
  /** The owner's table, while automation has replaced it. */
  manualSlots?: ScheduleSlot[];
}

export async function listPlantChanges({
  database,
}: Services): Promise<PlantChanges[]> {
  const changes: PlantChanges[] = [];
  for (const plant of await listPlants(database)) {
    const controls = await controlsRepository.get(database, plant.id);
    const manual = await manualScheduleRepository.get(database, plant.id);
    const overrideKinds = controls ? listRestorableOverrides(controls) : [];
    if (controls && (manual || overrideKinds.length > 0)) {
      const { state } = controls;
      changes.push({ plant, state, overrideKinds, manualSlots: manual?.slots });
    }
  }
  return changes;
}

async function restorePlant(
  services: Services,
  { plant, overrideKinds, manualSlots }: PlantChanges,
): Promise<void> {
  for (const kind of overrideKinds) {
    await setOverride(services, plant.id, { kind, isOn: true });
  }
  if (manualSlots) {
    await restoreManualSchedule(services, plant.id);
  }
}

/** Undoes the app's changes on every plant. One failure stops no other plant. */
export async function restoreOwnerSettings(services: Services): Promise<void> {
  const changes = await listPlantChanges(services);
  const results = await Promise.allSettled(
    changes.map(change => restorePlant(services, change)),
  );
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
