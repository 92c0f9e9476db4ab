import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import type { ControlState } from '@/types/control';
import type { InverterSnapshot } from '@/types/reading';

import { InvertersLine } from './InvertersLine';
import { NextActionLine } from './NextActionLine';
import { TodayTotals } from './TodayTotals';

interface SummaryCardProps {
  state: ControlState | undefined;
  inverters: InverterSnapshot[];
}

export function SummaryCard({
  state,
  inverters,
}: SummaryCardProps): ReactElement {
  return (
    <ListGroup>
      <TodayTotals />
      {state && state.access !== 'unsupported' && (
        <NextActionLine state={state} />
      )}
      {inverters.length > 1 && <InvertersLine inverters={inverters} />}
    </ListGroup>
  );
}
