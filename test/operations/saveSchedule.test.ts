import { scheduleDraftRepository } from '@/database/scheduleDraftRepository';
import { refreshControls } from '@/operations/control/refreshControls';
import { editDraft } from '@/operations/schedule/draft';
import { saveSchedule } from '@/operations/schedule/saveSchedule';

import { createLimits, createSlots, PLANT_ID } from '../support/builders';
import type { TestServicesOptions } from '../support/createTestServices';
import { createTestServices } from '../support/createTestServices';
import { runWithTimers } from '../support/runWithTimers';

const EDITED_SLOTS = createSlots({ 3: { start: '06:00' } });

async function createDraft(options?: TestServicesOptions) {
  const { services, fakes } = await createTestServices(options);
  await refreshControls(services, PLANT_ID);
  await editDraft(services, PLANT_ID, () => EDITED_SLOTS);
  return {
    services,
    cloud: fakes.cloud,
    save: (slots = EDITED_SLOTS) => saveSchedule(services, PLANT_ID, { slots }),
    getDraft: () => scheduleDraftRepository.get(services.database, PLANT_ID),
  };
}

afterEach(() => jest.useRealTimers());

it('ends the draft after the read-back', async () => {
  const { save, getDraft } = await createDraft();

  await save();

  expect(await getDraft()).toBeNull();
});

it.each(['refused', 'differs', 'lost'] as const)(
  'keeps the draft when writeFault is %s',
  async writeFault => {
    const { cloud, save, getDraft } = await createDraft();
    cloud.setState({ writeFault });

    await expect(save()).rejects.toThrow();

    expect((await getDraft())?.slots).toEqual(EDITED_SLOTS);
  },
);

it('keeps an edit that was made during the save', async () => {
  const { services, save, getDraft } = await createDraft();
  const laterSlots = createSlots({ 3: { start: '07:00' } });

  await Promise.all([save(), editDraft(services, PLANT_ID, () => laterSlots)]);

  expect(await getDraft()).toEqual({
    slots: laterSlots,
    baseSlots: EDITED_SLOTS,
  });
});

it('succeeds when the write appears only after 40 s', async () => {
  const { cloud, save } = await createDraft({ isClockRunning: true });
  cloud.setState({ writeDelayMs: 40_000, confirmationTimeoutMs: 90_000 });
  jest.useFakeTimers();

  await expect(runWithTimers(save())).resolves.toBeUndefined();
});

it('validates against the limits of a fresh read', async () => {
  const { cloud, save } = await createDraft();
  cloud.updatePlant(PLANT_ID, { limits: createLimits({ minSoc: 30 }) });

  await expect(save()).rejects.toMatchObject({ code: 'invalidSchedule' });
  expect(cloud.getWriteCount()).toBe(0);
});

it('sends nothing while the timer is off and the owner has not agreed', async () => {
  const { cloud, save } = await createDraft();
  const { mode } = cloud.getPlant(PLANT_ID);
  cloud.updatePlant(PLANT_ID, { mode: { ...mode, isTimerOn: false } });

  await expect(save()).rejects.toMatchObject({ code: 'timerOff' });
  expect(cloud.getWriteCount()).toBe(0);
});

it('sends nothing when the inverter already holds the table', async () => {
  const { cloud, save } = await createDraft();

  await save(createSlots());

  expect(cloud.getWriteCount()).toBe(0);
});
