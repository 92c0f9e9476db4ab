import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function LinkAccountScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
