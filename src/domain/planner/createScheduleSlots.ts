import type { PlanInput } from '@/types/plan';
import type { ScheduleSlot } from '@/types/schedule';
import { MINUTES_PER_DAY, toClockTime } from '@/utils/clockTime';
import { MINUTES_PER_HALF_HOUR, toHalfHourIndex } from '@/utils/halfHours';

import { SLOT_COUNT } from '../schedule/slots';
import { isSameSetting } from './directives';
import { getTableDirective, listBoundaries } from './layers';
import type { Layers, SlotSetting } from './types';

interface TableRow {
  startMinute: number;
  setting: SlotSetting;
}

/** Stops at the first row that the inverter has no slot for. */
function listRows(input: PlanInput, layers: Layers): TableRow[] {
  const rows: TableRow[] = [];
  for (const startMinute of listBoundaries(layers)) {
    const { setting } = getTableDirective(input, layers, startMinute);
    const previousRow = rows.at(-1);
    if (!previousRow || !isSameSetting(previousRow.setting, setting)) {
      rows.push({ startMinute, setting });
    }
    if (rows.length > SLOT_COUNT) {
      break;
    }
  }
  return rows;
}

export function fitsSixSlots(input: PlanInput, layers: Layers): boolean {
  return listRows(input, layers).length <= SLOT_COUNT;
}

/** Splits on a half hour, because some inverters ignore other start times. */
function splitLongestRow(rows: TableRow[]): TableRow[] {
  const durations = rows.map(
    (row, index) =>
      (rows[index + 1]?.startMinute ?? MINUTES_PER_DAY) - row.startMinute,
  );
  const longestDuration = Math.max(...durations);
  const longestIndex = durations.indexOf(longestDuration);
  return rows.flatMap((row, index) => {
    const startMinute =
      toHalfHourIndex(row.startMinute + longestDuration / 2) *
      MINUTES_PER_HALF_HOUR;
    return index === longestIndex ? [row, { ...row, startMinute }] : [row];
  });
}

/** `layers` must fit in six slots. Slot 1 starts at 00:00. */
export function createScheduleSlots(
  input: PlanInput,
  layers: Layers,
): ScheduleSlot[] {
  let rows = listRows(input, layers);
  while (rows.length < SLOT_COUNT) {
    rows = splitLongestRow(rows);
  }
  return rows.map(({ startMinute, setting }, index) => ({
    index: index + 1,
    start: toClockTime(startMinute),
    ...setting,
  }));
}
