import {
  createHistory,
  createRules,
  createTestPlan,
  describeTable,
  findWindow,
  FLUX_BANDS,
  formatPlantTime,
  getSlotAt,
  parsePlantTime,
  type PlanChanges,
} from '../../support/planner/builders';

const PEAK = { start: '16:00', end: '19:00' };
const NIGHT = { start: '23:30', end: '05:30' };
const SELLING = { bands: FLUX_BANDS, history: createHistory(() => 0.1) };

function getSlotWithRules(
  time: string,
  rules: Parameters<typeof createRules>,
  changes: PlanChanges = {},
) {
  return getSlotAt(
    createTestPlan({ rules: createRules(...rules), ...changes }),
    time,
  );
}

describe('force charge', () => {
  it('charges to 100 % at the rated power', () => {
    expect(getSlotWithRules('13:00', [{}])).toMatchObject({
      gridCharge: true,
      targetSoc: 100,
      powerW: 3600,
    });
  });

  it('charges to the level of a “below” condition, whatever the SOC is now', () => {
    expect(getSlotWithRules('13:00', [{ socBelow: 40 }])).toMatchObject({
      gridCharge: true,
      targetSoc: 40,
    });
  });

  it('never lowers a planned target', () => {
    expect(
      getSlotWithRules('01:00', [{ ...NIGHT, socBelow: 40 }]).targetSoc,
    ).toBe(100);
  });

  it('names the rule in the plan', () => {
    expect(
      findWindow(createTestPlan({ rules: createRules({}) }), 'rule')?.ruleId,
    ).toBe('rule-0');
  });
});

describe('block discharge', () => {
  const action = 'blockDischarge';

  it('holds the battery', () => {
    expect(getSlotWithRules('13:00', [{ action }])).toMatchObject({
      gridCharge: false,
      targetSoc: 100,
    });
  });

  it('holds at the level of a “below” condition', () => {
    expect(
      getSlotWithRules('13:00', [{ action, socBelow: 40 }]).targetSoc,
    ).toBe(40);
  });

  it('keeps a planned grid charge', () => {
    const rules = createRules({ action, start: '22:00', end: '07:00' });

    expect(describeTable(createTestPlan({ rules }))).toEqual([
      '00:00 charge 100',
      '05:30 floor 100',
      '07:00 floor 10',
      '22:00 floor 100',
      '23:30 charge 100',
    ]);
  });

  it('stops a planned sale', () => {
    expect(getSlotWithRules('18:30', [{ action, ...PEAK }], SELLING).sell).toBe(
      false,
    );
  });
});

describe('block export', () => {
  const rule = { action: 'blockExport', ...PEAK } as const;

  it('replaces a planned sale with self-use', () => {
    expect(getSlotWithRules('18:30', [rule], SELLING)).toMatchObject({
      sell: false,
      targetSoc: 10,
    });
  });

  it('uses no slot where nothing is sold', () => {
    expect(createTestPlan({ rules: createRules(rule) }).slots).toEqual(
      createTestPlan().slots,
    );
  });

  it('leaves solar export on by default', () => {
    expect(createTestPlan({ rules: createRules(rule) }).blocksSolarExport).toBe(
      false,
    );
  });

  describe('with “Also block solar”', () => {
    const solarRule = { ...rule, blocksSolar: true };

    it.each([
      ['15:59', false],
      ['16:00', true],
      ['19:00', false],
    ])('at %s blocks solar export: %s', (time, expected) => {
      const now = parsePlantTime(`2027-01-13 ${time}`);

      expect(
        createTestPlan({ rules: createRules(solarRule), now })
          .blocksSolarExport,
      ).toBe(expected);
    });

    it('expires when the last of two adjoining blocks ends', () => {
      const plan = createTestPlan({
        rules: createRules(solarRule, {
          ...solarRule,
          start: '19:00',
          end: '20:15',
        }),
      });

      expect([formatPlantTime(plan.validUntil), plan.expiryCause]).toEqual([
        '2027-01-13 20:15',
        'solarExportBlock',
      ]);
    });

    it('is lifted by a higher allow-export rule', () => {
      const rules = createRules({ action: 'allowExport', ...PEAK }, solarRule);

      expect(createTestPlan({ rules }).blocksSolarExport).toBe(false);
    });
  });
});

describe('allow export', () => {
  const allow = { action: 'allowExport', ...PEAK } as const;
  const block = { action: 'blockExport', ...PEAK } as const;

  it('lifts a lower block-export rule', () => {
    expect(getSlotWithRules('18:30', [allow, block], SELLING).sell).toBe(true);
  });

  it('does not lift a higher block-export rule', () => {
    expect(getSlotWithRules('18:30', [block, allow], SELLING).sell).toBe(false);
  });

  it('starts no sale without a level', () => {
    expect(getSlotWithRules('18:30', [allow]).sell).toBe(false);
  });

  it.each([
    [60, 60],
    [5, 20],
  ])('above %i %% sells down to %i %%', (socAbove, targetSoc) => {
    expect(getSlotWithRules('18:30', [{ ...allow, socAbove }])).toMatchObject({
      sell: true,
      targetSoc,
    });
  });

  it('sells nothing on an inverter without sell flags', () => {
    const changes = { limits: { supportsSell: false } };

    expect(
      getSlotWithRules('18:30', [{ ...allow, socAbove: 60 }], changes).sell,
    ).toBe(false);
  });
});

describe('priority', () => {
  const sell = { action: 'allowExport', socAbove: 30 } as const;

  it('lets the higher rule win where two overlap', () => {
    const rules = createRules({ ...sell, start: '13:00', end: '15:00' }, {});

    expect(describeTable(createTestPlan({ rules })).slice(2, 5)).toEqual([
      '12:00 charge 100',
      '13:00 sell 30',
      '15:00 floor 10',
    ]);
  });

  it('follows `order`, not the array index', () => {
    expect(
      getSlotWithRules('13:00', [{ ...sell, order: 2 }, { order: 1 }])
        .gridCharge,
    ).toBe(true);
  });

  it('lets a rule outrank the planner', () => {
    expect(getSlotWithRules('01:00', [{ ...sell, ...NIGHT }])).toMatchObject({
      gridCharge: false,
      sell: true,
    });
  });

  it('shows that a toggle outranks a rule', () => {
    const plan = createTestPlan({
      rules: createRules({}),
      overrides: { chargeOn: false },
    });

    expect(findWindow(plan, 'rule')?.blockedBy).toBe('chargeOn');
  });

  it('ignores a disabled rule', () => {
    expect(getSlotWithRules('13:00', [{ enabled: false }]).gridCharge).toBe(
      false,
    );
  });

  it.each([
    [61, 100],
    [60, 10],
  ])(
    'at a SOC of %i gives “block discharge above 60” a floor of %i',
    (soc, expected) => {
      const rule = { action: 'blockDischarge', socAbove: 60 } as const;

      expect(
        getSlotWithRules('13:00', [rule], { battery: { soc } }).targetSoc,
      ).toBe(expected);
    },
  );
});
