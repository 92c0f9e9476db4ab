import fc from 'fast-check';

import { parseSettings } from '@/api/sunsynk/settings/parseSettings';
import { getErrorCode } from '@/utils/AppError';

import { createSunsynkContext } from '../../support/sunsynk/createSunsynkContext';
import {
  createInverter,
  createParallelPair,
  createPlant,
} from '../../support/sunsynk/plantFixtures';
import { createSettings } from '../../support/sunsynk/settingsFixtures';
import { createOwnerSlots } from '../../support/sunsynk/slotFixtures';

async function readControls(changes: Record<string, unknown>) {
  const { client } = await createSunsynkContext({ settings: { changes } });
  return client.readControls();
}

describe('reading the settings', () => {
  it.each([
    { sellFlagStyle: 'En', hasMixedTypes: false },
    { sellFlagStyle: 'En', hasMixedTypes: true },
    { sellFlagStyle: 'on', hasMixedTypes: false },
    { sellFlagStyle: 'on', hasMixedTypes: true },
  ] as const)('returns the same table for %o', async settings => {
    const { client } = await createSunsynkContext({ settings });

    expect((await client.readControls()).slots).toEqual(createOwnerSlots());
  });

  it('returns the limits of a model without sell flags', async () => {
    const { client } = await createSunsynkContext({
      settings: { sellFlagStyle: 'none' },
    });

    expect((await client.readControls()).limits).toEqual({
      minSoc: 10,
      ratedPowerW: 3600,
      supportsSell: false,
    });
  });

  it('loads a table that is out of order', async () => {
    const { slots } = await readControls({ sellTime3: '00:00', cap3: '0' });

    expect(slots[2]).toMatchObject({ start: '00:00', targetSoc: 0 });
  });

  it.each([
    [{ sysWorkMode: '0' }, { workMode: 'sellingFirst' }],
    [{ sysWorkMode: '1' }, { workMode: 'zeroExportToLoad' }],
    [{ sysWorkMode: '4' }, { workMode: 'unknown' }],
    [{ peakAndVallery: '0' }, { isTimerOn: false }],
    [{ sdChargeOn: '0' }, { isGridChargeEnabled: false }],
    [{ gridSignal: '0' }, { isGridChargeEnabled: false }],
    [{ battMode: '0' }, { isBatterySocControlled: false }],
  ])('reads %o as %o', async (changes, mode) => {
    expect((await readControls(changes)).mode).toMatchObject(mode);
  });

  it('reports a model without a table as unsupported', async () => {
    const inverters = [createInverter({ settings: { beep: '1' } })];
    const { client } = await createSunsynkContext({
      plants: [createPlant({ inverters })],
    });

    expect((await client.readControls()).access).toBe('unsupported');
  });

  it('rejects a table with a missing value rather than read it as 0', async () => {
    await expect(readControls({ sellTime4Pac: null })).rejects.toMatchObject({
      code: 'invalidResponse',
    });
  });

  it('returns finite numbers or invalidResponse for any value of any key', () => {
    const settings = createSettings();
    const key = fc.constantFrom(...Object.keys(settings));

    fc.assert(
      fc.property(key, fc.jsonValue(), (name, value) => {
        let outcome: string;
        try {
          const parsed = parseSettings({ ...settings, [name]: value });
          // JSON has no NaN, and writes it as null.
          outcome = JSON.stringify({ ...parsed, wire: undefined });
        } catch (error) {
          outcome = getErrorCode(error);
        }
        expect(outcome).not.toMatch(/null|unexpected/);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('writing a table', () => {
  const editedSlots = createOwnerSlots({
    1: { gridCharge: true, targetSoc: 90, sell: true },
    6: { start: '22:45', sell: true },
  });

  it.each([
    [
      { sellFlagStyle: 'En', hasMixedTypes: false },
      { time1on: 'true', cap1: '90', sellTime1En: '1', sellTime6En: '1' },
    ],
    [
      { sellFlagStyle: 'En', hasMixedTypes: true },
      { time1on: true, cap1: 90, sellTime1En: 1, sellTime6En: '1' },
    ],
    [
      { sellFlagStyle: 'on', hasMixedTypes: true },
      { time1on: true, cap1: 90, sellTime1on: true, sellTime6on: 'true' },
    ],
  ] as const)(
    'changes only the edited keys, in the types read, for %o',
    async (settings, expectedChanges) => {
      const { client, server } = await createSunsynkContext({ settings });

      await client.writeSchedule(editedSlots);

      expect(server.getSettings()).toStrictEqual({
        ...createSettings(settings),
        ...expectedChanges,
        sellTime6: '22:45',
      });
    },
  );

  it.each([
    ['En', 59],
    ['none', 53],
  ] as const)(
    'sends one group for sell flag %s: %d keys',
    async (sellFlagStyle, keyCount) => {
      const { client, server } = await createSunsynkContext({
        settings: { sellFlagStyle },
      });

      await client.writeSchedule(
        createOwnerSlots({ 5: { sell: false, targetSoc: 50 } }),
      );

      expect(
        server.listWrites().map(({ body }) => Object.keys(body).length),
      ).toEqual([keyCount]);
    },
  );

  it('sends nothing when nothing changes', async () => {
    const { client, server } = await createSunsynkContext({
      settings: { hasMixedTypes: true },
    });

    await client.writeSchedule(createOwnerSlots());

    expect(server.listWrites()).toEqual([]);
  });

  it('writes to the master of a parallel pair only', async () => {
    const { client, server } = await createSunsynkContext({
      plants: [createPlant({ inverters: createParallelPair() })],
    });

    await client.writeSchedule(editedSlots);

    expect(server.listWrites().map(({ body }) => body.sn)).toEqual([
      '2405010009',
    ]);
  });

  it('rejects a sell slot on a model without sell flags', async () => {
    const { client } = await createSunsynkContext({
      settings: { sellFlagStyle: 'none' },
    });

    await expect(client.writeSchedule(editedSlots)).rejects.toMatchObject({
      code: 'invalidSchedule',
    });
  });

  it('rejects a table of five slots', async () => {
    const { client } = await createSunsynkContext();

    await expect(
      client.writeSchedule(editedSlots.slice(1)),
    ).rejects.toMatchObject({
      code: 'invalidSchedule',
    });
  });
});
