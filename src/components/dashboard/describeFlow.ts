import i18next from 'i18next';

import { getFlowDirection } from '@/domain/dashboard/getFlowDirection';
import type { ColorName } from '@/theme/palette';

const GRID_STATES = {
  [1]: { state: 'importing', color: 'gridImport' },
  [0]: { state: 'idle', color: 'onSurfaceVariant' },
  [-1]: { state: 'exporting', color: 'gridExport' },
} as const;

const BATTERY_STATES = {
  [1]: 'charging',
  [0]: 'idle',
  [-1]: 'discharging',
} as const;

export function getGridColor(gridW: number): ColorName {
  return GRID_STATES[getFlowDirection(gridW)].color;
}

export function describeGridFlow(gridW: number): string {
  const { state } = GRID_STATES[getFlowDirection(gridW)];
  return i18next.t(`dashboard.flow.${state}`);
}

export function describeBatteryFlow(batteryW: number): string {
  const state = BATTERY_STATES[getFlowDirection(batteryW)];
  return i18next.t(`dashboard.flow.${state}`);
}
