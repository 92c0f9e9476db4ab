import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/ui/CardSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { groupEventsByDay } from '@/domain/alerts/groupEventsByDay';
import { useAlertEvents } from '@/hooks/useAlertEvents';
import { useOperation } from '@/hooks/useOperation';
import { usePlant } from '@/hooks/usePlant';
import { useToday } from '@/hooks/useToday';
import { markAlertsRead } from '@/operations/alerts/alertHistory';
import { GUTTER, SPACING } from '@/theme/metrics';
import type { AlertEvent } from '@/types/alert';
import type { CalendarDate } from '@/types/time';
import { addDays, toPlantMoment } from '@/utils/plantTime';

import { AlertEventRow } from './AlertEventRow';
import { AlertHistoryHeader } from './AlertHistoryHeader';

type HistoryItem =
  | { type: 'day'; date: CalendarDate }
  | { type: 'event'; event: AlertEvent; isFirst: boolean; isLast: boolean };

function listItems(allEvents: AlertEvent[], timeZone: string): HistoryItem[] {
  return groupEventsByDay(allEvents, timeZone).flatMap(({ date, events }) => [
    { type: 'day', date },
    ...events.map<HistoryItem>((event, index) => ({
      type: 'event',
      event,
      isFirst: index === 0,
      isLast: index === events.length - 1,
    })),
  ]);
}

function DayTitle({ date }: { date: CalendarDate }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const day = toPlantMoment(date, 'UTC');
  const relativeNames = {
    [today]: t('alerts.history.today'),
    [addDays(today, -1)]: t('alerts.history.yesterday'),
  };
  const isThisYear = day.isSame(toPlantMoment(today, 'UTC'), 'year');
  return (
    <Text
      role="heading"
      variant="label"
      color="onSurfaceVariant"
      style={styles.day}
    >
      {relativeNames[date] ??
        day.format(isThisYear ? 'dddd D MMMM' : 'D MMMM YYYY')}
    </Text>
  );
}

/** The history of every plant. `children` scroll with it, above it. */
export function AlertHistory({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = usePlant();
  const events = useAlertEvents();
  const { mutate: markRead } = useOperation(markAlertsRead);
  const items = useMemo(
    () => listItems(events ?? [], timeZone),
    [events, timeZone],
  );
  return (
    <FlashList
      testID="alert-history"
      data={items}
      keyExtractor={item => (item.type === 'day' ? item.date : item.event.id)}
      getItemType={item => item.type}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <DayTitle date={item.date} />
        ) : (
          <AlertEventRow {...item} onMarkRead={markRead} />
        )
      }
      // Otherwise a new event scrolls the settings out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {events && events.length > 0 && (
            <AlertHistoryHeader events={events} onMarkRead={markRead} />
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.empty}>
          {events ? (
            <EmptyState
              icon="bell-check-outline"
              title={t('alerts.history.empty.title')}
              message={t('alerts.history.empty.message')}
            />
          ) : (
            <ListSkeleton rowCount={2} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING },
  header: { gap: SPACING, paddingTop: SPACING / 2 },
  day: { marginHorizontal: SPACING / 2, paddingVertical: SPACING },
  empty: { paddingTop: GUTTER },
});
