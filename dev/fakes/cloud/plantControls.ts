import type { Clock } from '@/types/adapters';
import type { Timestamp } from '@/types/time';

import { getBatteryLevel } from './battery';
import type { CloudStore } from './cloudState';
import type { FakePlant } from './plants';

export interface FakePlantControls {
  /** Returns the plant as a read would find it now. */
  getPlant(plantId: string): FakePlant;
  /** Changes the plant directly, as its installer or another app would. */
  updatePlant(plantId: string, patch: Partial<FakePlant>): void;
  /** Sets the SOC, from which the simulation continues. */
  setSoc(plantId: string, soc: number): void;
}

export function createFakePlantControls(
  store: CloudStore,
  clock: Clock,
): FakePlantControls {
  const findPlant = (plantId: string): FakePlant => {
    const plant = store.getState().plants.find(({ id }) => id === plantId);
    if (!plant) {
      throw new RangeError(`plantId must name a plant, received ${plantId}`);
    }
    return plant;
  };

  /** Stores the SOC too, so that new settings do not apply to the past. */
  const patchPlant = (
    plantId: string,
    patch: Partial<FakePlant>,
    at: Timestamp,
  ): void => {
    const batteryLevel = getBatteryLevel(findPlant(plantId), at);
    store.setState({
      plants: store
        .getState()
        .plants.map(plant =>
          plant.id === plantId ? { ...plant, batteryLevel, ...patch } : plant,
        ),
    });
  };

  const applyDueWrites = (): void => {
    const { queuedWrites } = store.getState();
    const now = clock.now();
    const dueWrites = queuedWrites.filter(write => write.appliesAt <= now);
    if (dueWrites.length > 0) {
      store.setState({
        queuedWrites: queuedWrites.filter(write => write.appliesAt > now),
      });
    }
    for (const { plantId, patch, appliesAt } of dueWrites) {
      patchPlant(plantId, patch, appliesAt);
    }
  };

  const updatePlant = (plantId: string, patch: Partial<FakePlant>): void => {
    applyDueWrites();
    patchPlant(plantId, patch, clock.now());
  };

  return {
    updatePlant,
    getPlant: plantId => {
      applyDueWrites();
      return findPlant(plantId);
    },
    setSoc: (plantId, soc) =>
      updatePlant(plantId, { batteryLevel: { soc, at: clock.now() } }),
  };
}
