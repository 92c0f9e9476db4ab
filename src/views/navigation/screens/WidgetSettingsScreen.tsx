import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function WidgetSettingsScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
