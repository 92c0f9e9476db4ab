import { describeRule } from '@/components/rules/describeRule';
import { createRule } from '@/components/rules/ruleTemplates';
import { initializeTranslations } from '@/translations';
import type { Rule } from '@/types/rule';

beforeAll(initializeTranslations);

it.each([
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[7, 6], 'Weekends'],
  [[2, 3, 4], 'Tue–Thu'],
  [[1, 2], 'Mon, Tue'],
  [[7, 1, 3], 'Mon, Wed, Sun'],
])('words the days %j as "%s"', (days, expected) => {
  expect(describeRule(createRule({ days }))).toBe(
    `${expected} 16:00–19:00: block discharge`,
  );
});

it.each<[Partial<Rule>, string]>([
  [{ action: 'forceCharge' }, 'charge from grid to 100%'],
  [{ action: 'forceCharge', socBelow: 80 }, 'charge from grid to 80%'],
  [
    { action: 'forceCharge', socAbove: 0 },
    'charge from grid to 100% while above 0%',
  ],
  [{ action: 'blockDischarge', socBelow: 40 }, 'block discharge below 40%'],
  [
    { action: 'blockDischarge', socAbove: 20, socBelow: 40 },
    'block discharge between 20% and 40%',
  ],
  [{ action: 'blockExport', socAbove: 90 }, 'block battery export above 90%'],
  [
    { action: 'blockExport', blocksSolar: true },
    'block battery and solar export',
  ],
  [{ action: 'allowExport' }, 'allow export'],
  [{ action: 'allowExport', socAbove: 40 }, 'sell down to 40%'],
  [{ action: 'allowExport', socAbove: 5 }, 'sell down to 20%'],
  [
    { action: 'allowExport', socAbove: 40, socBelow: 90 },
    'sell down to 40% while below 90%',
  ],
])('words %j as "%s"', (values, expected) => {
  expect(describeRule(createRule(values))).toBe(
    `Every day 16:00–19:00: ${expected}`,
  );
});
