import type { Services } from '@/types/services';

/** Resolves when every `replan` that has been started for the plant has ended. */
export function waitForPlan(
  services: Services,
  plantId: string,
): Promise<void> {
  return services.runExclusive(`plan:${plantId}`, async () => undefined);
}
