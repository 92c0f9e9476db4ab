import { listDailyStats } from '@/database/dailyStatRepository';
import { listEnergyIntervals } from '@/database/energyIntervalRepository';
import { syncDailyStats } from '@/operations/history/syncDailyStats';
import { syncEnergyIntervals } from '@/operations/history/syncEnergyIntervals';
import { AppError } from '@/utils/AppError';
import { DAY_MS, HOUR_MS, sleep } from '@/utils/duration';
import { getDayRange } from '@/utils/plantTime';

import { PLANT_ID } from '../support/builders';
import { createTestServices } from '../support/createTestServices';

async function setUp(now?: string) {
  const { services, fakes } = await createTestServices({ now });
  const readDay = jest.spyOn(services.cloud, 'readEnergyIntervals');
  return {
    services,
    fakes,
    readDay,
    syncDays: (firstDate: string, lastDate = firstDate) =>
      syncEnergyIntervals(services, PLANT_ID, firstDate, lastDate),
    listDay: (date: string) =>
      listEnergyIntervals(
        services.database,
        PLANT_ID,
        getDayRange(date, 'Europe/London'),
      ),
    listRequestedDates: () => readDay.mock.calls.map(([, , date]) => date),
  };
}

it('stores 50 half hours on the day that the clocks go back', async () => {
  const { syncDays, listDay } = await setUp();

  await syncDays('2025-10-25', '2025-10-27');

  expect(await listDay('2025-10-26')).toHaveLength(50);
});

it('never fetches a finished day again', async () => {
  const { fakes, syncDays, listRequestedDates } = await setUp();
  await syncDays('2026-06-16');

  fakes.clock.advance(DAY_MS);
  await syncDays('2026-06-16');

  expect(listRequestedDates()).toEqual(['2026-06-16']);
});

it('fetches a day again when it was synced just after it ended', async () => {
  const { fakes, syncDays, readDay } = await setUp('2026-06-17T00:05:00+01:00');
  await syncDays('2026-06-16');

  fakes.clock.advance(DAY_MS);
  await syncDays('2026-06-16');

  expect(readDay).toHaveBeenCalledTimes(2);
});

it('refreshes today', async () => {
  const { fakes, syncDays, listDay } = await setUp('2026-06-17T14:10:00+01:00');
  await syncDays('2026-06-17');

  fakes.clock.advance(HOUR_MS);
  await syncDays('2026-06-17');

  expect(await listDay('2026-06-17')).toHaveLength(30);
});

it('fetches a day again when it was synced while the clock ran ahead', async () => {
  const { fakes, syncDays, readDay } = await setUp('2027-06-17T14:00:00+01:00');
  await syncDays('2026-06-17');

  fakes.clock.set('2026-06-17T14:00:00+01:00');
  await syncDays('2026-06-17');

  expect(readDay).toHaveBeenCalledTimes(2);
});

it('does not fetch the future', async () => {
  const { syncDays, listRequestedDates } = await setUp();

  await syncDays('2026-06-17', '2026-06-30');

  expect(listRequestedDates()).toEqual(['2026-06-17']);
});

it('fetches a day once for concurrent callers', async () => {
  const { syncDays, listRequestedDates } = await setUp();

  await Promise.all([
    syncDays('2026-06-16', '2026-06-17'),
    syncDays('2026-06-17'),
  ]);

  expect(listRequestedDates().sort()).toEqual(['2026-06-16', '2026-06-17']);
});

it('keeps at most four calls in flight', async () => {
  const { syncDays, readDay } = await setUp();
  const inFlightCounts: number[] = [];
  let inFlightCount = 0;
  readDay.mockImplementation(async () => {
    inFlightCounts.push(++inFlightCount);
    await sleep(0);
    inFlightCount -= 1;
    return [];
  });

  await syncDays('2026-05-01', '2026-05-31');

  expect(Math.max(...inFlightCounts)).toBe(4);
});

it('stops asking when the cloud limits the rate', async () => {
  const { fakes, syncDays, readDay } = await setUp();
  fakes.cloud.setState({ connectionFault: 'rateLimited' });

  await expect(syncDays('2026-05-01', '2026-05-31')).rejects.toMatchObject({
    code: 'rateLimited',
  });

  expect(readDay).toHaveBeenCalledTimes(4);
});

it('fetches only the failed day on the next attempt', async () => {
  const { syncDays, readDay, listRequestedDates } = await setUp();
  readDay.mockRejectedValueOnce(new AppError('serverError', 'HTTP 500'));
  await Promise.allSettled([syncDays('2026-05-01', '2026-05-02')]);

  await syncDays('2026-05-01', '2026-05-02');

  expect(listRequestedDates()).toEqual([
    '2026-05-02',
    '2026-05-01',
    '2026-05-02',
  ]);
});

it('stores a zero as zero and an absent value as unknown', async () => {
  const { services } = await setUp();
  jest
    .spyOn(services.cloud, 'readDailyStats')
    .mockResolvedValue([{ date: '2026-05-04', genKwh: 0 }]);

  await syncDailyStats(services, PLANT_ID, '2026-05');

  expect(
    await listDailyStats(
      services.database,
      PLANT_ID,
      '2026-05-01',
      '2026-05-31',
    ),
  ).toEqual([{ date: '2026-05-04', genKwh: 0 }]);
});
