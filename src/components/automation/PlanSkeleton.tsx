import type { ReactElement } from 'react';

import { ChartSkeleton, ListSkeleton } from '@/components/ui/CardSkeletons';

export function PlanSkeleton(): ReactElement {
  return (
    <>
      <ChartSkeleton height={300} />
      <ListSkeleton rowCount={5} />
    </>
  );
}
