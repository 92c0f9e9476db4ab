import type { OverrideChange } from '@/types/control';
import { AppError } from '@/utils/AppError';

import type { SessionContext } from '../context';
import { BATTERY_KEYS, createGroupBody } from '../settings/settingGroups';
import type { InverterHandle } from './openInverter';

function getAgreedCurrentA({ consent }: OverrideChange): number {
  const currentA = consent?.chargeCurrentA ?? 0;
  if (!Number.isInteger(currentA) || currentA <= 0) {
    throw new AppError(
      'baselineRequired',
      `consent.chargeCurrentA must be a positive integer, received ${consent?.chargeCurrentA}`,
    );
  }
  return currentA;
}

export async function writeChargeCurrent(
  { clock }: SessionContext,
  inverter: InverterHandle,
  change: OverrideChange,
): Promise<void> {
  const { chargeBaseline, settings } = inverter;
  if (settings.chargeCurrentA === undefined) {
    throw new AppError('writeRefused', 'batteryMaxCurrentCharge is absent');
  }
  // With a baseline, an earlier write may still be pending and must be undone.
  const isCurrentlyOn = settings.chargeCurrentA !== 0;
  if (change.isOn === isCurrentlyOn && !chargeBaseline) {
    return;
  }

  const currentA =
    settings.chargeCurrentA ||
    (chargeBaseline?.currentA ?? getAgreedCurrentA(change));
  const group = createGroupBody(BATTERY_KEYS, settings.wire, {
    batteryMaxCurrentCharge: change.isOn ? currentA : 0,
  });
  await inverter.write(group, {
    charge: {
      currentA,
      sentAt: clock.now(),
      isRelease: change.isOn && !isCurrentlyOn,
      wasLastOn: isCurrentlyOn,
    },
  });
}
