import type { SystemMode } from '@/types/overrideBaseline';

import type { SettingValues } from './settingGroups';
import { getSellKeys } from './settingGroups';

/** The values of `sysWorkMode`. */
export const WORK_MODES = {
  sellingFirst: 0,
  zeroExportToLoad: 1,
  limitedToHome: 2,
} as const;

function toSettingValues(systemMode: SystemMode): SettingValues {
  const values: SettingValues = {
    peakAndVallery: systemMode.isTimerOn,
    solarSell: systemMode.isSolarSellOn,
    sysWorkMode: systemMode.workMode,
  };
  for (const slot of systemMode.slots) {
    values[`sellTime${slot.index}`] = slot.start;
    values[`sellTime${slot.index}Pac`] = slot.powerW;
    values[`cap${slot.index}`] = slot.targetSoc;
    values[`time${slot.index}on`] = slot.gridCharge;
    for (const key of getSellKeys(slot.index)) {
      values[key] = slot.sell;
    }
  }
  return values;
}

/** Returns the settings in which `next` differs from `current`. */
export function getChangedValues(
  current: SystemMode,
  next: SystemMode,
): SettingValues {
  const currentValues = toSettingValues(current);
  return Object.fromEntries(
    Object.entries(toSettingValues(next)).filter(
      ([key, value]) => value !== currentValues[key],
    ),
  );
}

export function countDifferences(
  first: SystemMode,
  second: SystemMode,
): number {
  return Object.keys(getChangedValues(first, second)).length;
}
