import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeSlot } from '@/components/schedule/describeSlot';
import { findNextChange } from '@/domain/dashboard/findNextChange';
import { findActiveSlot } from '@/domain/schedule/slots';
import { useNow } from '@/hooks/useNow';
import { usePlant } from '@/hooks/usePlant';
import type { ControlState } from '@/types/control';
import { getMinuteOfDay } from '@/utils/plantTime';

import { LinkLine } from './LinkLine';

export function NextActionLine({
  state: { slots, mode },
}: {
  state: ControlState;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const minuteOfDay = getMinuteOfDay(useNow(), usePlant().timeZone);
  const openSchedule = (): void =>
    navigation.navigate('Tabs', { screen: 'Schedule' });

  if (!mode.isTimerOn) {
    return (
      <LinkLine
        icon="timer-off-outline"
        color="warning"
        text={t('dashboard.next.timerOff')}
        onPress={openSchedule}
      />
    );
  }

  const nextSlot = findNextChange(slots, minuteOfDay);
  const { title, icon, color } = describeSlot(
    nextSlot ?? findActiveSlot(slots, minuteOfDay),
  );
  const action = title.charAt(0).toLowerCase() + title.slice(1);
  return (
    <LinkLine
      icon={icon}
      color={color}
      text={
        nextSlot
          ? t('dashboard.next.action', { time: nextSlot.start, action })
          : t('dashboard.next.allDay', { action })
      }
      onPress={openSchedule}
    />
  );
}
