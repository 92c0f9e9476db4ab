import type { ReactElement } from 'react';

import { ListSkeleton } from '@/components/ui/CardSkeletons';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

/** Stands in for a stacked screen while its stored record is read. */
export function LoadingScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen header={<ScreenHeader hasBackButton title={title} />}>
      <ListSkeleton rowCount={3} />
      <ListSkeleton rowCount={2} />
    </Screen>
  );
}
