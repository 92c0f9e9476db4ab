import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function PlantPickerScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
