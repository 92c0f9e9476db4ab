import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type {
  WidgetContent,
  WidgetMessage,
  WidgetReading,
  WidgetSize,
} from '@/types/widget';

import { BatteryCells, Label, MetricIcon } from './WidgetPreviewParts';

const HEIGHT = 158;
const WIDTHS: Record<WidgetSize, number> = { small: HEIGHT, medium: 326 };

interface ReadingProps {
  reading: WidgetReading;
}

function SmallReading({ reading }: ReadingProps): ReactElement {
  return (
    <View style={styles.column}>
      <View>
        <Label
          text={reading.title}
          size={13}
          weight="semiBold"
          color={reading.titleColor}
        />
        <Label
          text={reading.soc}
          size={30}
          weight="bold"
          color={reading.valueColor}
        />
        <BatteryCells colors={reading.cellColors} height={7} />
      </View>
      <View style={styles.metricList}>
        {reading.metrics.map(metric => (
          <View key={metric.kind} style={styles.metricRow}>
            <MetricIcon kind={metric.kind} size={14} color={metric.color} />
            <View style={styles.fill}>
              <Label text={metric.label} size={12} color={reading.labelColor} />
            </View>
            <Label
              text={metric.value}
              size={13}
              weight="bold"
              color={reading.valueColor}
            />
          </View>
        ))}
      </View>
      <Label
        text={reading.updateTime}
        size={11}
        color={reading.updateTimeColor}
      />
    </View>
  );
}

function MediumReading({ reading }: ReadingProps): ReactElement {
  return (
    <View style={styles.columns}>
      <View style={styles.column}>
        <View>
          <Label
            text={reading.title}
            size={13}
            weight="semiBold"
            color={reading.titleColor}
          />
          <Label
            text={reading.updateTime}
            size={11}
            color={reading.updateTimeColor}
          />
        </View>
        <View>
          <Label
            text={reading.soc}
            size={40}
            weight="bold"
            color={reading.valueColor}
          />
          <View style={styles.stack}>
            <Label
              text={reading.batteryStatus}
              size={13}
              weight="semiBold"
              color={reading.batteryColor}
            />
            <BatteryCells colors={reading.cellColors} height={10} />
          </View>
        </View>
      </View>
      <View style={styles.tiles}>
        {reading.metrics.map(metric => (
          <View
            key={metric.kind}
            style={[styles.tile, { backgroundColor: metric.tileColor }]}
          >
            <MetricIcon kind={metric.kind} size={22} color={metric.color} />
            <View>
              <Label text={metric.label} size={11} color={reading.labelColor} />
              <Label
                text={metric.value}
                size={17}
                weight="bold"
                color={reading.valueColor}
              />
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

function Message({ message }: { message: WidgetMessage }): ReactElement {
  return (
    <View style={styles.column}>
      <MetricIcon kind="solar" size={32} color={message.iconColor} />
      <View>
        <Label
          text={message.title}
          size={15}
          weight="semiBold"
          color={message.titleColor}
        />
        <Label
          text={message.message}
          size={13}
          maxLines={3}
          color={message.labelColor}
        />
      </View>
    </View>
  );
}

interface WidgetPreviewProps {
  content: WidgetContent;
  size: WidgetSize;
  /** A wider widget is scaled down. */
  maxWidth: number;
}

/** Mirrors the iOS and Android layouts in src/adapters/widget. */
export function WidgetPreview({
  content,
  size,
  maxWidth,
}: WidgetPreviewProps): ReactElement {
  const Reading = size === 'small' ? SmallReading : MediumReading;
  const width = WIDTHS[size];
  const transform = [{ scale: Math.min(1, maxWidth / width) }];
  return (
    <View
      accessible
      role="img"
      aria-label={content.accessibilityLabel}
      style={[
        styles.widget,
        { width, transform, backgroundColor: content.backgroundColor },
      ]}
    >
      {content.kind === 'message' ? (
        <Message message={content} />
      ) : (
        <Reading reading={content} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  widget: {
    height: HEIGHT,
    padding: 14,
    borderRadius: 22,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.2)',
  },
  fill: { flex: 1 },
  column: { flex: 1, justifyContent: 'space-between' },
  columns: { flex: 1, flexDirection: 'row', gap: 14 },
  stack: { gap: 6 },
  metricList: { gap: 2 },
  metricRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  tiles: { flex: 1, gap: 6 },
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 10,
    borderRadius: 12,
  },
});
