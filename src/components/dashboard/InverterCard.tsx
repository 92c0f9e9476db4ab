import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusTag } from '@/components/plants/StatusTag';
import { Card } from '@/components/ui/Card';
import { Metric } from '@/components/ui/Metric';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/useFormatters';
import { SPACING } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import type { InverterReading, InverterSnapshot } from '@/types/reading';

import {
  describeBatteryFlow,
  describeGridFlow,
  getGridColor,
} from './describeFlow';

function InverterMetrics({
  reading,
}: {
  reading: InverterReading;
}): ReactElement {
  const { t } = useTranslation();
  const { getPowerQuantity } = useFormatters();
  const grid = describeGridFlow(reading.gridW);
  const battery = describeBatteryFlow(reading.batteryW);
  const metrics: [label: string, color: ColorName, powerW: number][] = [
    [t('dashboard.nodes.solar'), 'solar', reading.pvW],
    [t('dashboard.nodes.home'), 'home', reading.loadW],
    [`${battery} · ${Math.round(reading.soc)}%`, 'battery', reading.batteryW],
    [
      `${t('dashboard.nodes.grid')} · ${grid}`,
      getGridColor(reading.gridW),
      reading.gridW,
    ],
  ];
  return (
    <View style={styles.metrics}>
      {metrics.map(([label, color, powerW]) => (
        <Metric
          key={label}
          label={label}
          dotColor={color}
          {...getPowerQuantity(Math.abs(powerW))}
          style={styles.metric}
        />
      ))}
    </View>
  );
}

interface InverterCardProps {
  inverter: InverterSnapshot;
  isControlled: boolean;
}

export function InverterCard({
  inverter: { name, serial, status, reading },
  isControlled,
}: InverterCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="subheading">{name}</Text>
          <Text variant="caption">
            {serial}
            {isControlled && ` · ${t('dashboard.inverters.controlled')}`}
          </Text>
        </View>
        <StatusTag status={status} />
      </View>
      {reading ? (
        <InverterMetrics reading={reading} />
      ) : (
        <Text color="onSurfaceVariant">
          {t('dashboard.inverters.noValues')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING },
  titles: { flex: 1 },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING },
  metric: { width: '50%' },
});
