import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ReportScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
