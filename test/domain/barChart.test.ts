import fc from 'fast-check';

import {
  createSeriesPath,
  findGroupIndex,
  getAxisMaxKwh,
} from '@/domain/statistics/barChart';

const SCALE = { width: 300, height: 100, axisMaxKwh: 10 };

it.each([
  [0, 0.2],
  [2.7, 3],
  [22.4, 24],
  [1130, 1200],
])('gives a tallest bar of %d kWh an axis of %d', (genKwh, axisMaxKwh) => {
  expect(getAxisMaxKwh([{ genKwh }], ['genKwh'])).toBe(axisMaxKwh);
});

it('never ends the axis below a bar', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 10_000_000 }), energyWh => {
      const genKwh = energyWh / 1000;

      expect(getAxisMaxKwh([{ genKwh }], ['genKwh'])).toBeGreaterThanOrEqual(
        genKwh,
      );
    }),
    { seed: 7 },
  );
});

it('draws nothing for a missing value', () => {
  expect(createSeriesPath([undefined], 0, SCALE)).toBe('');
});

it('draws a stub for a measured zero', () => {
  expect(createSeriesPath([0], 0, SCALE)).toMatch(/^M.+Z$/);
});

it('selects the last group for a tap on the value axis', () => {
  expect(findGroupIndex(320, 7, 300)).toBe(6);
});
