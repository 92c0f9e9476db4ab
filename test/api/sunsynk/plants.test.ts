import { listPlants } from '@/database/plantRepository';
import { refreshPlants } from '@/operations/plants/refreshPlants';

import { runWithTimers } from '../../support/runWithTimers';
import { createSunsynkContext } from '../../support/sunsynk/createSunsynkContext';
import { limitToPath } from '../../support/sunsynk/createSunsynkServer';
import type { ServerPlant } from '../../support/sunsynk/plantFixtures';
import {
  createInverter,
  createParallelPair,
  createPlant,
} from '../../support/sunsynk/plantFixtures';
import { createSuccess, NO_PERMISSION } from '../../support/sunsynk/replies';

function createPlants(plantCount: number) {
  return Array.from({ length: plantCount }, (_, index) =>
    createPlant({
      id: 7001 + index,
      inverters: [createInverter({ sn: `${2405020000 + index}` })],
    }),
  );
}

async function readPlants(plants: ServerPlant[]) {
  const { services } = await createSunsynkContext({ plants });
  return listPlants(services.database);
}

async function readProfile(changes: Partial<ServerPlant>) {
  const plants = [createPlant(changes)];
  return (await createSunsynkContext({ plants })).client.readProfile();
}

afterEach(() => jest.useRealTimers());

describe('listPlants', () => {
  it('joins the list, the detail and the inverters', async () => {
    const detail = { timezone: { code: 'Africa/Johannesburg' } };

    expect(await readPlants([createPlant({ detail })])).toEqual([
      {
        id: '7001',
        name: 'Kiln House',
        capacityKw: 5.2,
        status: 'online',
        inverterSerials: ['2405010001'],
        timeZone: 'Africa/Johannesburg',
      },
    ]);
  });

  it.each([
    [0, 'offline'],
    [2, 'online'],
    [3, 'fault'],
    [9, 'online'],
  ])('reads status %d as %s', async (status, expected) => {
    const [plant] = await readPlants([createPlant({ status })]);

    expect(plant?.status).toBe(expected);
  });

  it('lists a plant that has no inverters and no details', async () => {
    const detail = { totalPower: '--', timezone: null };

    const [plant] = await readPlants([createPlant({ inverters: [], detail })]);

    expect(plant).toMatchObject({
      capacityKw: 0,
      inverterSerials: [],
      timeZone: 'Europe/London',
    });
  });

  it('reads every page', async () => {
    const plants = await readPlants(createPlants(23));

    expect(plants[22]?.inverterSerials).toEqual(['2405020022']);
  });

  it('stops at a page that repeats', async () => {
    const { server, services } = await createSunsynkContext();
    const page = createSuccess({ total: 50, infos: [{ id: 7001 }] });
    server.setFault(limitToPath('/plants', page));

    await refreshPlants(services);

    expect(await listPlants(services.database)).toHaveLength(1);
  });

  it('lists 20 plants within the timeout at 3 s per request', async () => {
    const plants = createPlants(20);
    const { server, services } = await createSunsynkContext({ plants });
    jest.useFakeTimers();
    server.setLatency(3000);

    await expect(
      runWithTimers(refreshPlants(services)),
    ).resolves.toBeUndefined();
  });
});

describe('readProfile', () => {
  it('describes a plant with one inverter', async () => {
    expect(await readProfile({})).toEqual({
      topology: 'single',
      controlledSerial: '2405010001',
      details: {
        lat: 52.2,
        lon: 0.12,
        arrayKwp: 5.2,
        batteryKwh: 10.24,
        chargePowerW: 2560,
      },
      hasCompetingController: false,
    });
  });

  it('controls the master of a parallel pair', async () => {
    expect(
      await readProfile({ inverters: createParallelPair() }),
    ).toMatchObject({
      topology: 'parallel',
      controlledSerial: '2405010009',
    });
  });

  it('counts a shared battery once, and the charge power of both units', async () => {
    const { details } = await readProfile({ inverters: createParallelPair() });

    expect(details).toMatchObject({ batteryKwh: 10.24, chargePowerW: 5120 });
  });

  it('controls the hybrid inverter beside a grid-tied one', async () => {
    const gridTied = createInverter({ sn: '1000', listItem: { type: 1 } });

    expect(
      await readProfile({ inverters: [gridTied, createInverter()] }),
    ).toMatchObject({
      topology: 'independent',
      controlledSerial: '2405010001',
    });
  });

  it.each([
    [53.2, 9.6],
    [410, undefined],
  ])('sizes a 200 Ah battery that charges at %d V', async (chargeVolt, kwh) => {
    const battery = { capacity: '200.0', chargeVolt };

    const profile = await readProfile({
      inverters: [createInverter({ battery })],
    });

    expect(profile.details.batteryKwh).toBe(kwh);
  });

  it('ignores Charge off in the charge power', async () => {
    const { client } = await createSunsynkContext({
      settings: { changes: { batteryMaxCurrentCharge: '0' } },
    });

    expect((await client.readProfile()).details.chargePowerW).toBe(2560);
  });

  it('has no location for the coordinates 0, 0', async () => {
    const { details } = await readProfile({ detail: { lat: 0, lon: 0 } });

    expect(details).not.toHaveProperty('lat');
  });

  it("detects Sunsynk's own tariff feature", async () => {
    const profile = await readProfile({ detail: { products: [{ id: 1 }] } });

    expect(profile.hasCompetingController).toBe(true);
  });

  it('takes the roles from the list when the settings are not permitted', async () => {
    const [master, slave] = createParallelPair();
    master.listItem = { equipMode: 'M1' };
    slave.listItem = { equipMode: 'S2' };
    const plants = [createPlant({ inverters: [master, slave] })];
    const { client, server } = await createSunsynkContext({ plants });
    server.setFault(limitToPath('/common/setting', NO_PERMISSION));

    expect((await client.readProfile()).controlledSerial).toBe('2405010009');
  });
});
