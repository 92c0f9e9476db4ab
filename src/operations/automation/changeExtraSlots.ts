import { dispatchSlotRepository } from '@/database/dispatchSlotRepository';
import { getPlant } from '@/database/plantRepository';
import type { ExtraSlotEntry } from '@/domain/automation/extraSlots';
import {
  getExtraSlotRange,
  listCurrentSlots,
  validateExtraSlot,
} from '@/domain/automation/extraSlots';
import { requirePro } from '@/operations/pro/requirePro';
import type { Services } from '@/types/services';
import type { DispatchSlot } from '@/types/tariff';
import { createId } from '@/utils/createId';

import { replan } from './replan';

async function changeSlots(
  services: Services,
  plantId: string,
  transform: (slots: DispatchSlot[]) => DispatchSlot[],
): Promise<void> {
  const { database, clock } = services;
  await requirePro(services);
  await dispatchSlotRepository.update(database, plantId, (slots = []) =>
    listCurrentSlots(transform(slots), clock.now()),
  );
  await replan(services, plantId, 'bumpSlotsChanged');
}

export async function addExtraSlot(
  services: Services,
  plantId: string,
  entry: ExtraSlotEntry,
): Promise<void> {
  const { timeZone } = await getPlant(services.database, plantId);
  const [issue] = validateExtraSlot(entry, services.clock.now(), timeZone);
  if (issue) {
    throw new RangeError(
      `entry.${issue.field} is ${issue.cause}, received ${entry[issue.field]}`,
    );
  }
  const slot: DispatchSlot = {
    id: createId(),
    source: 'scheduled',
    importP: entry.importP,
    ...getExtraSlotRange(entry, timeZone),
  };
  await changeSlots(services, plantId, slots => [...slots, slot]);
}

export function removeExtraSlot(
  services: Services,
  plantId: string,
  slotId: string,
): Promise<void> {
  return changeSlots(services, plantId, slots =>
    slots.filter(slot => slot.id !== slotId),
  );
}
