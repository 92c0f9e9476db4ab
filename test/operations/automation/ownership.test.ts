import { entitlementRepository } from '@/database/entitlementRepository';
import {
  changePlannerSettings,
  disableAutomation,
  startAutomation,
} from '@/operations/automation/changeAutomation';
import { restoreManualSchedule } from '@/operations/automation/restoreManualSchedule';
import { runInWriteQueue } from '@/operations/control/writeQueue';
import type { Services } from '@/types/services';
import { HOUR_MS, MINUTE_MS } from '@/utils/duration';
import type { FakeCloudState } from '@dev/fakes/cloud/cloudState';

import {
  createAutomationDriver,
  getWinterTime,
  setUpAutomation,
} from '../../support/automation';
import { createSlots, PLANT_ID } from '../../support/builders';

const TABLE_A = createSlots();
const TABLE_B = createSlots({ 2: { targetSoc: 55 } });

function setUpWithCloud(state: Partial<FakeCloudState>) {
  return setUpAutomation({
    prepareFakes: ({ cloud }) => cloud.setState(state),
  });
}

function saveTableB(services: Services) {
  return runInWriteQueue(services, PLANT_ID, (_, send) =>
    send({
      type: 'schedule',
      change: { slots: TABLE_B },
      source: 'owner',
      reason: 'ownerEdit',
    }),
  );
}

describe('restoring', () => {
  it('brings back the table from before several plans', async () => {
    const { services, getInverter } = await setUpAutomation();
    await changePlannerSettings(services, PLANT_ID, { targetSoc: 80 });

    await restoreManualSchedule(services, PLANT_ID);

    expect(getInverter().slots).toEqual(TABLE_A);
  });

  it('leaves automation off, so that no check overwrites the table', async () => {
    const { services, checkAt, getInverter } = await setUpAutomation();
    await restoreManualSchedule(services, PLANT_ID);

    await checkAt('16:05');

    expect(getInverter().slots).toEqual(TABLE_A);
  });

  it('works on the free tier', async () => {
    const { services, getInverter } = await setUpAutomation();
    await entitlementRepository.set(services.database, { pro: false });

    await restoreManualSchedule(services, PLANT_ID);

    expect(getInverter().slots).toEqual(TABLE_A);
  });

  it('keeps the stored table when the inverter refuses it', async () => {
    const { services, fakes, readRecords } = await setUpAutomation();
    fakes.cloud.setState({ writeFault: 'refused' });

    await expect(
      restoreManualSchedule(services, PLANT_ID),
    ).rejects.toMatchObject({ code: 'writeRefused' });

    expect((await readRecords()).manualSchedule?.slots).toEqual(TABLE_A);
  });

  it('outlasts a plan that is still pending', async () => {
    const { services, fakes, getInverter } = await setUpWithCloud({
      writeDelayMs: 3 * MINUTE_MS,
    });

    await Promise.allSettled([restoreManualSchedule(services, PLANT_ID)]);
    fakes.clock.advance(5 * MINUTE_MS);

    expect(getInverter().slots).toEqual(TABLE_A);
  });

  it('does not mistake a plan that was left on the inverter for the owner’s table', async () => {
    const { services, readRecords } = await setUpAutomation();
    await disableAutomation(services, PLANT_ID);

    await startAutomation(services, PLANT_ID);

    expect((await readRecords()).manualSchedule?.slots).toEqual(TABLE_A);
  });
});

describe('when another app changes the table', () => {
  async function setUpPaused() {
    const automation = await setUpAutomation();
    automation.fakes.cloud.updatePlant(PLANT_ID, { slots: TABLE_B });
    await automation.checkAt('16:05');
    return automation;
  }

  it('pauses and does not overwrite it', async () => {
    const { getInverter, readStatus } = await setUpPaused();

    expect(await readStatus()).toBe('paused');
    expect(getInverter().slots).toEqual(TABLE_B);
  });

  it('tells the owner once', async () => {
    const { checkAt, listFiredTitles } = await setUpPaused();

    await checkAt('16:05', 1);

    expect(listFiredTitles()).toEqual(['Automation paused at Maple Cottage']);
  });

  it('resumes, with the owner’s own table still stored', async () => {
    const { services, readRecords, readStatus } = await setUpPaused();

    await startAutomation(services, PLANT_ID);

    expect(await readStatus()).toBe('applied');
    expect((await readRecords()).manualSchedule?.slots).toEqual(TABLE_A);
  });
});

describe('when the owner saves a table', () => {
  it('pauses without a notification', async () => {
    const { services, checkAt, readRecords, listFiredTitles } =
      await setUpAutomation();
    await saveTableB(services);

    await checkAt('16:05');

    expect((await readRecords()).ownership.pauseCause).toBe('owner');
    expect(listFiredTitles()).toEqual([]);
  });

  it('pauses while the save is still pending', async () => {
    const { services, fakes, readStatus } = await setUpAutomation();
    fakes.clock.advance(MINUTE_MS);
    fakes.cloud.setState({ writeDelayMs: 3 * MINUTE_MS });

    await Promise.allSettled([saveTableB(services)]);

    expect(await readStatus()).toBe('paused');
  });

  it('stores that table as the one to restore on resuming', async () => {
    const { services, readRecords } = await setUpAutomation();
    await saveTableB(services);

    await startAutomation(services, PLANT_ID);

    expect((await readRecords()).manualSchedule?.slots).toEqual(TABLE_B);
  });
});

describe('the app’s own write', () => {
  it('counts as applied when it appears after 3 minutes', async () => {
    const { fakes, checkAt, readStatus, listFiredTitles } =
      await setUpWithCloud({ writeDelayMs: 3 * MINUTE_MS });

    await checkAt('12:15');

    expect(await readStatus()).toBe('applied');
    expect(fakes.cloud.getWriteCount()).toBe(1);
    expect(listFiredTitles()).toEqual([]);
  });

  it('counts as applied when it appears after a restart', async () => {
    const { restart } = await setUpWithCloud({ writeDelayMs: 2 * HOUR_MS });
    const { checkAt, readStatus } = createAutomationDriver(await restart());

    await checkAt('09:00', 3);

    expect(await readStatus()).toBe('applied');
  });

  it('is sent again at the next check when it was lost', async () => {
    const { fakes, checkAt, readStatus } = await setUpWithCloud({
      writeFault: 'lost',
    });
    expect(await readStatus()).toBe('failed');
    fakes.cloud.setState({ writeFault: 'none' });

    await checkAt('12:15');

    expect(await readStatus()).toBe('applied');
  });

  it('fails without pausing when the inverter takes only part of it', async () => {
    const { checkAt, readStatus, readRecords } = await setUpWithCloud({
      writeFault: 'differs',
    });

    await checkAt('12:15');

    expect(await readStatus()).toBe('failed');
    expect((await readRecords()).manualSchedule?.slots).toEqual(TABLE_A);
  });

  it('raises an alert when it is refused', async () => {
    const { listFiredTitles } = await setUpWithCloud({ writeFault: 'refused' });

    expect(listFiredTitles()).toEqual(['Plan not applied at Maple Cottage']);
  });

  it('is not repeated at every check after three failures', async () => {
    const { fakes, checkAt, readState } = await setUpWithCloud({
      writeFault: 'differs',
    });

    for (const time of ['12:15', '12:30', '12:45', '13:00']) {
      await checkAt(time);
    }

    expect(fakes.cloud.getWriteCount()).toBe(3);
    expect((await readState()).writeFailure?.at).toBe(getWinterTime('12:30'));
  });
});
