import { layOutPrices, listPriceRuns } from '@/components/tariff/chartLayout';

const createPrice = (start: string, importP: number, exportP = 0) => ({
  start,
  importP,
  exportP,
});

it('joins consecutive half hours at one price into a run', () => {
  const prices = [
    createPrice('00:00', 9),
    createPrice('00:30', 9),
    createPrice('01:00', 30),
  ];

  expect(listPriceRuns(prices, 'importP')).toEqual([
    { startIndex: 0, halfHourCount: 2, priceP: 9 },
    { startIndex: 2, halfHourCount: 1, priceP: 30 },
  ]);
});

it('ends a run at a gap', () => {
  const prices = [createPrice('00:00', 9), createPrice('01:00', 9)];

  expect(listPriceRuns(prices, 'importP')).toHaveLength(2);
});

it('leaves room below the baseline for a negative price', () => {
  const prices = [createPrice('00:00', -10, 10), createPrice('00:30', 30, 10)];

  expect(layOutPrices(prices, 144)).toMatchObject({
    importP: { baselineY: 82, pointsPerPenny: 2 },
    exportP: { baselineY: 144, pointsPerPenny: 2 },
  });
});

it('has finite baselines when every price is zero', () => {
  expect(layOutPrices([createPrice('00:00', 0)], 144)).toMatchObject({
    importP: { baselineY: 122 },
    exportP: { baselineY: 144 },
  });
});
