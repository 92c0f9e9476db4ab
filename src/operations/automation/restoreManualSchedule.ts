import { manualScheduleRepository } from '@/database/manualScheduleRepository';
import { ownershipRepository } from '@/database/ownershipRepository';
import { hasUnsettledWrite } from '@/operations/control/hasUnsettledWrite';
import { runInWriteQueue } from '@/operations/control/writeQueue';
import type { Services } from '@/types/services';

import {
  patchAutomationSettings,
  patchOwnership,
  readAutomationRecords,
} from './automationRecords';
import { setPlanExpiry } from './setPlanExpiry';
import { releaseSolarExportBlock } from './solarExportBlock';

/**
 * Turns automation off and writes the owner's table, on any tier. The stored
 * table is deleted only after a read has shown it on the inverter, and no
 * earlier write can still replace it.
 */
export async function restoreManualSchedule(
  services: Services,
  plantId: string,
): Promise<void> {
  const { database } = services;
  await patchAutomationSettings(services, plantId, { isEnabled: false });
  await runInWriteQueue(services, plantId, async (controls, send) => {
    const { plant, manualSchedule } = await readAutomationRecords(
      services,
      plantId,
    );
    if (manualSchedule) {
      await send({
        type: 'schedule',
        change: { slots: manualSchedule.slots },
        source: 'owner',
        reason: 'restore',
      });
    }
    await releaseSolarExportBlock(controls, send);
    await setPlanExpiry(services, plant, undefined);
    if (await hasUnsettledWrite(services, plantId)) {
      await patchOwnership(services, plantId, {
        since: undefined,
        pauseCause: undefined,
      });
    } else {
      await manualScheduleRepository.remove(database, plantId);
      await ownershipRepository.remove(database, plantId);
    }
  });
}
