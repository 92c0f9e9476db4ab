import type { Plant, PlantProfile } from '@/types/plant';
import type { InverterSnapshot, PowerFlow } from '@/types/reading';
import type { Timestamp } from '@/types/time';
import { HOUR_MS } from '@/utils/duration';

import { getBatteryKwh, getBatteryLevel, simulateFlow } from './battery';
import type { FakeInverter, FakePlant } from './plants';

const OFFLINE_HOUR_COUNT = 3;

export function toPlant(plant: FakePlant): Plant {
  const { id, name, status, timeZone, location, inverters } = plant;
  return {
    id,
    name,
    status,
    timeZone,
    capacityKw: location.arrayKwp,
    inverterSerials: inverters.map(inverter => inverter.serial),
  };
}

export function toProfile(
  plant: FakePlant,
  master: FakeInverter,
): PlantProfile {
  const { topology, hasCompetingController, location, chargePowerW } = plant;
  return {
    topology,
    hasCompetingController,
    controlledSerial: master.serial,
    details: plant.reportedDetails ?? {
      ...location,
      chargePowerW,
      batteryKwh: getBatteryKwh(plant),
    },
  };
}

/** The time of the last upload: an offline plant stopped some hours ago. */
export function getLastUploadTime(plant: FakePlant, now: Timestamp): Timestamp {
  return plant.status === 'offline'
    ? (Math.floor(now / HOUR_MS) - OFFLINE_HOUR_COUNT) * HOUR_MS
    : now;
}

/** The master reports the site's grid meter. */
function getInverterShare(
  plant: FakePlant,
  inverter: FakeInverter,
  flow: PowerFlow,
): PowerFlow {
  const inverterCount = plant.inverters.length;
  const batteryShare = inverter.batteryKwh / (getBatteryKwh(plant) || 1);
  // Adding 0 turns a rounded -0 into 0.
  const round = (value: number): number => Math.round(value) + 0;
  return {
    pvW: round(flow.pvW / inverterCount),
    loadW: round(flow.loadW / inverterCount),
    batteryW: round(flow.batteryW * batteryShare),
    gridW: inverter === plant.inverters[0] ? round(flow.gridW) : 0,
    soc: round(flow.soc),
  };
}

export function createInverterSnapshots(
  plant: FakePlant,
  now: Timestamp,
): InverterSnapshot[] {
  const at = getLastUploadTime(plant, now);
  const flow = {
    ...simulateFlow(plant, getBatteryLevel(plant, at)),
    ...plant.reading,
  };
  return plant.inverters.map(inverter => {
    const { serial, name, batteryKwh, status = plant.status } = inverter;
    const share = getInverterShare(plant, inverter, flow);
    const reading = { ...share, ...inverter.reading, at, batteryKwh };
    return { serial, name, status, ...(!inverter.isSilent && { reading }) };
  });
}
