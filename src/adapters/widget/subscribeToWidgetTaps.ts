import { Linking } from 'react-native';

import { parseWidgetUrl } from '@/domain/widget/widgetUrl';
import type { Unsubscribe } from '@/types/adapters';
import { ignoreRejection } from '@/utils/ignoreRejection';

export function subscribeToWidgetTaps(
  listener: (plantId: string) => void,
): Unsubscribe {
  function reportUrl(url: string | null): void {
    const plantId = url && parseWidgetUrl(url);
    if (plantId) {
      listener(plantId);
    }
  }

  void ignoreRejection(Linking.getInitialURL().then(reportUrl));
  const subscription = Linking.addEventListener('url', ({ url }) =>
    reportUrl(url),
  );
  return () => subscription.remove();
}
