import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useQueryErrorResetBoundary } from '@tanstack/react-query';

import { RecoveryScreen } from './RecoveryScreen';

/** Shows the recovery screen instead of children that throw. */
export function RecoveryBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={reset}>
      {children}
    </ErrorBoundary>
  );
}
