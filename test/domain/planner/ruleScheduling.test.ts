import {
  COSY_BANDS,
  createBands,
  createHistory,
  createRules,
  createTestPlan,
  describeTable,
  FLUX_BANDS,
  formatPlantTime,
  getSlotAt,
  parsePlantTime,
} from '../../support/planner/builders';

const FLAT_BANDS = createBands([['00:00', 26, 4]]);

describe('a Thursday rule from 22:00 to 02:00', () => {
  const rules = createRules({ days: [4], start: '22:00', end: '02:00' });
  const createPlanAt = (time: string) =>
    createTestPlan({ rules, bands: FLAT_BANDS, now: parsePlantTime(time) });

  it.each([
    ['Wednesday 16:00', '2027-01-13 16:00', false],
    ['Thursday 01:00', '2027-01-14 01:00', false],
    ['Thursday 02:00', '2027-01-14 02:00', true],
    ['Friday 01:00', '2027-01-15 01:00', true],
    ['Friday 02:00', '2027-01-15 02:00', false],
  ])('on %s (%s) is in the table: %s', (_, time, expected) => {
    const plan = createPlanAt(time);

    expect(
      ['23:00', '01:30'].map(at => getSlotAt(plan, at).gridCharge),
    ).toEqual([expected, expected]);
  });

  it.each([
    ['is due and missing', '2027-01-13 16:00', '2027-01-14 22:00'],
    ['comes round on Friday', '2027-01-14 16:00', '2027-01-15 22:00'],
    ['is due next week', '2027-01-15 02:00', '2027-01-21 22:00'],
  ])('expires the plan when it %s', (_, time, expected) => {
    const plan = createPlanAt(time);

    expect([formatPlantTime(plan.validUntil), plan.expiryCause]).toEqual([
      expected,
      'rule',
    ]);
  });
});

describe('expiry of other rules', () => {
  it('keeps a weekday rule’s table until Saturday', () => {
    const plan = createTestPlan({
      rules: createRules({ days: [1, 2, 3, 4, 5] }),
    });

    expect(formatPlantTime(plan.validUntil)).toBe('2027-01-16 12:00');
  });

  it('gives a daily rule no expiry', () => {
    expect(
      createTestPlan({ rules: createRules({}) }).validUntil,
    ).toBeUndefined();
  });
});

describe('more windows than six slots hold', () => {
  it('drops the hold before the sale', () => {
    const plan = createTestPlan({
      bands: FLUX_BANDS,
      history: createHistory(() => 0.4),
      rules: createRules({ start: '22:00', end: '00:00' }),
    });

    expect(plan.droppedWindows.map(window => window.reason)).toEqual([
      'holdForDearerBand',
    ]);
  });

  it('drops a cheap band before a rule', () => {
    const rules = createRules({
      action: 'blockDischarge',
      start: '09:00',
      end: '10:00',
    });
    const plan = createTestPlan({ bands: COSY_BANDS, rules });

    expect(plan.droppedWindows.map(window => window.reason)).toEqual([
      'cheapBand',
    ]);
  });

  it('drops the lowest rule', () => {
    const rules = createRules(
      ...['18', '08', '12'].map(hour => ({
        start: `${hour}:00`,
        end: `${hour}:30`,
      })),
    );
    const plan = createTestPlan({ bands: FLAT_BANDS, rules });

    expect(plan.droppedWindows.map(window => window.ruleId)).toEqual([
      'rule-2',
    ]);
  });

  it('drops the shortest of several equally cheap bands', () => {
    const bands = createBands([
      ['01:00', 8, 4],
      ['04:00', 30, 4],
      ['09:00', 8, 4],
      ['09:30', 30, 4],
      ['13:00', 8, 4],
      ['16:00', 30, 4],
    ]);
    const plan = createTestPlan({ bands });

    expect(
      plan.droppedWindows.map(window => formatPlantTime(window.start)),
    ).toEqual(['2027-01-14 09:00']);
  });
});

describe('without a tariff', () => {
  const createOwnerSlots = (
    rows: [start: string, targetSoc: number, gridCharge?: boolean][],
  ) =>
    rows.map(([start, targetSoc, gridCharge = false], index) => ({
      index: index + 1,
      start,
      targetSoc,
      gridCharge,
      powerW: 3000,
      sell: false,
    }));
  const ownerSlots = createOwnerSlots([
    ['01:00', 90, true],
    ['05:00', 25],
    ['09:00', 25],
    ['13:00', 25],
    ['17:00', 25],
    ['21:00', 25],
  ]);

  it('returns the owner’s table as it is while no rule changes it', () => {
    const rules = createRules({ action: 'blockExport' });

    expect(createTestPlan({ bands: [], ownerSlots, rules }).slots).toEqual(
      ownerSlots,
    );
  });

  it('applies a rule on top of the owner’s table', () => {
    expect(
      describeTable(
        createTestPlan({ bands: [], ownerSlots, rules: createRules({}) }),
      ),
    ).toEqual([
      '00:00 floor 25',
      '01:00 charge 90',
      '05:00 floor 25',
      '12:00 charge 100',
      '14:00 floor 25',
    ]);
  });

  it('keeps the owner’s power limit outside the rule', () => {
    const plan = createTestPlan({
      bands: [],
      ownerSlots,
      rules: createRules({}),
    });

    expect(getSlotAt(plan, '18:00').powerW).toBe(3000);
  });

  it('gives up the owner’s self-use slots before their charge slot', () => {
    const fullSlots = createOwnerSlots([
      ['00:00', 20],
      ['01:00', 90, true],
      ['05:00', 20],
      ['16:00', 30],
      ['19:00', 40],
      ['22:00', 50],
    ]);
    const plan = createTestPlan({
      bands: [],
      ownerSlots: fullSlots,
      rules: createRules({}),
    });

    expect(describeTable(plan)).toEqual([
      '00:00 floor 20',
      '01:00 charge 90',
      '05:00 floor 20',
      '12:00 charge 100',
      '14:00 floor 20',
      '22:00 floor 50',
    ]);
  });

  it('states no saving', () => {
    expect(createTestPlan({ bands: [], ownerSlots }).savingP).toBeUndefined();
  });
});
