import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function StatisticsTab(): ReactElement {
  return <Screen>{null}</Screen>;
}
