import { snapshotRepository } from '@/database/snapshotRepository';
import { isReadingStale } from '@/domain/reading/isReadingStale';
import type { LiveReading, PlantSnapshot } from '@/types/reading';
import { hasErrorCode } from '@/utils/AppError';

import { useNow } from './useNow';
import { usePlantPoll } from './usePlantPoll';
import { usePlantRecord } from './useRecord';

export interface ReadingView {
  snapshot: PlantSnapshot | undefined;
  reading: LiveReading | undefined;
  /** True until the first poll of a plant has ended. */
  isLoading: boolean;
  /** True when the reading is old, or the latest poll timed out. */
  isStale: boolean;
  /** The failure of the latest poll. */
  error: Error | null;
}

/** The active plant's stored reading, and the state of its poll. */
export function useReading(): ReadingView {
  const { error } = usePlantPoll();
  const now = useNow();
  const snapshot = usePlantRecord(snapshotRepository) ?? undefined;
  const reading = snapshot?.reading;
  return {
    snapshot,
    reading,
    isLoading: !snapshot && !error,
    isStale:
      reading !== undefined &&
      (isReadingStale(reading.at, now) || hasErrorCode(error, 'timeout')),
    error,
  };
}
