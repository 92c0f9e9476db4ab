import type { Settings } from './settingsFixtures';
import { createSettings } from './settingsFixtures';

type Json = Record<string, unknown>;

export interface ServerInverter {
  sn: string;
  /** Replaces fields of the inverter's item in the lists. */
  listItem: Json;
  ratePower: number;
  settings: Settings;
  flow: Json | null;
  battery: Json;
  grid: Json;
}

export interface ChartSeries {
  label: string;
  unit: string;
  records: { time: string; value: string | null }[];
}

export interface ServerPlant {
  id: number;
  name: string;
  status: number;
  detail: Json;
  inverters: ServerInverter[];
  /** By `YYYY-MM` or `YYYY-MM-DD`. */
  charts: Record<string, ChartSeries[]>;
}

export const SUNSYNK_PLANT_ID = '7001';

/** Solar covers the home, charges the battery and exports the rest. */
export function createFlow(changes: Json = {}): Json {
  return {
    pvPower: 3200,
    battPower: 1500,
    gridOrMeterPower: 900,
    loadOrEpsPower: 650,
    soc: 64,
    toBat: true,
    batTo: false,
    toGrid: true,
    gridTo: false,
    pv: null,
    ...changes,
  };
}

export function createInverter(
  changes: Partial<ServerInverter> = {},
): ServerInverter {
  return {
    sn: '2405010001',
    listItem: {},
    ratePower: 3600,
    settings: createSettings(),
    flow: createFlow(),
    battery: {
      power: -1500,
      capacity: '200.0',
      voltage: '53.0',
      chargeVolt: 56.8,
      bmsVolt: 52.9,
      bmsCurrent: 28,
    },
    grid: { pac: -1000, limiterTotalPower: -900 },
    ...changes,
  };
}

/**
 * Two inverters on one battery and one meter. The slave sorts first, and its
 * battery power is wrong, as on real pairs.
 */
export function createParallelPair(): [ServerInverter, ServerInverter] {
  const master = createInverter({
    sn: '2405010009',
    settings: createSettings({ changes: { parallel: '1', equipMode: '1' } }),
  });
  master.battery.bmsCurrent = 56;
  const slave = createInverter({
    sn: '2405010002',
    settings: createSettings({ changes: { parallel: '1', equipMode: '0' } }),
    flow: createFlow({ battPower: 6000, toBat: false, batTo: true }),
  });
  slave.battery = { ...slave.battery, bmsVolt: 0, bmsCurrent: 0 };
  return [master, slave];
}

export function createPlant(changes: Partial<ServerPlant> = {}): ServerPlant {
  return {
    id: Number(SUNSYNK_PLANT_ID),
    name: 'Kiln House',
    status: 1,
    inverters: [createInverter()],
    charts: {},
    ...changes,
    detail: {
      totalPower: 5.2,
      lat: 52.2,
      lon: 0.12,
      timezone: { code: 'Europe/London' },
      products: null,
      fluxProducts: [],
      ...changes.detail,
    },
  };
}

export function createSeries(
  label: string,
  unit: string,
  records: [time: string, value: number | string | null][],
): ChartSeries {
  return {
    label,
    unit,
    records: records.map(([time, value]) => ({
      time,
      value: value === null ? null : `${value}`,
    })),
  };
}
