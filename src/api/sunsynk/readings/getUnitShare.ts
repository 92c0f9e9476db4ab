import type { PowerFlow } from '@/types/reading';

import type { ParallelRole } from '../plants/readParallelRole';
import type { Battery } from './battery';
import { getBankPowerW, getOwnBatteryKwh, isBatteryMirrored } from './battery';
import type { GridPower } from './grid';

/** What one inverter of several reports. */
export interface UnitValues {
  role: ParallelRole;
  isOffline: boolean;
  flow: PowerFlow;
  battery?: Battery;
  grid: GridPower;
}

export type UnitShare = PowerFlow & { batteryKwh: number };

function isMirror({ battery, role }: UnitValues): boolean {
  return isBatteryMirrored(battery, role);
}

/**
 * A slave's figure for a shared battery can be wrong, so the master's BMS
 * measures the whole bank. Without a BMS, each unit's own figure counts.
 */
function getBatteryShareW(unit: UnitValues, units: UnitValues[]): number {
  const lacksBms = units.some(
    ({ battery, role }) => role === 'master' && !battery?.bmsVolt,
  );
  if (lacksBms || !units.some(isMirror)) {
    return unit.flow.batteryW;
  }
  if (isMirror(unit)) {
    return 0;
  }
  return getBankPowerW(unit.battery) ?? unit.flow.batteryW;
}

/** The current transformer measures the whole site, so one inverter reports it. */
function getGridShareW(unit: UnitValues, units: UnitValues[]): number {
  const meteredUnits = units.filter(({ grid }) => grid.siteW !== undefined);
  const reportingUnit =
    meteredUnits.find(({ role }) => role !== 'slave') ?? meteredUnits[0];
  if (!reportingUnit) {
    return unit.grid.portW ?? unit.flow.gridW;
  }
  return unit === reportingUnit ? (unit.grid.siteW ?? 0) : 0;
}

/**
 * Returns the part of the plant's flow attributed to `unit`, so that the
 * shares of `units` can be summed. An offline unit repeats its last values, so
 * it does not report the meter for a unit that is online.
 */
export function getUnitShare(unit: UnitValues, units: UnitValues[]): UnitShare {
  const peers = units.filter(({ isOffline }) => isOffline === unit.isOffline);
  return {
    ...unit.flow,
    batteryW: getBatteryShareW(unit, units),
    gridW: getGridShareW(unit, peers),
    batteryKwh: getOwnBatteryKwh(unit.battery, unit.role),
  };
}
