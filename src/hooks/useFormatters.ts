import type { Timestamp } from '@/types/time';
import type { Quantity } from '@/utils/format';
import {
  formatPower,
  formatRecentTime,
  formatTime,
  getPowerQuantity,
} from '@/utils/format';

import { usePlant } from './usePlant';
import { usePreference } from './usePreference';
import { useServices } from './useServices';

interface Formatters {
  formatPower: (powerW: number) => string;
  getPowerQuantity: (powerW: number) => Quantity;
  formatTime: (at: Timestamp) => string;
  formatRecentTime: (at: Timestamp) => string;
}

/** Formatters bound to the owner's units and the active plant's time zone. */
export function useFormatters(): Formatters {
  const powerUnit = usePreference('powerUnit');
  const { timeZone } = usePlant();
  const { clock } = useServices();
  return {
    formatPower: powerW => formatPower(powerW, powerUnit),
    getPowerQuantity: powerW => getPowerQuantity(powerW, powerUnit),
    formatTime: at => formatTime(at, timeZone),
    formatRecentTime: at => formatRecentTime(at, clock.now(), timeZone),
  };
}
