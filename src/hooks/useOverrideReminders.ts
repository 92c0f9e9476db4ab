import { useEffect } from 'react';

import { controlsRepository } from '@/database/controlsRepository';
import { updateOverrideReminders } from '@/operations/alerts/updateOverrideReminders';

import { useNotificationPermission } from './useNotificationPermission';
import { usePlants } from './usePlants';
import { useServices } from './useServices';

/**
 * Updates the reminders when stored controls or the permission change. It covers
 * every plant, because a write can be confirmed after the owner has left its plant.
 */
export function useOverrideReminders(): void {
  const services = useServices();
  const plants = usePlants();
  const { permission } = useNotificationPermission();
  useEffect(() => {
    function updateReminders(): void {
      void Promise.allSettled(
        (plants ?? []).map(({ id }) => updateOverrideReminders(services, id)),
      );
    }
    updateReminders();
    return services.database.subscribe(recordType => {
      if (recordType === controlsRepository.recordType) {
        updateReminders();
      }
    });
  }, [services, plants, permission]);
}
