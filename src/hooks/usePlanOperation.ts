import type { UseMutationResult } from '@tanstack/react-query';
import { useIsMutating } from '@tanstack/react-query';

import type { Services } from '@/types/services';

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
  const plantId = usePlant().id;
  return useOperation(
    (services, input: Input) => operation(services, plantId, input),
    { mutationKey: [PLAN_MUTATION_KEY, plantId] },
  );
}

/** True while any `usePlanOperation` of the active plant runs. */
export function useIsPlanning(): boolean {
  const plantId = usePlant().id;
  return useIsMutating({ mutationKey: [PLAN_MUTATION_KEY, plantId] }) > 0;
}
