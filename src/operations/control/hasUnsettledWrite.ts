import { activityRepository } from '@/database/activityRepository';
import { isUnsettled } from '@/domain/control/unsettledWrites';
import type { Services } from '@/types/services';

/**
 * True while a write may still be applied and restore an earlier table. A
 * toggle counts too, because its write contains the whole table.
 */
export async function hasUnsettledWrite(
  { database, clock }: Services,
  plantId: string,
): Promise<boolean> {
  const entries = (await activityRepository.get(database, plantId)) ?? [];
  return entries.some(entry => isUnsettled(entry, clock.now()));
}
