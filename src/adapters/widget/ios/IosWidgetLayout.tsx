import {
  HStack,
  Image,
  RoundedRectangle,
  Spacer,
  Text,
  VStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type {
  WidgetMessage,
  WidgetMetric,
  WidgetReading,
} from '@/types/widget';

import type { IosWidgetProps } from './createTimeline';

/**
 * Babel compiles this function to a string that runs in the widget extension.
 * It can use its parameters and @expo/ui, and nothing else from this module, so
 * its helpers are nested.
 */
export function IosWidgetLayout(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';

  function renderText(
    text: string,
    size: number,
    weight: 'regular' | 'semibold' | 'bold',
    color: string,
  ): ReactElement {
    return (
      <Text
        modifiers={[
          font({ size, weight }),
          foregroundStyle(color),
          lineLimit(1),
          minimumScaleFactor(0.8),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderIcon(metric: WidgetMetric, size: number): ReactElement {
    return (
      <Image
        systemName={metric.kind === 'solar' ? 'sun.max.fill' : 'house.fill'}
        color={metric.color}
        modifiers={[font({ size }), frame({ width: size + 4 })]}
      />
    );
  }

  function renderCells(reading: WidgetReading, height: number): ReactElement {
    return (
      <HStack spacing={2} modifiers={[frame({ height })]}>
        {reading.cellColors.map((color, index) => (
          <RoundedRectangle
            key={index}
            cornerRadius={2.5}
            modifiers={[foregroundStyle(color)]}
          />
        ))}
      </HStack>
    );
  }

  function renderSmall(reading: WidgetReading): ReactElement {
    return (
      <VStack alignment="leading" spacing={0}>
        {renderText(reading.title, 13, 'semibold', reading.titleColor)}
        {renderText(reading.soc, 30, 'bold', reading.valueColor)}
        {renderCells(reading, 7)}
        <Spacer minLength={2} />
        {reading.metrics.map(metric => (
          <HStack key={metric.kind} spacing={4}>
            {renderIcon(metric, 11)}
            {renderText(metric.label, 13, 'regular', reading.labelColor)}
            <Spacer minLength={0} />
            {renderText(metric.value, 13, 'bold', reading.valueColor)}
          </HStack>
        ))}
        <Spacer minLength={2} />
        {renderText(reading.updateTime, 11, 'regular', reading.updateTimeColor)}
      </VStack>
    );
  }

  function renderTile(
    reading: WidgetReading,
    metric: WidgetMetric,
  ): ReactElement {
    return (
      <HStack
        key={metric.kind}
        spacing={8}
        modifiers={[
          padding({ horizontal: 10 }),
          frame({ maxHeight: 60 }),
          background(metric.tileColor),
          cornerRadius(12),
        ]}
      >
        {renderIcon(metric, 17)}
        <VStack alignment="leading" spacing={0}>
          {renderText(metric.label, 11, 'regular', reading.labelColor)}
          {renderText(metric.value, 17, 'bold', reading.valueColor)}
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    );
  }

  function renderMedium(reading: WidgetReading): ReactElement {
    return (
      <HStack spacing={14}>
        <VStack alignment="leading" spacing={0}>
          {renderText(reading.title, 13, 'semibold', reading.titleColor)}
          {renderText(
            reading.updateTime,
            11,
            'regular',
            reading.updateTimeColor,
          )}
          <Spacer minLength={0} />
          {renderText(reading.soc, 40, 'bold', reading.valueColor)}
          <VStack alignment="leading" spacing={6}>
            {renderText(
              reading.batteryStatus,
              13,
              'semibold',
              reading.batteryColor,
            )}
            {renderCells(reading, 10)}
          </VStack>
        </VStack>
        <VStack spacing={6}>
          {reading.metrics.map(metric => renderTile(reading, metric))}
        </VStack>
      </HStack>
    );
  }

  function renderMessage(message: WidgetMessage): ReactElement {
    return (
      <HStack spacing={0}>
        <VStack alignment="leading" spacing={2}>
          <Image
            systemName="sun.max.fill"
            size={28}
            color={message.iconColor}
          />
          <Spacer minLength={0} />
          {renderText(message.title, 15, 'semibold', message.titleColor)}
          <Text
            modifiers={[
              font({ size: 13 }),
              foregroundStyle(message.labelColor),
            ]}
          >
            {message.message}
          </Text>
        </VStack>
        <Spacer minLength={0} />
      </HStack>
    );
  }

  const content = environment.colorScheme === 'dark' ? props.dark : props.light;
  if (!content) {
    return (
      <Image
        systemName="sun.max.fill"
        modifiers={[containerBackground('clear', 'widget')]}
      />
    );
  }

  const renderReading =
    environment.widgetFamily === 'systemSmall' ? renderSmall : renderMedium;
  return (
    <VStack
      modifiers={[
        padding({ all: 14 }),
        containerBackground(content.backgroundColor, 'widget'),
        widgetURL(content.url),
        accessibilityElement('ignore'),
        accessibilityLabel(content.accessibilityLabel),
      ]}
    >
      {content.kind === 'message'
        ? renderMessage(content)
        : renderReading(content)}
    </VStack>
  );
}
