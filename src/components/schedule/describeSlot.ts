import i18next from 'i18next';

import type { IconName } from '@/components/ui/Icon';
import { getSlotAction } from '@/domain/schedule/slots';
import type { ColorName } from '@/theme/palette';
import type { PlanAction } from '@/types/plan';
import type { ScheduleSlot } from '@/types/schedule';

interface ActionStyle {
  icon: IconName;
  color: ColorName;
}

interface SlotDescription extends ActionStyle {
  action: PlanAction;
  /** For example, "Charge from grid to 80%". */
  title: string;
}

export const ACTION_STYLES: Record<PlanAction, ActionStyle> = {
  charge: { icon: 'transmission-tower-export', color: 'gridImport' },
  sell: { icon: 'cash-plus', color: 'gridExport' },
  hold: { icon: 'battery-lock', color: 'onSurfaceVariant' },
  selfUse: { icon: 'home-battery', color: 'battery' },
};

export function describeSlot(slot: ScheduleSlot): SlotDescription {
  const action = getSlotAction(slot);
  return {
    action,
    title: i18next.t(`schedule.action.${action}`, { soc: slot.targetSoc }),
    ...ACTION_STYLES[action],
  };
}
