import { useEffect, useRef } from 'react';

import { controlsRepository } from '@/database/controlsRepository';
import { correctionRepository } from '@/database/correctionRepository';
import { entitlementRepository } from '@/database/entitlementRepository';
import { readPlanInputKey } from '@/operations/automation/readPlanInputKey';
import { replan } from '@/operations/automation/replan';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useOperation } from './useOperation';
import { usePreference } from './usePreference';

/** Replans the active plant when its controls, its details or the tier change. */
export function useReplanOnChange(): void {
  const plantId = usePreference('activePlantId');
  const { data: inputKey } = useDatabaseQuery({
    key: ['planInputKey', plantId],
    recordTypes: [
      controlsRepository.recordType,
      correctionRepository.recordType,
      entitlementRepository.recordType,
    ],
    read: async services =>
      plantId === null ? undefined : readPlanInputKey(services, plantId),
  });
  const { mutate } = useOperation((services, id: string) =>
    replan(services, id),
  );

  const previous = useRef({ plantId, inputKey });
  useEffect(() => {
    const hasChanged =
      previous.current.plantId === plantId &&
      Boolean(previous.current.inputKey) &&
      previous.current.inputKey !== inputKey;
    previous.current = { plantId, inputKey };
    if (plantId && inputKey && hasChanged) {
      mutate(plantId);
    }
  }, [plantId, inputKey, mutate]);
}
