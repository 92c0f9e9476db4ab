import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ReportsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
