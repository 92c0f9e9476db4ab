import { getPauseCause } from '@/domain/automation/getAutomationStatus';
import { isOwnTable } from '@/domain/automation/ownership';
import type { AutomationRecords } from '@/types/automation';
import type { PlantControls } from '@/types/control';
import type { Services } from '@/types/services';

import { patchOwnership } from './automationRecords';
import { reportPause } from './reportProblems';
import { setPlanExpiry } from './setPlanExpiry';

/** A table that automation did not write has no expiry to remind of. */
export async function cancelObsoleteReminder(
  services: Services,
  { plant, ownership }: AutomationRecords,
  controls: PlantControls,
): Promise<void> {
  if (ownership.expiry && !isOwnTable(ownership, controls)) {
    await setPlanExpiry(services, plant, undefined);
  }
}

/** Pauses automation if someone else changed the table. True while paused. */
export async function pauseIfTableChanged(
  services: Services,
  records: AutomationRecords,
): Promise<boolean> {
  const { plant, ownership } = records;
  const pauseCause = getPauseCause(records);
  if (pauseCause && !ownership.pauseCause) {
    await patchOwnership(services, plant.id, { pauseCause });
    if (pauseCause === 'external') {
      await reportPause(services, plant.id);
    }
  }
  return pauseCause !== undefined;
}
