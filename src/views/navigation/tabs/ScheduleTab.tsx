import type { ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';

export function ScheduleTab(): ReactElement {
  return <Screen>{null}</Screen>;
}
