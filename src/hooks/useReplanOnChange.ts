import { useEffect, useRef } from 'react';

import { controlsRepository } from '@/database/controlsRepository';
import { correctionRepository } from '@/database/correctionRepository';
import { entitlementRepository } from '@/database/entitlementRepository';
import { replan } from '@/operations/automation/replan';
import { hasPro } from '@/operations/pro/requirePro';
import type { Services } from '@/types/services';

import { useDatabaseQuery } from './useDatabaseQuery';
import { useOperation } from './useOperation';
import { usePreference } from './usePreference';

/** Serialises the planner's inputs that change outside automation's screens. */
async function readInputKey(
  services: Services,
  plantId: string,
): Promise<string | undefined> {
  const { database } = services;
  const isPro = await hasPro(services);
  const controls = await controlsRepository.get(database, plantId);
  const corrections = await correctionRepository.get(database, plantId);
  return (
    controls &&
    JSON.stringify([controls.state, controls.isWriteDenied, corrections, isPro])
  );
}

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
      plantId === null ? undefined : readInputKey(services, plantId),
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
