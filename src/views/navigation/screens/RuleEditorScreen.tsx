import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function RuleEditorScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
