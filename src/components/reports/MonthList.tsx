import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListSkeleton } from '@/components/ui/CardSkeletons';
import { Footnote } from '@/components/ui/Footnote';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { MONTHS_PER_PAGE } from '@/domain/reports/reportMonths';
import { useReportPage } from '@/hooks/useReportPage';
import { useToday } from '@/hooks/useToday';
import { describeError } from '@/translations/describeError';
import type { CalendarMonth } from '@/types/time';
import { addMonths } from '@/utils/plantTime';

import { LoadProgress } from './LoadProgress';
import { MonthRow } from './MonthRow';

/**
 * One page of months and, on request, the page before it. The cloud does not say
 * when a history begins, so the list ends at the first page that has no data.
 */
export function MonthList({
  newestMonth,
}: {
  newestMonth: CalendarMonth;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: page, sync } = useReportPage(newestMonth);
  const [isEarlierShown, setIsEarlierShown] = useState(false);
  if (!page) {
    return <ListSkeleton rowCount={1} />;
  }
  const { stats, loadedMonthCount } = page;

  const renderEnd = (): ReactElement => {
    if (loadedMonthCount < MONTHS_PER_PAGE) {
      return sync.error ? (
        <Notice
          title={t('reports.earlierFailed')}
          message={describeError(sync.error)}
          action={{ label: t('common.retry'), onPress: sync.retry }}
        />
      ) : (
        <LoadProgress
          title={t('reports.loadingMonths')}
          unit="month"
          loadedCount={loadedMonthCount}
          totalCount={MONTHS_PER_PAGE}
        />
      );
    }
    if (stats.length === 0) {
      return <Footnote text={t('reports.noEarlier')} />;
    }
    return isEarlierShown ? (
      <MonthList newestMonth={addMonths(newestMonth, -MONTHS_PER_PAGE)} />
    ) : (
      <Button
        variant="outlined"
        label={t('reports.showEarlier')}
        onPress={() => setIsEarlierShown(true)}
      />
    );
  };

  return (
    <>
      {stats.length > 0 && (
        <ListGroup>
          {stats.map(stat => (
            <MonthRow key={stat.month} stat={stat} today={today} />
          ))}
        </ListGroup>
      )}
      {renderEnd()}
    </>
  );
}
