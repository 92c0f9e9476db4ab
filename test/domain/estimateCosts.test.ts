import { estimateCosts } from '@/domain/reports/estimateCosts';
import type { EnergyInterval } from '@/types/energy';
import type { Band } from '@/types/tariff';

const BANDS: Band[] = [
  { start: '00:30', end: '05:30', importP: 10, exportP: 5, timeBasis: 'local' },
  {
    start: '05:30',
    end: '00:30',
    importP: 30,
    exportP: 15,
    timeBasis: 'local',
  },
];
const NIGHT = Date.parse('2026-06-17T05:00+01:00');
const DAY = Date.parse('2026-06-17T05:30+01:00');
const RANGE = { start: NIGHT, end: Date.parse('2026-06-17T06:00+01:00') };

function estimateDayCosts(intervals: EnergyInterval[]) {
  return estimateCosts(intervals, RANGE, BANDS, 'Europe/London');
}

it('prices each half hour in its own band', () => {
  expect(
    estimateDayCosts([
      { start: NIGHT, loadKwh: 1, importKwh: 4, exportKwh: 0 },
      { start: DAY, loadKwh: 2, importKwh: 0, exportKwh: 1 },
    ]),
  ).toEqual({
    importCostP: 40,
    exportIncomeP: 15,
    netCostP: 25,
    gridOnlyCostP: 70,
    savingP: 45,
    coveragePercent: 100,
  });
});

it('gives a negative saving when charging cost more than it avoided', () => {
  expect(
    estimateDayCosts([{ start: DAY, loadKwh: 1, importKwh: 3, exportKwh: 0 }])
      ?.savingP,
  ).toBe(-60);
});

it('does not count load as saved when its import is unknown', () => {
  expect(
    estimateDayCosts([
      { start: NIGHT, loadKwh: 1, importKwh: 1, exportKwh: 0 },
      { start: DAY, loadKwh: 2 },
    ]),
  ).toMatchObject({ savingP: 0, coveragePercent: 50 });
});

it('has no estimate without half hours', () => {
  expect(estimateDayCosts([])).toBeUndefined();
});
