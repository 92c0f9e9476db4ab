import { accountRepository } from '@/database/accountRepository';
import { lastCheckRepository } from '@/database/lastCheckRepository';
import { plantRefreshRepository } from '@/database/plantRefreshRepository';
import { listPlants } from '@/database/plantRepository';
import { reachabilityRepository } from '@/database/reachabilityRepository';
import { hasInverters } from '@/domain/plant/hasInverters';
import { evaluateAlerts } from '@/operations/alerts/evaluateAlerts';
import { clearAlert, raiseAlert } from '@/operations/alerts/raiseAlert';
import { updateOverrideReminders } from '@/operations/alerts/updateOverrideReminders';
import { replan } from '@/operations/automation/replan';
import { stopAutomation } from '@/operations/automation/stopAutomation';
import { refreshControls } from '@/operations/control/refreshControls';
import { refreshPlants } from '@/operations/plants/refreshPlants';
import { refreshProfile } from '@/operations/plants/refreshProfile';
import { refreshSnapshot } from '@/operations/plants/refreshSnapshot';
import { refreshEntitlement } from '@/operations/pro/refreshEntitlement';
import { hasPro } from '@/operations/pro/requirePro';
import { hasActiveSession } from '@/operations/session/hasActiveSession';
import { readSecret } from '@/operations/session/secrets';
import { updateWidget } from '@/operations/widget/updateWidget';
import type { Services } from '@/types/services';
import { AppError } from '@/utils/AppError';
import { DAY_MS } from '@/utils/duration';

const PLANT_REFRESH_INTERVAL_MS = DAY_MS;

/** Never rejects, so that one step's failure skips no other. */
type RunStep = (step: Promise<unknown>) => Promise<void>;

function isSecureStorageUnlocked(services: Services): Promise<boolean> {
  return readSecret(services, 'accessToken').then(
    () => true,
    () => false,
  );
}

/** Returns the plants that have inverters. */
async function listPlantIds({ database }: Services): Promise<string[]> {
  return (await listPlants(database))
    .filter(hasInverters)
    .map(plant => plant.id);
}

async function readPlant(services: Services, plantId: string): Promise<void> {
  await refreshSnapshot(services, plantId);
  await lastCheckRepository.set(services.database, services.clock.now());
  await evaluateAlerts(services, plantId);
}

/** The first check only starts the interval: linking has just read the list. */
async function refreshPlantsIfDue(
  services: Services,
  runStep: RunStep,
): Promise<void> {
  const { database, clock } = services;
  const refreshedAt = await plantRefreshRepository.update(
    database,
    (at = clock.now()) => at,
  );
  if (clock.now() - refreshedAt < PLANT_REFRESH_INTERVAL_MS) {
    return;
  }
  await refreshPlants(services);
  await plantRefreshRepository.set(database, clock.now());
  for (const plantId of await listPlantIds(services)) {
    await runStep(refreshProfile(services, plantId));
  }
}

/** An account that the owner has unlinked has not expired. */
async function updateSessionAlert(services: Services): Promise<void> {
  const account = await accountRepository.get(services.database);
  await (account?.isSessionExpired
    ? raiseAlert(services, { type: 'sessionExpired' })
    : clearAlert(services, 'sessionExpired'));
}

async function checkAccount(
  services: Services,
  runStep: RunStep,
): Promise<void> {
  const plantIds = await listPlantIds(services);
  for (const plantId of plantIds) {
    await Promise.all([
      runStep(readPlant(services, plantId)),
      runStep(refreshControls(services, plantId)),
    ]);
  }
  await runStep(updateWidget(services));

  if (await hasPro(services)) {
    // In parallel, because one plant's write can take 90 s to confirm.
    await Promise.all(plantIds.map(id => runStep(replan(services, id))));
  } else if (await reachabilityRepository.get(services.database)) {
    // Without a connection, the store could not have confirmed a renewal.
    await runStep(stopAutomation(services));
  }
  for (const plantId of plantIds) {
    await runStep(updateOverrideReminders(services, plantId));
  }
  await runStep(refreshPlantsIfDue(services, runStep));
  await runStep(updateSessionAlert(services));
}

/**
 * Reads every plant, raises alerts, updates the widget and plans. It needs no
 * UI. It rejects only for an unexpected error, after all steps have run.
 */
export function runPeriodicCheck(services: Services): Promise<void> {
  return services.runExclusive('periodicCheck', async () => {
    const errors: unknown[] = [];
    const runStep: RunStep = async step => {
      await step.catch(error => errors.push(error));
    };

    await runStep(refreshEntitlement(services));
    if (
      (await hasActiveSession(services)) &&
      (await isSecureStorageUnlocked(services))
    ) {
      await checkAccount(services, runStep);
    }
    const unexpectedError = errors.find(error => !(error instanceof AppError));
    // Unlinking deletes the records that the remaining steps expect.
    if (unexpectedError && (await accountRepository.get(services.database))) {
      throw unexpectedError;
    }
  });
}
