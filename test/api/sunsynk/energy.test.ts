import fc from 'fast-check';

import { toClockTime } from '@/utils/clockTime';
import { sum } from '@/utils/math';

import { createSunsynkContext } from '../../support/sunsynk/createSunsynkContext';
import type { ChartSeries } from '../../support/sunsynk/plantFixtures';
import { createPlant, createSeries } from '../../support/sunsynk/plantFixtures';

async function createChartClient(date: string, series: ChartSeries[]) {
  const plants = [createPlant({ charts: { [date]: series } })];
  const now = '2027-12-01T12:00:00Z';
  return (await createSunsynkContext({ plants, now })).client;
}

async function readMonth(series: ChartSeries[]) {
  return (await createChartClient('2027-05', series)).readDailyStats('2027-05');
}

async function readDay(date: string, series: ChartSeries[]) {
  return (await createChartClient(date, series)).readEnergyIntervals(date);
}

/** Returns a sample every 5 minutes. */
function createSamples(fromHour: number, toHour: number, powerW: number) {
  return Array.from(
    { length: (toHour - fromHour) * 12 },
    (_, index): [string, number] => [
      toClockTime(fromHour * 60 + index * 5),
      powerW,
    ],
  );
}

describe('readDailyStats', () => {
  it.each([
    ['Discharge', 'Charge', 'Export', 'Import', 'Load', 'PV'],
    [
      'Battery Discharging',
      'Battery Charging',
      'Sold electricity',
      'Purchased electricity',
      'Load Power Consumption',
      'PV Generation',
    ],
  ])('matches the labels that start with %s', async (...labels) => {
    const series = labels.map((label, index) =>
      createSeries(label, 'kWh', [['2027-05-03', index + 0.5]]),
    );

    expect(await readMonth(series)).toEqual([
      {
        date: '2027-05-03',
        dischargeKwh: 0.5,
        chargeKwh: 1.5,
        exportKwh: 2.5,
        importKwh: 3.5,
        loadKwh: 4.5,
        genKwh: 5.5,
      },
    ]);
  });

  it('leaves a missing value unknown', async () => {
    const stats = await readMonth([
      createSeries('PV', 'kWh', [
        ['2027-05-01', 0],
        ['2027-05-02', null],
      ]),
      createSeries('Load', 'kWh', [['2027-05-01', '--']]),
    ]);

    expect(stats).toStrictEqual([{ date: '2027-05-01', genKwh: 0 }]);
  });

  it('omits a day of another month', async () => {
    expect(
      await readMonth([createSeries('PV', 'kWh', [['2027-04-30', 9]])]),
    ).toEqual([]);
  });
});

describe('readEnergyIntervals', () => {
  it('splits the grid and the battery by direction', async () => {
    const intervals = await readDay('2027-07-01', [
      createSeries('Battery SOC', '%', [
        ['10:00', 50],
        ['10:15', 50],
      ]),
      createSeries('PV', 'W', [
        ['10:00', 1000],
        ['10:15', 3000],
      ]),
      createSeries('Load', 'W', [
        ['10:00', 400],
        ['10:15', 400],
      ]),
      createSeries('Grid', 'W', [
        ['10:00', 800],
        ['10:15', -1200],
      ]),
      createSeries('Battery', 'W', [
        ['10:00', -2000],
        ['10:15', 200],
      ]),
    ]);

    expect(intervals).toEqual([
      {
        start: Date.parse('2027-07-01T10:00:00+01:00'),
        genKwh: 1,
        loadKwh: 0.2,
        importKwh: 0.2,
        exportKwh: 0.3,
        chargeKwh: 0.5,
        dischargeKwh: 0.05,
      },
    ]);
  });

  it('omits a half hour with one sample or none', async () => {
    const samples = [
      ...createSamples(9, 10, 500),
      ...createSamples(11, 12, 500),
    ];

    const intervals = await readDay('2027-01-15', [
      createSeries('PV', 'W', [...samples, ['10:00', 500]]),
    ]);

    expect(
      intervals.map(({ start }) => new Date(start).toISOString().slice(11, 16)),
    ).toEqual(['09:00', '09:30', '11:00', '11:30']);
  });

  it('has 46 half hours when the clocks go forward', async () => {
    const series = createSeries('Load', 'W', createSamples(0, 24, 500));

    expect(await readDay('2027-03-28', [series])).toHaveLength(46);
  });

  it('assigns repeated times to the second hour when the clocks go back', async () => {
    const samples = [
      ...createSamples(1, 2, 1000),
      ...createSamples(1, 2, 2000),
    ];

    expect(
      await readDay('2027-10-31', [createSeries('Load', 'W', samples)]),
    ).toEqual([
      { start: Date.parse('2027-10-31T00:00:00Z'), loadKwh: 0.5 },
      { start: Date.parse('2027-10-31T00:30:00Z'), loadKwh: 0.5 },
      { start: Date.parse('2027-10-31T01:00:00Z'), loadKwh: 1 },
      { start: Date.parse('2027-10-31T01:30:00Z'), loadKwh: 1 },
    ]);
  });

  it('leaves the repeated hour a gap when the curve has it once', async () => {
    const series = createSeries('Load', 'W', createSamples(0, 24, 500));

    expect(await readDay('2027-10-31', [series])).toHaveLength(48);
  });

  it('conserves the net energy of any curve', async () => {
    const series: ChartSeries[] = [];
    const client = await createChartClient('2027-07-01', series);
    const curve = fc.array(fc.integer({ min: -9000, max: 9000 }), {
      minLength: 24,
      maxLength: 24,
    });

    await fc.assert(
      fc.asyncProperty(curve, async powersW => {
        series[0] = createSeries(
          'Grid',
          'W',
          powersW.map((powerW, index) => [toClockTime(index * 5), powerW]),
        );
        const intervals = await client.readEnergyIntervals('2027-07-01');
        const netKwh = sum(
          intervals.map(
            ({ importKwh = 0, exportKwh = 0 }) => importKwh - exportKwh,
          ),
        );
        expect(netKwh).toBeCloseTo(sum(powersW) / 12_000, 2);
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
