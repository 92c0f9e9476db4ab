import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/Skeleton';

export function ChartsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={84} />
      <Skeleton height={237} />
      <Skeleton height={201} />
    </>
  );
}
