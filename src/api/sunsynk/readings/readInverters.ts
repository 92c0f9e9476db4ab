import type { PlantTarget } from '@/types/inverterCloud';
import type { InverterSnapshot } from '@/types/reading';
import type { Timestamp } from '@/types/time';
import { hasErrorCode } from '@/utils/AppError';
import { MINUTE_MS } from '@/utils/duration';
import { getCalendarDate } from '@/utils/plantTime';

import type { SessionContext } from '../context';
import type { ListedInverter } from '../plants/listInverters';
import {
  isHybrid,
  listPlantInverters,
  toPlantStatus,
} from '../plants/listInverters';
import { readBattery } from './battery';
import { flowSchema, toPowerFlow } from './flow';
import type { UnitShare, UnitValues } from './getUnitShare';
import { getUnitShare } from './getUnitShare';
import { readGridPower } from './grid';

/** The logger's default. Values are current until the next upload is due. */
const UPLOAD_INTERVAL_MS = 5 * MINUTE_MS;

async function readPlantShare(
  { api, clock }: SessionContext,
  { plant, profile }: PlantTarget,
  inverter: ListedInverter,
): Promise<UnitShare | undefined> {
  const data = await api.get(
    `/plant/energy/${encodeURIComponent(plant.id)}/flow`,
    { date: getCalendarDate(clock.now(), plant.timeZone) },
    flowSchema,
  );
  const flow = toPowerFlow(data, isHybrid(inverter));
  return flow && { ...flow, batteryKwh: profile.details.batteryKwh ?? 0 };
}

async function readUnitValues(
  { api, inverterCache }: SessionContext,
  inverter: ListedInverter,
): Promise<UnitValues | undefined> {
  const [role, data, battery, grid] = await Promise.all([
    inverterCache.getParallelRole(api, inverter),
    api.get(
      `/inverter/${encodeURIComponent(inverter.sn)}/flow`,
      {},
      flowSchema,
    ),
    readBattery(api, inverter),
    readGridPower(api, inverter.sn),
  ]);
  const flow = toPowerFlow(data, isHybrid(inverter));
  const isOffline = toPlantStatus(inverter.status) === 'offline';
  return flow && { role, isOffline, flow, battery, grid };
}

/** A failure that concerns one inverter leaves the others' values usable. */
async function readUnitShares(
  context: SessionContext,
  inverters: ListedInverter[],
): Promise<(UnitShare | undefined)[]> {
  const errors: unknown[] = [];
  const units = await Promise.all(
    inverters.map(inverter =>
      readUnitValues(context, inverter).catch((error: unknown) => {
        errors.push(error);
        const isUnitFailure =
          hasErrorCode(error, 'serverError', 'invalidResponse') &&
          errors.length < inverters.length;
        return isUnitFailure ? undefined : Promise.reject(error);
      }),
    ),
  );
  const reportingUnits = units.filter(unit => unit !== undefined);
  return units.map(unit => unit && getUnitShare(unit, reportingUnits));
}

/** Values without an upload time could be of any age, so they are dropped. */
function createSnapshot(
  inverter: ListedInverter,
  share: UnitShare | undefined,
  now: Timestamp,
): InverterSnapshot {
  const uploadedAt = Date.parse(inverter.updateAt ?? '');
  const at = Math.min(now, uploadedAt + UPLOAD_INTERVAL_MS);
  return {
    serial: inverter.sn,
    name: inverter.alias?.trim() || inverter.sn,
    status: toPlantStatus(inverter.status),
    reading: share && !Number.isNaN(at) ? { ...share, at } : undefined,
  };
}

export async function readInverters(
  context: SessionContext,
  target: PlantTarget,
): Promise<InverterSnapshot[]> {
  const inverters = await listPlantInverters(context.api, target.plant.id);
  const [firstInverter] = inverters;
  const shares =
    firstInverter && inverters.length === 1
      ? [await readPlantShare(context, target, firstInverter)]
      : await readUnitShares(context, inverters);
  const now = context.clock.now();
  return inverters.map((inverter, index) =>
    createSnapshot(inverter, shares[index], now),
  );
}
