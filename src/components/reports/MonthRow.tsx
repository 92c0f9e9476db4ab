import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SelfPoweredRing } from '@/components/statistics/SelfPoweredRing';
import { Chevron } from '@/components/ui/Chevron';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getMonthStatus } from '@/domain/reports/reportMonths';
import { GUTTER, SPACING } from '@/theme/metrics';
import type { MonthlyStat } from '@/types/statistics';
import type { CalendarDate } from '@/types/time';
import { formatEnergy } from '@/utils/format';
import { formatMonth } from '@/utils/formatCalendar';

interface MonthRowProps {
  stat: MonthlyStat;
  today: CalendarDate;
}

export function MonthRow({ stat, today }: MonthRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getMonthStatus(stat, today);
  return (
    <Touchable
      onPress={() => navigation.navigate('Report', { month: stat.month })}
      style={styles.row}
    >
      <View style={styles.text}>
        <View style={styles.title}>
          <Text variant="strong">{formatMonth(stat.month)}</Text>
          {status !== 'complete' && (
            <Tag
              label={t(`reports.status.${status}`)}
              color={status === 'inProgress' ? 'primary' : 'warning'}
            />
          )}
        </View>
        <Text variant="caption">
          {t('reports.monthTotals', {
            generated: formatEnergy(stat.genKwh),
            used: formatEnergy(stat.loadKwh),
          })}
        </Text>
      </View>
      <SelfPoweredRing totals={stat} size="small" />
      <Chevron />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING - 2,
    paddingLeft: GUTTER,
    paddingRight: 1.5 * SPACING,
    paddingVertical: SPACING + 2,
  },
  text: { flex: 1, gap: 2 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING,
  },
});
