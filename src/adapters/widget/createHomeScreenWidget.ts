// Android's widget. Metro resolves createHomeScreenWidget.ios.ts on iOS.
import { requestWidgetUpdate } from 'react-native-android-widget';

import type { Clock, Widget } from '@/types/adapters';

import { renderAndroidWidget } from './android/renderAndroidWidget';
import { subscribeToWidgetTaps } from './subscribeToWidgetTaps';

/** Match the widgets' names in app.config.ts. */
const WIDGET_NAMES = ['SmallPlantWidget', 'MediumPlantWidget'];

export function createHomeScreenWidget(clock: Clock): Widget {
  return {
    async update(data) {
      for (const widgetName of WIDGET_NAMES) {
        await requestWidgetUpdate({
          widgetName,
          renderWidget: ({ width }) =>
            renderAndroidWidget(data, clock.now(), width),
        });
      }
    },
    subscribeToTaps: subscribeToWidgetTaps,
  };
}
