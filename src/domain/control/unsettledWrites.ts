import type { ActivityEntry } from '@/types/control';
import type { Timestamp } from '@/types/time';
import { DAY_MS } from '@/utils/duration';

function isRecent({ sentAt }: ActivityEntry, now: Timestamp): boolean {
  return now - sentAt < DAY_MS;
}

export function isUnconfirmed(entry: ActivityEntry, now: Timestamp): boolean {
  const { outcome } = entry;
  return (
    (outcome === 'sent' || outcome === 'unconfirmed') && isRecent(entry, now)
  );
}

/** The read that confirmed an overlapping write may have shown the earlier one. */
export function isUnsettled(entry: ActivityEntry, now: Timestamp): boolean {
  const isAmbiguous =
    entry.outcome === 'confirmed' && entry.isOverlapping === true;
  return isUnconfirmed(entry, now) || (isAmbiguous && isRecent(entry, now));
}
