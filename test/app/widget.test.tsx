import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { accountRepository } from '@/database/accountRepository';
import { updatePreferences } from '@/slices/preferences';
import { PLANT_IDS } from '@dev/fakes/cloud/plants';

import { renderApp } from '../support/renderApp';
import { pressControl } from '../support/userActions';

function waitForWidgetData(fakes, expected) {
  return waitFor(() =>
    expect(fakes.widget.getState().data).toMatchObject(expected),
  );
}

async function openWidgetSettings() {
  const app = await renderApp({ tab: 'Settings' });
  fireEvent.press(await screen.findByText('Widget'));
  return app;
}

it('updates the widget after a reading, on the free tier', async () => {
  const { fakes } = await renderApp({
    isPro: false,
    prepare: context => context.fakes.cloud.setSoc(PLANT_IDS.single, 64),
  });

  await waitForWidgetData(fakes, {
    plantName: 'Maple Cottage',
    reading: { soc: 64 },
  });
});

it('updates the widget when the unit changes', async () => {
  const { services, fakes } = await renderApp();
  await waitForWidgetData(fakes, { reading: {} });

  act(
    () => void services.store.dispatch(updatePreferences({ powerUnit: 'kW' })),
  );

  await waitForWidgetData(fakes, { powerUnit: 'kW' });
});

it('clears the widget when the account is removed', async () => {
  const { services, fakes } = await renderApp();
  await waitForWidgetData(fakes, { reading: {} });

  await act(() => accountRepository.remove(services.database));

  await waitFor(() =>
    expect(fakes.widget.getState().data).toEqual({ isLinked: false }),
  );
});

it('sends the chosen plant to the widget', async () => {
  const { fakes } = await openWidgetSettings();

  await pressControl('radio', 'Orchard Farm');

  await waitForWidgetData(fakes, { plantName: 'Orchard Farm' });
});

it('previews the chosen plant', async () => {
  await openWidgetSettings();

  await pressControl('radio', 'Orchard Farm');

  expect(
    await screen.findByRole('img', { name: /^Orchard Farm\./ }),
  ).toBeOnTheScreen();
});

it('disables a plant that has no inverters', async () => {
  await openWidgetSettings();

  expect(
    await screen.findByRole('radio', { name: /Mill Lane/ }),
  ).toBeDisabled();
});

it('activates the plant of a tap that launched the app', async () => {
  const { services } = await renderApp({
    prepare: ({ fakes }) => fakes.widget.tap(PLANT_IDS.parallel),
  });

  await waitFor(() =>
    expect(services.getPreferences().activePlantId).toBe(PLANT_IDS.parallel),
  );
});
