import {
  COSY_BANDS,
  createBands,
  createDispatchSlot,
  createHistory,
  createMiddayForecast,
  createTestPlan,
  describeTable,
  findWindow,
  formatPlantTime,
  getSlotAt,
  parsePlantTime,
} from '../../support/planner/builders';

const EVENING_SLOT = createDispatchSlot('2027-01-13 19:00', '2027-01-13 20:00');
const SOLAR_AWARE = {
  settings: { isSolarAware: true },
  forecast: createMiddayForecast(5),
};

describe('bump slots', () => {
  it('acceptance 10: includes a new bump slot as grid charge', () => {
    expect(
      describeTable(createTestPlan({ dispatchSlots: [EVENING_SLOT] })),
    ).toEqual([
      '00:00 charge 100',
      '05:30 floor 10',
      '19:00 charge 100',
      '20:00 floor 10',
      '23:30 charge 100',
    ]);
  });

  it('prices the window at the slot’s price', () => {
    const plan = createTestPlan({
      dispatchSlots: [{ ...EVENING_SLOT, importP: 7 }],
    });

    expect(findWindow(plan, 'bumpSlot')?.priceP).toBe(7);
  });

  it('has the same night target with and without a slot', () => {
    const targets = [[], [EVENING_SLOT]].map(
      dispatchSlots =>
        getSlotAt(createTestPlan({ ...SOLAR_AWARE, dispatchSlots }), '01:00')
          .targetSoc,
    );

    expect(targets).toEqual([70, 70]);
  });

  it('allows no discharge while a slot extends the night to 07:00', () => {
    const dispatchSlots = [
      createDispatchSlot('2027-01-14 05:30', '2027-01-14 07:00'),
    ];

    expect(describeTable(createTestPlan({ dispatchSlots }))).toEqual([
      '00:00 charge 100',
      '07:00 floor 10',
      '23:30 charge 100',
    ]);
  });

  describe('inside the cheap band', () => {
    const dispatchSlots = ['01', '02', '04'].map(hour =>
      createDispatchSlot(`2027-01-14 ${hour}:00`, `2027-01-14 ${hour}:30`),
    );

    it('leave the table unchanged', () => {
      expect(createTestPlan({ ...SOLAR_AWARE, dispatchSlots }).slots).toEqual(
        createTestPlan(SOLAR_AWARE).slots,
      );
    });

    it('give the plan no expiry', () => {
      expect(createTestPlan({ dispatchSlots }).validUntil).toBeUndefined();
    });
  });

  it('widens a supplier’s slot to the half hours that it touches', () => {
    const dispatchSlots = [
      createDispatchSlot('2027-01-13 19:12', '2027-01-13 19:41'),
    ];

    expect(createTestPlan({ dispatchSlots }).slots).toEqual(
      createTestPlan({ dispatchSlots: [EVENING_SLOT] }).slots,
    );
  });

  it('expires when the slot comes round again', () => {
    const plan = createTestPlan({ dispatchSlots: [EVENING_SLOT] });

    expect([formatPlantTime(plan.validUntil), plan.expiryCause]).toEqual([
      '2027-01-14 19:00',
      'bumpSlot',
    ]);
  });

  it('keeps the whole slot while it is in progress', () => {
    const dispatchSlots = [EVENING_SLOT];
    const now = parsePlantTime('2027-01-13 19:40');

    expect(createTestPlan({ dispatchSlots, now }).slots).toEqual(
      createTestPlan({ dispatchSlots }).slots,
    );
  });

  it('drops a slot rather than a guaranteed cheap band', () => {
    const plan = createTestPlan({
      bands: COSY_BANDS,
      dispatchSlots: [EVENING_SLOT],
    });

    expect(plan.slots).toEqual(createTestPlan({ bands: COSY_BANDS }).slots);
    expect(plan.droppedWindows).toMatchObject([
      { reason: 'bumpSlot', start: EVENING_SLOT.start, end: EVENING_SLOT.end },
    ]);
  });

  it('drops a sale rather than a slot', () => {
    const bands = createBands([
      ['01:00', 7, 15],
      ['05:00', 30, 15],
      ['16:00', 30, 29],
      ['18:00', 30, 15],
    ]);
    const plan = createTestPlan({
      bands,
      history: createHistory(() => 0.1),
      dispatchSlots: [EVENING_SLOT],
    });

    expect(plan.droppedWindows.map(window => window.reason)).toEqual([
      'peakExport',
    ]);
  });
});

describe('a free slot that the owner adds for 12:00 to 14:00 on 14 January', () => {
  const dispatchSlots = [
    createDispatchSlot('2027-01-14 12:00', '2027-01-14 14:00', {
      source: 'scheduled',
      importP: 0,
    }),
  ];
  const createPlanAt = (time: string) =>
    createTestPlan({ dispatchSlots, now: parsePlantTime(time) });

  it.each([
    ['2027-01-13 10:00', false],
    ['2027-01-13 13:00', false],
    ['2027-01-13 14:00', true],
    ['2027-01-14 13:00', true],
    ['2027-01-14 16:00', false],
  ])('planned at %s has grid charge %s', (time, expected) => {
    expect(getSlotAt(createPlanAt(time), '13:30').gridCharge).toBe(expected);
  });

  it.each(['2027-01-13 10:00', '2026-12-20 10:00'])(
    'makes a plan of %s, which lacks it, expire at its start',
    time => {
      expect(formatPlantTime(createPlanAt(time).validUntil)).toBe(
        '2027-01-14 12:00',
      );
    },
  );
});
