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
