import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { useErrorRecording } from '@/hooks/useErrorRecording';
import { useOverrideReminders } from '@/hooks/useOverrideReminders';
import { usePeriodicCheck } from '@/hooks/usePeriodicCheck';
import { useReplanOnChange } from '@/hooks/useReplanOnChange';
import { useTapNavigation } from '@/hooks/useTapNavigation';
import { useWidgetSync } from '@/hooks/useWidgetSync';

/** Runs the app-wide effects, whether or not an account is linked. */
export function AppEffects(): null {
  useEntitlementRefresh();
  useErrorRecording();
  useOverrideReminders();
  usePeriodicCheck();
  useReplanOnChange();
  useTapNavigation();
  useWidgetSync();
  return null;
}
