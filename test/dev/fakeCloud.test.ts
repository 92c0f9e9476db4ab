import { getPlant } from '@/database/plantRepository';
import { setOverride } from '@/operations/control/setOverride';
import { refreshSnapshot } from '@/operations/plants/refreshSnapshot';
import { callCloud } from '@/operations/session/callCloud';
import type { Services } from '@/types/services';
import { HOUR_MS } from '@/utils/duration';
import { sum } from '@/utils/math';
import { PLANT_IDS } from '@dev/fakes/cloud/plants';

import { PLANT_ID } from '../support/builders';
import { createTestServices } from '../support/createTestServices';

const NIGHT = '2026-06-17T01:00:00+01:00';

async function readFlow(services: Services, plantId = PLANT_ID) {
  return (await refreshSnapshot(services, plantId)).reading!;
}

async function readMonth(services: Services, month: string) {
  const plant = await getPlant(services.database, PLANT_ID);
  return callCloud(services, session =>
    services.cloud.readDailyStats(session, plant, month),
  );
}

async function readDay(services: Services, date: string) {
  const plant = await getPlant(services.database, PLANT_ID);
  return callCloud(services, session =>
    services.cloud.readEnergyIntervals(session, plant, date),
  );
}

describe('the simulated home', () => {
  it('generates nothing at night', async () => {
    const { services } = await createTestServices({ now: NIGHT });

    expect((await readFlow(services)).pvW).toBe(0);
  });

  it('balances the flows of a parallel plant', async () => {
    const { services } = await createTestServices();

    const flow = await readFlow(services, PLANT_IDS.parallel);

    expect(
      Math.abs(flow.pvW + flow.gridW - flow.loadW - flow.batteryW),
    ).toBeLessThan(5);
  });

  it('charges from the grid to the target of a charge slot', async () => {
    const { services, fakes } = await createTestServices({ now: NIGHT });
    fakes.cloud.setSoc(PLANT_ID, 40);

    fakes.clock.advance(3 * HOUR_MS);

    expect((await readFlow(services)).soc).toBe(80);
  });

  it('does not charge while Charge is off', async () => {
    const { services, fakes } = await createTestServices({ now: NIGHT });
    fakes.cloud.setSoc(PLANT_ID, 40);

    await setOverride(services, PLANT_ID, { kind: 'charge', isOn: false });

    expect((await readFlow(services)).batteryW).toBe(0);
  });

  it('exports nothing while Export is off', async () => {
    const { services, fakes } = await createTestServices();
    fakes.cloud.setSoc(PLANT_ID, 100);

    await setOverride(services, PLANT_ID, { kind: 'export', isOn: false });

    expect((await readFlow(services)).gridW).toBe(0);
  });
});

describe('the simulated history', () => {
  it('has daily totals that equal the sum of the half hours', async () => {
    const { services } = await createTestServices();

    const [firstDay] = await readMonth(services, '2026-05');
    const intervals = await readDay(services, '2026-05-01');

    expect(firstDay?.genKwh).toBeCloseTo(
      sum(intervals.map(interval => interval.genKwh!)),
    );
  });

  it('has 46 half hours on the day that the clocks go forward', async () => {
    const { services } = await createTestServices();

    expect(await readDay(services, '2026-03-29')).toHaveLength(46);
  });

  it('imports under a fifth of the load in May', async () => {
    const { services } = await createTestServices();

    const days = await readMonth(services, '2026-05');

    expect(sum(days.map(day => day.importKwh!))).toBeLessThan(
      sum(days.map(day => day.loadKwh!)) / 5,
    );
  });

  it('starts 14 months ago', async () => {
    const { services } = await createTestServices();

    expect((await readMonth(services, '2025-04'))[0]?.date).toBe('2025-04-17');
  });

  it('ends today', async () => {
    const { services } = await createTestServices();

    expect(await readMonth(services, '2026-06')).toHaveLength(17);
  });
});
