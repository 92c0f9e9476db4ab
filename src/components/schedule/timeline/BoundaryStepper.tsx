import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SLOT_STEP_MINUTES } from '@/domain/schedule/slots';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TARGET_SIZE, PILL_RADIUS, SPACING } from '@/theme/metrics';

interface BoundaryStepperProps {
  /** Without a selected slot, the row shows a hint. */
  slotIndex: number | undefined;
  onMove: (slotIndex: number, deltaMinutes: number) => void;
}

export function BoundaryStepper({
  slotIndex,
  onMove,
}: BoundaryStepperProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const styles = useStyles();
  const field = t('schedule.timeline.handle', { index: slotIndex });

  function renderButton(direction: 'earlier' | 'later'): ReactElement | null {
    const count = SLOT_STEP_MINUTES;
    if (slotIndex === undefined) {
      return null;
    }
    return (
      <Touchable
        aria-label={t(`common.${direction}`, { field, count })}
        onPress={() => {
          haptics.playSelection();
          onMove(slotIndex, direction === 'later' ? count : -count);
        }}
        style={styles.target}
      >
        <View style={styles.pill}>
          <Text variant="label" color="onPrimaryContainer">
            {t(`schedule.timeline.${direction}`, { count })}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.row}>
      {renderButton('earlier')}
      <Text
        variant={slotIndex === undefined ? 'caption' : 'label'}
        align="center"
        style={styles.label}
      >
        {slotIndex === undefined ? t('schedule.timeline.hint') : field}
      </Text>
      {renderButton('later')}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  label: { flex: 1 },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  pill: {
    paddingHorizontal: 1.5 * SPACING,
    paddingVertical: 7,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.primaryContainer,
  },
}));
