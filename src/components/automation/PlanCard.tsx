import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Metric } from '@/components/ui/Metric';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { SPACING } from '@/theme/metrics';
import type { Plan, PlanPoint } from '@/types/plan';
import type { Timestamp } from '@/types/time';
import { DAY_MS, HALF_HOUR_MS } from '@/utils/duration';
import { formatMoney, formatPrice, getEnergyQuantity } from '@/utils/format';

import { ChartLegend } from './chart/ChartLegend';
import { PlanChart } from './chart/PlanChart';

/** A charge or sale that a toggle blocks is drawn like any other half hour. */
function listChartPoints({ projection, windows }: Plan): PlanPoint[] {
  const blockedWindows = windows.filter(window => window.blockedBy);
  return projection.map(point =>
    blockedWindows.some(
      ({ start, end }) =>
        point.start + HALF_HOUR_MS > start && point.start < end,
    )
      ? { ...point, action: 'selfUse' }
      : point,
  );
}

function PlanTotals({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.metrics}>
      {plan.savingP !== undefined && (
        <Metric
          label={t(
            Math.round(plan.savingP) < 0
              ? 'automation.summary.extraCost'
              : 'automation.summary.saving',
          )}
          value={formatMoney(Math.abs(plan.savingP))}
          unit={t('automation.summary.savingUnit')}
          style={styles.metric}
        />
      )}
      <Metric
        label={t('automation.summary.solar')}
        {...getEnergyQuantity(plan.solarKwh)}
        style={styles.metric}
      />
    </View>
  );
}

function PointValues({ point }: { point: PlanPoint }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { start, soc, importP, exportP = 0 } = point;
  return (
    <View style={styles.metrics}>
      <Metric
        label={t('automation.summary.batteryAt', { time: formatTime(start) })}
        value={`${Math.round(soc)}%`}
        style={styles.metric}
      />
      {importP !== undefined && (
        <Metric
          label={t('automation.summary.prices')}
          value={formatPrice(importP)}
          unit={`· ${formatPrice(exportP)}`}
          style={styles.metric}
        />
      )}
    </View>
  );
}

/** Renders nothing once the 24 hours that `plan` projects have passed. */
export function PlanCard({ plan }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const [selectedStart, setSelectedStart] = useState<Timestamp>();
  if (now >= plan.createdAt + DAY_MS) {
    return null;
  }
  const points = listChartPoints(plan);
  const point = points.find(({ start }) => start === selectedStart);
  const notes = [
    plan.savingP !== undefined && t('automation.summary.basis'),
    t('automation.summary.estimate'),
  ];
  return (
    <Card>
      {point ? <PointValues point={point} /> : <PlanTotals plan={plan} />}
      <PlanChart
        points={points}
        selectedPoint={point}
        onSelect={selected => setSelectedStart(selected?.start)}
      />
      <ChartLegend />
      <Text variant="caption">{notes.filter(Boolean).join(' ')}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', gap: SPACING },
  metric: { flex: 1 },
});
