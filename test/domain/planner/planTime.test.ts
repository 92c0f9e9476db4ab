import { HOUR_MS } from '@/utils/duration';

import {
  COSY_BANDS,
  createBands,
  createDispatchSlot,
  createHistory,
  createMiddayForecast,
  createRules,
  createTestPlan,
  describeTable,
  findWindow,
  FLUX_BANDS,
  formatPlantTime,
  NIGHT_BANDS,
  parsePlantTime,
  PLAN_TIME,
} from '../../support/planner/builders';

const GMT_BANDS = createBands(
  [
    ['00:30', 13, 4],
    ['07:30', 31, 4],
  ],
  'utc',
);

describe('clock changes', () => {
  it.each(['2027-03-28', '2027-10-31'])(
    'starts the peak at 16:00 on %s',
    date => {
      const plan = createTestPlan({
        bands: FLUX_BANDS,
        now: parsePlantTime(`${date} 00:00`),
      });
      const peak = plan.projection.find(point => point.importP === 37.38);

      expect(formatPlantTime(peak?.start)).toBe(`${date} 16:00`);
    },
  );

  it.each([
    ['2027-03-27', 5],
    ['2027-10-30', 7],
  ])('gives the 23:30 to 05:30 charge of %s %i hours', (date, expected) => {
    const { start, end } = findWindow(
      createTestPlan({ now: parsePlantTime(`${date} 16:00`) }),
      'cheapBand',
    )!;

    expect((end - start) / HOUR_MS).toBe(expected);
  });

  it.each([
    ['2027-03-27', '2027-03-28'],
    ['2027-10-30', '2027-10-31'],
  ])('keeps a Sunday rule planned on %s at its clock time', (date, sunday) => {
    const plan = createTestPlan({
      rules: createRules({ days: [7] }),
      now: parsePlantTime(`${date} 16:00`),
    });

    expect(formatPlantTime(findWindow(plan, 'rule')?.start)).toBe(
      `${sunday} 12:00`,
    );
  });

  it('moves a GMT band an hour later in summer', () => {
    const plan = createTestPlan({
      bands: GMT_BANDS,
      now: parsePlantTime('2027-07-01 16:00'),
    });

    expect(describeTable(plan)).toEqual([
      '00:00 floor 10',
      '01:30 charge 100',
      '08:30 floor 10',
    ]);
  });

  it('expires a GMT band’s plan when the clocks change', () => {
    expect(createTestPlan({ bands: GMT_BANDS })).toMatchObject({
      validUntil: Date.parse('2027-03-28T01:00Z'),
      expiryCause: 'clockChange',
    });
  });

  it('gives a clock-time band’s plan no expiry', () => {
    expect(
      createTestPlan({ now: parsePlantTime('2027-03-27 16:00') }).validUntil,
    ).toBeUndefined();
  });

  it('does not expire in the past during the repeated hour', () => {
    const now = Date.parse('2027-10-31T01:10Z');
    const rules = createRules({
      action: 'blockExport',
      blocksSolar: true,
      start: '00:00',
      end: '01:30',
    });

    expect(createTestPlan({ rules, now }).validUntil).toBe(
      Date.parse('2027-10-31T01:30Z'),
    );
  });

  it('keeps a bump slot that ends as the clocks go back', () => {
    const slot = {
      ...createDispatchSlot('2027-10-31 00:00', '2027-10-31 00:30'),
      end: Date.parse('2027-10-31T01:00Z'),
    };
    const plan = createTestPlan({
      bands: createBands([['00:00', 26, 4]]),
      dispatchSlots: [slot],
      now: parsePlantTime('2027-10-30 16:00'),
    });

    expect(describeTable(plan)).toEqual(['00:00 charge 100', '02:00 floor 10']);
  });
});

describe.each([
  ['a night tariff', NIGHT_BANDS],
  ['Flux', FLUX_BANDS],
  ['Cosy', COSY_BANDS],
])('stability on %s', (_, bands) => {
  const common = {
    bands,
    settings: { isSolarAware: true },
    history: createHistory(() => 0.4),
  };
  const createPlanAt = (now: number, soc: number) =>
    createTestPlan({
      ...common,
      now,
      battery: { soc },
      forecast: createMiddayForecast(5, now),
    });

  it('gives the same table at every half hour as the battery follows the plan', () => {
    const plan = createPlanAt(PLAN_TIME, 100);

    for (const { start, soc } of plan.projection) {
      expect(createPlanAt(start, Math.round(soc)).slots).toEqual(plan.slots);
    }
  });

  it.each([48, 53])('gives the same table at a SOC of %i as at 50', soc => {
    expect(createPlanAt(PLAN_TIME, soc).slots).toEqual(
      createPlanAt(PLAN_TIME, 50).slots,
    );
  });
});
