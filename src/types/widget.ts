import type { PowerUnit } from './preferences';
import type { LiveReading } from './reading';

/** What the home-screen widget shows. */
export type WidgetData =
  | { isLinked: false }
  | {
      isLinked: true;
      plantId?: string;
      plantName?: string;
      timeZone?: string;
      reading?: LiveReading;
      powerUnit: PowerUnit;
    };

export type WidgetSize = 'small' | 'medium';

export interface WidgetMetric {
  kind: 'solar' | 'home';
  label: string;
  value: string;
  color: string;
  tileColor: string;
}

export interface WidgetFrame {
  /** The link that a tap opens. */
  url: string;
  title: string;
  backgroundColor: string;
  titleColor: string;
  labelColor: string;
}

export interface WidgetMessage extends WidgetFrame {
  kind: 'message';
  accessibilityLabel: string;
  message: string;
  iconColor: string;
}

export interface WidgetReading extends WidgetFrame {
  kind: 'reading';
  accessibilityLabel: string;
  soc: string;
  batteryStatus: string;
  batteryColor: string;
  /** The battery level's cells, from the empty end to the full end. */
  cellColors: string[];
  metrics: WidgetMetric[];
  valueColor: string;
  updateTime: string;
  updateTimeColor: string;
}

/**
 * Every text and hex colour of a widget. iOS stores it in a property list, so no
 * field may be null or undefined.
 */
export type WidgetContent = WidgetMessage | WidgetReading;
