import type { Band, SupplierTariff, TimeBasis } from '@/types/tariff';
import type { ClockTime } from '@/types/time';

import type { OctopusRegion } from './octopusRegions';
import { OCTOPUS_PRICE_DATE } from './octopusRegions';

type BandRow = [start: ClockTime, importP: number, exportP: number];

interface TariffDefinition extends SupplierTariff {
  timeBasis: TimeBasis;
  /** Each band ends at the next one's start, and the last at the first's. */
  listRows(region: OctopusRegion): BandRow[];
}

const OUTGOING_OCTOPUS_P = 12;
/** Octopus's Smart Export Guarantee rate, open to any supplier's customers. */
const OPEN_EXPORT_P = 4.1;
const EDF_EXPORT_P = 13;
const BRITISH_GAS_EXPORT_P = 15.1;
const GOOD_ENERGY_EXPORT_P = 15;

const OCTOPUS_DEFAULTS = {
  supplierName: 'Octopus Energy',
  priceDate: OCTOPUS_PRICE_DATE,
  isRegional: true,
  needsAccount: false,
  timeBasis: 'local',
} as const;

const NATIONAL_DEFAULTS = {
  isRegional: false,
  needsAccount: false,
  timeBasis: 'local',
} as const;

export const TARIFF_DEFINITIONS: TariffDefinition[] = [
  {
    ...OCTOPUS_DEFAULTS,
    code: 'octopus-go',
    name: 'Octopus Go',
    listRows: ({ goDayP }) => [
      ['00:30', 9.4, OUTGOING_OCTOPUS_P],
      ['05:30', goDayP, OUTGOING_OCTOPUS_P],
    ],
  },
  {
    ...OCTOPUS_DEFAULTS,
    code: 'octopus-intelligent-go',
    name: 'Intelligent Octopus Go',
    needsAccount: true,
    listRows: ({ intelligentGoDayP }) => [
      ['23:30', 9.9, OUTGOING_OCTOPUS_P],
      ['05:30', intelligentGoDayP, OUTGOING_OCTOPUS_P],
    ],
  },
  {
    ...OCTOPUS_DEFAULTS,
    code: 'octopus-flux',
    name: 'Octopus Flux',
    listRows: ({
      fluxImport: [nightP, dayP, peakP],
      fluxExport: [nightExportP, dayExportP, peakExportP],
    }) => [
      ['02:00', nightP, nightExportP],
      ['05:00', dayP, dayExportP],
      ['16:00', peakP, peakExportP],
      ['19:00', dayP, dayExportP],
    ],
  },
  {
    ...OCTOPUS_DEFAULTS,
    code: 'octopus-cosy',
    name: 'Cosy Octopus',
    listRows: ({ cosyImport: [cheapP, dayP, peakP] }) => [
      ['00:00', dayP, OUTGOING_OCTOPUS_P],
      ['04:00', cheapP, OUTGOING_OCTOPUS_P],
      ['07:00', dayP, OUTGOING_OCTOPUS_P],
      ['13:00', cheapP, OUTGOING_OCTOPUS_P],
      ['16:00', peakP, OUTGOING_OCTOPUS_P],
      ['19:00', dayP, OUTGOING_OCTOPUS_P],
      ['22:00', cheapP, OUTGOING_OCTOPUS_P],
    ],
  },
  {
    ...NATIONAL_DEFAULTS,
    code: 'economy-7',
    supplierName: 'Any supplier',
    name: 'Economy 7',
    priceDate: '2026-10-05',
    timeBasis: 'utc',
    listRows: () => [
      ['00:30', 13.72, OPEN_EXPORT_P],
      ['07:30', 31.65, OPEN_EXPORT_P],
    ],
  },
  {
    ...NATIONAL_DEFAULTS,
    code: 'eon-next-drive',
    supplierName: 'E.ON Next',
    name: 'E.ON Next Drive',
    priceDate: '2026-11-01',
    listRows: () => [
      ['00:00', 8.5, OPEN_EXPORT_P],
      ['06:00', 35.17, OPEN_EXPORT_P],
    ],
  },
  {
    ...NATIONAL_DEFAULTS,
    code: 'edf-goelectric',
    supplierName: 'EDF',
    name: 'EDF GoElectric',
    priceDate: '2026-11-17',
    listRows: () => [
      ['23:00', 6.66, EDF_EXPORT_P],
      ['06:00', 32.99, EDF_EXPORT_P],
    ],
  },
  {
    ...NATIONAL_DEFAULTS,
    code: 'british-gas-ev-power',
    supplierName: 'British Gas',
    name: 'British Gas EV Power',
    priceDate: '2026-11-17',
    listRows: () => [
      ['00:00', 9.5, BRITISH_GAS_EXPORT_P],
      ['05:00', 38.49, BRITISH_GAS_EXPORT_P],
    ],
  },
  {
    ...NATIONAL_DEFAULTS,
    code: 'good-energy-smart-ev',
    supplierName: 'Good Energy',
    name: 'Good Energy Smart EV',
    priceDate: '2026-04-30',
    timeBasis: 'utc',
    listRows: () => [
      ['00:00', 9, GOOD_ENERGY_EXPORT_P],
      ['05:00', 32.62, GOOD_ENERGY_EXPORT_P],
    ],
  },
];

export function createBands(
  { listRows, timeBasis }: TariffDefinition,
  region: OctopusRegion,
): Band[] {
  return listRows(region).map(([start, importP, exportP], index, rows) => {
    const end = rows[(index + 1) % rows.length]?.[0] ?? start;
    return { start, end, importP, exportP, timeBasis };
  });
}
