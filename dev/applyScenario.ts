import type { AppServices } from '@/createServices';
import { entitlementRepository } from '@/database/entitlementRepository';
import { linkAccount } from '@/operations/session/linkAccount';
import { updatePreferences } from '@/slices/preferences';
import type { Credentials } from '@/types/account';
import { PLANT_IDS } from '@dev/fakes/cloud/plants';
import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';
import { TEST_LOGIN } from '@dev/testLogins';

/** The state in which a test finds the app. */
export interface Scenario {
  /** Defaults to true. False is a fresh install. */
  isLinked?: boolean;
  /** Defaults to `TEST_LOGIN`. */
  credentials?: Credentials;
  /** Defaults to Maple Cottage. `null` leaves the plant unpicked. */
  plantId?: string | null;
  /** Defaults to false. */
  isPro?: boolean;
  /** ISO 8601 with an offset. Defaults to `DEFAULT_SCENARIO_TIME`. */
  now?: string;
  /** Defaults to false, so that the clock moves only when a test moves it. */
  isClockRunning?: boolean;
}

/** A sunny Wednesday afternoon. */
export const DEFAULT_SCENARIO_TIME = '2026-06-17T14:00:00+01:00';

export async function applyScenario(
  services: AppServices,
  fakes: FakeAdapters,
  {
    isLinked = true,
    credentials = TEST_LOGIN,
    plantId = PLANT_IDS.single,
    isPro = false,
    now = DEFAULT_SCENARIO_TIME,
    isClockRunning = false,
  }: Scenario,
  prepareFakes?: (fakes: FakeAdapters) => void,
): Promise<void> {
  fakes.clock.setRunning(isClockRunning);
  fakes.clock.set(now);
  prepareFakes?.(fakes);
  if (isPro) {
    fakes.billing.setPro(true);
    const entitlement = await fakes.billing.getEntitlement();
    await entitlementRepository.set(services.database, entitlement);
  }
  if (isLinked) {
    await linkAccount(services, credentials);
    services.store.dispatch(updatePreferences({ activePlantId: plantId }));
    fakes.cloud.setState({ callCounts: {} });
  }
}
