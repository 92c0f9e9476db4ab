import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';

/** Stands in for a stacked screen while its stored record is read. */
export function LoadingScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen header={<ScreenHeader hasBackButton title={title} />}>
      <Skeleton height={200} />
      <Skeleton height={120} />
    </Screen>
  );
}
