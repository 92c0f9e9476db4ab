import { listBandHalfHours } from '@/domain/tariff/listBandHalfHours';
import type { PlannerSettings } from '@/types/plan';
import type { ScheduleLimits } from '@/types/schedule';
import type { Band } from '@/types/tariff';
import { HALF_HOURS_PER_DAY } from '@/utils/halfHours';

import { MAX_SOC } from '../schedule/slots';

const MIDDAY_HALF_HOUR = HALF_HOURS_PER_DAY / 2;

/** False when filling up at the cheap price and exporting the solar costs less. */
export function isSolarAwareCheaper(bands: Band[]): boolean {
  const middayBand = bands.find(band =>
    listBandHalfHours(band).includes(MIDDAY_HALF_HOUR),
  );
  return !middayBand || bands.every(band => band.importP > middayBand.exportP);
}

export function getDefaultPlannerSettings(
  bands: Band[],
  limits: Pick<ScheduleLimits, 'supportsSell'>,
): PlannerSettings {
  return {
    isSolarAware: isSolarAwareCheaper(bands),
    isSellEnabled: limits.supportsSell,
    targetSoc: MAX_SOC,
  };
}
