import type { EnergyKey } from '@/types/statistics';

import type { ColorName } from './palette';

export const SERIES_COLORS: Record<EnergyKey, ColorName> = {
  genKwh: 'solarFill',
  loadKwh: 'home',
  exportKwh: 'gridExport',
  importKwh: 'gridImport',
  chargeKwh: 'battery',
  dischargeKwh: 'outline',
};

/** The two series of each chart, in the order in which the charts appear. */
export const CHART_SERIES = {
  home: ['genKwh', 'loadKwh'],
  grid: ['exportKwh', 'importKwh'],
  battery: ['chargeKwh', 'dischargeKwh'],
} satisfies Record<string, EnergyKey[]>;

export type ChartName = keyof typeof CHART_SERIES;

export const CHART_NAMES = Object.keys(CHART_SERIES) as ChartName[];
