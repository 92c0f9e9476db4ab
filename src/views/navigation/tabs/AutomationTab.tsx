import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function AutomationTab(): ReactElement {
  return <Screen>{null}</Screen>;
}
