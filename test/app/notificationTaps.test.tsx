import { act, screen } from '@testing-library/react-native';

import type { NotificationTarget } from '@/types/notification';
import { PLANT_IDS } from '@dev/fakes/cloud/plants';

import { findTab, renderApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const OTHER_PLANT_TARGET: NotificationTarget = {
  plantId: PLANT_IDS.parallel,
  screen: 'Automation',
};

function findSelectedTab(name: string) {
  return findTab(name, { selected: true });
}

it('opens another plant’s screen while the app runs', async () => {
  const { services, fakes } = await renderApp({ isPro: true, tab: 'Settings' });

  await act(async () => fakes.notifier.tap(OTHER_PLANT_TARGET));

  await findSelectedTab('Automation');
  expect(services.getPreferences().activePlantId).toBe('orchard-farm');
});

it.each([
  ['another plant', PLANT_IDS.single],
  ['the same plant', PLANT_IDS.parallel],
  ['no plant', null],
])(
  'opens the plant’s screen from a cold start with %s active',
  async (_, plantId) => {
    const { services } = await renderApp({
      isPro: true,
      plantId,
      prepare: ({ fakes }) => fakes.notifier.tap(OTHER_PLANT_TARGET),
    });

    await findSelectedTab('Automation');
    expect(services.getPreferences().activePlantId).toBe('orchard-farm');
  },
);

it('opens Alerts from a cold start for a target without a plant', async () => {
  await renderApp({
    isPro: true,
    prepare: ({ fakes }) => fakes.notifier.tap({ screen: 'Alerts' }),
  });

  expect(await screen.findByText('Send a test alert')).toBeOnTheScreen();
});

it('closes an open screen and its upgrade sheet to show the dashboard', async () => {
  const { fakes } = await renderApp();
  await pressButton('Alerts');
  await screen.findByText('Also in Pro');

  await act(async () =>
    fakes.notifier.tap({ plantId: PLANT_IDS.single, screen: 'Dashboard' }),
  );

  await findSelectedTab('Dashboard');
  expect(screen.queryByText('Also in Pro')).toBeNull();
});

it('keeps the active plant when the tapped plant is gone', async () => {
  const { services, fakes } = await renderApp({ tab: 'Settings' });

  await act(async () =>
    fakes.notifier.tap({ plantId: 'sold-house', screen: 'Dashboard' }),
  );

  await findSelectedTab('Settings');
  expect(services.getPreferences().activePlantId).toBe('maple-cottage');
});

it('opens the dashboard of a tapped widget’s plant', async () => {
  const { services, fakes } = await renderApp({ tab: 'Settings' });

  await act(async () => fakes.widget.tap(PLANT_IDS.parallel));

  await findSelectedTab('Dashboard');
  expect(services.getPreferences().activePlantId).toBe('orchard-farm');
});
