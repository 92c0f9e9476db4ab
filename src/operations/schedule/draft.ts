import isEqual from 'fast-deep-equal';

import { controlsRepository } from '@/database/controlsRepository';
import { scheduleDraftRepository } from '@/database/scheduleDraftRepository';
import type { Database } from '@/types/database';
import type { ScheduleSlot } from '@/types/schedule';
import type { Services } from '@/types/services';

export type ScheduleEdit = (slots: ScheduleSlot[]) => ScheduleSlot[];

async function getInverterSlots(
  database: Database,
  plantId: string,
): Promise<ScheduleSlot[]> {
  const controls = await controlsRepository.get(database, plantId);
  if (!controls) {
    throw new RangeError(`No controls are stored for plantId ${plantId}`);
  }
  return controls.state.slots;
}

/** Applies `edit` to the draft, which starts as the inverter's table. */
export async function editDraft(
  { database }: Services,
  plantId: string,
  edit: ScheduleEdit,
): Promise<void> {
  const inverterSlots = await getInverterSlots(database, plantId);
  await scheduleDraftRepository.update(database, plantId, draft => ({
    baseSlots: draft?.baseSlots ?? inverterSlots,
    slots: edit(draft?.slots ?? inverterSlots),
  }));
}

export function discardDraft(
  { database }: Services,
  plantId: string,
): Promise<void> {
  return scheduleDraftRepository.remove(database, plantId);
}

/** Bases the draft on the inverter's table, and ends it if the two are equal. */
export async function rebaseDraft(
  { database }: Services,
  plantId: string,
): Promise<void> {
  const baseSlots = await getInverterSlots(database, plantId);
  await scheduleDraftRepository.update(database, plantId, draft =>
    draft && !isEqual(draft.slots, baseSlots) ? { ...draft, baseSlots } : null,
  );
}
