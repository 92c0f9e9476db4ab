import { useTranslation } from 'react-i18next';

import { describeBatteryFlow } from '@/components/dashboard/describeFlow';
import { controlsRepository } from '@/database/controlsRepository';
import { estimateChargeEnd } from '@/domain/dashboard/estimateChargeEnd';
import { findActiveSlot, MAX_SOC } from '@/domain/schedule/slots';
import { useFormatters } from '@/hooks/useFormatters';
import { usePlant } from '@/hooks/usePlant';
import { usePlantDetails } from '@/hooks/usePlantDetails';
import { usePlantRecord } from '@/hooks/useRecord';
import type { LiveReading } from '@/types/reading';
import { getMinuteOfDay } from '@/utils/plantTime';

/** Says what the battery does, and when a charge will end. */
export function useBatteryCaption(
  reading: LiveReading | undefined,
  isStale: boolean,
): string | undefined {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { timeZone } = usePlant();
  const batteryKwh = usePlantDetails()?.batteryKwh ?? 0;
  const state = usePlantRecord(controlsRepository)?.state;
  if (!reading) {
    return undefined;
  }

  const activeSlot =
    state?.mode.isTimerOn && state.access !== 'unsupported'
      ? findActiveSlot(state.slots, getMinuteOfDay(reading.at, timeZone))
      : undefined;
  const end = estimateChargeEnd(reading, batteryKwh, activeSlot);
  if (!end || isStale) {
    return describeBatteryFlow(reading.batteryW);
  }
  return t(
    `dashboard.flow.${end.targetSoc === MAX_SOC ? 'fullBy' : 'targetBy'}`,
    {
      soc: end.targetSoc,
      time: formatTime(end.at),
    },
  );
}
