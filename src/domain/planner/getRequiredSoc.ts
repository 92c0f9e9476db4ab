import { EFFICIENCY } from './simulateBattery';
import type { Period } from './types';
import type { TypicalDay } from './typicalDay';

/**
 * Returns the SOC, above the battery's floor, that covers the load of `periods`
 * wherever importing costs more than `priceP`. Surplus solar refills the
 * battery on the way.
 */
export function getRequiredSoc(
  { battery }: TypicalDay,
  periods: Period[],
  priceP: number,
): number {
  return periods.reduceRight((laterSoc, { loadKwh, solarKwh, importP }) => {
    const deficitSoc = (loadKwh - solarKwh) / battery.kwhPerSoc;
    if (deficitSoc < 0) {
      return Math.max(0, laterSoc + deficitSoc * EFFICIENCY);
    }
    return importP > priceP ? laterSoc + deficitSoc / EFFICIENCY : laterSoc;
  }, 0);
}
