import type { ReactElement } from 'react';

import type {
  WidgetContent,
  WidgetMessage,
  WidgetMetric,
  WidgetReading,
  WidgetSize,
} from '@/types/widget';
import type { WidgetParts } from '@/types/widgetParts';

/** The frame that each renderer draws around the layout. */
export const WIDGET_FRAME = { padding: 14, borderRadius: 22 };

interface PartsProps {
  parts: WidgetParts;
}

interface ReadingProps extends PartsProps {
  reading: WidgetReading;
}

function BatteryCells({
  parts: { Box },
  colors,
  height,
}: PartsProps & { colors: string[]; height: number }): ReactElement {
  return (
    <Box isRow width="fill" gap={2}>
      {colors.map((color, index) => (
        <Box
          key={index}
          width="share"
          height={height}
          borderRadius={2}
          color={color}
        />
      ))}
    </Box>
  );
}

function SmallReading({ parts, reading }: ReadingProps): ReactElement {
  const { Box, Icon, Label } = parts;
  return (
    <Box width="fill" height="fill">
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
      <BatteryCells parts={parts} colors={reading.cellColors} height={7} />
      <Box height="share" />
      {reading.metrics.map(metric => (
        <Box key={metric.kind} isRow width="fill" gap={4}>
          <Icon kind={metric.kind} size={14} color={metric.color} />
          <Box width="share">
            <Label text={metric.label} size={12} color={reading.labelColor} />
          </Box>
          <Label
            text={metric.value}
            size={13}
            weight="bold"
            color={reading.valueColor}
          />
        </Box>
      ))}
      <Box height="share" />
      <Label
        text={reading.updateTime}
        size={11}
        color={reading.updateTimeColor}
      />
    </Box>
  );
}

function MetricTile({
  parts: { Box, Icon, Label },
  reading,
  metric,
}: ReadingProps & { metric: WidgetMetric }): ReactElement {
  return (
    <Box
      isRow
      width="fill"
      height="share"
      gap={6}
      paddingHorizontal={8}
      borderRadius={12}
      color={metric.tileColor}
    >
      <Icon kind={metric.kind} size={20} color={metric.color} />
      <Box>
        <Label text={metric.label} size={11} color={reading.labelColor} />
        <Label
          text={metric.value}
          size={16}
          weight="bold"
          color={reading.valueColor}
        />
      </Box>
    </Box>
  );
}

function MediumReading({ parts, reading }: ReadingProps): ReactElement {
  const { Box, Label } = parts;
  return (
    <Box isRow width="fill" height="fill" gap={14}>
      <Box width="share" height="fill">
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
        <Box height="share" />
        <Label
          text={reading.soc}
          size={40}
          weight="bold"
          color={reading.valueColor}
        />
        <Box width="fill" gap={6}>
          <Label
            text={reading.batteryStatus}
            size={13}
            weight="semiBold"
            color={reading.batteryColor}
          />
          <BatteryCells parts={parts} colors={reading.cellColors} height={10} />
        </Box>
      </Box>
      <Box width="share" height="fill" gap={6}>
        {reading.metrics.map(metric => (
          <MetricTile
            parts={parts}
            key={metric.kind}
            reading={reading}
            metric={metric}
          />
        ))}
      </Box>
    </Box>
  );
}

function Message({
  parts: { Box, Icon, Label },
  message,
}: PartsProps & { message: WidgetMessage }): ReactElement {
  return (
    <Box width="fill" height="fill">
      <Icon kind="solar" size={32} color={message.iconColor} />
      <Box height="share" />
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
    </Box>
  );
}

interface WidgetLayoutProps extends PartsProps {
  content: WidgetContent;
  size: WidgetSize;
}

/**
 * The layout of the Android widget and of the preview in Settings. Android turns
 * it into native views, so it can use no hook and no fragment.
 */
export function WidgetLayout({
  parts,
  content,
  size,
}: WidgetLayoutProps): ReactElement {
  const Reading = size === 'small' ? SmallReading : MediumReading;
  return content.kind === 'message' ? (
    <Message parts={parts} message={content} />
  ) : (
    <Reading parts={parts} reading={content} />
  );
}
