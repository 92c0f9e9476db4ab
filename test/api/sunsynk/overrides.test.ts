import fc from 'fast-check';

import { OVERRIDE_KINDS } from '@/domain/control/overrides';
import { DAY_MS } from '@/utils/duration';

import { createSunsynkContext } from '../../support/sunsynk/createSunsynkContext';
import {
  createInverter,
  createPlant,
} from '../../support/sunsynk/plantFixtures';
import {
  BLOCKED_SETTINGS,
  createSettings,
} from '../../support/sunsynk/settingsFixtures';
import {
  createOwnerSlots,
  slotsArbitrary,
} from '../../support/sunsynk/slotFixtures';

const SELLING_FIRST = { changes: { sysWorkMode: '0' } };

describe('override mapping', () => {
  it.each(OVERRIDE_KINDS)('changes only the settings of %s', async kind => {
    const { client, server } = await createSunsynkContext();

    await client.writeOverride({ kind, isOn: false });

    expect(server.getSettings()).toEqual(
      createSettings({ changes: BLOCKED_SETTINGS[kind] }),
    );
  });

  it.each(OVERRIDE_KINDS)(
    'keeps the baseline when %s is turned off twice',
    async kind => {
      const { client, server } = await createSunsynkContext();
      await client.writeOverride({ kind, isOn: false });
      await client.writeOverride({ kind, isOn: false });

      await client.writeOverride({ kind, isOn: true });

      expect(server.getSettings()).toEqual(createSettings());
    },
  );

  it.each([
    ['2', { limiterTotalPower: -300 }],
    ['1', { limiterTotalPower: 0 }],
  ])(
    'leaves Selling First for mode %s when the meter reads %o',
    async (mode, grid) => {
      const settings = createSettings(SELLING_FIRST);
      const { client, server } = await createSunsynkContext({
        plants: [
          createPlant({ inverters: [createInverter({ settings, grid })] }),
        ],
      });

      await client.writeOverride({ kind: 'export', isOn: false });

      expect(server.getSettings().sysWorkMode).toBe(mode);
    },
  );

  it('still reports Selling First while Export is off', async () => {
    const { client } = await createSunsynkContext({ settings: SELLING_FIRST });

    await client.writeOverride({ kind: 'export', isOn: false });

    expect((await client.readControls()).mode.workMode).toBe('sellingFirst');
  });

  it('stores a new slot power without a write while Discharge is off', async () => {
    const { client, server } = await createSunsynkContext();
    await client.writeOverride({ kind: 'discharge', isOn: false });

    await client.writeSchedule(createOwnerSlots({ 3: { powerW: 900 } }));

    expect((await client.readControls()).slots[2]?.powerW).toBe(900);
    expect(server.listWrites()).toHaveLength(1);
  });

  it('leaves Discharge on when the owner saves 0 W in every slot', async () => {
    const { client } = await createSunsynkContext();

    await client.writeSchedule(
      createOwnerSlots().map(slot => ({ ...slot, powerW: 0 })),
    );

    expect((await client.readControls()).overrides.dischargeOn).toBe(true);
  });

  it("restores the owner's settings after any toggles and saves", async () => {
    const toggle = fc.record({
      kind: fc.constantFrom(...OVERRIDE_KINDS),
      isOn: fc.boolean(),
    });
    const settings = fc.record({
      sellFlagStyle: fc.constantFrom('En' as const, 'on' as const),
      changes: fc.constantFrom({}, SELLING_FIRST.changes),
    });
    const steps = fc.array(fc.oneof(toggle, toggle, slotsArbitrary));

    await fc.assert(
      fc.asyncProperty(settings, steps, async (options, changes) => {
        const { client, server } = await createSunsynkContext({
          settings: options,
        });
        const expected = await client.readControls();
        for (const change of changes) {
          if (Array.isArray(change)) {
            await client.writeSchedule(change);
            expected.slots = change;
          } else {
            await client.writeOverride(change);
            expected.overrides[`${change.kind}On`] = change.isOn;
          }
          expect(await client.readControls()).toEqual({
            ...expected,
            restoreValues: expect.anything(),
          });
        }

        for (const kind of OVERRIDE_KINDS) {
          await client.writeOverride({ kind, isOn: true });
        }
        await client.writeSchedule(createOwnerSlots());
        expect(server.getSettings()).toEqual(createSettings(options));
      }),
      { seed: 1, numRuns: 60 },
    );
  });
});

describe('a block without a baseline', () => {
  const ZERO_EXPORT = { changes: BLOCKED_SETTINGS.export };

  it('keeps a saved sell slot off a site that does not export', async () => {
    const { client, server } = await createSunsynkContext({
      settings: ZERO_EXPORT,
    });

    await client.writeSchedule(createOwnerSlots({ 1: { targetSoc: 30 } }));

    expect(server.getSettings()).toMatchObject({
      cap1: '30',
      solarSell: '0',
      sellTime5En: '0',
    });
  });

  it('still needs consent for Export after a save and a repeated off', async () => {
    const { client } = await createSunsynkContext({ settings: ZERO_EXPORT });
    await client.writeSchedule(createOwnerSlots());
    await client.writeOverride({ kind: 'export', isOn: false });

    await expect(
      client.writeOverride({ kind: 'export', isOn: true }),
    ).rejects.toMatchObject({ code: 'baselineRequired' });
  });

  it('uses the rated power once the owner agrees', async () => {
    const { client, server } = await createSunsynkContext({
      settings: { changes: BLOCKED_SETTINGS.discharge },
    });

    await client.writeOverride({ kind: 'discharge', isOn: true, consent: {} });

    expect(server.getSettings().sellTime3Pac).toBe('3600');
  });

  it.each([0, -5, 12.5, NaN])(
    'rejects an agreed current of %d A',
    async chargeCurrentA => {
      const { client } = await createSunsynkContext({
        settings: { changes: BLOCKED_SETTINGS.charge },
      });

      await expect(
        client.writeOverride({
          kind: 'charge',
          isOn: true,
          consent: { chargeCurrentA },
        }),
      ).rejects.toMatchObject({ code: 'baselineRequired' });
    },
  );
});

describe('external changes', () => {
  it('keeps a slot power that was changed while Discharge was off', async () => {
    const { client, server } = await createSunsynkContext();
    await client.writeOverride({ kind: 'discharge', isOn: false });
    server.editSettings({ sellTime3Pac: '1500' });

    await client.writeOverride({ kind: 'discharge', isOn: true });

    expect(server.getSettings()).toEqual(
      createSettings({ changes: { sellTime3Pac: '1500' } }),
    );
  });

  it('keeps a work mode that was changed while Export was off', async () => {
    const { client, server } = await createSunsynkContext({
      settings: SELLING_FIRST,
    });
    await client.writeOverride({ kind: 'export', isOn: false });
    server.editSettings({ sysWorkMode: '1' });
    await client.readControls();

    await client.writeOverride({ kind: 'export', isOn: true });

    expect(server.getSettings().sysWorkMode).toBe('1');
  });

  it.each(OVERRIDE_KINDS)(
    'shows %s as on once another app has lifted it',
    async kind => {
      const { client, server } = await createSunsynkContext();
      const before = await client.readControls();
      await client.writeOverride({ kind, isOn: false });
      await client.readControls();

      server.editSettings(createSettings());

      expect(await client.readControls()).toEqual(before);
    },
  );

  it('never raises the current above a limit that the installer lowered', async () => {
    const { client, server } = await createSunsynkContext();
    await client.writeOverride({ kind: 'charge', isOn: false });
    server.editSettings({ batteryMaxCurrentCharge: '25' });
    await client.writeOverride({ kind: 'charge', isOn: false });

    await client.writeOverride({ kind: 'charge', isOn: true });

    expect(server.getSettings().batteryMaxCurrentCharge).toBe('25');
  });

  it.each(OVERRIDE_KINDS)(
    'does not apply an old baseline to a new %s block',
    async kind => {
      const { client, server, fakes } = await createSunsynkContext();
      await client.writeOverride({ kind, isOn: false });
      await client.writeOverride({ kind, isOn: true });
      await client.readControls();
      fakes.clock.advance(2 * DAY_MS);

      server.editSettings(BLOCKED_SETTINGS[kind]);

      expect((await client.readControls()).missingBaselines).toEqual([kind]);
    },
  );
});
