import { useQueryErrorResetBoundary } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RecoveryScreen } from './RecoveryScreen';

interface RecoveryBoundaryProps {
  onError?: () => void;
  children: ReactNode;
}

/** Shows the recovery screen instead of children that throw. */
export function RecoveryBoundary({
  onError,
  children,
}: RecoveryBoundaryProps): ReactElement {
  const { reset } = useQueryErrorResetBoundary();
  return (
    <ErrorBoundary
      FallbackComponent={RecoveryScreen}
      onError={onError}
      onReset={reset}
    >
      {children}
    </ErrorBoundary>
  );
}
