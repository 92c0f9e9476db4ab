import type { ReactElement } from 'react';

import { ChartSkeleton, ListSkeleton } from '@/components/ui/CardSkeletons';

export function ChartsSkeleton(): ReactElement {
  return (
    <>
      <ListSkeleton rowCount={1} />
      <ChartSkeleton height={237} />
      <ChartSkeleton height={201} />
    </>
  );
}
