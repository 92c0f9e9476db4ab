import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chevron } from '@/components/ui/Chevron';
import { Footnote } from '@/components/ui/Footnote';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { findActiveSlot, getSlotEnd } from '@/domain/schedule/slots';
import type { ScheduleFault } from '@/domain/schedule/validateSchedule';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/metrics';
import type { ScheduleLimits, ScheduleSlot } from '@/types/schedule';

import { describeFault } from './describeFault';
import { describeSlot } from './describeSlot';

interface SlotListProps {
  slots: ScheduleSlot[];
  faults: ScheduleFault[];
  limits: ScheduleLimits;
  minuteOfDay: number;
  /** How many inverters follow the table. */
  inverterCount: number;
  isReadOnly: boolean;
  onOpenSlot: (slot: ScheduleSlot) => void;
}

export function SlotList({
  slots,
  faults,
  limits,
  minuteOfDay,
  inverterCount,
  isReadOnly,
  onOpenSlot,
}: SlotListProps): ReactElement {
  const { t } = useTranslation();
  const { formatPower } = useFormatters();
  const activeSlot = findActiveSlot(slots, minuteOfDay);

  function getSummary(slot: ScheduleSlot): string {
    const power = formatPower(slot.powerW);
    return [
      t('schedule.row.times', {
        start: slot.start,
        end: getSlotEnd(slots, slot),
      }),
      inverterCount > 1 ? t('schedule.row.powerEach', { power }) : power,
      ...(slot.gridCharge && slot.sell ? [t('schedule.row.alsoSells')] : []),
    ].join(' · ');
  }

  function renderRow(slot: ScheduleSlot): ReactElement {
    const { title, icon, color } = describeSlot(slot);
    const faultMessages = faults
      .filter(fault => fault.slotIndex === slot.index)
      .map(fault => describeFault(fault, slots, limits));
    const hasFault = faultMessages.length > 0;
    const description = [getSummary(slot), ...faultMessages].join('\n');
    return (
      <ListRow
        key={slot.index}
        accessible
        role={isReadOnly ? 'group' : 'button'}
        aria-label={t('schedule.row.label', {
          index: slot.index,
          title,
          description,
        })}
        title={title}
        description={description}
        descriptionColor={hasFault ? 'error' : undefined}
        icon={hasFault ? 'alert-circle-outline' : icon}
        iconColor={hasFault ? 'error' : color}
        onPress={isReadOnly ? undefined : () => onOpenSlot(slot)}
        trailing={
          <View style={styles.trailing}>
            {slot === activeSlot && !hasFault && (
              <Tag label={t('schedule.timeline.now')} />
            )}
            {!isReadOnly && <Chevron />}
          </View>
        }
      />
    );
  }

  return (
    <>
      <ListGroup>{slots.map(renderRow)}</ListGroup>
      {inverterCount > 1 && (
        <Footnote
          text={t('schedule.parallelPower', { count: inverterCount })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING },
});
