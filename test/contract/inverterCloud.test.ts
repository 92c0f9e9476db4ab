import { listPlants } from '@/database/plantRepository';
import { createLiveReading } from '@/domain/reading/combineInverterReadings';
import type { OverrideKind } from '@/types/control';
import { MINUTE_MS } from '@/utils/duration';
import { TEST_LOGIN } from '@dev/testLogins';

import { NOW } from '../support/builders';
import { CLOUD_HARNESSES } from './cloudHarnesses';

const KINDS: OverrideKind[] = ['charge', 'discharge', 'export'];
const ALL_ON = { chargeOn: true, dischargeOn: true, exportOn: true };
const RESTORE_VALUES = {
  charge: { chargeCurrentA: 70 },
  discharge: {},
  export: { workMode: 'limitedToHome' },
};
const { signal } = new AbortController();

describe.each(CLOUD_HARNESSES)('InverterCloud: %s', (_name, createHarness) => {
  let harness: Awaited<ReturnType<typeof createHarness>>;

  beforeEach(async () => {
    harness = await createHarness();
  });

  const signIn = async () => {
    const tokens = await harness.services.cloud.signIn(TEST_LOGIN, signal);
    const { username, region } = TEST_LOGIN;
    const { accessToken } = tokens;
    return { tokens, session: { username, region, accessToken, signal } };
  };

  const createEditedSlots = async () => {
    const { slots } = await harness.client.readControls();
    return slots.map(slot =>
      slot.index === 3
        ? {
            ...slot,
            start: '06:00',
            powerW: 1200,
            gridCharge: true,
            sell: true,
          }
        : slot,
    );
  };

  describe('session', () => {
    it('returns tokens that expire in the future', async () => {
      const { tokens } = await signIn();

      expect(tokens.expiresAt).toBeGreaterThan(NOW);
    });

    it.each([{ password: 'wrong' }, { region: 'region1' as const }])(
      'rejects a sign-in with %o',
      async change => {
        await expect(
          harness.services.cloud.signIn({ ...TEST_LOGIN, ...change }, signal),
        ).rejects.toMatchObject({ code: 'wrongCredentials' });
      },
    );

    it('rejects an expired access token', async () => {
      const { session } = await signIn();
      harness.expireAccessToken();

      await expect(
        harness.services.cloud.listPlants(session),
      ).rejects.toMatchObject({ code: 'unauthorized' });
    });

    it('accepts the access token of a refresh', async () => {
      const { cloud } = harness.services;
      const { session, tokens } = await signIn();
      harness.expireAccessToken();

      const { accessToken } = await cloud.refreshTokens(
        session,
        tokens.refreshToken,
      );

      expect(await cloud.listPlants({ ...session, accessToken })).not.toEqual(
        [],
      );
    });

    it('rejects an unknown refresh token', async () => {
      const { session } = await signIn();

      await expect(
        harness.services.cloud.refreshTokens(session, 'unknown'),
      ).rejects.toMatchObject({ code: 'unauthorized' });
    });
  });

  describe('plants', () => {
    it('controls an inverter of the plant', async () => {
      const [plant] = await listPlants(harness.services.database);
      const profile = await harness.client.readProfile();

      expect(plant?.inverterSerials).toEqual([profile.controlledSerial]);
    });

    it('returns a complete, current reading', async () => {
      const inverters = await harness.client.readInverters();

      expect(createLiveReading('plant', inverters)).toMatchObject({
        at: NOW,
        isPartial: false,
      });
    });

    it('returns the days of a month in order, up to today', async () => {
      const stats = await harness.client.readDailyStats('2026-06');

      expect(stats.slice(-2).map(stat => stat.date)).toEqual([
        '2026-06-16',
        '2026-06-17',
      ]);
    });

    it('returns no half hour that has not ended', async () => {
      const intervals = await harness.client.readEnergyIntervals('2026-06-17');

      expect(intervals.at(-1)?.start).toBe(NOW - 30 * MINUTE_MS);
    });
  });

  describe('schedule', () => {
    it('reads back a written table', async () => {
      const slots = await createEditedSlots();

      await harness.client.writeSchedule(slots);

      expect((await harness.client.readControls()).slots).toEqual(slots);
    });

    it('shows a late write only after its delay', async () => {
      harness.delayWrites(MINUTE_MS);
      await harness.client.writeSchedule(await createEditedSlots());

      const early = await harness.client.readControls();
      harness.clock.advance(MINUTE_MS);
      const late = await harness.client.readControls();

      expect(early.slots[2]?.start).toBe('05:30');
      expect(late.slots[2]?.start).toBe('06:00');
    });

    it('rejects a refused write', async () => {
      harness.refuseWrites();

      await expect(
        harness.client.writeSchedule(await createEditedSlots()),
      ).rejects.toMatchObject({ code: 'writeRefused' });
    });

    it('rejects a write without permission', async () => {
      harness.denyWrites();

      await expect(
        harness.client.writeSchedule(await createEditedSlots()),
      ).rejects.toMatchObject({ code: 'notPermitted' });
    });

    it('rejects a table while the timer is off', async () => {
      harness.turnTimerOff();

      await expect(
        harness.client.writeSchedule(await createEditedSlots()),
      ).rejects.toMatchObject({ code: 'timerOff' });
    });

    it('turns the timer on when the owner agreed', async () => {
      harness.turnTimerOff();

      await harness.client.writeSchedule(await createEditedSlots(), true);

      expect((await harness.client.readControls()).mode.isTimerOn).toBe(true);
    });

    it('rejects Discharge off while the timer is off', async () => {
      harness.turnTimerOff();

      await expect(
        harness.client.writeOverride({ kind: 'discharge', isOn: false }),
      ).rejects.toMatchObject({ code: 'timerOff' });
    });
  });

  describe.each(KINDS)('%s override', kind => {
    const overridesWhileOff = { ...ALL_ON, [`${kind}On`]: false };

    it('changes only its own toggle', async () => {
      const before = await harness.client.readControls();

      await harness.client.writeOverride({ kind, isOn: false });

      expect(await harness.client.readControls()).toEqual({
        ...before,
        overrides: overridesWhileOff,
        restoreValues: RESTORE_VALUES[kind],
      });
    });

    it('restores the earlier state', async () => {
      const before = await harness.client.readControls();

      await harness.client.writeOverride({ kind, isOn: false });
      await harness.client.writeOverride({ kind, isOn: true });

      expect(await harness.client.readControls()).toEqual(before);
    });

    it('stays in force when a table is written', async () => {
      const slots = await createEditedSlots();
      await harness.client.writeOverride({ kind, isOn: false });

      await harness.client.writeSchedule(slots);

      expect(await harness.client.readControls()).toMatchObject({
        slots,
        overrides: overridesWhileOff,
      });
    });

    it('reports a block without a baseline', async () => {
      harness.blockExternally(kind);

      expect(await harness.client.readControls()).toMatchObject({
        overrides: overridesWhileOff,
        missingBaselines: [kind],
      });
    });

    it('needs consent to lift a block without a baseline', async () => {
      harness.blockExternally(kind);

      await expect(
        harness.client.writeOverride({ kind, isOn: true }),
      ).rejects.toMatchObject({ code: 'baselineRequired' });
    });

    it('lifts a block without a baseline after consent', async () => {
      harness.blockExternally(kind);

      const consent = { chargeCurrentA: 40 };
      await harness.client.writeOverride({ kind, isOn: true, consent });

      expect(await harness.client.readControls()).toMatchObject({
        overrides: ALL_ON,
        missingBaselines: [],
      });
    });
  });

  it('keeps a late toggle when a second toggle follows it', async () => {
    harness.delayWrites(MINUTE_MS);

    await harness.client.writeOverride({ kind: 'discharge', isOn: false });
    await harness.client.writeOverride({ kind: 'export', isOn: false });
    harness.clock.advance(MINUTE_MS);

    expect((await harness.client.readControls()).overrides).toEqual({
      chargeOn: true,
      dischargeOn: false,
      exportOn: false,
    });
  });
});
