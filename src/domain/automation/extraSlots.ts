import { number, object } from 'yup';

import type { DispatchSlot } from '@/types/tariff';
import type {
  CalendarDate,
  ClockTime,
  TimeRange,
  Timestamp,
} from '@/types/time';
import { HOUR_MS } from '@/utils/duration';
import { listFieldIssues } from '@/utils/listFieldIssues';
import { addDays, toPlantMoment } from '@/utils/plantTime';

import { fiveMinuteTimeSchema } from '../rules/validateRule';
import { priceSchema } from '../tariff/validateBands';

export const MAX_OWNER_SLOT_COUNT = 10;
export const MAX_EXTRA_SLOT_HOURS = 12;

/** An extra cheap slot as the owner enters it. It may cross midnight. */
export interface ExtraSlotEntry {
  date: CalendarDate;
  start: ClockTime;
  end: ClockTime;
  importP: number;
}

export interface ExtraSlotIssue {
  field: 'start' | 'end' | 'importP';
  cause:
    | 'required'
    | 'notFiveMinuteStep'
    | 'outOfRange'
    | 'emptyWindow'
    | 'tooLong'
    | 'ended';
}

const entrySchema = object({
  start: fiveMinuteTimeSchema,
  end: fiveMinuteTimeSchema,
  importP: priceSchema,
});

export function getExtraSlotRange(
  { date, start, end }: ExtraSlotEntry,
  timeZone: string,
): TimeRange {
  const endDate = end < start ? addDays(date, 1) : date;
  return {
    start: toPlantMoment(`${date}T${start}`, timeZone).valueOf(),
    end: toPlantMoment(`${endDate}T${end}`, timeZone).valueOf(),
  };
}

/** The range is checked once every field is valid. */
export function validateExtraSlot(
  entry: ExtraSlotEntry,
  now: Timestamp,
  timeZone: string,
): ExtraSlotIssue[] {
  const issues = listFieldIssues<ExtraSlotIssue>(entrySchema, entry);
  if (issues.length > 0) {
    return issues;
  }
  const { start, end } = getExtraSlotRange(entry, timeZone);
  const endSchema = number()
    .test('nonEmpty', 'emptyWindow', () => end > start)
    .test('future', 'ended', () => end > now)
    .max(start + MAX_EXTRA_SLOT_HOURS * HOUR_MS, 'tooLong');
  return listFieldIssues(object({ end: endSchema }), { end });
}

/** Drops the slots that have ended, and puts the earliest first. */
export function listCurrentSlots(
  slots: DispatchSlot[],
  now: Timestamp,
): DispatchSlot[] {
  return slots
    .filter(slot => slot.end > now)
    .sort((first, second) => first.start - second.start);
}
