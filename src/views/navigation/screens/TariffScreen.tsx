import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function TariffScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
