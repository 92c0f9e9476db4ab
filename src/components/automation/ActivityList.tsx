import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSkeleton } from '@/components/ui/CardSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { ListGroup } from '@/components/ui/ListGroup';
import { activityRepository } from '@/database/activityRepository';
import { useNow } from '@/hooks/useNow';
import { usePlant } from '@/hooks/usePlant';
import { usePlantRecord } from '@/hooks/useRecord';
import { getCalendarDate } from '@/utils/plantTime';

import { ActivityRow } from './ActivityRow';
import { describeDate } from './describeTime';

export function ActivityList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { timeZone } = usePlant();
  const entries = usePlantRecord(activityRepository);
  if (entries === undefined) {
    return <ListSkeleton rowCount={4} />;
  }
  if (entries === null) {
    return (
      <EmptyState
        icon="history"
        title={t('automation.activity.emptyTitle')}
        message={t('automation.activity.emptyMessage')}
        action={{
          label: t('automation.activity.emptyAction'),
          onPress: navigation.goBack,
        }}
      />
    );
  }
  const dates = entries.map(entry => getCalendarDate(entry.sentAt, timeZone));
  return (
    <>
      {[...new Set(dates)].map(date => (
        <ListGroup key={date} title={describeDate(date, now, timeZone)}>
          {entries
            .filter((_, index) => dates[index] === date)
            .map(entry => (
              <ActivityRow key={entry.id} entry={entry} />
            ))}
        </ListGroup>
      ))}
      <Footnote text={t('automation.activity.footnote')} />
    </>
  );
}
