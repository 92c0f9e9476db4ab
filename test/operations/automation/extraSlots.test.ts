import { tariffRepository } from '@/database/tariffRepository';
import {
  addExtraSlot,
  removeExtraSlot,
} from '@/operations/automation/changeExtraSlots';
import { restoreManualSchedule } from '@/operations/automation/restoreManualSchedule';

import {
  getWinterRange,
  getWinterTime,
  NIGHT_BANDS,
  setUpAutomation,
} from '../../support/automation';
import { createSlots, PLANT_ID } from '../../support/builders';

const FREE_SLOT = {
  date: '2026-11-19',
  start: '12:00',
  end: '14:00',
  importP: 0,
};

function setUpWithBump() {
  return setUpAutomation({
    prepareFakes: ({ tariffFeed }) =>
      tariffFeed.announceBumpSlot(getWinterRange('14:00', '15:00')),
  });
}

describe('a supplier’s bump slot', () => {
  it('is removed by the check after its withdrawal, with the same night target', async () => {
    const { fakes, checkAt, getSlotAt } = await setUpWithBump();
    expect(getSlotAt('14:30').gridCharge).toBe(true);
    expect(getSlotAt('02:00').targetSoc).toBe(100);
    fakes.tariffFeed.withdrawBumpSlots();

    await checkAt('13:50');

    expect(getSlotAt('14:30').gridCharge).toBe(false);
    expect(getSlotAt('02:00').targetSoc).toBe(100);
  });

  it('is removed by the check after its end', async () => {
    const { checkAt, getSlotAt } = await setUpWithBump();

    await checkAt('15:05');

    expect(getSlotAt('14:30').gridCharge).toBe(false);
  });

  it('extends the night to 07:00', async () => {
    const { fakes, checkAt, getSlotAt } = await setUpAutomation();
    fakes.tariffFeed.announceBumpSlot(getWinterRange('05:30', '07:00', 1));

    await checkAt('22:00');

    expect(getSlotAt('06:55')).toMatchObject({
      gridCharge: true,
      targetSoc: 100,
    });
    expect(getSlotAt('07:00').gridCharge).toBe(false);
  });

  it('causes no write inside the cheap band, even if the forecast has moved', async () => {
    const { fakes, checkAt } = await setUpAutomation();
    fakes.forecastSource.setState({ clearSkyIndex: 1 });
    for (const hour of ['01', '02', '03']) {
      fakes.tariffFeed.announceBumpSlot(
        getWinterRange(`${hour}:00`, `${hour}:30`, 1),
      );
    }

    await checkAt('12:15');

    expect(fakes.cloud.getWriteCount()).toBe(1);
  });

  it('is dropped with the supplier account', async () => {
    const { services, checkAt, getSlotAt } = await setUpWithBump();
    await tariffRepository.set(services.database, PLANT_ID, {
      id: 'custom',
      kind: 'custom',
      bands: NIGHT_BANDS,
    });

    await checkAt('12:15');

    expect(getSlotAt('14:30').gridCharge).toBe(false);
  });
});

describe('the owner’s slot for tomorrow', () => {
  it('is not written while it would also charge today', async () => {
    const { services, getSlotAt } = await setUpAutomation();

    await addExtraSlot(services, PLANT_ID, FREE_SLOT);

    expect(getSlotAt('13:00').gridCharge).toBe(false);
  });

  it('charges then, and is absent from the following day’s plan', async () => {
    const { services, checkAt, getSlotAt } = await setUpAutomation();
    await addExtraSlot(services, PLANT_ID, FREE_SLOT);

    await checkAt('14:05');
    expect(getSlotAt('13:00').gridCharge).toBe(true);

    await checkAt('14:05', 1);
    expect(getSlotAt('13:00').gridCharge).toBe(false);
  });

  it('leaves the table when it is removed', async () => {
    const { services, checkAt, getSlotAt, readRecords } =
      await setUpAutomation();
    await addExtraSlot(services, PLANT_ID, FREE_SLOT);
    await checkAt('14:05');
    const [slot] = (await readRecords()).dispatchSlots;

    await removeExtraSlot(services, PLANT_ID, slot!.id);

    expect(getSlotAt('13:00').gridCharge).toBe(false);
  });
});

describe('the expiry reminder', () => {
  it('is scheduled two hours before a bump slot comes round again', async () => {
    const { fakes } = await setUpWithBump();

    expect(fakes.notifier.getState().scheduled).toMatchObject([
      { at: getWinterTime('12:00', 1), target: { screen: 'Automation' } },
    ]);
  });

  it('is scheduled for a write that no read has shown yet', async () => {
    const { fakes, checkAt } = await setUpAutomation();
    fakes.cloud.setState({ writeDelayMs: 180_000 });
    fakes.tariffFeed.announceBumpSlot(getWinterRange('14:00', '15:00'));

    await checkAt('12:15');

    expect(fakes.notifier.getState().scheduled).toHaveLength(1);
  });

  it('is cancelled by a plan that can repeat', async () => {
    const { fakes, checkAt } = await setUpWithBump();

    await checkAt('15:05');

    expect(fakes.notifier.getState().scheduled).toEqual([]);
  });

  it('stays when the write that removes the slot fails', async () => {
    const { fakes, checkAt } = await setUpWithBump();
    fakes.cloud.setState({ writeFault: 'refused' });

    await checkAt('15:05');

    expect(fakes.notifier.getState().scheduled).toHaveLength(1);
  });

  it('is cancelled when another app replaces the table', async () => {
    const { fakes, checkAt } = await setUpWithBump();
    fakes.cloud.updatePlant(PLANT_ID, { slots: createSlots() });

    await checkAt('12:15');

    expect(fakes.notifier.getState().scheduled).toEqual([]);
  });

  it('is cancelled by restoring the owner’s table', async () => {
    const { services, fakes } = await setUpWithBump();

    await restoreManualSchedule(services, PLANT_ID);

    expect(fakes.notifier.getState().scheduled).toEqual([]);
  });

  it('stays, with the table, when Pro ends', async () => {
    const { fakes, checkAt, getSlotAt } = await setUpWithBump();
    fakes.billing.setPro(false);

    await checkAt('15:05');

    expect(getSlotAt('14:30').gridCharge).toBe(true);
    expect(fakes.notifier.getState().scheduled).toHaveLength(1);
  });
});
