import { activityRepository } from '@/database/activityRepository';
import { controlsRepository } from '@/database/controlsRepository';
import { OVERRIDE_KINDS } from '@/domain/control/overrides';
import { refreshControls } from '@/operations/control/refreshControls';
import { setOverride } from '@/operations/control/setOverride';
import { saveSchedule } from '@/operations/schedule/saveSchedule';
import type { OverrideKind } from '@/types/control';
import type { ScheduleSlot } from '@/types/schedule';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/duration';

import { runWithTimers } from '../support/runWithTimers';
import type { SunsynkContext } from '../support/sunsynk/createSunsynkContext';
import { createSunsynkContext } from '../support/sunsynk/createSunsynkContext';
import { limitToPath } from '../support/sunsynk/createSunsynkServer';
import { SUNSYNK_PLANT_ID } from '../support/sunsynk/plantFixtures';
import {
  BLOCKED_SETTINGS,
  createSettings,
} from '../support/sunsynk/settingsFixtures';
import { createOwnerSlots } from '../support/sunsynk/slotFixtures';

const EDITED_SLOTS = createOwnerSlots({
  3: { start: '06:00', powerW: 900, gridCharge: true },
});

let context: SunsynkContext;

const startToggle = (kind: OverrideKind, isOn: boolean) =>
  setOverride(context.services, SUNSYNK_PLANT_ID, { kind, isOn });

const setToggle = (kind: OverrideKind, isOn: boolean) =>
  runWithTimers(startToggle(kind, isOn));

const saveSlots = (slots: ScheduleSlot[]) =>
  runWithTimers(saveSchedule(context.services, SUNSYNK_PLANT_ID, { slots }));

const readControls = () => refreshControls(context.services, SUNSYNK_PLANT_ID);

const getStoredControls = () =>
  controlsRepository.get(context.services.database, SUNSYNK_PLANT_ID);

async function listOutcomes() {
  const { database } = context.services;
  const entries = await activityRepository.get(database, SUNSYNK_PLANT_ID);
  return (entries ?? []).map(entry => entry.outcome);
}

beforeEach(async () => {
  context = await createSunsynkContext({ isClockRunning: true });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('confirmation', () => {
  it('confirms a write that appears after 40 s, and sends it once', async () => {
    context.server.setWriteBehavior({ delayMs: 40 * SECOND_MS });

    await saveSlots(EDITED_SLOTS);

    expect(await listOutcomes()).toEqual(['confirmed']);
    expect(context.server.listWrites()).toHaveLength(1);
  });

  it('gives up on a lost write after 90 s', async () => {
    context.server.setWriteBehavior({ outcome: 'lost' });
    const startedAt = Date.now();

    await expect(saveSlots(EDITED_SLOTS)).rejects.toMatchObject({
      code: 'writeNotConfirmed',
    });
    expect(Date.now() - startedAt).toBe(90_000);
  });

  it('does not confirm a table whose grid-charge flag is dropped', async () => {
    context.server.setWriteBehavior({ isIgnored: key => key === 'time3on' });

    await expect(saveSlots(EDITED_SLOTS)).rejects.toMatchObject({
      code: 'writeNotConfirmed',
    });
    expect((await getStoredControls())?.state.slots[2]).toMatchObject({
      start: '06:00',
      gridCharge: false,
    });
  });

  it('does not confirm a table whose 22:45 start is ignored', async () => {
    context.server.setWriteBehavior({
      isIgnored: (_, value) => value === '22:45',
    });

    await expect(
      saveSlots(createOwnerSlots({ 6: { start: '22:45' } })),
    ).rejects.toMatchObject({
      code: 'writeNotConfirmed',
    });
  });

  it('confirms a write although some reads fail', async () => {
    const { server } = context;
    const recoversAt = Date.now() + 20 * SECOND_MS;
    server.setFault(({ method }) =>
      server.listWrites().length > 0 &&
      Date.now() < recoversAt &&
      method === 'GET'
        ? 'disconnect'
        : undefined,
    );

    await expect(saveSlots(EDITED_SLOTS)).resolves.toBeUndefined();
  });

  it('reports a timeout, not a refusal, when no read answers', async () => {
    const { server } = context;
    server.setFault(({ method }) =>
      method === 'GET' && server.listWrites().length > 0 ? 'hang' : undefined,
    );
    const startedAt = Date.now();

    await expect(saveSlots(EDITED_SLOTS)).rejects.toMatchObject({
      code: 'timeout',
    });
    expect(Date.now() - startedAt).toBeLessThanOrEqual(2 * MINUTE_MS);
  });

  it("recognises a write that appears after 3 minutes and a restart as the app's own", async () => {
    context.server.setWriteBehavior({ delayMs: 3 * MINUTE_MS });
    await saveSlots(EDITED_SLOTS).catch(() => {});
    await context.restart();
    jest.advanceTimersByTime(2 * MINUTE_MS);

    const { confirmedSchedule } = await readControls();

    expect(confirmedSchedule?.slots).toEqual(EDITED_SLOTS);
    expect(await listOutcomes()).toEqual(['confirmed']);
  });

  it("attributes a block to the owner when only the write's reply was lost", async () => {
    context.server.setFault(limitToPath('2405010001/set', 'lostReply'));
    await setToggle('export', false).catch(() => {});

    expect((await readControls()).blocks.export?.source).toBe('owner');
  });
});

describe('sending', () => {
  it('neither sends nor logs a write that changes nothing', async () => {
    await setToggle('export', true);

    expect(context.server.listWrites()).toEqual([]);
    expect(await listOutcomes()).toEqual([]);
  });

  it('sends Export on while Export off may still be applied', async () => {
    context.server.setWriteBehavior({ delayMs: 3 * MINUTE_MS });
    await setToggle('export', false).catch(() => {});

    await setToggle('export', true);
    jest.advanceTimersByTime(3 * MINUTE_MS);

    expect(context.server.getSettings()).toEqual(createSettings());
  });

  it('applies toggles that are tapped together one after the other', async () => {
    context.server.setWriteBehavior({ delayMs: 10 * SECOND_MS });

    await runWithTimers(
      Promise.all(OVERRIDE_KINDS.map(kind => startToggle(kind, false))),
    );

    expect(context.server.getSettings()).toMatchObject({
      ...BLOCKED_SETTINGS.charge,
      ...BLOCKED_SETTINGS.discharge,
      ...BLOCKED_SETTINGS.export,
    });
  });

  it('sends nothing when the fresh read fails', async () => {
    await readControls();
    context.server.setFault(limitToPath('/read', 'disconnect'));

    await expect(setToggle('charge', false)).rejects.toMatchObject({
      code: 'unreachable',
    });
    expect(context.server.listWrites()).toEqual([]);
  });

  it('keeps no pending write after a refusal', async () => {
    context.server.setWriteBehavior({ outcome: 'refused' });

    await setToggle('charge', false).catch(() => {});

    expect((await getStoredControls())?.pendingWrites).toEqual([]);
    expect(await listOutcomes()).toEqual(['refused']);
  });

  it('marks the account view-only until a write is accepted', async () => {
    context.server.setWriteBehavior({ outcome: 'notPermitted' });
    await setToggle('charge', false).catch(() => {});
    expect((await readControls()).isWriteDenied).toBe(true);

    context.server.setWriteBehavior();
    await setToggle('charge', false);

    expect((await readControls()).isWriteDenied).toBe(false);
  });
});

describe('restarts', () => {
  it('restores the powers of a table that was saved while Discharge was off', async () => {
    await setToggle('discharge', false);
    await saveSlots(EDITED_SLOTS);
    await context.restart();

    await setToggle('discharge', true);

    expect(context.server.getSettings()).toEqual(
      createSettings({
        changes: { sellTime3: '06:00', sellTime3Pac: '900', time3on: 'true' },
      }),
    );
  });

  it('logs a lost write of an ended process as unconfirmed after an hour', async () => {
    context.server.setWriteBehavior({ outcome: 'lost' });
    void startToggle('charge', false);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    await context.restart();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    await readControls();

    expect(await listOutcomes()).toEqual(['unconfirmed']);
  });

  it.each(OVERRIDE_KINDS)(
    'shows and restores %s after the process ends at any step of a write',
    async kind => {
      let isComplete = false;
      for (let stepCount = 0; !isComplete; stepCount += 1) {
        context = await createSunsynkContext({ isClockRunning: true });
        await readControls();
        const ended = context.endProcessAfter(stepCount).then(() => false);
        isComplete = await runWithTimers(
          Promise.race([ended, startToggle(kind, false).then(() => true)]),
        );
        await context.restart();

        const isSent = context.server.listWrites().length > 0;
        expect((await readControls()).blocks[kind]?.source).toBe(
          isSent ? 'owner' : undefined,
        );
        await setToggle(kind, true);
        expect(context.server.getSettings()).toEqual(createSettings());
      }
    },
  );
});
