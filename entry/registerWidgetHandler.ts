import { Platform } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { renderAndroidWidget } from '@/adapters/widget/android/renderAndroidWidget';
import { readWidgetData } from '@/operations/widget/readWidgetData';

import type { ServicesLoader } from './createServicesLoader';

/** Android asks for a redraw when a widget is added or resized, and half-hourly. */
export function registerWidgetHandler(loadServices: ServicesLoader): void {
  if (Platform.OS !== 'android') {
    return;
  }
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const services = await loadServices();
    const data = await readWidgetData(services);
    renderWidget(
      renderAndroidWidget(data, services.clock.now(), widgetInfo.width),
    );
  });
}
