import { useState } from 'react';

import {
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
} from '@/domain/statistics/periods';
import type { Period, PeriodKind } from '@/types/statistics';
import type { CalendarDate } from '@/types/time';

import { useToday } from './useToday';

export interface PeriodSelection {
  period: Period;
  today: CalendarDate;
  /** True when `period` contains today, so that no later one can be shown. */
  isCurrent: boolean;
  setKind: (kind: PeriodKind) => void;
  showPrevious: () => void;
  showNext: () => void;
  showCurrent: () => void;
}

export function usePeriodSelection(): PeriodSelection {
  const today = useToday();
  const [kind, setKind] = useState<PeriodKind>('day');
  // Without a past date, the selection follows today across midnight.
  const [pastDate, setPastDate] = useState<CalendarDate>();
  const period = getPeriod(kind, pastDate ?? today);
  const nextPeriod = getNextPeriod(period, today);
  const showPeriod = ({ lastDate }: Period): void =>
    setPastDate(lastDate < today ? lastDate : undefined);
  return {
    period,
    today,
    isCurrent: nextPeriod === undefined,
    setKind,
    showPrevious: () => showPeriod(getPreviousPeriod(period)),
    showNext: () => showPeriod(nextPeriod ?? period),
    showCurrent: () => setPastDate(undefined),
  };
}
