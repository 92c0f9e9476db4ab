import type { TariffRegion } from '@/types/tariff';

/** Night, day and peak p/kWh. */
type ThreeRates = [nightP: number, dayP: number, peakP: number];

export interface OctopusRegion extends TariffRegion {
  goDayP: number;
  intelligentGoDayP: number;
  cosyImport: ThreeRates;
  fluxImport: ThreeRates;
  fluxExport: ThreeRates;
}

export const OCTOPUS_PRICE_DATE = '2026-12-28';

/** Great Britain's distribution regions, by grid supply point group. */
export const OCTOPUS_REGIONS: OctopusRegion[] = [
  {
    code: 'A',
    name: 'Eastern England',
    goDayP: 34.71,
    intelligentGoDayP: 34.46,
    cosyImport: [14.13, 28.82, 43.22],
    fluxImport: [16.18, 26.79, 37.41],
    fluxExport: [4.72, 11.12, 30.33],
  },
  {
    code: 'B',
    name: 'East Midlands',
    goDayP: 33.03,
    intelligentGoDayP: 32.53,
    cosyImport: [13.46, 27.45, 41.18],
    fluxImport: [15.41, 25.53, 35.64],
    fluxExport: [4.5, 10.6, 28.9],
  },
  {
    code: 'C',
    name: 'London',
    goDayP: 34.53,
    intelligentGoDayP: 34.16,
    cosyImport: [14.12, 28.8, 43.19],
    fluxImport: [16.17, 26.78, 37.38],
    fluxExport: [4.72, 11.11, 30.31],
  },
  {
    code: 'D',
    name: 'Merseyside and North Wales',
    goDayP: 35.75,
    intelligentGoDayP: 36.31,
    cosyImport: [14.79, 30.17, 45.25],
    fluxImport: [16.94, 28.05, 39.16],
    fluxExport: [4.94, 11.64, 31.75],
  },
  {
    code: 'E',
    name: 'West Midlands',
    goDayP: 33.33,
    intelligentGoDayP: 33.02,
    cosyImport: [13.59, 27.72, 41.58],
    fluxImport: [15.56, 25.78, 35.99],
    fluxExport: [4.54, 10.7, 29.18],
  },
  {
    code: 'F',
    name: 'North East England',
    goDayP: 33.32,
    intelligentGoDayP: 32.88,
    cosyImport: [13.52, 27.56, 41.34],
    fluxImport: [15.47, 25.63, 35.78],
    fluxExport: [4.52, 10.64, 29.01],
  },
  {
    code: 'G',
    name: 'North West England',
    goDayP: 34.25,
    intelligentGoDayP: 34.13,
    cosyImport: [14.07, 28.68, 43.02],
    fluxImport: [16.1, 26.67, 37.23],
    fluxExport: [4.7, 11.07, 30.19],
  },
  {
    code: 'H',
    name: 'Southern England',
    goDayP: 34.81,
    intelligentGoDayP: 33.6,
    cosyImport: [14.05, 28.66, 42.98],
    fluxImport: [16.09, 26.65, 37.2],
    fluxExport: [4.7, 11.06, 30.16],
  },
  {
    code: 'J',
    name: 'South East England',
    goDayP: 34.9,
    intelligentGoDayP: 34.74,
    cosyImport: [14.27, 29.1, 43.66],
    fluxImport: [16.34, 27.06, 37.78],
    fluxExport: [4.77, 11.23, 30.64],
  },
  {
    code: 'K',
    name: 'South Wales',
    goDayP: 34.51,
    intelligentGoDayP: 34.12,
    cosyImport: [14.1, 28.75, 43.13],
    fluxImport: [16.14, 26.73, 37.33],
    fluxExport: [4.71, 11.1, 30.26],
  },
  {
    code: 'L',
    name: 'South West England',
    goDayP: 34.7,
    intelligentGoDayP: 34.0,
    cosyImport: [14.11, 28.78, 43.17],
    fluxImport: [16.16, 26.76, 37.37],
    fluxExport: [4.72, 11.11, 30.3],
  },
  {
    code: 'M',
    name: 'Yorkshire',
    goDayP: 33.06,
    intelligentGoDayP: 33.34,
    cosyImport: [13.59, 27.72, 41.58],
    fluxImport: [15.56, 25.78, 35.99],
    fluxExport: [4.54, 10.7, 29.18],
  },
  {
    code: 'N',
    name: 'Southern Scotland',
    goDayP: 33.45,
    intelligentGoDayP: 34.28,
    cosyImport: [13.86, 28.27, 42.4],
    fluxImport: [15.87, 26.28, 36.7],
    fluxExport: [4.63, 10.91, 29.75],
  },
  {
    code: 'P',
    name: 'Northern Scotland',
    goDayP: 34.45,
    intelligentGoDayP: 33.03,
    cosyImport: [13.99, 28.53, 42.79],
    fluxImport: [16.01, 26.52, 37.03],
    fluxExport: [4.67, 11.01, 30.03],
  },
];
