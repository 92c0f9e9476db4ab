import {
  createBands,
  createHistory,
  createTestPlan,
  describeTable,
  findWindow,
  FLUX_BANDS,
  getSlotAt,
  type PlanChanges,
} from '../../support/planner/builders';

const HIGH_EXPORT_BANDS = createBands([
  ['00:00', 7, 15],
  ['05:00', 30, 15],
]);
const LOW_LOAD_HISTORY = createHistory(() => 0.1);

function listSellSlots(changes: PlanChanges) {
  return createTestPlan({
    bands: HIGH_EXPORT_BANDS,
    history: LOW_LOAD_HISTORY,
    ...changes,
  }).slots.filter(slot => slot.sell);
}

describe('selling', () => {
  it('sells down to 20 % just before the cheap band on a flat export price', () => {
    const plan = createTestPlan({
      bands: HIGH_EXPORT_BANDS,
      history: LOW_LOAD_HISTORY,
    });

    expect(describeTable(plan)).toEqual([
      '00:00 charge 100',
      '05:00 floor 10',
      '22:00 sell 20',
    ]);
  });

  it('gives the cheap band as the reason on a flat export price', () => {
    const plan = createTestPlan({
      bands: HIGH_EXPORT_BANDS,
      history: LOW_LOAD_HISTORY,
    });

    expect(findWindow(plan, 'sellBeforeCheap')?.priceP).toBe(15);
  });

  it('sells in the peak export band', () => {
    const plan = createTestPlan({
      bands: FLUX_BANDS,
      history: LOW_LOAD_HISTORY,
    });

    expect(findWindow(plan, 'peakExport')?.priceP).toBe(30.31);
  });

  it('stops a sale at 20:00 without another write', () => {
    const bands = createBands([
      ['02:00', 10, 5],
      ['05:00', 25, 5],
      ['17:00', 35, 30],
      ['20:00', 25, 5],
    ]);
    const plan = createTestPlan({ bands, history: LOW_LOAD_HISTORY });

    expect(['19:55', '20:05'].map(time => getSlotAt(plan, time).sell)).toEqual([
      true,
      false,
    ]);
  });

  it('does not sell at 18p what it bought at 17p', () => {
    const bands = createBands([
      ['00:00', 17, 18],
      ['05:00', 30, 18],
    ]);

    expect(listSellSlots({ bands })).toEqual([]);
  });

  it.each([
    ['before the cheap band', 27],
    ['in a peak band', 5],
  ])(
    'sells at most 3 of 10 kWh %s when the home needs 5 kWh at 28p',
    (_, otherExportP) => {
      const plan = createTestPlan({
        bands: createBands([
          ['00:00', 7, otherExportP],
          ['05:00', 28, otherExportP],
          ['16:00', 28, 27],
          ['18:00', 28, otherExportP],
        ]),
        history: createHistory(hour => (hour >= 18 && hour < 23 ? 1 : 0)),
        battery: { soc: 100 },
      });
      const incomeP = -plan.windows.find(({ action }) => action === 'sell')!
        .costP!;

      expect(incomeP / 27).toBeGreaterThan(2);
      expect(incomeP / 27).toBeLessThanOrEqual(3);
    },
  );

  it('does not sell when the home uses the whole battery', () => {
    expect(listSellSlots({ history: createHistory(() => 1) })).toEqual([]);
  });

  it('sells for longer than the mean day allows when every other day leaves the battery full', () => {
    const steady = listSellSlots({ history: createHistory(() => 0.25) });
    const varied = listSellSlots({
      history: createHistory((_, dayIndex) => (dayIndex % 2 === 0 ? 0.5 : 0)),
    });

    expect([steady[0]?.start, varied[0]?.start]).toEqual(['23:00', '22:00']);
  });

  it('does not sell with the switch off', () => {
    expect(listSellSlots({ settings: { isSellEnabled: false } })).toEqual([]);
  });

  it('does not sell on an inverter without sell flags', () => {
    expect(listSellSlots({ limits: { supportsSell: false } })).toEqual([]);
  });

  it('does not sell with Charge off', () => {
    expect(listSellSlots({ overrides: { chargeOn: false } })).toEqual([]);
  });

  it('stops at the inverter’s minimum SOC when that is above 20 %', () => {
    expect(listSellSlots({ limits: { minSoc: 30 } })[0]?.targetSoc).toBe(30);
  });
});
