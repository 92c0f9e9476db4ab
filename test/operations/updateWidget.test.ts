import { accountRepository } from '@/database/accountRepository';
import { refreshSnapshot } from '@/operations/plants/refreshSnapshot';
import { updateWidget } from '@/operations/widget/updateWidget';
import { updatePreferences } from '@/slices/preferences';
import { PLANT_IDS } from '@dev/fakes/cloud/plants';

import { createTestServices } from '../support/createTestServices';

async function readUpdate({ services, fakes }) {
  await updateWidget(services);
  return fakes.widget.getState().data;
}

it('sends the stored reading of the active plant', async () => {
  const context = await createTestServices();
  context.fakes.cloud.setSoc(PLANT_IDS.single, 42);
  await refreshSnapshot(context.services, PLANT_IDS.single);

  expect(await readUpdate(context)).toMatchObject({
    plantName: 'Maple Cottage',
    reading: { soc: 42 },
  });
});

it('prefers the widget plant to the active plant', async () => {
  const context = await createTestServices();
  context.services.store.dispatch(
    updatePreferences({ widgetPlantId: PLANT_IDS.parallel }),
  );

  expect((await readUpdate(context)).plantId).toBe(PLANT_IDS.parallel);
});

it('uses the active plant when the widget plant is gone', async () => {
  const context = await createTestServices();
  context.services.store.dispatch(
    updatePreferences({ widgetPlantId: 'deleted' }),
  );

  expect((await readUpdate(context)).plantId).toBe(PLANT_IDS.single);
});

it('sends no plant data without an account', async () => {
  const context = await createTestServices({ isLinked: false });

  expect(await readUpdate(context)).toEqual({ isLinked: false });
});

it('sends no plant data after the session has expired', async () => {
  const context = await createTestServices();
  await accountRepository.update(context.services.database, account => ({
    ...account,
    isSessionExpired: true,
  }));

  expect(await readUpdate(context)).toEqual({ isLinked: false });
});
