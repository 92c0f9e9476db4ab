import { findActiveSlot, MAX_SOC } from '@/domain/schedule/slots';
import type { PowerFlow } from '@/types/reading';
import type { ScheduleSlot } from '@/types/schedule';
import type { Timestamp } from '@/types/time';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/utils/duration';
import { clamp, sum } from '@/utils/math';
import { getMinuteOfDay } from '@/utils/plantTime';

import { getLoadW, getSolarW } from './household';
import type { BatteryLevel, FakePlant } from './plants';

const EFFICIENCY = 0.95;
const LIVE_STEP_MS = 5 * MINUTE_MS;
const WARM_UP_SOC = 50;

export function getBatteryKwh(plant: FakePlant): number {
  return sum(plant.inverters.map(inverter => inverter.batteryKwh));
}

/** With the timer off, the inverter keeps its battery full for a power cut. */
function getEffectiveSlot(plant: FakePlant, at: Timestamp): ScheduleSlot {
  const slot = findActiveSlot(plant.slots, getMinuteOfDay(at, plant.timeZone));
  return plant.mode.isTimerOn
    ? slot
    : { ...slot, targetSoc: MAX_SOC, gridCharge: true };
}

/** Positive while charging. No step crosses the slot's target or a full battery. */
function getBatteryW(
  plant: FakePlant,
  { soc, at }: BatteryLevel,
  surplusW: number,
  stepMs: number,
): number {
  const { overrides, mode, chargePowerW } = plant;
  const slot = getEffectiveSlot(plant, at);
  const wattsPerSoc = (getBatteryKwh(plant) * 10 * HOUR_MS) / stepMs;
  const getChargeLimitW = (targetSoc: number): number =>
    overrides.chargeOn
      ? clamp(((targetSoc - soc) * wattsPerSoc) / EFFICIENCY, 0, chargePowerW)
      : 0;
  const dischargeLimitW = clamp(
    (soc - slot.targetSoc) * wattsPerSoc * EFFICIENCY,
    0,
    overrides.dischargeOn ? slot.powerW * plant.inverters.length : 0,
  );

  const isSelling = slot.sell || mode.workMode === 'sellingFirst';
  if (isSelling && overrides.exportOn && dischargeLimitW > 0) {
    return -dischargeLimitW;
  }
  const selfUseW = clamp(surplusW, -dischargeLimitW, getChargeLimitW(MAX_SOC));
  const isGridCharging =
    slot.gridCharge && mode.isGridChargeEnabled && soc < slot.targetSoc;
  return isGridCharging
    ? Math.max(selfUseW, getChargeLimitW(slot.targetSoc))
    : selfUseW;
}

/** Returns the power flow of the step that starts at `level`. */
export function simulateFlow(
  plant: FakePlant,
  level: BatteryLevel,
  stepMs = LIVE_STEP_MS,
): PowerFlow {
  const middle = level.at + stepMs / 2;
  const solarW = getSolarW(plant, middle);
  const loadW = getLoadW(plant, middle) + plant.extraLoadW;
  const batteryW = getBatteryW(plant, level, solarW - loadW, stepMs);
  const pvW = plant.overrides.exportOn
    ? solarW
    : Math.min(solarW, loadW + batteryW);
  const gridW = loadW + batteryW - pvW;
  return { pvW, loadW, batteryW, gridW, soc: level.soc };
}

export function advanceLevel(
  plant: FakePlant,
  level: BatteryLevel,
  end: Timestamp,
  stepMs: number,
): BatteryLevel {
  let { soc, at } = level;
  const batteryWh = getBatteryKwh(plant) * 1000;
  while (at < end && batteryWh > 0) {
    const { batteryW } = simulateFlow(plant, { soc, at }, stepMs);
    const storedW = batteryW * (batteryW > 0 ? EFFICIENCY : 1 / EFFICIENCY);
    const durationMs = Math.min(stepMs, end - at);
    soc += (100 * storedW * durationMs) / HOUR_MS / batteryWh;
    at += durationMs;
  }
  return { soc: clamp(soc, 0, MAX_SOC), at: end };
}

/** A day of simulation makes the SOC at `at` independent of this first guess. */
export function createWarmUpLevel(at: Timestamp): BatteryLevel {
  return { soc: WARM_UP_SOC, at: Math.floor(at / DAY_MS - 1) * DAY_MS };
}

/** Continues from the stored level, unless that is over a day from `at`. */
export function getBatteryLevel(plant: FakePlant, at: Timestamp): BatteryLevel {
  const { batteryLevel } = plant;
  const startLevel =
    batteryLevel && Math.abs(at - batteryLevel.at) <= DAY_MS
      ? batteryLevel
      : createWarmUpLevel(at);
  return advanceLevel(plant, startLevel, at, LIVE_STEP_MS);
}
