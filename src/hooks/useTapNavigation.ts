import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';

import { resolveTapTarget } from '@/operations/alerts/resolveTapTarget';
import type { NotificationTarget } from '@/types/notification';
import { ignoreRejection } from '@/utils/ignoreRejection';

import { ActivePlantContext } from './usePlant';
import { useServices } from './useServices';
import { useUpdatePreferences } from './useUpdatePreferences';

/**
 * Opens the plant and screen of a tapped notification or widget. A change of
 * plant resets the stack, and a cold start has none yet, so the target is held
 * until its plant's screens exist.
 */
export function useTapNavigation(): void {
  const services = useServices();
  const navigation = use(NavigationContainerRefContext);
  const activePlantId = use(ActivePlantContext)?.id;
  const updatePreferences = useUpdatePreferences();
  const [target, setTarget] = useState<Required<NotificationTarget>>();

  useEffect(() => {
    async function selectTarget(tapped: NotificationTarget): Promise<void> {
      const resolved = await resolveTapTarget(services, tapped);
      if (resolved) {
        updatePreferences({ activePlantId: resolved.plantId });
        setTarget(resolved);
      }
    }
    function handleTap(tapped: NotificationTarget): void {
      void ignoreRejection(selectTarget(tapped));
    }

    const unsubscribeNotifier = services.notifier.subscribeToTaps(handleTap);
    const unsubscribeWidget = services.widget.subscribeToTaps(plantId =>
      handleTap({ plantId, screen: 'Dashboard' }),
    );
    return () => {
      unsubscribeNotifier();
      unsubscribeWidget();
    };
  }, [services, updatePreferences]);

  useEffect(() => {
    if (!navigation || !target || target.plantId !== activePlantId) {
      return;
    }
    const { screen } = target;
    const openScreen = (): void => {
      const routeNames = navigation.isReady()
        ? navigation.getRootState()?.routeNames
        : [];
      if (!routeNames?.includes('Tabs')) {
        return;
      }
      unsubscribe();
      setTarget(undefined);
      if (screen === 'Alerts') {
        navigation.navigate(screen, undefined, { pop: true });
      } else {
        navigation.navigate('Tabs', { screen }, { pop: true });
      }
    };
    const unsubscribe = navigation.addListener('state', openScreen);
    openScreen();
    return unsubscribe;
  }, [navigation, target, activePlantId]);
}
