import fc from 'fast-check';

import { parseData } from '@/api/sunsynk/http/schemas';
import { flowSchema, toPowerFlow } from '@/api/sunsynk/readings/flow';
import { refreshSnapshot } from '@/operations/plants/refreshSnapshot';
import { MINUTE_MS } from '@/utils/duration';

import { NOW } from '../../support/builders';
import { createSunsynkContext } from '../../support/sunsynk/createSunsynkContext';
import { limitToPath } from '../../support/sunsynk/createSunsynkServer';
import type { ServerInverter } from '../../support/sunsynk/plantFixtures';
import {
  createFlow,
  createInverter,
  createParallelPair,
  createPlant,
  SUNSYNK_PLANT_ID,
} from '../../support/sunsynk/plantFixtures';
import { createHttpError } from '../../support/sunsynk/replies';

const NO_FLAGS = { toBat: false, batTo: false, toGrid: false, gridTo: false };

function parseFlow(changes: Record<string, unknown>) {
  return toPowerFlow(parseData(flowSchema, createFlow(changes), 'flow'), true);
}

async function createPlantContext(inverters: ServerInverter[]) {
  const { server, services } = await createSunsynkContext({
    plants: [createPlant({ inverters })],
  });
  const poll = async () =>
    (await refreshSnapshot(services, SUNSYNK_PLANT_ID)).reading;
  return { server, poll };
}

async function readPlant(inverters: ServerInverter[]) {
  return (await createPlantContext(inverters)).poll();
}

describe('flow', () => {
  it('reads battery +500 W and grid -200 W as discharging and exporting', () => {
    expect(
      parseFlow({ ...NO_FLAGS, battPower: 500, gridOrMeterPower: -200 }),
    ).toMatchObject({ batteryW: -500, gridW: -200 });
  });

  it('takes the sign from the flags, whatever the sign or type of the value', () => {
    const magnitude = fc.integer({ min: 1, max: 50_000 });
    const sign = fc.constantFrom(1, -1);
    const encode = fc.constantFrom<(value: number) => unknown>(String, Number);

    fc.assert(
      fc.property(
        magnitude,
        sign,
        sign,
        encode,
        (powerW, wireSign, direction, toWire) => {
          const flow = parseFlow({
            battPower: toWire(powerW * wireSign),
            gridOrMeterPower: toWire(powerW * wireSign),
            toBat: direction > 0,
            batTo: direction < 0,
            gridTo: direction > 0,
            toGrid: direction < 0,
          });
          const expectedW = powerW * direction;
          expect(flow).toMatchObject({ batteryW: expectedW, gridW: expectedW });
        },
      ),
      { seed: 1 },
    );
  });

  it('prefers the sum of the strings when it is larger', () => {
    const pv = [{ power: 2000 }, { power: '1500' }];

    expect(parseFlow({ pvPower: 2000, pv })?.pvW).toBe(3500);
  });

  it('adds the solar of a micro-inverter', () => {
    expect(parseFlow({ minPower: 400, existsMin: true })?.pvW).toBe(3600);
  });

  it.each([null, '', '--'])('has no reading for an SOC of %p', soc => {
    expect(parseFlow({ soc })).toBeUndefined();
  });
});

describe('one inverter', () => {
  it('returns its flow', async () => {
    expect(await readPlant([createInverter()])).toMatchObject({
      pvW: 3200,
      batteryW: 1500,
      gridW: -900,
      loadW: 650,
      soc: 64,
    });
  });

  it('is polled with 2 requests', async () => {
    const { server, poll } = await createPlantContext([createInverter()]);
    await poll();
    server.requests.length = 0;

    await poll();

    expect(server.requests).toHaveLength(2);
  });

  it.each([
    [4, 0],
    [20, 15],
  ])(
    'ages an upload of %d minutes ago by %d',
    async (uploadAge, readingAge) => {
      const updateAt = new Date(NOW - uploadAge * MINUTE_MS).toISOString();

      const reading = await readPlant([
        createInverter({ listItem: { updateAt } }),
      ]);

      expect(reading?.at).toBe(NOW - readingAge * MINUTE_MS);
    },
  );

  it('has no reading without an upload time', async () => {
    const inverter = createInverter({ listItem: { updateAt: null } });

    expect(await readPlant([inverter])).toBeUndefined();
  });
});

describe('parallel pair', () => {
  it('sums solar and load', async () => {
    expect(await readPlant(createParallelPair())).toMatchObject({
      pvW: 6400,
      loadW: 1300,
      isPartial: false,
    });
  });

  it("takes a shared battery's power from the master's BMS", async () => {
    expect((await readPlant(createParallelPair()))?.batteryW).toBe(2968);
  });

  it("takes a shared battery's SOC from the master", async () => {
    const [master, slave] = createParallelPair();
    slave.flow = createFlow({ soc: 0 });

    expect((await readPlant([master, slave]))?.soc).toBe(64);
  });

  it('weights the SOC when the slave has a battery of its own', async () => {
    const [master, slave] = createParallelPair();
    slave.battery = { ...master.battery, capacity: '600.0' };
    slave.flow = createFlow({ soc: 24 });

    const reading = await readPlant([master, slave]);

    expect(reading?.soc).toBeCloseTo(34);
  });

  it('counts the site meter once', async () => {
    expect((await readPlant(createParallelPair()))?.gridW).toBe(-900);
  });

  it('sums the grid ports without a site meter', async () => {
    const grid = { pac: -1000, limiterTotalPower: 0 };
    const pair = createParallelPair().map(inverter => ({ ...inverter, grid }));

    expect((await readPlant(pair))?.gridW).toBe(-2000);
  });

  it('reads the site meter from the slave while the master is offline', async () => {
    const [master, slave] = createParallelPair();
    master.listItem = { status: 0 };
    slave.grid = { limiterTotalPower: 350 };

    expect((await readPlant([master, slave]))?.gridW).toBe(350);
  });

  it("does not trust the slave's battery power while the master is offline", async () => {
    const [master, slave] = createParallelPair();
    master.listItem = { status: 0 };

    expect((await readPlant([master, slave]))?.batteryW).toBe(0);
  });

  it('is partial when one inverter reports no values', async () => {
    const [master, slave] = createParallelPair();
    slave.flow = null;

    expect(await readPlant([master, slave])).toMatchObject({
      pvW: 3200,
      isPartial: true,
    });
  });

  it('is partial when the requests for one inverter fail', async () => {
    const { server, poll } = await createPlantContext(createParallelPair());
    server.setFault(limitToPath('2405010002/flow', createHttpError(500)));

    expect((await poll())?.isPartial).toBe(true);
  });

  it('fails when the requests for every inverter fail', async () => {
    const { server, poll } = await createPlantContext(createParallelPair());
    server.setFault(limitToPath('/flow', createHttpError(500)));

    await expect(poll()).rejects.toMatchObject({ code: 'serverError' });
  });
});
