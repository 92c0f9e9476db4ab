import type { ExpiryCause, PlanInput, PlanProposal } from '@/types/plan';
import type { Timestamp } from '@/types/time';
import type { ClockMinute } from '@/utils/clockMinute';
import {
  findNextClockChange,
  toClockMinute,
  toDayIndex,
  toTimestamp,
} from '@/utils/clockMinute';
import { MINUTES_PER_DAY, wrapMinuteOfDay } from '@/utils/clockTime';

import { isSolarBlockRule } from '../rules/listPhoneDependencies';
import { omitOverriddenRules } from '../rules/rulePriority';
import type { RuleWindow } from '../rules/ruleWindow';
import { ALL_DAYS, isDailyRule } from '../rules/ruleWindow';
import { hasUtcBands } from '../tariff/prices';
import { isSameSetting } from './directives';
import {
  getDatedDirective,
  getTableDirective,
  listBoundaries,
  listRulesAtClockMinute,
} from './layers';
import type { Layers } from './types';

interface Expiry {
  validUntil: Timestamp;
  expiryCause: ExpiryCause;
}

export function isSolarExportBlocked(
  rules: RuleWindow[],
  minute: ClockMinute,
): boolean {
  return omitOverriddenRules(listRulesAtClockMinute(rules, minute)).some(
    isSolarBlockRule,
  );
}

/** Returns each boundary of the coming week and of the days around bump slots. */
function listFutureBoundaries(layers: Layers, now: ClockMinute): ClockMinute[] {
  const days = new Set([
    ...[0, ...ALL_DAYS].map(dayCount => toDayIndex(now) + dayCount),
    ...layers.bumps.flatMap(({ start, end }) => [
      toDayIndex(start),
      toDayIndex(end),
    ]),
  ]);
  const boundaries = listBoundaries(layers);
  return [...days]
    .sort((first, second) => first - second)
    .flatMap(day => boundaries.map(minute => day * MINUTES_PER_DAY + minute))
    .filter(minute => minute > now);
}

/** Finds the first time at which the repeating table differs from the intent. */
function findTableExpiry(
  input: PlanInput,
  intended: Layers,
  written: Layers,
): Expiry | undefined {
  const isDaily =
    intended.bumps.length === 0 &&
    intended.rules.every(({ rule }) => isDailyRule(rule));
  if (isDaily) {
    return undefined;
  }
  const now = toClockMinute(input.now, input.timeZone);
  const tableDirectives = new Map(
    listBoundaries(intended).map(minute => [
      minute,
      getTableDirective(input, written, minute),
    ]),
  );
  for (const minute of listFutureBoundaries(intended, now)) {
    const expected = getDatedDirective(input, intended, minute);
    const actual = tableDirectives.get(wrapMinuteOfDay(minute)) ?? expected;
    if (!isSameSetting(expected.setting, actual.setting)) {
      const isRule = [expected.reason, actual.reason].includes('rule');
      return {
        validUntil: toTimestamp(minute, input.timeZone, input.now),
        expiryCause: isRule ? 'rule' : 'bumpSlot',
      };
    }
  }
  return undefined;
}

function findSolarBlockExpiry(
  { now, timeZone }: PlanInput,
  layers: Layers,
): Expiry | undefined {
  const nowMinute = toClockMinute(now, timeZone);
  if (!isSolarExportBlocked(layers.rules, nowMinute)) {
    return undefined;
  }
  const endMinute = listFutureBoundaries(layers, nowMinute).find(
    minute => !isSolarExportBlocked(layers.rules, minute),
  );
  return endMinute === undefined
    ? undefined
    : {
        validUntil: toTimestamp(endMinute, timeZone, now),
        expiryCause: 'solarExportBlock',
      };
}

function findClockChangeExpiry(
  { bands, now, timeZone }: PlanInput,
  written: Layers,
): Expiry | undefined {
  const validUntil = findNextClockChange(now, timeZone);
  return hasUtcBands(bands) &&
    written.windows.length > 0 &&
    validUntil !== undefined
    ? { validUntil, expiryCause: 'clockChange' }
    : undefined;
}

/** `intended` is `written` plus the bump slots and rules that are not yet due. */
export function findExpiry(
  input: PlanInput,
  intended: Layers,
  written: Layers,
): Pick<PlanProposal, 'validUntil' | 'expiryCause'> {
  const [earliest] = [
    findTableExpiry(input, intended, written),
    findSolarBlockExpiry(input, intended),
    findClockChangeExpiry(input, written),
  ]
    .filter(expiry => expiry !== undefined)
    .sort((first, second) => first.validUntil - second.validUntil);
  return earliest ?? {};
}
