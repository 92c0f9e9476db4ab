import isEqual from 'fast-deep-equal';

import type { OverrideChange, ScheduleChange } from '@/types/control';
import type { PlantTarget } from '@/types/inverterCloud';
import type { ScheduleSlot } from '@/types/schedule';
import { AppError } from '@/utils/AppError';

import type { SessionContext } from '../context';
import { SLOT_INDEXES } from '../settings/settingGroups';
import type { InverterHandle } from './openInverter';
import { runWithInverter } from './openInverter';
import { applyOverrideChange, applyScheduleChange } from './ownerIntent';
import { writeChargeCurrent } from './writeChargeCurrent';
import { writeSystemMode } from './writeSystemMode';

function runWrite(
  context: SessionContext,
  target: PlantTarget,
  write: (inverter: InverterHandle) => Promise<void>,
): Promise<void> {
  return runWithInverter(context, target, inverter => {
    if (!inverter) {
      throw new AppError('writeRefused', 'The inverter has no sellTime1');
    }
    return write(inverter);
  });
}

/** Order and range are not checked: a restored table may have been invalid. */
function assertWritable(slots: ScheduleSlot[], supportsSell: boolean): void {
  const indexes = slots.map(slot => slot.index);
  if (!isEqual(indexes, SLOT_INDEXES)) {
    throw new AppError(
      'invalidSchedule',
      `The slot indexes must be 1 to 6, received ${indexes.join(', ')}`,
    );
  }
  if (!supportsSell && slots.some(slot => slot.sell)) {
    throw new AppError('invalidSchedule', 'The inverter has no sell flags');
  }
}

export function writeSchedule(
  context: SessionContext,
  target: PlantTarget,
  change: ScheduleChange,
): Promise<void> {
  return runWrite(context, target, inverter => {
    assertWritable(change.slots, inverter.settings.supportsSell);
    return writeSystemMode(context, inverter, intent =>
      applyScheduleChange(intent, change),
    );
  });
}

export function writeOverride(
  context: SessionContext,
  target: PlantTarget,
  change: OverrideChange,
): Promise<void> {
  const { kind } = change;
  return runWrite(context, target, inverter =>
    kind === 'charge'
      ? writeChargeCurrent(context, inverter, change)
      : writeSystemMode(context, inverter, intent =>
          applyOverrideChange(intent, kind, change, inverter.ratedPowerW),
        ),
  );
}
