import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { Timestamp } from '@/types/time';
import { HALF_HOUR_MS, HOUR_MS } from '@/utils/duration';

const TICK_HOURS = [0, 6, 12, 18, 24];

/** Labels the 24 hours from `start`. The outer labels keep inside the edges. */
export function TimeAxis({ start }: { start: Timestamp }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isCurrent = useNow() < start + HALF_HOUR_MS;
  return (
    <View style={styles.axis}>
      {TICK_HOURS.map(hours => (
        <Text
          key={hours}
          variant="small"
          color="onSurfaceVariant"
          maxFontSizeMultiplier={1}
          style={[
            styles.tick,
            hours === TICK_HOURS[0] && styles.firstTick,
            hours === TICK_HOURS.at(-1) && styles.lastTick,
          ]}
        >
          {hours === 0 && isCurrent
            ? t('automation.chart.now')
            : formatTime(start + hours * HOUR_MS)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', marginTop: 6 },
  tick: { flex: 2, textAlign: 'center' },
  firstTick: { flex: 1, textAlign: 'left' },
  lastTick: { flex: 1, textAlign: 'right' },
});
