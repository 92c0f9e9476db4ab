import { accountRepository } from '@/database/accountRepository';
import { listPlants } from '@/database/plantRepository';
import { snapshotRepository } from '@/database/snapshotRepository';
import { runPeriodicCheck } from '@/operations/checks/runPeriodicCheck';
import { unlinkAccount } from '@/operations/session/unlinkAccount';
import { PLANT_IDS } from '@dev/fakes/cloud/plants';

import {
  createAutomationDriver,
  getWinterRange,
  setUpAutomation,
} from '../support/automation';
import { PLANT_ID } from '../support/builders';
import { createTestServices } from '../support/createTestServices';

const BUMP_RANGE = getWinterRange('14:00', '15:00');

it('plans from a cold start', async () => {
  const { fakes, restart } = await setUpAutomation();
  const { checkAt, getSlotAt } = createAutomationDriver(await restart());
  fakes.tariffFeed.announceBumpSlot(BUMP_RANGE);

  await checkAt('12:15');

  expect(getSlotAt('14:30').gridCharge).toBe(true);
});

it('reads each plant that has inverters once, on the free tier', async () => {
  const { services, fakes } = await createTestServices();

  await runPeriodicCheck(services);

  expect(fakes.cloud.getState().callCounts).toEqual({
    readProfile: 3,
    readInverters: 3,
    readControls: 3,
  });
  expect(
    await snapshotRepository.get(services.database, PLANT_IDS.parallel),
  ).toBeDefined();
});

it('calls nothing without an account', async () => {
  const { services, fakes } = await createTestServices({ isLinked: false });

  await runPeriodicCheck(services);

  expect(fakes.cloud.getState().callCounts).toEqual({});
});

it('is skipped, and keeps the session, while the phone is locked', async () => {
  const { services, fakes, checkAt, listFiredTitles } = await setUpAutomation();
  fakes.secureStorage.setState({ isLocked: true });
  fakes.cloud.setState({ callCounts: {} });

  await checkAt('16:05');

  const account = await accountRepository.get(services.database);
  expect(fakes.cloud.getState().callCounts).toEqual({});
  expect(account?.isSessionExpired).toBe(false);
  expect(listFiredTitles()).toEqual([]);
});

it('tells the owner once when the session expires', async () => {
  const { fakes, checkAt, listFiredTitles } = await setUpAutomation();
  fakes.cloud.revokeSession();

  await checkAt('12:15');
  await checkAt('12:15', 1);

  expect(listFiredTitles()).toEqual(['Your Sunsynk session has ended']);
});

it('reports no ended session when the owner unlinks during it', async () => {
  const { services, listFiredTitles } = await setUpAutomation();
  const widget = { ...services.widget, update: () => unlinkAccount(services) };

  await runPeriodicCheck({ ...services, widget });

  expect(listFiredTitles()).toEqual([]);
});

it('raises an alert although the controls cannot be read', async () => {
  const { fakes, checkAt, listFiredTitles } = await setUpAutomation();
  fakes.cloud.updatePlant(PLANT_ID, { reading: { soc: 5 } });
  fakes.cloud.setState({
    connectionFault: 'serverError',
    faultyMethods: ['readControls'],
  });

  await checkAt('12:15');

  expect(listFiredTitles()).toEqual(['Low battery at Maple Cottage']);
});

it('removes a withdrawn slot although the reading fails', async () => {
  const { fakes, checkAt, getSlotAt } = await setUpAutomation({
    prepareFakes: ({ tariffFeed }) => tariffFeed.announceBumpSlot(BUMP_RANGE),
  });
  fakes.tariffFeed.withdrawBumpSlots();
  fakes.cloud.setState({
    connectionFault: 'serverError',
    faultyMethods: ['readInverters'],
  });

  await checkAt('13:50');

  expect(getSlotAt('14:30').gridCharge).toBe(false);
});

it('plans before it rejects for a widget that throws', async () => {
  const { services, fakes, getSlotAt } = await setUpAutomation();
  const widget = {
    ...services.widget,
    update: () => Promise.reject(new Error('The widget module is missing')),
  };
  fakes.tariffFeed.announceBumpSlot(BUMP_RANGE);

  await expect(runPeriodicCheck({ ...services, widget })).rejects.toThrow(
    'The widget module is missing',
  );

  expect(getSlotAt('14:30').gridCharge).toBe(true);
});

it('does not overlap another check', async () => {
  const { services } = await createTestServices();
  const events: string[] = [];
  const recordingServices = {
    ...services,
    billing: {
      ...services.billing,
      getEntitlement: async () => {
        events.push('entitlement');
        return { pro: false };
      },
    },
    widget: {
      ...services.widget,
      update: async () => {
        events.push('widget');
      },
    },
  };

  await Promise.all([
    runPeriodicCheck(recordingServices),
    runPeriodicCheck(recordingServices),
  ]);

  expect(events).toEqual(['entitlement', 'widget', 'entitlement', 'widget']);
});

it('downloads no history that it already has', async () => {
  const { fakes, checkAt } = await setUpAutomation({
    prepareFakes: ({ cloud }) => cloud.setState({ historyMonthCount: 14 }),
  });
  fakes.cloud.setState({ callCounts: {} });

  await checkAt('12:15');

  expect(fakes.cloud.getState().callCounts.readEnergyIntervals).toBeUndefined();
});

it('refreshes the plant list once a day', async () => {
  const { services, fakes, checkAt } = await setUpAutomation();
  fakes.cloud.updatePlant(PLANT_ID, { name: 'Oak House' });

  await checkAt('12:15');
  await checkAt('12:15', 1);
  await checkAt('12:30', 1);

  expect(fakes.cloud.getState().callCounts.listPlants).toBe(1);
  expect(await listPlants(services.database)).toMatchObject([
    { name: 'Oak House' },
  ]);
});

it('turns automation off and keeps the tariff when Pro ends', async () => {
  const { fakes, checkAt, readRecords } = await setUpAutomation();
  fakes.billing.setPro(false);
  fakes.tariffFeed.announceBumpSlot(BUMP_RANGE);

  await checkAt('12:15');

  expect(fakes.cloud.getWriteCount()).toBe(1);
  expect(await readRecords()).toMatchObject({
    settings: { isEnabled: false },
    tariff: { id: 'tariff' },
  });
});

it('tells the owner once that automation has stopped when Pro ends', async () => {
  const { fakes, checkAt, listFiredTitles } = await setUpAutomation();
  fakes.billing.setPro(false);

  await checkAt('12:15');
  await checkAt('12:15', 1);

  expect(listFiredTitles()).toEqual([
    'Automation has stopped at Maple Cottage',
  ]);
});

it('says nothing when Pro ends with automation off', async () => {
  const { fakes, checkAt, listFiredTitles } = await setUpAutomation({
    isEnabled: false,
  });
  fakes.billing.setPro(false);

  await checkAt('12:15');

  expect(listFiredTitles()).toEqual([]);
});

it('leaves automation on when the phone wakes offline long after a renewal', async () => {
  const { services, fakes, readRecords } = await setUpAutomation();
  fakes.clock.set(Date.parse('2027-01-01T12:00Z'));
  fakes.network.setOnline(false);

  await runPeriodicCheck(services);

  expect((await readRecords()).settings.isEnabled).toBe(true);
});
