import i18next from 'i18next';

import type {
  ExtraSlotEntry,
  ExtraSlotIssue,
} from '@/domain/automation/extraSlots';
import {
  MAX_EXTRA_SLOT_HOURS,
  validateExtraSlot,
} from '@/domain/automation/extraSlots';
import { MAX_PRICE_P, MIN_PRICE_P } from '@/domain/tariff/validateBands';
import type { Timestamp } from '@/types/time';
import { formatPrice } from '@/utils/format';
import { parseClockTime, parsePrice } from '@/utils/parseInput';

type Field = ExtraSlotIssue['field'];

export type ExtraSlotTexts = Record<keyof ExtraSlotEntry, string>;

interface ParsedExtraSlot {
  /** Present when there are no errors. */
  entry?: ExtraSlotEntry;
  errors: Partial<Record<Field, string>>;
}

function describeIssue({ cause }: ExtraSlotIssue, field: string): string {
  return cause === 'required' || cause === 'outOfRange'
    ? i18next.t(`input.${cause}`, {
        field,
        min: formatPrice(MIN_PRICE_P),
        max: formatPrice(MAX_PRICE_P),
      })
    : i18next.t(`automation.extraSlots.issues.${cause}`, {
        field,
        hours: MAX_EXTRA_SLOT_HOURS,
      });
}

export function parseExtraSlot(
  texts: ExtraSlotTexts,
  now: Timestamp,
  timeZone: string,
): ParsedExtraSlot {
  const inputs = {
    start: parseClockTime(texts.start),
    end: parseClockTime(texts.end),
    importP: parsePrice(texts.importP),
  };
  const entry = {
    date: texts.date,
    start: inputs.start.value ?? '',
    end: inputs.end.value ?? '',
    importP: inputs.importP.value ?? NaN,
  };
  const issues = validateExtraSlot(entry, now, timeZone);
  const errors: ParsedExtraSlot['errors'] = {};
  for (const issue of issues) {
    const field = i18next.t(`automation.extraSlots.${issue.field}`);
    const { fault } = inputs[issue.field];
    errors[issue.field] = fault
      ? i18next.t(`input.${fault}`, { field })
      : describeIssue(issue, field);
  }
  return issues.length > 0 ? { errors } : { entry, errors };
}
