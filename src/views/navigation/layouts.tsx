import type { ReactElement } from 'react';

import { RecoveryBoundary } from '@/components/RecoveryBoundary';

interface ScreenLayoutProps {
  route: { name: string };
  children: ReactElement;
}

/** Wraps every screen and tab. */
export function renderScreenLayout({
  children,
}: ScreenLayoutProps): ReactElement {
  return <RecoveryBoundary>{children}</RecoveryBoundary>;
}
