import type { InferType } from 'yup';
import { object } from 'yup';

import type { Api } from '../http/createApi';
import { optionalNumber } from '../http/schemas';
import type { ListedInverter } from '../plants/listInverters';
import { isHybrid } from '../plants/listInverters';
import type { ParallelRole } from '../plants/readParallelRole';

/** Lithium packs of 15 and 16 cells, told apart by their charge voltage. */
const PACK_TYPES = [
  { minChargeV: 50, maxChargeV: 54.5, nominalV: 48 },
  { minChargeV: 54.5, maxChargeV: 60, nominalV: 51.2 },
];

const batterySchema = object({
  /** In ampere-hours. */
  capacity: optionalNumber(),
  voltage: optionalNumber(),
  chargeVolt: optionalNumber(),
  bmsVolt: optionalNumber(),
  /** Positive while charging. */
  bmsCurrent: optionalNumber(),
}).nullable();

export type Battery = NonNullable<InferType<typeof batterySchema>>;

export async function readBattery(
  api: Api,
  inverter: ListedInverter,
): Promise<Battery | undefined> {
  if (!isHybrid(inverter)) {
    return undefined;
  }
  const { sn } = inverter;
  const path = `/inverter/battery/${encodeURIComponent(sn)}/realtime`;
  return (await api.get(path, { sn, lan: 'en' }, batterySchema)) ?? undefined;
}

/** Unknown for a high-voltage pack. */
export function getNominalVoltage({
  chargeVolt = 0,
}: Battery): number | undefined {
  return PACK_TYPES.find(
    type => chargeVolt >= type.minChargeV && chargeVolt < type.maxChargeV,
  )?.nominalV;
}

/** A slave without a BMS link of its own only mirrors the master's battery. */
export function isBatteryMirrored(
  battery: Battery | undefined,
  role: ParallelRole,
): boolean {
  return role === 'slave' && !battery?.bmsVolt;
}

/** Returns 0 for a mirrored battery and for one of unknown size. */
export function getOwnBatteryKwh(
  battery: Battery | undefined,
  role: ParallelRole,
): number {
  if (!battery || isBatteryMirrored(battery, role)) {
    return 0;
  }
  const capacityWh =
    (battery.capacity ?? 0) * (getNominalVoltage(battery) ?? 0);
  return Math.round(capacityWh / 10) / 100;
}

/** The power of the whole bank, positive while charging. Needs a BMS link. */
export function getBankPowerW(battery: Battery = {}): number | undefined {
  const { bmsVolt, bmsCurrent, voltage } = battery;
  return bmsVolt && bmsCurrent !== undefined
    ? Math.round(bmsCurrent * (voltage ?? bmsVolt))
    : undefined;
}
