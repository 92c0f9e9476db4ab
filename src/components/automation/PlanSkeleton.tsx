import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';

export function PlanSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={264} />
      <Skeleton height={188} />
      <Skeleton height={128} />
    </>
  );
}
