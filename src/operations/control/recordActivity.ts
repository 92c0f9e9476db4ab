import { activityRepository } from '@/database/activityRepository';
import { isUnconfirmed } from '@/domain/control/unsettledWrites';
import type { PendingWrite, WriteOutcome } from '@/types/control';
import type { Services } from '@/types/services';

const MAX_ENTRY_COUNT = 50;

export async function addActivityEntry(
  { database }: Services,
  plantId: string,
  write: PendingWrite,
): Promise<void> {
  await activityRepository.update(database, plantId, (entries = []) => [
    {
      ...write,
      outcome: 'sent',
      isOverlapping: entries.some(entry => isUnconfirmed(entry, write.sentAt)),
    },
    ...entries.slice(0, MAX_ENTRY_COUNT - 1),
  ]);
}

/** `confirmed` is final: a concurrent read may have seen the write. */
export async function setActivityOutcome(
  { database }: Services,
  plantId: string,
  write: PendingWrite,
  outcome: WriteOutcome,
): Promise<void> {
  await activityRepository.update(database, plantId, (entries = []) =>
    entries.map(entry =>
      entry.id === write.id && entry.outcome !== 'confirmed'
        ? { ...entry, outcome }
        : entry,
    ),
  );
}
