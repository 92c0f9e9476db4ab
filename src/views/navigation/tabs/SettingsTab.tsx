import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function SettingsTab(): ReactElement {
  return <Screen>{null}</Screen>;
}
