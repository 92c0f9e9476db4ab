import type { Services } from '@/types/services';

import { readWidgetData } from './readWidgetData';

/** Updates run in order, so an older reading never replaces a newer one. */
export function updateWidget(services: Services): Promise<void> {
  return services.runExclusive('widget', async () =>
    services.widget.update(await readWidgetData(services)),
  );
}
