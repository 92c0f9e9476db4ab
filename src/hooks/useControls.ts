import { controlsRepository } from '@/database/controlsRepository';
import { refreshControls } from '@/operations/control/refreshControls';
import type { PlantControls } from '@/types/control';
import { MINUTE_MS } from '@/utils/duration';

import { useCloudSync } from './useCloudSync';
import { usePlant } from './usePlant';
import { usePlantRecord } from './useRecord';

const SYNC_INTERVAL_MS = 5 * MINUTE_MS;

/** While an unconfirmed write may still appear. */
const PENDING_SYNC_INTERVAL_MS = MINUTE_MS;

export interface ControlsView {
  /** The stored controls. Undefined until the first read has succeeded. */
  controls: PlantControls | undefined;
  /** The failure of the latest read. */
  error: Error | null;
  retry: () => void;
}

/** The active plant's schedule and overrides, kept in sync with the cloud. */
export function useControls(): ControlsView {
  const plantId = usePlant().id;
  const controls = usePlantRecord(controlsRepository) ?? undefined;
  const { error, refetch } = useCloudSync({
    key: ['controls', plantId],
    sync: services => refreshControls(services, plantId),
    intervalMs: controls?.pendingWrites.length
      ? PENDING_SYNC_INTERVAL_MS
      : SYNC_INTERVAL_MS,
  });
  return { controls, error, retry: () => void refetch() };
}
