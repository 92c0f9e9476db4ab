import type { OwnerIntent, SystemModeState } from '@/types/overrideBaseline';

import type { SessionContext } from '../context';
import { readGridPower } from '../readings/grid';
import { createGroupBody, SYSTEM_MODE_KEYS } from '../settings/settingGroups';
import { getChangedValues, WORK_MODES } from '../settings/systemMode';
import type { InverterHandle } from './openInverter';
import { getInverterValues } from './ownerIntent';
import { getExpectedState } from './systemModeHistory';

/** Limited to Home needs a current transformer, so it is chosen only with one. */
async function findSafeWorkMode(
  { api }: SessionContext,
  serial: string,
  { inverterValues }: SystemModeState,
  intent: OwnerIntent,
): Promise<number> {
  const mustLeaveSellingFirst =
    inverterValues.workMode === WORK_MODES.sellingFirst &&
    intent.blockedKinds.includes('export');
  if (!mustLeaveSellingFirst) {
    return inverterValues.workMode;
  }
  const { siteW } = await readGridPower(api, serial);
  return siteW === undefined
    ? WORK_MODES.zeroExportToLoad
    : WORK_MODES.limitedToHome;
}

export async function writeSystemMode(
  context: SessionContext,
  inverter: InverterHandle,
  changeIntent: (intent: OwnerIntent) => OwnerIntent,
): Promise<void> {
  const { serial, settings, history } = inverter;
  const expected = getExpectedState(history, context.clock.now());
  const intent = changeIntent(expected);
  const safeWorkMode = await findSafeWorkMode(
    context,
    serial,
    expected,
    intent,
  );
  const state: SystemModeState = {
    ownerValues: intent.ownerValues,
    blockedKinds: intent.blockedKinds,
    missingKinds: intent.missingKinds,
    inverterValues: getInverterValues(intent, safeWorkMode),
  };

  const changes = getChangedValues(settings.systemMode, state.inverterValues);
  if (Object.keys(changes).length === 0 && history.pendingWrites.length === 0) {
    // Only the baseline changes, as for a new slot power while Discharge is off.
    await inverter.storeBaseline({
      systemMode: { ...history, observed: state },
    });
    return;
  }
  const pendingWrites = [
    ...history.pendingWrites,
    { ...state, sentAt: context.clock.now() },
  ];
  await inverter.write(
    createGroupBody(SYSTEM_MODE_KEYS, settings.wire, changes),
    { systemMode: { ...history, pendingWrites } },
  );
}
