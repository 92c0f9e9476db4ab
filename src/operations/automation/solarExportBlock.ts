import { activityRepository } from '@/database/activityRepository';
import { isExportOwnerControlled } from '@/domain/automation/isExportOwnerControlled';
import type { SendWrite } from '@/operations/control/writeQueue';
import type { AutomationRecords } from '@/types/automation';
import type { PlantControls } from '@/types/control';
import type { Services } from '@/types/services';

function sendExportChange(send: SendWrite, isOn: boolean): Promise<void> {
  return send({
    type: 'override',
    change: { kind: 'export', isOn },
    source: 'rule',
    reason: 'ruleWindow',
  });
}

/** True while a rule's block is in force or pending, and the owner has not replaced it. */
export function hasSolarExportBlock({
  blocks,
  pendingWrites,
}: PlantControls): boolean {
  const pendingWrite = pendingWrites
    .filter(write => write.type === 'override')
    .findLast(({ change }) => change.kind === 'export');
  if (pendingWrite?.source === 'owner') {
    return false;
  }
  return blocks.export
    ? blocks.export.source === 'rule'
    : pendingWrite?.change.isOn === false;
}

export async function releaseSolarExportBlock(
  controls: PlantControls,
  send: SendWrite,
): Promise<void> {
  if (hasSolarExportBlock(controls)) {
    await sendExportChange(send, true);
  }
}

export async function applySolarExportBlock(
  services: Services,
  records: AutomationRecords,
  send: SendWrite,
): Promise<void> {
  const { database, clock } = services;
  const activity = await activityRepository.get(database, records.plant.id);
  if (
    records.controls?.state.overrides.exportOn &&
    !isExportOwnerControlled(records, activity ?? [], clock.now())
  ) {
    await sendExportChange(send, false);
  }
}
