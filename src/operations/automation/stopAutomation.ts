import { listPlants } from '@/database/plantRepository';
import { runInWriteQueue } from '@/operations/control/writeQueue';
import type { Services } from '@/types/services';

import {
  patchAutomationSettings,
  readAutomationRecords,
} from './automationRecords';
import { cancelObsoleteReminder } from './checkOwnership';
import { reportProEnded } from './reportProblems';
import {
  hasSolarExportBlock,
  releaseSolarExportBlock,
} from './solarExportBlock';

/** For a plant that is not planned: releases a rule's block, and keeps the table. */
export async function cleanUpAutomation(
  services: Services,
  plantId: string,
): Promise<void> {
  const records = await readAutomationRecords(services, plantId);
  const { controls } = records;
  if (!controls) {
    return;
  }
  await cancelObsoleteReminder(services, records, controls);
  if (hasSolarExportBlock(controls)) {
    await runInWriteQueue(services, plantId, releaseSolarExportBlock);
  }
}

async function stopPlantAutomation(
  services: Services,
  plantId: string,
): Promise<void> {
  const { plant, settings } = await readAutomationRecords(services, plantId);
  if (settings.isEnabled) {
    await patchAutomationSettings(services, plantId, { isEnabled: false });
    await reportProEnded(services, plant);
  }
  await cleanUpAutomation(services, plantId);
}

/** For when Pro ends. A release that fails is repeated by the next check. */
export async function stopAutomation(services: Services): Promise<void> {
  const plants = await listPlants(services.database);
  await Promise.allSettled(
    plants.map(plant => stopPlantAutomation(services, plant.id)),
  );
}
