import type { ReactElement } from 'react';

import { ProGate } from '@/components/pro/ProGate';
import { RecoveryBoundary } from '@/components/RecoveryBoundary';
import { useHasPro } from '@/hooks/useHasPro';
import type { GatedFeature } from '@/types/entitlement';
import type { StackParamList, TabParamList } from '@/types/navigation';

type RouteName = keyof StackParamList | keyof TabParamList;

const GATED_ROUTES: Partial<Record<RouteName, GatedFeature>> = {
  Automation: 'automation',
  Activity: 'automation',
  Tariff: 'tariff',
  TariffEditor: 'tariff',
  Rules: 'rules',
  RuleEditor: 'rules',
  Alerts: 'alerts',
  Reports: 'reports',
  Report: 'reports',
};

interface ScreenLayoutProps {
  route: { name: RouteName };
  children: ReactElement;
}

/** No screen paints before the tier is known, so no ad or lock can flash. */
function ScreenLayout({
  route,
  children,
}: ScreenLayoutProps): ReactElement | null {
  const feature = GATED_ROUTES[route.name];
  if (useHasPro() === undefined) {
    return null;
  }
  return (
    <RecoveryBoundary>
      {feature ? <ProGate feature={feature}>{children}</ProGate> : children}
    </RecoveryBoundary>
  );
}

/** Wraps every screen and tab. */
export function renderScreenLayout({
  route,
  children,
}: ScreenLayoutProps): ReactElement {
  return <ScreenLayout route={route}>{children}</ScreenLayout>;
}
