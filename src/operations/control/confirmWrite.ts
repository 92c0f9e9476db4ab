import { isWriteApplied } from '@/domain/control/reconcileControls';
import type { PendingWrite } from '@/types/control';
import type { Services } from '@/types/services';
import { AppError, hasErrorCode } from '@/utils/AppError';
import { sleep } from '@/utils/duration';

import { setActivityOutcome } from './recordActivity';
import { refreshControls } from './refreshControls';

/** The delays before each read, in 90ths of the cloud's confirmation timeout. */
const POLL_DELAY_WEIGHTS = [3, 5, 7, 15, 15, 15, 30];
const TOTAL_WEIGHT = 90;

/**
 * Polls until a read shows `write`. If the last read fails, its error is
 * thrown, because the inverter may have accepted the write.
 */
export async function confirmWrite(
  services: Services,
  plantId: string,
  write: PendingWrite,
): Promise<void> {
  const timeoutMs = services.cloud.confirmationTimeoutMs;
  const deadline = services.clock.now() + timeoutMs;
  let readError: unknown;
  for (const weight of POLL_DELAY_WEIGHTS) {
    await sleep((timeoutMs * weight) / TOTAL_WEIGHT);
    // Slow reads, or a suspended app, reach the deadline in fewer polls.
    const isLastRead = services.clock.now() >= deadline;
    try {
      const { state } = await refreshControls(services, plantId);
      if (isWriteApplied(write, state)) {
        return;
      }
      readError = undefined;
    } catch (error) {
      // The plant's records may be gone, if the owner unlinked the account.
      if (hasErrorCode(error, 'sessionExpired')) {
        throw error;
      }
      readError = error;
    }
    if (isLastRead) {
      break;
    }
  }
  await setActivityOutcome(services, plantId, write, 'unconfirmed');
  throw (
    readError ??
    new AppError(
      'writeNotConfirmed',
      `No read showed the ${write.type} write within ${timeoutMs} ms`,
    )
  );
}
