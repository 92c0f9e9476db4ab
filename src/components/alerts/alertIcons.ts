import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/theme/palette';
import type { AlertType } from '@/types/alert';

export const ALERT_ICONS: Record<
  AlertType,
  { icon: IconName; iconColor: ColorName }
> = {
  lowBattery: { icon: 'battery-alert-variant-outline', iconColor: 'battery' },
  highLoad: { icon: 'home-lightning-bolt-outline', iconColor: 'home' },
  fault: { icon: 'alert-octagon-outline', iconColor: 'error' },
  offline: { icon: 'access-point-off', iconColor: 'onSurfaceVariant' },
  automationPaused: { icon: 'pause-circle-outline', iconColor: 'warning' },
  planFailed: { icon: 'calendar-remove-outline', iconColor: 'warning' },
  sessionExpired: { icon: 'account-alert-outline', iconColor: 'error' },
};
