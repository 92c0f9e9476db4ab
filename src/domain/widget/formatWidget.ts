import i18next from 'i18next';

import { getFlowDirection } from '@/domain/dashboard/getFlowDirection';
import type { ColorName, Palette } from '@/theme/palette';
import { applyOpacity } from '@/theme/palette';
import type { PowerUnit } from '@/types/preferences';
import type { LiveReading } from '@/types/reading';
import type { Timestamp } from '@/types/time';
import type {
  WidgetContent,
  WidgetData,
  WidgetFrame,
  WidgetMessage,
  WidgetMetric,
  WidgetReading,
} from '@/types/widget';
import { MINUTE_MS } from '@/utils/duration';
import { formatDateTime, formatPower, formatTime } from '@/utils/format';

import { createWidgetUrl } from './widgetUrl';

/** Two background check intervals. At the dashboard's 5 minutes it would nearly always be stale. */
export const WIDGET_STALE_AFTER_MINUTES = 30;

const CELL_COUNT = 10;
const METRIC_COLORS = { solar: 'solarFill', home: 'home' } as const;
const BATTERY_STATES = {
  [-1]: 'discharging',
  0: 'idle',
  1: 'charging',
} as const;

export function getWidgetStaleTime(reading: LiveReading): Timestamp {
  return reading.at + WIDGET_STALE_AFTER_MINUTES * MINUTE_MS;
}

/** Translucent, because a tinted iOS home screen keeps only a colour's opacity. */
function getTint(color: string): string {
  return applyOpacity(color, 0.14);
}

function getCellColors(soc: number, color: string): string[] {
  const filledCount = Math.round((soc / 100) * CELL_COUNT);
  return Array.from({ length: CELL_COUNT }, (_, index) =>
    index < filledCount ? color : getTint(color),
  );
}

function describeBattery({ batteryW }: LiveReading): string {
  const state = BATTERY_STATES[getFlowDirection(batteryW)];
  return i18next.t(`widget.battery.${state}`);
}

function describeUpdateTime(
  { at, isPartial }: LiveReading,
  timeZone: string,
  isStale: boolean,
): string {
  if (isStale) {
    // Always dated: the text may stay on screen for days with no redraw.
    const time = formatDateTime(at, timeZone);
    return i18next.t('widget.staleSince', { time });
  }
  const time = formatTime(at, timeZone);
  return i18next.t(isPartial ? 'widget.updatedPartly' : 'widget.updated', {
    time,
  });
}

function formatFrame(
  colors: Palette,
  plantId?: string,
  plantName?: string,
): WidgetFrame {
  return {
    url: createWidgetUrl(plantId),
    title: plantName ?? i18next.t('widget.appName'),
    backgroundColor: colors.surface,
    titleColor: colors.onSurface,
    labelColor: colors.onSurfaceVariant,
  };
}

function formatMessage(
  frame: WidgetFrame,
  message: string,
  colors: Palette,
): WidgetMessage {
  return {
    ...frame,
    kind: 'message',
    accessibilityLabel: `${frame.title}. ${message}`,
    message,
    iconColor: colors.solarFill,
  };
}

interface ReadingContext {
  timeZone: string;
  powerUnit: PowerUnit;
  isStale: boolean;
  colors: Palette;
}

function formatReading(
  frame: WidgetFrame,
  reading: LiveReading,
  { timeZone, powerUnit, isStale, colors }: ReadingContext,
): WidgetReading {
  const getColor = (name: ColorName): string =>
    isStale ? colors.onSurfaceVariant : colors[name];
  const formatMetric = (
    kind: WidgetMetric['kind'],
    powerW: number,
  ): WidgetMetric => ({
    kind,
    label: i18next.t(`widget.${kind}`),
    value: formatPower(powerW, powerUnit),
    color: getColor(METRIC_COLORS[kind]),
    tileColor: getTint(getColor(METRIC_COLORS[kind])),
  });

  const soc = `${Math.round(reading.soc)}%`;
  const solar = formatMetric('solar', reading.pvW);
  const home = formatMetric('home', reading.loadW);
  const batteryStatus = isStale
    ? i18next.t('widget.battery.stale')
    : describeBattery(reading);
  const updateTime = describeUpdateTime(reading, timeZone, isStale);
  return {
    ...frame,
    kind: 'reading',
    accessibilityLabel: i18next.t('widget.summary', {
      plant: frame.title,
      soc,
      status: batteryStatus,
      solar: solar.value,
      home: home.value,
      updateTime,
    }),
    soc,
    batteryStatus,
    batteryColor: getColor('battery'),
    cellColors: getCellColors(reading.soc, getColor('battery')),
    metrics: [solar, home],
    valueColor: getColor('onSurface'),
    updateTime,
    updateTimeColor: isStale ? colors.warning : colors.onSurfaceVariant,
  };
}

/** Decides all that the iOS widget, the Android widget and the preview show. */
export function formatWidget(
  data: WidgetData,
  now: Timestamp,
  colors: Palette,
): WidgetContent {
  if (!data.isLinked) {
    return formatMessage(
      formatFrame(colors),
      i18next.t('widget.notLinked'),
      colors,
    );
  }
  const { plantId, plantName, timeZone, reading, powerUnit } = data;
  const frame = formatFrame(colors, plantId, plantName);
  if (!reading || !timeZone) {
    const message = i18next.t(plantId ? 'widget.noReading' : 'widget.noPlant');
    return formatMessage(frame, message, colors);
  }
  const isStale = now >= getWidgetStaleTime(reading);
  return formatReading(frame, reading, {
    timeZone,
    powerUnit,
    isStale,
    colors,
  });
}
