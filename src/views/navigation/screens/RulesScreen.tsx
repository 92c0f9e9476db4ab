import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function RulesScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
