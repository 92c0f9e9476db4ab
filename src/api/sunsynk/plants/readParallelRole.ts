import { object } from 'yup';

import type { Api } from '../http/createApi';
import { optionalNumber, parseData } from '../http/schemas';
import { readSettingsIfPermitted } from '../settings/settingsApi';
import type { ListedInverter } from './listInverters';
import { isHybrid } from './listInverters';

export type ParallelRole = 'standalone' | 'master' | 'slave';

const roleSchema = object({
  parallel: optionalNumber(),
  equipMode: optionalNumber(),
});

/** The list writes `M1` or `S2`, but often nothing, so the settings come first. */
function getListedRole({ equipMode = '' }: ListedInverter): ParallelRole {
  if (equipMode.startsWith('M')) {
    return 'master';
  }
  return equipMode.startsWith('S') ? 'slave' : 'standalone';
}

export async function readParallelRole(
  api: Api,
  inverter: ListedInverter,
): Promise<ParallelRole> {
  if (!isHybrid(inverter)) {
    return 'standalone';
  }
  const settings = await readSettingsIfPermitted(api, inverter.sn);
  const { parallel, equipMode } = parseData(roleSchema, settings, 'settings');
  if (parallel === undefined) {
    return getListedRole(inverter);
  }
  if (parallel !== 1) {
    return 'standalone';
  }
  return equipMode === 1 ? 'master' : 'slave';
}
