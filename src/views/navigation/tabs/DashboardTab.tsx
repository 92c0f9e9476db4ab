import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function DashboardTab(): ReactElement {
  return <Screen>{null}</Screen>;
}
