import { MAX_SOC } from '@/domain/schedule/slots';
import type { LiveReading } from '@/types/reading';
import type { ScheduleSlot } from '@/types/schedule';
import type { Timestamp } from '@/types/time';
import { HOUR_MS } from '@/utils/duration';

import { getFlowDirection } from './getFlowDirection';

/** Beyond this, the present power says too little about the end of a charge. */
const MAX_ESTIMATE_HOURS = 6;

interface ChargeEnd {
  targetSoc: number;
  at: Timestamp;
}

/** When the battery reaches its target if the present charge power lasts. */
export function estimateChargeEnd(
  reading: LiveReading,
  batteryKwh: number,
  activeSlot: ScheduleSlot | undefined,
): ChargeEnd | undefined {
  if (getFlowDirection(reading.batteryW) !== 1) {
    return undefined;
  }
  const targetSoc =
    activeSlot?.gridCharge && reading.soc < activeSlot.targetSoc
      ? activeSlot.targetSoc
      : MAX_SOC;
  const requiredKwh = ((targetSoc - reading.soc) / 100) * batteryKwh;
  const hours = requiredKwh / (reading.batteryW / 1000);
  return hours > 0 && hours <= MAX_ESTIMATE_HOURS
    ? { targetSoc, at: reading.at + hours * HOUR_MS }
    : undefined;
}
