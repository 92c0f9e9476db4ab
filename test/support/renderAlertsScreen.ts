import type { NotificationPermission } from '@/types/notification';
import { createFakePlant } from '@dev/fakes/cloud/plants';

import type { TestContext } from './createTestServices';
import type { RenderedApp } from './renderApp';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

interface AlertsScreenOptions {
  permission?: NotificationPermission;
  prepare?: (context: TestContext) => unknown;
}

/** Opens Alerts for a Pro owner whose only plant raises no alert. */
export async function renderAlertsScreen({
  permission = 'granted',
  prepare,
}: AlertsScreenOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({
    isPro: true,
    prepareFakes: fakes => {
      fakes.notifier.setState({ permission });
      fakes.cloud.setState({ plants: [createFakePlant()] });
    },
    prepare,
  });
  await pressButton(/^Alerts/);
  return app;
}
