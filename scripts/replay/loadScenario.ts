import { readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

import type { EnergyInterval } from '@/types/energy';
import type { PlantLocation } from '@/types/plant';
import type { Band } from '@/types/tariff';

interface ScenarioFile {
  /** Relative to the scenario. Columns: UTC timestamp, load kWh, solar kWh. */
  csvPath: string;
  timeZone: string;
  location: PlantLocation;
  battery: {
    capacityKwh: number;
    powerW: number;
    minSoc: number;
    supportsSell: boolean;
  };
  bands: (Omit<Band, 'timeBasis'> & Partial<Band>)[];
  planIntervalDays?: number;
}

export interface Scenario extends Required<ScenarioFile> {
  bands: Band[];
  intervals: EnergyInterval[];
}

function parseKwh(cell = ''): number | undefined {
  return cell.trim() === '' ? undefined : Number(cell);
}

function parseInterval(line: string): EnergyInterval {
  const [timestamp = '', loadCell, solarCell] = line.split(',');
  const interval = {
    start: Date.parse(timestamp),
    loadKwh: parseKwh(loadCell),
    genKwh: parseKwh(solarCell),
  };
  if (Object.values(interval).some(Number.isNaN)) {
    throw new RangeError(
      `line must hold a timestamp and two numbers, received ${line}`,
    );
  }
  return interval;
}

export function loadScenario(scenarioPath: string): Scenario {
  const file: ScenarioFile = JSON.parse(readFileSync(scenarioPath, 'utf8'));
  const csv = readFileSync(
    resolve(dirname(scenarioPath), file.csvPath),
    'utf8',
  );
  const [, ...lines] = csv.trim().split(/\r?\n/);
  return {
    planIntervalDays: 1,
    ...file,
    bands: file.bands.map(band => ({ timeBasis: 'local', ...band })),
    intervals: lines.map(parseInterval),
  };
}
