import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AlertsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
