import type { ControlState } from '@/types/control';
import type { ScheduleSlot } from '@/types/schedule';
import { toMinuteOfDay } from '@/utils/clockTime';
import { MINUTES_PER_HALF_HOUR } from '@/utils/halfHours';

type ScheduleWarning =
  | 'sellingFirst'
  | 'voltageControlled'
  | 'gridChargeDisabled'
  | 'chargeOff'
  | 'dischargeOff'
  | 'exportOff';

/** Lists the settings and toggles that keep the inverter from following `slots`. */
export function listScheduleWarnings(
  slots: ScheduleSlot[],
  { mode, overrides }: ControlState,
): ScheduleWarning[] {
  const hasGridCharge = slots.some(slot => slot.gridCharge);
  const conditions: [ScheduleWarning, boolean][] = [
    ['sellingFirst', mode.workMode === 'sellingFirst'],
    ['voltageControlled', !mode.isBatterySocControlled],
    ['gridChargeDisabled', hasGridCharge && !mode.isGridChargeEnabled],
    ['chargeOff', !overrides.chargeOn],
    ['dischargeOff', !overrides.dischargeOn],
    ['exportOff', slots.some(slot => slot.sell) && !overrides.exportOn],
  ];
  return conditions.filter(([, isMet]) => isMet).map(([warning]) => warning);
}

/** Finds a start that the inverter did not take and that is not :00 or :30. */
export function findIgnoredStart(
  writtenSlots: ScheduleSlot[],
  storedSlots: ScheduleSlot[],
): ScheduleSlot | undefined {
  return writtenSlots.find(
    ({ start }, arrayIndex) =>
      start !== storedSlots[arrayIndex]?.start &&
      toMinuteOfDay(start) % MINUTES_PER_HALF_HOUR !== 0,
  );
}
