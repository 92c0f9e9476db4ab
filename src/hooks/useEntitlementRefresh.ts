import { useQuery } from '@tanstack/react-query';

import { refreshEntitlement } from '@/operations/pro/refreshEntitlement';

import { useServices } from './useServices';

/** Asks the store at launch, on return to the foreground and on reconnect. */
export function useEntitlementRefresh(): void {
  const services = useServices();
  useQuery({
    queryKey: ['entitlementRefresh'],
    queryFn: async () => {
      await refreshEntitlement(services);
      return null;
    },
    refetchOnReconnect: 'always',
  });
}
