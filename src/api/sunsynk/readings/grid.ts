import { object } from 'yup';

import type { Api } from '../http/createApi';
import { optionalNumber } from '../http/schemas';

const gridSchema = object({
  pac: optionalNumber(),
  limiterTotalPower: optionalNumber(),
}).nullable();

/** Both values are positive while importing. */
export interface GridPower {
  /** At the inverter's own grid port. */
  portW?: number;
  /** At the site's current transformer. Absent without one. */
  siteW?: number;
}

export async function readGridPower(
  api: Api,
  serial: string,
): Promise<GridPower> {
  const path = `/inverter/grid/${encodeURIComponent(serial)}/realtime`;
  const grid = await api.get(path, { sn: serial }, gridSchema);
  return { portW: grid?.pac, siteW: grid?.limiterTotalPower || undefined };
}
