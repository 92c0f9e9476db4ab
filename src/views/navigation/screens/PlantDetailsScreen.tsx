import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PlantDetailsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
