import type { Timestamp } from './time';

export interface AlertSettings {
  lowSoc: number;
  highLoadW: number;
  /** Covers `fault` and `offline`. */
  systemEvents: boolean;
}

/** An alert that follows from a plant's snapshot. */
export type SnapshotAlert =
  | { type: 'lowBattery'; soc: number; lowSoc: number }
  | { type: 'highLoad'; loadW: number; highLoadW: number }
  | { type: 'fault' | 'offline'; inverterNames: string[] };

/** `reason` is a translated sentence. */
export interface AutomationAlert {
  type: 'automationPaused' | 'planFailed';
  reason: string;
}

export type PlantAlert = (SnapshotAlert | AutomationAlert) & {
  plantId: string;
};

export type Alert = PlantAlert | { type: 'sessionExpired'; plantId?: never };

export type AlertType = Alert['type'];

/** An entry of the history. Its text is that of the notification. */
export interface AlertEvent {
  id: string;
  plantId: string | null;
  type: AlertType;
  at: Timestamp;
  title: string;
  message: string;
  read: boolean;
}

/** The last firing of one alert type for one plant. */
export interface AlertCooldown {
  firedAt: Timestamp;
  /** True once the condition was seen to be false after `firedAt`. */
  hasCleared: boolean;
}
