import { ACTION_STYLES } from '@/components/schedule/describeSlot';
import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/theme/palette';
import type { RuleAction } from '@/types/rule';

export const RULE_STYLES: Record<
  RuleAction,
  { icon: IconName; color: ColorName }
> = {
  forceCharge: ACTION_STYLES.charge,
  blockDischarge: { icon: ACTION_STYLES.hold.icon, color: 'battery' },
  blockExport: { icon: 'transmission-tower-off', color: 'gridExport' },
  allowExport: ACTION_STYLES.sell,
};
