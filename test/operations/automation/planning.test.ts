import { activityRepository } from '@/database/activityRepository';
import { entitlementRepository } from '@/database/entitlementRepository';
import {
  changePlannerSettings,
  startAutomation,
} from '@/operations/automation/changeAutomation';
import { addExtraSlot } from '@/operations/automation/changeExtraSlots';
import { refreshPlan, replan } from '@/operations/automation/replan';
import { setOverride } from '@/operations/control/setOverride';
import { removeTariff } from '@/operations/tariff/removeTariff';
import type { InverterMode } from '@/types/control';
import { createFakePlant } from '@dev/fakes/cloud/plants';

import {
  getWinterTime,
  NIGHT_BANDS,
  setUpAutomation,
} from '../../support/automation';
import { createSlots, PLANT_ID } from '../../support/builders';
import { waitForPlan } from '../../support/waitForPlan';

describe('with the master switch off', () => {
  it('stores a preview and writes nothing', async () => {
    const { fakes, checkAt, readState } = await setUpAutomation({
      isEnabled: false,
    });

    await checkAt('12:00');

    expect((await readState()).plan?.status).toBe('draft');
    expect(fakes.cloud.getWriteCount()).toBe(0);
  });

  it('refuses to turn on without Pro', async () => {
    const { services } = await setUpAutomation({ isEnabled: false });
    await entitlementRepository.set(services.database, { pro: false });

    await expect(startAutomation(services, PLANT_ID)).rejects.toMatchObject({
      code: 'proRequired',
    });
  });
});

describe('with the master switch on', () => {
  it('writes a first plan with no history', async () => {
    const { getSlotAt, readStatus } = await setUpAutomation();

    expect(await readStatus()).toBe('applied');
    expect(
      ['23:45', '00:15', '04:30', '05:30'].map(
        time => getSlotAt(time).gridCharge,
      ),
    ).toEqual([true, true, true, false]);
  });

  it('writes a first plan while the history hangs', async () => {
    const { fakes, readStatus } = await setUpAutomation({
      prepareFakes: ({ cloud }) =>
        cloud.setState({
          connectionFault: 'hang',
          faultyMethods: ['readEnergyIntervals'],
        }),
    });

    expect(await readStatus()).toBe('applied');
    fakes.cloud.setState({ connectionFault: 'none' });
  });

  it('causes no write for an unchanged plan', async () => {
    const { services, fakes, checkAt } = await setUpAutomation();

    await replan(services, PLANT_ID, 'ratesChanged');
    await checkAt('16:05');
    await checkAt('16:05', 1);

    expect(fakes.cloud.getWriteCount()).toBe(1);
  });

  it('keeps the time of the last write when the plan is unchanged', async () => {
    const { checkAt, readState } = await setUpAutomation();

    await checkAt('16:05');

    expect(await readState()).toMatchObject({
      appliedAt: getWinterTime('12:00'),
      checkedAt: getWinterTime('16:05'),
    });
  });

  it('waits for 16:00 to follow a new forecast', async () => {
    const { fakes, checkAt, getSlotAt } = await setUpAutomation();
    fakes.forecastSource.setState({ clearSkyIndex: 1 });

    await checkAt('15:50');
    expect(getSlotAt('02:00').targetSoc).toBe(100);

    await checkAt('16:05');
    expect(getSlotAt('02:00').targetSoc).toBeLessThan(100);
  });

  it('renews a plan that is half an hour old for the screen', async () => {
    const { services, fakes, readState } = await setUpAutomation();
    fakes.forecastSource.setState({ clearSkyIndex: 1 });
    fakes.clock.set(getWinterTime('12:30'));

    await refreshPlan(services, PLANT_ID);

    expect((await readState()).plan?.createdAt).toBe(getWinterTime('12:30'));
  });

  it('applies a new charge target at once and logs the reason', async () => {
    const { services, getSlotAt } = await setUpAutomation();

    await changePlannerSettings(services, PLANT_ID, { targetSoc: 80 });

    const activity = await activityRepository.get(services.database, PLANT_ID);
    expect(getSlotAt('02:00').targetSoc).toBe(80);
    expect(activity?.[0]).toMatchObject({
      source: 'automation',
      reason: 'settingsChanged',
      outcome: 'confirmed',
    });
  });

  it('shows what a toggle blocks after the next check', async () => {
    const { services, checkAt, readState } = await setUpAutomation();
    await setOverride(services, PLANT_ID, { kind: 'charge', isOn: false });

    await checkAt('12:15');

    expect((await readState()).plan?.windows).toContainEqual(
      expect.objectContaining({ action: 'charge', blockedBy: 'chargeOn' }),
    );
  });

  it('stays on when a replan precedes the store’s answer after a long sleep', async () => {
    const { services, fakes, readRecords } = await setUpAutomation();
    fakes.clock.set(Date.parse('2027-01-01T12:00Z'));

    await replan(services, PLANT_ID);

    expect((await readRecords()).settings.isEnabled).toBe(true);
  });

  it('drops the owner’s extra slots with the tariff', async () => {
    const { services, getSlotAt } = await setUpAutomation();
    await addExtraSlot(services, PLANT_ID, {
      date: '2026-11-18',
      start: '14:00',
      end: '15:00',
      importP: 0,
    });

    await removeTariff(services, PLANT_ID);
    await waitForPlan(services, PLANT_ID);

    expect(getSlotAt('14:30').gridCharge).toBe(false);
  });

  it('gives the owner’s table back when the tariff is deleted', async () => {
    const { services, getInverter } = await setUpAutomation();

    await removeTariff(services, PLANT_ID);
    await waitForPlan(services, PLANT_ID);

    expect(getInverter().slots).toEqual(createSlots());
  });

  it('leaves room for solar on a site installed without export', async () => {
    const { getSlotAt } = await setUpAutomation({
      bands: NIGHT_BANDS.map(band => ({ ...band, exportP: 15 })),
      plant: {
        overrides: { chargeOn: true, dischargeOn: true, exportOn: false },
        missingBaselines: ['export'],
      },
      prepareFakes: ({ forecastSource }) =>
        forecastSource.setState({ clearSkyIndex: 1 }),
    });

    expect(getSlotAt('02:00').targetSoc).toBeLessThan(100);
  });

  it('stores an offline failure and keeps the plan', async () => {
    const { services, fakes, readState } = await setUpAutomation();
    fakes.network.setOnline(false);

    await replan(services, PLANT_ID, 'rulesChanged');

    expect(await readState()).toMatchObject({
      checkFailure: 'unreachable',
      plan: { status: 'applied' },
    });
  });
});

describe('preconditions', () => {
  const { mode } = createFakePlant();

  it.each<Partial<InverterMode>>([
    { workMode: 'sellingFirst' },
    { workMode: 'unknown' },
    { isTimerOn: false },
    { isGridChargeEnabled: false },
    { isBatterySocControlled: false },
  ])('writes nothing with %j', async change => {
    const { fakes, readStatus } = await setUpAutomation({
      plant: { mode: { ...mode, ...change } },
    });

    expect(await readStatus()).toBe('blocked');
    expect(fakes.cloud.getWriteCount()).toBe(0);
  });

  it('writes at the first check after the setting is corrected', async () => {
    const { fakes, checkAt, readStatus } = await setUpAutomation({
      plant: { mode: { ...mode, isTimerOn: false } },
    });
    fakes.cloud.updatePlant(PLANT_ID, { mode });

    await checkAt('12:15');

    expect(await readStatus()).toBe('applied');
  });

  it('names the setting in an alert when it changes under a plan', async () => {
    const { fakes, checkAt } = await setUpAutomation();
    fakes.cloud.updatePlant(PLANT_ID, { mode: { ...mode, isTimerOn: false } });

    await checkAt('12:15');

    expect(fakes.notifier.getState().fired).toMatchObject([
      { body: expect.stringContaining('Use Timer') },
    ]);
  });

  it('writes nothing for a view-only account', async () => {
    const { fakes, readStatus } = await setUpAutomation({
      prepareFakes: ({ cloud }) => cloud.setState({ access: 'viewOnly' }),
    });

    expect(await readStatus()).toBe('blocked');
    expect(fakes.cloud.getWriteCount()).toBe(0);
  });

  it.each([
    ['independent inverters', { topology: 'independent' as const }],
    ['an unknown battery', { reportedDetails: {} }],
  ])('makes no plan for %s', async (_, plant) => {
    const { getInverter, readStatus } = await setUpAutomation({ plant });

    expect(await readStatus()).toBe('unavailable');
    expect(getInverter().slots).toEqual(createSlots());
  });

  it('plans without solar when the location is unknown', async () => {
    const { readState } = await setUpAutomation({
      plant: { reportedDetails: { batteryKwh: 10, chargePowerW: 2500 } },
    });

    expect((await readState()).plan).toMatchObject({
      status: 'applied',
      solarKwh: 0,
    });
  });
});
