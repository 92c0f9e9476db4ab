import { getDefaultPlannerSettings } from '@/domain/planner/getDefaultPlannerSettings';
import { createLoadProfile, listRecentDays } from '@/domain/planner/recentDays';
import type { EnergyInterval } from '@/types/energy';
import { sum } from '@/utils/math';

import {
  createBands,
  createHistory,
  createMiddayForecast,
  createTestPlan,
  findWindow,
  FLUX_BANDS,
  parsePlantTime,
  PLAN_TIME,
  TIME_ZONE,
} from '../../support/planner/builders';

/** 3.8 kWh from 17:00 to 21:00, which takes 40 % out of the battery. */
const history = createHistory(hour => (hour >= 17 && hour < 21 ? 0.95 : 0));

function getSocAt(plan: ReturnType<typeof createTestPlan>, time: string) {
  return plan.projection.find(point => point.start === parsePlantTime(time))
    ?.soc;
}

describe('the projection', () => {
  it('discharges for the load, with losses', () => {
    const plan = createTestPlan({ history, battery: { soc: 70 } });

    expect(getSocAt(plan, '2027-01-13 21:00')).toBeCloseTo(30);
  });

  it('charges at the charge power, with losses', () => {
    const plan = createTestPlan({ history, battery: { chargePowerW: 2000 } });

    expect(getSocAt(plan, '2027-01-14 00:30')).toBeCloseTo(29);
  });

  it('prices a charge window', () => {
    // 9 kWh stored is 9.47 kWh bought, at 8p.
    expect(
      findWindow(createTestPlan({ history }), 'cheapBand')?.costP,
    ).toBeCloseTo(75.79);
  });

  it('totals the solar of the next 24 hours', () => {
    expect(
      createTestPlan({ forecast: createMiddayForecast(6) }).solarKwh,
    ).toBeCloseTo(6);
  });

  it('states the saving against a battery with no schedule', () => {
    const plan = createTestPlan({
      history,
      battery: { soc: 10 },
      now: parsePlantTime('2027-01-13 23:00'),
    });

    // 3.8 kWh at 30p, less 4.21 kWh at 8p and 3.8p of wear.
    expect(plan.savingP).toBeCloseTo(76.52);
  });
});

describe('toggles', () => {
  it('projects no charge with Charge off', () => {
    const plan = createTestPlan({ history, overrides: { chargeOn: false } });

    expect(getSocAt(plan, '2027-01-14 06:00')).toBeCloseTo(10);
  });

  it('projects no discharge with Discharge off', () => {
    const plan = createTestPlan({ history, overrides: { dischargeOn: false } });

    expect(getSocAt(plan, '2027-01-13 21:00')).toBe(50);
  });

  it.each(['exportOn', 'dischargeOn', 'chargeOn'])(
    'marks a sale as blocked by %s',
    toggle => {
      const plan = createTestPlan({
        bands: FLUX_BANDS,
        overrides: { [toggle]: false },
      });

      expect(findWindow(plan, 'peakExport')).toMatchObject({
        blockedBy: toggle,
        costP: 0,
      });
    },
  );
});

describe('the load profile', () => {
  const getProfile = (intervals: EnergyInterval[]) =>
    createLoadProfile(
      listRecentDays({
        history: intervals,
        now: PLAN_TIME,
        timeZone: TIME_ZONE,
      }),
    );
  const createNoon = (date: string, loadKwh?: number) => ({
    start: parsePlantTime(`${date} 12:00`),
    loadKwh,
  });

  it('assumes 9 kWh a day with no history', () => {
    expect(sum(getProfile([]))).toBeCloseTo(9);
  });

  it('is the mean of the days that have a value', () => {
    expect(
      getProfile([
        createNoon('2027-01-10', 1),
        createNoon('2027-01-11'),
        createNoon('2027-01-12', 2),
      ])[24],
    ).toBe(1.5);
  });

  it('leaves out today and days over four weeks old', () => {
    expect(
      getProfile([
        createNoon('2026-12-15', 9),
        createNoon('2026-12-16', 1),
        createNoon('2027-01-13', 9),
      ])[24],
    ).toBe(1);
  });
});

describe('the default settings', () => {
  it.each([
    [4, true],
    [12, false],
  ])(
    'with import at 9p and export at %ip have solar-aware charging %s',
    (exportP, isSolarAware) => {
      const bands = createBands([
        ['00:30', 9, exportP],
        ['05:30', 34, exportP],
      ]);

      expect(getDefaultPlannerSettings(bands, { supportsSell: true })).toEqual({
        isSolarAware,
        isSellEnabled: true,
        targetSoc: 100,
      });
    },
  );

  it('compare with the daytime export price, not the peak', () => {
    expect(
      getDefaultPlannerSettings(FLUX_BANDS, { supportsSell: true })
        .isSolarAware,
    ).toBe(true);
  });

  it('do not sell on an inverter without sell flags', () => {
    expect(
      getDefaultPlannerSettings(FLUX_BANDS, { supportsSell: false })
        .isSellEnabled,
    ).toBe(false);
  });
});
