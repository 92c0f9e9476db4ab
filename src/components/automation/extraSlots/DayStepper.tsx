import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/hooks/useNow';
import { usePlant } from '@/hooks/usePlant';
import { SPACING } from '@/theme/metrics';
import type { CalendarDate } from '@/types/time';
import { addDays, getCalendarDate } from '@/utils/plantTime';

import { describeDate } from '../describeTime';

const MAX_DAYS_AHEAD = 7;

interface DayStepperProps {
  date: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

export function DayStepper({ date, onChange }: DayStepperProps): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { timeZone } = usePlant();
  const today = getCalendarDate(now, timeZone);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t('automation.extraSlots.previousDay')}
        isDisabled={date <= today}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Text variant="subheading" aria-live="polite">
        {describeDate(date, now, timeZone)}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('automation.extraSlots.nextDay')}
        isDisabled={date >= addDays(today, MAX_DAYS_AHEAD)}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: -SPACING,
  },
});
