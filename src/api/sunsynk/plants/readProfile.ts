import { object } from 'yup';

import type { Plant, PlantProfile, PlantTopology } from '@/types/plant';
import { AppError } from '@/utils/AppError';
import { sum } from '@/utils/math';

import type { SessionContext } from '../context';
import { optionalNumber, parseData } from '../http/schemas';
import type { Battery } from '../readings/battery';
import {
  getNominalVoltage,
  getOwnBatteryKwh,
  readBattery,
} from '../readings/battery';
import { readSettingsIfPermitted } from '../settings/settingsApi';
import type { ListedInverter } from './listInverters';
import { isHybrid, listPlantInverters } from './listInverters';
import type { ParallelRole } from './readParallelRole';
import type { PlantDetail } from './readPlantDetail';
import { readPlantDetail } from './readPlantDetail';

interface Unit {
  inverter: ListedInverter;
  role: ParallelRole;
  battery?: Battery;
}

const chargeLimitSchema = object({
  sdBatteryCurrent: optionalNumber(),
  batteryMaxCurrentCharge: optionalNumber(),
});

async function readUnit(
  { api, inverterCache }: SessionContext,
  inverter: ListedInverter,
): Promise<Unit> {
  const [role, battery] = await Promise.all([
    inverterCache.getParallelRole(api, inverter),
    readBattery(api, inverter),
  ]);
  return { inverter, role, battery };
}

function getTopology(units: Unit[]): PlantTopology {
  if (units.length === 1) {
    return 'single';
  }
  const roles = units.map(unit => unit.role).filter(role => role !== 'slave');
  const isOneGroup = roles.length === 1 && roles[0] === 'master';
  return isOneGroup ? 'parallel' : 'independent';
}

/**
 * The limits apply to each unit of a parallel group. A limit of 0 A is
 * temporary (Charge off, or a full battery), so it is not counted.
 */
async function readChargePowerW(
  { api, inverterCache }: SessionContext,
  { inverter, battery }: Unit,
  unitCount: number,
): Promise<number | undefined> {
  const voltage = battery && getNominalVoltage(battery);
  if (!voltage) {
    return undefined;
  }
  const [settings, ratedPowerW] = await Promise.all([
    readSettingsIfPermitted(api, inverter.sn),
    inverterCache.getRatedPowerW(api, inverter.sn),
  ]);
  const limits = parseData(chargeLimitSchema, settings, 'settings');
  if (!limits.sdBatteryCurrent) {
    return undefined;
  }
  const currentA = Math.min(
    limits.sdBatteryCurrent,
    limits.batteryMaxCurrentCharge || Infinity,
  );
  return Math.round(Math.min(currentA * voltage, ratedPowerW) * unitCount);
}

function hasTariffProduct(detail: PlantDetail): boolean {
  return [detail.products, detail.fluxProducts, detail.epexProduct].some(
    product => Object.keys(product ?? {}).length > 0,
  );
}

export async function readProfile(
  context: SessionContext,
  plant: Plant,
): Promise<PlantProfile> {
  const [detail, inverters] = await Promise.all([
    readPlantDetail(context.api, plant.id),
    listPlantInverters(context.api, plant.id),
  ]);
  const units = await Promise.all(
    inverters.map(inverter => readUnit(context, inverter)),
  );
  const controlledUnit =
    units.find(unit => isHybrid(unit.inverter) && unit.role !== 'slave') ??
    units[0];
  if (!controlledUnit) {
    throw new AppError('noInverters', `Plant ${plant.id} has no inverters`);
  }

  const topology = getTopology(units);
  const batteryKwh = sum(
    units.map(({ battery, role }) => getOwnBatteryKwh(battery, role)),
  );
  // A plant whose address was never entered is at 0° N, 0° E.
  const hasLocation = Boolean(detail.lat || detail.lon);
  return {
    topology,
    controlledSerial: controlledUnit.inverter.sn,
    details: {
      ...(hasLocation && { lat: detail.lat, lon: detail.lon }),
      arrayKwp: detail.totalPower || undefined,
      batteryKwh: batteryKwh || undefined,
      chargePowerW: await readChargePowerW(
        context,
        controlledUnit,
        topology === 'parallel' ? units.length : 1,
      ),
    },
    hasCompetingController: hasTariffProduct(detail),
  };
}
