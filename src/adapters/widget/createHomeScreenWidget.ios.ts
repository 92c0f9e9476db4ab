import { createWidget } from 'expo-widgets';

import type { Clock, Widget } from '@/types/adapters';

import { createTimeline } from './ios/createTimeline';
import { IosWidgetLayout } from './ios/IosWidgetLayout';
import { subscribeToWidgetTaps } from './subscribeToWidgetTaps';

/** Matches the widget's name in app.config.ts. */
const WIDGET_NAME = 'PlantWidget';

export function createHomeScreenWidget(clock: Clock): Widget {
  const widget = createWidget(WIDGET_NAME, IosWidgetLayout);
  return {
    update: async data =>
      widget.updateTimeline(createTimeline(data, clock.now())),
    subscribeToTaps: subscribeToWidgetTaps,
  };
}
