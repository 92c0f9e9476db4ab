import type { Services } from '@/types/services';
import { AppError } from '@/utils/AppError';
import { SECOND_MS } from '@/utils/duration';

const CLOUD_TIMEOUT_MS = 15 * SECOND_MS;

/** Runs one call to a remote service, with the network check and the timeout. */
export async function runCloudRequest<Result>(
  { network }: Services,
  request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  if (!(await network.isOnline())) {
    throw new AppError('unreachable', 'The phone has no network connection');
  }

  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      reject(new AppError('timeout', `No response in ${CLOUD_TIMEOUT_MS} ms`));
      controller.abort();
    }, CLOUD_TIMEOUT_MS);
  });
  try {
    return await Promise.race([request(controller.signal), timeout]);
  } finally {
    clearTimeout(timer);
  }
}
