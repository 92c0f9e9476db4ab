import type { LiveReading } from '@/types/reading';
import type { WidgetData } from '@/types/widget';

import { createPlantReading } from './builders';

export function createWidgetData(
  readingChanges: Partial<LiveReading> = {},
): WidgetData {
  return {
    isLinked: true,
    plantId: '1001',
    plantName: 'Maple Cottage',
    timeZone: 'Europe/London',
    powerUnit: 'W',
    reading: createPlantReading({
      soc: 78,
      pvW: 4120,
      loadW: 640,
      batteryW: 2300,
      ...readingChanges,
    }),
  };
}
