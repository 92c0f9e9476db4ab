import fc from 'fast-check';

import { getSelfPoweredPercent } from '@/domain/statistics/getSelfPoweredPercent';

const ZERO = {
  genKwh: 0,
  loadKwh: 0,
  importKwh: 0,
  exportKwh: 0,
  chargeKwh: 0,
  dischargeKwh: 0,
};

it('is the share of the load that was not imported', () => {
  const totals = {
    ...ZERO,
    genKwh: 20,
    loadKwh: 10,
    importKwh: 2,
    exportKwh: 12,
  };

  expect(getSelfPoweredPercent(totals)).toBe(80);
});

it('is zero for a home that runs on a battery charged from the grid', () => {
  const totals = {
    ...ZERO,
    loadKwh: 9,
    importKwh: 10,
    chargeKwh: 8,
    dischargeKwh: 7,
  };

  expect(getSelfPoweredPercent(totals)).toBe(0);
});

it('still counts solar when grid charging lifts import above the load', () => {
  const totals = {
    ...ZERO,
    genKwh: 8,
    loadKwh: 6,
    importKwh: 8,
    chargeKwh: 10,
  };

  expect(getSelfPoweredPercent(totals)).toBe(50);
});

it('counts energy stored before the period as the home’s own', () => {
  expect(getSelfPoweredPercent({ ...ZERO, loadKwh: 3, dischargeKwh: 3 })).toBe(
    100,
  );
});

it('is unknown without an import figure', () => {
  expect(getSelfPoweredPercent({ genKwh: 5, exportKwh: 1 })).toBeUndefined();
});

it('is unknown when no energy flowed', () => {
  expect(getSelfPoweredPercent(ZERO)).toBeUndefined();
});

it('stays within 0 to 100 for any counters', () => {
  const anyKwh = fc.double({ min: -10, max: 5000, noNaN: true });
  const anyTotals = fc.record({
    genKwh: anyKwh,
    importKwh: anyKwh,
    exportKwh: anyKwh,
    chargeKwh: anyKwh,
    dischargeKwh: anyKwh,
  });

  fc.assert(
    fc.property(anyTotals, totals => {
      const percent = getSelfPoweredPercent(totals) ?? 0;

      expect(percent).toBeGreaterThanOrEqual(0);
      expect(percent).toBeLessThanOrEqual(100);
    }),
    { seed: 7 },
  );
});
