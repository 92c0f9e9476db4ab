import { validateSchedule } from '@/domain/schedule/validateSchedule';
import { runInWriteQueue } from '@/operations/control/writeQueue';
import { recordSuccessfulSave } from '@/operations/pro/recordSuccessfulSave';
import type { ControlState, ScheduleChange } from '@/types/control';
import type { Services } from '@/types/services';
import { AppError } from '@/utils/AppError';

import { rebaseDraft } from './draft';

function requireWritable(change: ScheduleChange, state: ControlState): void {
  if (state.access !== 'write') {
    throw new AppError('notPermitted', `access is ${state.access}`);
  }
  const [fault] = validateSchedule(change.slots, state.limits);
  if (fault) {
    throw new AppError(
      'invalidSchedule',
      `${fault.field} of slot ${fault.slotIndex} is invalid`,
    );
  }
  if (!state.mode.isTimerOn && !change.enableTimer) {
    throw new AppError('timerOff', 'isTimerOn and enableTimer are both false');
  }
}

/**
 * Writes the owner's table, and resolves once a read shows it. The draft ends
 * only if the inverter then holds it, so a failure or a later edit keeps it.
 */
export async function saveSchedule(
  services: Services,
  plantId: string,
  change: ScheduleChange,
): Promise<void> {
  await runInWriteQueue(services, plantId, async ({ state }, send) => {
    requireWritable(change, state);
    try {
      await send({
        type: 'schedule',
        change,
        source: 'owner',
        reason: 'ownerEdit',
      });
    } finally {
      await rebaseDraft(services, plantId);
    }
  });
  await recordSuccessfulSave(services);
}
