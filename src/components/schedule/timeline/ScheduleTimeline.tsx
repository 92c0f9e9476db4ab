import type { ReactElement } from 'react';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { DayAxis } from '@/components/DayAxis';
import { Card } from '@/components/ui/Card';
import { findActiveSlot, orderByStart } from '@/domain/schedule/slots';
import type { ScheduleFault } from '@/domain/schedule/validateSchedule';
import { GUTTER, SPACING } from '@/theme/metrics';
import type { ScheduleSlot } from '@/types/schedule';
import { toMinuteOfDay } from '@/utils/clockTime';

import { BoundaryHandle, HANDLE_ROW_HEIGHT } from './BoundaryHandle';
import { BoundaryMarker, MARKER_ROW_HEIGHT } from './BoundaryMarker';
import { BoundaryStepper } from './BoundaryStepper';
import { CHART_HEIGHT, toChartX } from './geometry';
import { NowMarker } from './NowMarker';
import { SlotBar } from './SlotBar';

interface ScheduleTimelineProps {
  slots: ScheduleSlot[];
  faults: ScheduleFault[];
  minuteOfDay: number;
  isReadOnly: boolean;
  onOpenSlot: (slot: ScheduleSlot) => void;
  onMoveStart: (slotIndex: number, deltaMinutes: number) => void;
}

/** Draws the slots in the order in which they start, even in an invalid table. */
export function ScheduleTimeline({
  slots,
  faults,
  minuteOfDay,
  isReadOnly,
  onOpenSlot,
  onMoveStart,
}: ScheduleTimelineProps): ReactElement {
  const [chartWidth, setChartWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const orderedSlots = orderByStart(slots);
  const storedMinutes = useMemo(
    () => orderByStart(slots).map(slot => toMinuteOfDay(slot.start)),
    [slots],
  );
  const startMinutes = useSharedValue(storedMinutes);
  useEffect(() => {
    startMinutes.set(storedMinutes);
  }, [startMinutes, storedMinutes]);

  const chart = { startMinutes, chartWidth };
  const selectedSlot = slots.find(slot => slot.index === selectedIndex);
  const listFaults = (slot: ScheduleSlot): ScheduleFault[] =>
    faults.filter(fault => fault.slotIndex === slot.index);
  // The last slot also runs from midnight to the first start.
  const barSlots = [...orderedSlots.slice(-1), ...orderedSlots];

  return (
    <Card style={[styles.card, isReadOnly && styles.readOnlyCard]}>
      <View
        testID="schedule-timeline"
        onLayout={event => setChartWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        <NowMarker
          x={toChartX(minuteOfDay, chartWidth)}
          barSoc={findActiveSlot(slots, minuteOfDay).targetSoc}
        />
        <View style={styles.bars}>
          {barSlots.map((slot, index) => (
            <SlotBar
              key={index}
              {...chart}
              slot={slot}
              arrayIndex={index - 1}
              hasFault={listFaults(slot).length > 0}
              onPress={isReadOnly ? undefined : () => onOpenSlot(slot)}
            />
          ))}
        </View>
        {selectedSlot && !isReadOnly && (
          <BoundaryMarker
            key={selectedSlot.index}
            {...chart}
            start={selectedSlot.start}
            arrayIndex={orderedSlots.indexOf(selectedSlot)}
          />
        )}
      </View>
      {!isReadOnly && (
        <View style={styles.handles}>
          {orderedSlots.map((slot, arrayIndex) => (
            <BoundaryHandle
              key={slot.index}
              {...chart}
              slot={slot}
              arrayIndex={arrayIndex}
              isSelected={slot === selectedSlot}
              hasFault={listFaults(slot).some(({ field }) => field === 'start')}
              onSelect={() => setSelectedIndex(slot.index)}
              onMove={deltaMinutes => onMoveStart(slot.index, deltaMinutes)}
            />
          ))}
        </View>
      )}
      <View style={styles.axis}>
        <DayAxis />
      </View>
      {!isReadOnly && (
        <BoundaryStepper slotIndex={selectedIndex} onMove={onMoveStart} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 1.5 * SPACING, paddingBottom: SPACING / 2 },
  readOnlyCard: { paddingTop: SPACING / 2, paddingBottom: GUTTER },
  plot: { paddingTop: MARKER_ROW_HEIGHT },
  bars: { height: CHART_HEIGHT },
  handles: { height: HANDLE_ROW_HEIGHT },
  // The handles' targets reach into the axis.
  axis: { marginTop: SPACING / 2, pointerEvents: 'none' },
});
