import type { InferType } from 'yup';
import { array, object } from 'yup';

import type { PowerFlow } from '@/types/reading';
import { clamp, sum } from '@/utils/math';

import { optionalFlag, optionalNumber } from '../http/schemas';

/** The flow of a plant and the flow of one inverter have the same shape. */
export const flowSchema = object({
  pvPower: optionalNumber(),
  pv: array(object({ power: optionalNumber() })).nullable(),
  minPower: optionalNumber(),
  existsMin: optionalFlag(),
  battPower: optionalNumber(),
  toBat: optionalFlag(),
  batTo: optionalFlag(),
  soc: optionalNumber(),
  gridOrMeterPower: optionalNumber(),
  gridTo: optionalFlag(),
  toGrid: optionalFlag(),
  loadOrEpsPower: optionalNumber(),
}).nullable();

type Flow = NonNullable<InferType<typeof flowSchema>>;

/** Some values arrive unsigned, so the flags decide the sign where they can. */
function applyDirection(
  powerW: number,
  isPositive = false,
  isNegative = false,
): number {
  if (isPositive === isNegative) {
    return powerW;
  }
  return isPositive ? Math.abs(powerW) : 0 - Math.abs(powerW);
}

function getSolarPowerW(flow: Flow): number {
  const stringPowerW = sum((flow.pv ?? []).map(({ power = 0 }) => power));
  const microInverterW = flow.existsMin ? Math.abs(flow.minPower ?? 0) : 0;
  return Math.max(flow.pvPower ?? 0, stringPowerW) + microInverterW;
}

/** Returns nothing without values. A missing SOC must not read as empty. */
export function toPowerFlow(
  flow: Flow | null,
  hasBattery: boolean,
): PowerFlow | undefined {
  if (!flow || (hasBattery ? flow.soc : flow.pvPower) === undefined) {
    return undefined;
  }
  const { battPower = 0, gridOrMeterPower = 0, loadOrEpsPower = 0 } = flow;
  return {
    pvW: getSolarPowerW(flow),
    batteryW: applyDirection(0 - battPower, flow.toBat, flow.batTo),
    gridW: applyDirection(gridOrMeterPower, flow.gridTo, flow.toGrid),
    loadW: Math.abs(loadOrEpsPower),
    soc: clamp(flow.soc ?? 0, 0, 100),
  };
}
