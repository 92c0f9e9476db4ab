import { hasPlanningGoal } from '@/domain/automation/blockers';
import { runInWriteQueue } from '@/operations/control/writeQueue';
import { refreshSnapshot } from '@/operations/plants/refreshSnapshot';
import { hasPro } from '@/operations/pro/requirePro';
import type { AutomationRecords } from '@/types/automation';
import type { WriteReason } from '@/types/control';
import type { Plant } from '@/types/plant';
import type { Services } from '@/types/services';
import { AppError, getErrorCode } from '@/utils/AppError';
import { HALF_HOUR_MS, MINUTE_MS } from '@/utils/duration';
import { ignoreRejection } from '@/utils/ignoreRejection';

import {
  patchAutomationState,
  readAutomationRecords,
} from './automationRecords';
import { readSolarInputs } from './readSolarInputs';
import { reconcilePlan } from './reconcilePlan';
import { refreshSupplierData } from './refreshSupplierData';
import { cleanUpAutomation } from './stopAutomation';

const MAX_SNAPSHOT_AGE_MS = MINUTE_MS;

/** Falls back to the stored snapshot, so that a withdrawn slot is still removed. */
async function updateSnapshot(
  services: Services,
  { plant, snapshot }: AutomationRecords,
): Promise<void> {
  if (!snapshot) {
    await refreshSnapshot(services, plant.id);
  } else if (services.clock.now() - snapshot.fetchedAt > MAX_SNAPSHOT_AGE_MS) {
    await ignoreRejection(refreshSnapshot(services, plant.id));
  }
}

async function planPlant(
  services: Services,
  plant: Plant,
  reason?: WriteReason,
): Promise<void> {
  const [supplierFailure, solarInputs] = await Promise.all([
    refreshSupplierData(services, plant.id),
    readSolarInputs(services, plant),
  ]);
  await runInWriteQueue(services, plant.id, async (controls, send) => {
    await patchAutomationState(services, plant.id, {
      checkedAt: services.clock.now(),
      checkFailure: undefined,
      sourceFailures: [supplierFailure, solarInputs.failure].filter(
        failure => failure !== undefined,
      ),
    });
    // Read again: the owner may have changed a setting during the waits above.
    const records = await readAutomationRecords(services, plant.id);
    const writeContext = { records, controls, send };
    await reconcilePlan(services, writeContext, solarInputs, reason);
  });
}

/**
 * Plans the plant and, with the master switch on, writes the table. Without a
 * `reason`, the stored plan is replaced only if a new one is due. A failure of
 * the inverter or a source is stored in the automation state, not thrown.
 * Without Pro it does not plan: `runPeriodicCheck` turns automation off after it
 * has refreshed the entitlement.
 */
export function replan(
  services: Services,
  plantId: string,
  reason?: WriteReason,
): Promise<void> {
  return services.runExclusive(`plan:${plantId}`, async () => {
    try {
      const records = await readAutomationRecords(services, plantId);
      if (!records.settings.isEnabled && !hasPlanningGoal(records)) {
        await cleanUpAutomation(services, plantId);
      } else if (await hasPro(services)) {
        await updateSnapshot(services, records);
        await planPlant(services, records.plant, reason);
      }
    } catch (error) {
      const checkFailure = getErrorCode(error);
      await patchAutomationState(services, plantId, { checkFailure });
      if (!(error instanceof AppError)) {
        throw error;
      }
    }
  });
}

/** Returns at once. A failure is shown from the stored automation state. */
export function startReplan(
  services: Services,
  plantId: string,
  reason: WriteReason,
): void {
  void ignoreRejection(replan(services, plantId, reason));
}

/** For the screen, which shows the next 24 hours and so needs a recent plan. */
export async function refreshPlan(
  services: Services,
  plantId: string,
): Promise<void> {
  const { plan } = (await readAutomationRecords(services, plantId)).state;
  const isOld = plan && services.clock.now() - plan.createdAt >= HALF_HOUR_MS;
  await replan(services, plantId, isOld ? 'dailyPlan' : undefined);
}
