import { isWriteNeeded } from '@/domain/control/isWriteNeeded';
import { reconcileControls } from '@/domain/control/reconcileControls';
import { getPlantTarget } from '@/operations/plants/getPlantTarget';
import { callCloud } from '@/operations/session/callCloud';
import type {
  PendingWrite,
  PlantControls,
  WriteRequest,
} from '@/types/control';
import type { Services } from '@/types/services';
import { hasErrorCode } from '@/utils/AppError';
import { createId } from '@/utils/createId';

import { confirmWrite } from './confirmWrite';
import { addActivityEntry, setActivityOutcome } from './recordActivity';
import { refreshControls, updateControls } from './refreshControls';

/** Sends one write and resolves once a read shows it. */
export type SendWrite = (request: WriteRequest) => Promise<void>;

/** True when the write is known not to have reached the inverter. */
function isRefusal(error: unknown): boolean {
  return hasErrorCode(
    error,
    'writeRefused',
    'notPermitted',
    'baselineRequired',
    'timerOff',
    'invalidSchedule',
    'rateLimited',
    'sessionExpired',
    'secureStorageLocked',
  );
}

async function postWrite(
  services: Services,
  plantId: string,
  write: PendingWrite,
): Promise<void> {
  const target = await getPlantTarget(services, plantId);
  try {
    await callCloud(services, session =>
      write.type === 'schedule'
        ? services.cloud.writeSchedule(session, target, write.change)
        : services.cloud.writeOverride(session, target, write.change),
    );
  } catch (error) {
    if (isRefusal(error)) {
      await updateControls(services, plantId, controls => ({
        ...controls,
        pendingWrites: controls.pendingWrites.filter(
          ({ id }) => id !== write.id,
        ),
        isWriteDenied:
          controls.isWriteDenied || hasErrorCode(error, 'notPermitted'),
      }));
    }
    const outcome = isRefusal(error) ? 'refused' : 'unconfirmed';
    await setActivityOutcome(services, plantId, write, outcome);
    throw error;
  }
  await updateControls(services, plantId, controls => ({
    ...controls,
    isWriteDenied: false,
  }));
}

async function sendWrite(
  services: Services,
  plantId: string,
  request: WriteRequest,
): Promise<void> {
  const now = services.clock.now();
  const write: PendingWrite = { ...request, id: createId(), sentAt: now };
  const { pendingWrites } = await updateControls(
    services,
    plantId,
    controls => {
      const next = {
        ...controls,
        pendingWrites: [...controls.pendingWrites, write],
      };
      // A write that changes nothing is settled at once, which records its source.
      return isWriteNeeded(write, controls)
        ? next
        : reconcileControls(next, controls.state, now);
    },
  );
  if (!pendingWrites.includes(write)) {
    return;
  }
  await addActivityEntry(services, plantId, write);
  await postWrite(services, plantId, write);
  await confirmWrite(services, plantId, write);
}

/** Runs `task` with a fresh read, while no other task writes to the plant. */
export function runInWriteQueue<Result>(
  services: Services,
  plantId: string,
  task: (controls: PlantControls, send: SendWrite) => Promise<Result>,
): Promise<Result> {
  return services.runExclusive(`write:${plantId}`, async () =>
    task(await refreshControls(services, plantId), request =>
      sendWrite(services, plantId, request),
    ),
  );
}
