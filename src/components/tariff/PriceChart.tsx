import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Metric } from '@/components/ui/Metric';
import { Text } from '@/components/ui/Text';
import { hasUtcBands, listDayPrices } from '@/domain/tariff/prices';
import { useNow } from '@/hooks/useNow';
import { usePlant } from '@/hooks/usePlant';
import { usePlantClockTimes } from '@/hooks/usePlantClockTimes';
import { SPACING } from '@/theme/metrics';
import type { Band, BandCoverageIssue } from '@/types/tariff';
import { toClockTime } from '@/utils/clockTime';
import { formatPrice } from '@/utils/format';
import { MINUTES_PER_HALF_HOUR, toHalfHourIndex } from '@/utils/halfHours';
import { getMinuteOfDay } from '@/utils/plantTime';

import { PricePlot } from './PricePlot';

interface PriceChartProps {
  bands: Band[];
  coverageIssues?: BandCoverageIssue[];
  /** Shows only a low plot, for a sheet. */
  isCompact?: boolean;
}

const PLOT_HEIGHT = 156;
const COMPACT_PLOT_HEIGHT = 96;

const METRICS = [
  { field: 'importP', color: 'gridImport' },
  { field: 'exportP', color: 'gridExport' },
] as const;

/** The day's prices on the plant's clock, with those of now or a tapped bar. */
export function PriceChart({
  bands,
  coverageIssues = [],
  isCompact = false,
}: PriceChartProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = usePlant();
  const now = useNow();
  const toPlantClock = usePlantClockTimes();
  const [tappedIndex, setTappedIndex] = useState<number>();
  const isUtc = hasUtcBands(bands);
  const prices = listDayPrices(bands, timeZone, now);
  const faults = coverageIssues.map(issue => ({
    ...issue,
    ...toPlantClock(issue, isUtc ? 'utc' : 'local'),
  }));
  if (isCompact) {
    return (
      <PricePlot prices={prices} faults={faults} height={COMPACT_PLOT_HEIGHT} />
    );
  }

  const currentIndex = toHalfHourIndex(getMinuteOfDay(now, timeZone));
  const selectedIndex = tappedIndex ?? currentIndex;
  const time = toClockTime(selectedIndex * MINUTES_PER_HALF_HOUR);
  const price = prices.find(({ start }) => start === time);
  const tense = selectedIndex === currentIndex ? 'now' : 'at';
  return (
    <>
      <View style={styles.metrics}>
        {METRICS.map(({ field, color }) => (
          <Metric
            key={field}
            label={t(`tariff.chart.${field}.${tense}`, { time })}
            value={price ? formatPrice(price[field]) : '–'}
            unit={t('tariff.chart.unit')}
            dotColor={color}
            style={styles.metric}
          />
        ))}
      </View>
      <PricePlot
        prices={prices}
        faults={faults}
        height={PLOT_HEIGHT}
        selectedIndex={selectedIndex}
        onSelect={setTappedIndex}
      />
      {isUtc && <Text variant="caption">{t('tariff.chart.utcNote')}</Text>}
    </>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', gap: SPACING },
  metric: { flex: 1 },
});
