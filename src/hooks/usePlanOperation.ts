import type { UseMutationResult } from '@tanstack/react-query';
import { useIsMutating } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getAutomationStatus } from '@/domain/automation/getAutomationStatus';
import { readAutomationRecords } from '@/operations/automation/automationRecords';
import type { Services } from '@/types/services';
import { showToast } from '@/utils/showToast';

import { useOperation } from './useOperation';
import { usePlant } from './usePlant';

const PLAN_MUTATION_KEY = 'plan';

/** Runs an operation that replans the active plant. */
export function usePlanOperation<Input = void>(
  operation: (
    services: Services,
    plantId: string,
    input: Input,
  ) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const { t } = useTranslation();
  const plantId = usePlant().id;
  return useOperation(
    async (services, input: Input) => {
      await operation(services, plantId, input);
      const records = await readAutomationRecords(services, plantId);
      // The notice that gives the cause may be scrolled out of view.
      if (getAutomationStatus(records) === 'failed') {
        showToast('error', t('automation.failure.toast'));
      }
    },
    { mutationKey: [PLAN_MUTATION_KEY, plantId] },
  );
}

/** True while any `usePlanOperation` of the active plant runs. */
export function useIsPlanning(): boolean {
  const plantId = usePlant().id;
  return useIsMutating({ mutationKey: [PLAN_MUTATION_KEY, plantId] }) > 0;
}
