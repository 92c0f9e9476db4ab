import { listPhoneDependencies } from '@/domain/rules/listPhoneDependencies';
import { getRuleOverrides } from '@/domain/rules/rulePriority';
import { validateRule } from '@/domain/rules/validateRule';
import type { Rule } from '@/types/rule';

import { createRule, createRules } from '../support/planner/builders';

function getLastRuleOverride(...changes: Partial<Rule>[]) {
  return getRuleOverrides(createRules(...changes)).get(
    `rule-${changes.length - 1}`,
  );
}

describe('rule validation', () => {
  it.each<Partial<Rule>>([
    { start: '22:05', end: '01:55' },
    { socAbove: 20, socBelow: 80 },
    { socBelow: 100 },
  ])('accepts %j', changes => {
    expect(validateRule(createRule(changes))).toEqual([]);
  });

  it.each<[Partial<Rule>, string, string]>([
    [{ days: [] }, 'days', 'noDays'],
    [{ days: [0] }, 'days', 'outOfRange'],
    [{ start: '12:03' }, 'start', 'notFiveMinuteStep'],
    [{ start: '' }, 'start', 'required'],
    [{ start: '14:00' }, 'end', 'emptyWindow'],
    [{ socAbove: 100 }, 'socAbove', 'outOfRange'],
    [{ socBelow: 0 }, 'socBelow', 'outOfRange'],
    [{ socBelow: 40.5 }, 'socBelow', 'outOfRange'],
    [{ socBelow: NaN }, 'socBelow', 'required'],
    [{ socAbove: 60, socBelow: 40 }, 'socBelow', 'impossibleSocRange'],
    [{ socAbove: 60, socBelow: 61 }, 'socBelow', 'impossibleSocRange'],
  ])('reports %j on %s as %s', (changes, field, cause) => {
    expect(validateRule(createRule(changes))).toEqual([{ field, cause }]);
  });
});

describe('dependence on the phone', () => {
  it.each<[Partial<Rule>, string[]]>([
    [{ action: 'forceCharge', socBelow: 50 }, []],
    [{ action: 'blockDischarge', socBelow: 50 }, []],
    [{ action: 'allowExport', socAbove: 50 }, []],
    [{ action: 'forceCharge', socAbove: 50 }, ['socCondition']],
    [{ action: 'allowExport', socBelow: 50 }, ['socCondition']],
    [{ action: 'blockExport', socBelow: 50 }, ['socCondition']],
    [{ action: 'blockExport', blocksSolar: true }, ['blocksSolar']],
    [{ days: [6, 7] }, ['specificDays']],
  ])('of %j is %j', (changes, expected) => {
    expect(listPhoneDependencies(createRule(changes))).toEqual(expected);
  });
});

describe('overriding', () => {
  it('is whole when a higher rule covers the window', () => {
    expect(
      getLastRuleOverride({ start: '11:00' }, { action: 'blockDischarge' }),
    ).toEqual({ byRuleId: 'rule-0', extent: 'whole' });
  });

  it('is whole when two higher rules cover it together', () => {
    expect(
      getLastRuleOverride({ end: '13:00' }, { start: '13:00' }, {})?.extent,
    ).toBe('whole');
  });

  it.each<Partial<Rule>>([{ end: '13:00' }, { days: [1] }, { socAbove: 50 }])(
    'is partial under a higher rule with %j',
    changes => {
      expect(getLastRuleOverride(changes, {})?.extent).toBe('partial');
    },
  );

  it('follows a Sunday window past midnight into Monday', () => {
    expect(
      getLastRuleOverride(
        { days: [7], start: '22:00', end: '02:00' },
        { days: [1], start: '00:00', end: '01:00' },
      )?.extent,
    ).toBe('whole');
  });

  it.each<Partial<Rule>>([
    { action: 'blockExport' },
    { enabled: false },
    { start: '14:00', end: '15:00' },
  ])('does not happen under a higher rule with %j', changes => {
    expect(getLastRuleOverride(changes, {})).toBeUndefined();
  });

  it('does not happen under a rule that is itself overridden', () => {
    expect(
      getLastRuleOverride(
        { action: 'allowExport' },
        { action: 'blockExport' },
        { action: 'allowExport', socAbove: 50 },
      ),
    ).toBeUndefined();
  });
});
