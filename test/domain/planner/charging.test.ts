import {
  COSY_BANDS,
  createBands,
  createHistory,
  createMiddayForecast,
  createTestPlan,
  describeTable,
  findWindow,
  FLUX_BANDS,
  getSlotAt,
} from '../../support/planner/builders';

describe('cheap windows', () => {
  it('splits a 23:30 to 05:30 band at midnight', () => {
    expect(describeTable(createTestPlan())).toEqual([
      '00:00 charge 100',
      '05:30 floor 10',
      '23:30 charge 100',
    ]);
  });

  it('pads the table to six distinct starts on the half hour', () => {
    expect(createTestPlan().slots.map(slot => slot.start)).toEqual([
      '00:00',
      '05:30',
      '10:00',
      '14:30',
      '19:00',
      '23:30',
    ]);
  });

  it('charges to the target that the owner set', () => {
    const plan = createTestPlan({ settings: { targetSoc: 80 } });

    expect(getSlotAt(plan, '01:00').targetSoc).toBe(80);
  });

  it('charges in every band that has the lowest price', () => {
    expect(describeTable(createTestPlan({ bands: COSY_BANDS }))).toEqual([
      '00:00 floor 10',
      '04:00 charge 100',
      '07:00 floor 10',
      '13:00 charge 100',
      '16:00 floor 10',
      '22:00 charge 100',
    ]);
  });

  it('plans nothing on a flat tariff', () => {
    const plan = createTestPlan({ bands: createBands([['00:00', 26, 15]]) });

    expect(describeTable(plan)).toEqual(['00:00 floor 10']);
  });

  it('plans nothing when losses and wear exceed the price difference', () => {
    const bands = createBands([
      ['00:00', 25, 4],
      ['06:00', 28, 4],
    ]);

    expect(describeTable(createTestPlan({ bands }))).toEqual([
      '00:00 floor 10',
    ]);
  });

  it('charges at a negative price', () => {
    const bands = createBands([
      ['02:00', -5, 0],
      ['05:00', 20, 0],
    ]);

    expect(getSlotAt(createTestPlan({ bands }), '03:00').gridCharge).toBe(true);
  });

  describe('with a one-hour cheapest band', () => {
    const bands = createBands([
      ['02:00', 5, 4],
      ['03:00', 12, 4],
      ['05:00', 30, 4],
    ]);

    it('adds the next cheapest band while energy is still required', () => {
      expect(describeTable(createTestPlan({ bands }))).toEqual([
        '00:00 floor 10',
        '02:00 charge 100',
        '05:00 floor 10',
      ]);
    });

    it('leaves the next cheapest band out when one hour is enough', () => {
      const plan = createTestPlan({ bands, history: createHistory(() => 0.1) });

      expect(getSlotAt(plan, '04:00').gridCharge).toBe(false);
    });
  });
});

describe('solar-aware charging', () => {
  /** 3.8 kWh a day, all in the evening, so that all solar is surplus. */
  const history = createHistory(hour => (hour >= 19 && hour < 23 ? 0.95 : 0));
  const settings = { isSolarAware: true };

  it('acceptance 9: plans no grid charge for 10 kWh of surplus and a need of 6 kWh', () => {
    const plan = createTestPlan({
      settings,
      history,
      battery: { soc: 80 },
      forecast: createMiddayForecast(10),
    });

    expect(plan.slots.filter(slot => slot.gridCharge)).toEqual([]);
  });

  it('gives solar as the reason for not charging', () => {
    const plan = createTestPlan({
      settings,
      history,
      forecast: createMiddayForecast(10),
    });

    expect(findWindow(plan, 'solarCoversCharge')?.action).toBe('selfUse');
  });

  it('lowers the target by the predicted surplus', () => {
    const plan = createTestPlan({
      settings,
      history,
      forecast: createMiddayForecast(3),
    });

    expect(getSlotAt(plan, '01:00')).toMatchObject({
      gridCharge: true,
      targetSoc: 70,
    });
  });

  it('counts only solar above the load as surplus', () => {
    const plan = createTestPlan({
      settings,
      history: createHistory(() => 0.4),
      forecast: createMiddayForecast(5),
    });

    expect(getSlotAt(plan, '01:00').targetSoc).toBe(70);
  });

  it('ignores the forecast when it is off', () => {
    const plan = createTestPlan({
      history,
      forecast: createMiddayForecast(30),
    });

    expect(getSlotAt(plan, '01:00')).toMatchObject({
      gridCharge: true,
      targetSoc: 100,
    });
  });

  it('counts no surplus for a window that ends at the peak', () => {
    const plan = createTestPlan({
      settings,
      history,
      bands: COSY_BANDS,
      forecast: createMiddayForecast(3),
    });

    expect(getSlotAt(plan, '14:00').targetSoc).toBe(100);
  });

  it('keeps enough for the hours before the sun takes over', () => {
    const plan = createTestPlan({
      settings,
      history: createHistory(() => 0.4),
      forecast: createMiddayForecast(30),
    });

    expect(getSlotAt(plan, '01:00').targetSoc).toBe(30);
  });

  it('keeps enough for an evening that the surplus does not cover', () => {
    const plan = createTestPlan({
      settings,
      history: createHistory(() => 0.4),
      forecast: createMiddayForecast(5),
      battery: { capacityKwh: 5 },
    });

    // 10 % + (1.9 kWh of morning + 3.6 of evening − 2.85 stored) / 5 kWh
    expect(getSlotAt(plan, '01:00').targetSoc).toBe(65);
  });

  it('buys only what the peak needs when the cheap band spans the solar hours', () => {
    const plan = createTestPlan({
      settings,
      bands: createBands([
        ['16:00', 38, 4],
        ['19:00', 22, 4],
      ]),
      history: createHistory(() => 0.6),
      forecast: createMiddayForecast(10),
    });

    expect(getSlotAt(plan, '01:00').targetSoc).toBe(30);
  });

  it.each([
    [10, true],
    [100, false],
  ])('with a large battery at %i %% has grid charge %s', (soc, expected) => {
    const plan = createTestPlan({
      settings,
      history,
      battery: { soc, capacityKwh: 20 },
      forecast: createMiddayForecast(10),
    });

    expect(getSlotAt(plan, '01:00').gridCharge).toBe(expected);
  });

  it('keeps grid charge on when only today’s SOC makes it unnecessary', () => {
    const plan = createTestPlan({
      settings,
      history: createHistory(() => 0.4),
      battery: { soc: 100, capacityKwh: 20 },
      forecast: createMiddayForecast(7),
    });

    expect(getSlotAt(plan, '01:00')).toMatchObject({
      gridCharge: true,
      targetSoc: 75,
    });
  });
});

describe('holding', () => {
  it('keeps energy for the peak when the battery cannot last the day', () => {
    const plan = createTestPlan({
      bands: FLUX_BANDS,
      settings: { isSellEnabled: false },
      history: createHistory(() => 1.2),
    });

    expect(describeTable(plan)).toEqual([
      '00:00 floor 10',
      '02:00 charge 100',
      '05:00 floor 50',
      '16:00 floor 10',
    ]);
  });

  it('holds nothing when the battery lasts the day', () => {
    const plan = createTestPlan({
      bands: FLUX_BANDS,
      settings: { isSellEnabled: false },
      history: createHistory(() => 0.2),
    });

    expect(findWindow(plan, 'holdForDearerBand')).toBeUndefined();
  });
});
