import i18next from 'i18next';

import { MAX_SOC } from '@/domain/schedule/slots';
import type { ScheduleFault } from '@/domain/schedule/validateSchedule';
import { getMinTargetSoc } from '@/domain/schedule/validateSchedule';
import type { ScheduleLimits, ScheduleSlot } from '@/types/schedule';
import { formatPower } from '@/utils/format';

export function describeFault(
  { slotIndex, field }: ScheduleFault,
  slots: ScheduleSlot[],
  limits: ScheduleLimits,
): string {
  switch (field) {
    case 'start':
      return i18next.t('schedule.fault.startAfter', {
        index: slotIndex - 1,
        start: slots.find(slot => slot.index === slotIndex - 1)?.start,
      });
    case 'targetSoc':
      return i18next.t('input.outOfRange', {
        field: i18next.t('schedule.slot.targetSoc'),
        min: `${getMinTargetSoc(limits)}%`,
        max: `${MAX_SOC}%`,
      });
    case 'powerW':
      return i18next.t('input.outOfRange', {
        field: i18next.t('schedule.slot.powerW'),
        min: 0,
        max: formatPower(limits.ratedPowerW, 'W'),
      });
    case 'sell':
      return i18next.t('schedule.fault.sell');
  }
}
