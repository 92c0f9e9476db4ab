import { evaluateAlerts } from '@/operations/alerts/evaluateAlerts';
import { refreshSnapshot } from '@/operations/plants/refreshSnapshot';
import type { AlertEvent } from '@/types/alert';
import type { PowerFlow } from '@/types/reading';
import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';

import { NOW, PLANT_ID } from './builders';
import type { TestContext, TestServicesOptions } from './createTestServices';
import { createTestServices } from './createTestServices';

export function grantNotifications(fakes: FakeAdapters): void {
  fakes.notifier.setState({ permission: 'granted' });
}

/** A Pro owner who allows notifications. */
export function createAlertContext(
  options?: TestServicesOptions,
): Promise<TestContext> {
  return createTestServices({
    isPro: true,
    prepareFakes: grantNotifications,
    ...options,
  });
}

/** Stores a reading and evaluates it. The default values raise no alert. */
export async function receiveReading(
  { services, fakes }: TestContext,
  reading: Partial<PowerFlow> = {},
  plantId = PLANT_ID,
): Promise<void> {
  fakes.cloud.updatePlant(plantId, {
    reading: { soc: 50, loadW: 500, ...reading },
  });
  await refreshSnapshot(services, plantId);
  await evaluateAlerts(services, plantId);
}

export function listFiredTitles({ fakes }: TestContext): string[] {
  return fakes.notifier.getState().fired.map(({ title }) => title);
}

export function createAlertEvent(
  changes: Partial<AlertEvent> = {},
): AlertEvent {
  return {
    id: 'event',
    plantId: PLANT_ID,
    type: 'lowBattery',
    at: NOW,
    title: 'Low battery at Maple Cottage',
    message: 'The battery is at 18%, below your 20% alert level.',
    read: false,
    ...changes,
  };
}
