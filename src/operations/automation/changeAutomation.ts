import { getPauseCause } from '@/domain/automation/getAutomationStatus';
import { requirePro } from '@/operations/pro/requirePro';
import type { PlannerSettings } from '@/types/plan';
import type { Services } from '@/types/services';

import {
  patchAutomationSettings,
  patchOwnership,
  readAutomationRecords,
} from './automationRecords';
import { replan } from './replan';

/**
 * Turns the master switch on, or resumes after a pause. The table on the
 * inverter becomes the one to restore, unless it is automation's own or another
 * app put it there while automation was on.
 */
export async function startAutomation(
  services: Services,
  plantId: string,
): Promise<void> {
  await requirePro(services);
  const records = await readAutomationRecords(services, plantId);
  const { ownership, controls } = records;
  const isForeignTable = controls && getPauseCause(records) === 'external';
  await patchOwnership(services, plantId, {
    since: undefined,
    pauseCause: undefined,
    tables: isForeignTable ? [controls.state.slots] : ownership.tables,
  });
  await patchAutomationSettings(services, plantId, {
    isEnabled: true,
    isClockConfirmed: true,
  });
  await replan(services, plantId, 'automationOn');
}

/** Leaves the table as it is, and turns the plan into a preview. */
export async function disableAutomation(
  services: Services,
  plantId: string,
): Promise<void> {
  await patchAutomationSettings(services, plantId, { isEnabled: false });
  await replan(services, plantId);
}

export async function changePlannerSettings(
  services: Services,
  plantId: string,
  choices: Partial<PlannerSettings>,
): Promise<void> {
  await requirePro(services);
  await patchAutomationSettings(services, plantId, { choices });
  await replan(services, plantId);
}
