import type {
  UseMutationOptions,
  UseMutationResult,
} from '@tanstack/react-query';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { describeError } from '@/translations/describeError';
import type { Services } from '@/types/services';
import { showToast } from '@/utils/showToast';

import { DATABASE_QUERY_KEY } from './useDatabaseQuery';
import { useServices } from './useServices';

type OperationOptions<Result, Input> = Pick<
  UseMutationOptions<Result, Error, Input>,
  'mutationKey' | 'onSuccess' | 'onError'
>;

export function showErrorToast(error: unknown): void {
  showToast('error', describeError(error));
}

/**
 * Runs an operation for the owner, and shows a failure as a toast unless
 * `onError` is given. It stays pending until the screen has its stored result.
 */
export function useOperation<Result, Input = void>(
  operation: (services: Services, input: Input) => Promise<Result>,
  options?: OperationOptions<Result, Input>,
): UseMutationResult<Result, Error, Input> {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => operation(services, input),
    onError: showErrorToast,
    onSettled: () =>
      queryClient.refetchQueries(
        { queryKey: [DATABASE_QUERY_KEY], type: 'active', stale: true },
        { cancelRefetch: false },
      ),
    ...options,
  });
}
