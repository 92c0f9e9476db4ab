import { ALL_OVERRIDES_ON } from '@/domain/control/overrides';
import type { Overrides } from '@/types/control';
import type { PlanInput } from '@/types/plan';

import { MAX_SOC } from '../schedule/slots';
import type { Conditions, SlotSetting } from './types';

/** One way: a round trip applies it twice. */
export const EFFICIENCY = 0.95;
const WEAR_P_PER_KWH = 1;
const WATTS_PER_KW = 1000;

export interface BatteryModel {
  kwhPerSoc: number;
  gridChargeKw: number;
  solarChargeKw: number;
  /** The AC rating, which solar and battery share. */
  inverterKw: number;
  /** Plant kW of discharge for each watt of a slot's `powerW`. */
  dischargeKwPerSlotW: number;
  canExport: boolean;
}

interface SimulationResult {
  costP: number;
  endSoc: number;
}

/** Both energies are on the AC side, and positive when charging or importing. */
type StepListener<Step> = (
  period: Step,
  startSoc: number,
  batteryKwh: number,
  gridKwh: number,
) => void;

/** Returns the cost of 1 kWh out of the battery that was bought at `importP`. */
export function getDeliveredCostP(importP: number): number {
  return importP / EFFICIENCY ** 2 + WEAR_P_PER_KWH;
}

export function createBatteryModel(
  { battery, limits }: PlanInput,
  { chargeOn, dischargeOn, exportOn }: Overrides = ALL_OVERRIDES_ON,
): BatteryModel {
  const inverterKw = battery.dischargePowerW / WATTS_PER_KW;
  const gridChargeKw = battery.chargePowerW / WATTS_PER_KW;
  return {
    kwhPerSoc: battery.capacityKwh / MAX_SOC,
    gridChargeKw: chargeOn ? gridChargeKw : 0,
    solarChargeKw: chargeOn ? Math.max(gridChargeKw, inverterKw) : 0,
    inverterKw,
    dischargeKwPerSlotW:
      dischargeOn && limits.ratedPowerW > 0
        ? inverterKw / limits.ratedPowerW
        : 0,
    canExport: exportOn,
  };
}

/** `targetSoc` is a floor and a grid target, and never limits solar charging. */
function getBatteryKwh(
  model: BatteryModel,
  { loadKwh, solarKwh, durationHours }: Conditions,
  setting: SlotSetting,
  soc: number,
): number {
  const surplusKwh = solarKwh - loadKwh;
  const aboveTargetKwh = (soc - setting.targetSoc) * model.kwhPerSoc;
  const isSelling = setting.sell && model.canExport;

  if (aboveTargetKwh > 0 && (isSelling || surplusKwh < 0)) {
    const inverterHeadroomKwh = model.inverterKw * durationHours - solarKwh;
    return -Math.min(
      isSelling ? Infinity : -surplusKwh,
      aboveTargetKwh * EFFICIENCY,
      setting.powerW * model.dischargeKwPerSlotW * durationHours,
      inverterHeadroomKwh > 0 ? inverterHeadroomKwh : 0,
    );
  }
  const ceilingSoc = isSelling ? setting.targetSoc : MAX_SOC;
  const fromSolarKwh = Math.min(
    surplusKwh,
    model.solarChargeKw * durationHours,
    ((ceilingSoc - soc) * model.kwhPerSoc) / EFFICIENCY,
  );
  const fromGridKwh = setting.gridCharge
    ? Math.min(model.gridChargeKw * durationHours, -aboveTargetKwh / EFFICIENCY)
    : 0;
  return Math.max(0, fromSolarKwh, fromGridKwh);
}

/** The cost is imports, less exports, plus battery wear. */
export function simulateBattery<Step extends Conditions>(
  model: BatteryModel,
  periods: Step[],
  getSetting: (period: Step) => SlotSetting,
  startSoc: number,
  onStep?: StepListener<Step>,
): SimulationResult {
  let soc = startSoc;
  let costP = 0;
  for (const period of periods) {
    const batteryKwh = getBatteryKwh(model, period, getSetting(period), soc);
    const gridKwh = period.loadKwh - period.solarKwh + batteryKwh;
    onStep?.(period, soc, batteryKwh, gridKwh);
    if (gridKwh > 0) {
      costP += gridKwh * period.importP;
    } else if (model.canExport) {
      costP += gridKwh * period.exportP;
    }
    if (batteryKwh > 0) {
      soc += (batteryKwh * EFFICIENCY) / model.kwhPerSoc;
    } else if (batteryKwh < 0) {
      soc += batteryKwh / EFFICIENCY / model.kwhPerSoc;
      costP -= batteryKwh * WEAR_P_PER_KWH;
    }
  }
  return { costP, endSoc: soc };
}

/** Values a change of SOC at what buying it at `importP` would cost. */
export function getStoredValueP(
  model: BatteryModel,
  socChange: number,
  importP: number,
): number {
  return ((socChange * model.kwhPerSoc) / EFFICIENCY) * importP;
}
