import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function TariffEditorScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
