import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getBackupMetadata } from '../../../api/backupApi';
import {
  canRestore,
  getSubscription,
  type Entitlement,
} from '../../../domain/backup/entitlement';
import { useServices } from '../../../services/Services';
import { useSessionStore } from './SessionProvider';
import { storeEntitlement } from './sessionStore';

const STATUS_KEY = ['accountStatus'];

/** Refreshes the session's entitlement and last backup on mount, and when `isOnline` becomes true. */
export function useAccountStatus(isOnline: boolean): UseQueryResult<null> {
  const { api, billing } = useServices();
  const store = useSessionStore();
  return useQuery({
    queryKey: STATUS_KEY,
    async queryFn({ signal }) {
      const entitlement = await billing.getEntitlement();
      // A sign-out or a newer refresh has superseded this one.
      if (signal.aborted) {
        return null;
      }
      storeEntitlement(store, entitlement);
      if (canRestore(getSubscription(entitlement, new Date()))) {
        store.setState({ lastBackup: await getBackupMetadata(api, signal) });
      }
      return null;
    },
    enabled: isOnline,
    staleTime: 0,
    gcTime: 0,
  });
}

export function useBillingAction(
  methodName: 'purchaseBackup' | 'restorePurchases',
): UseMutationResult<Entitlement, Error, void> {
  const { billing } = useServices();
  const store = useSessionStore();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const { account } = store.getState();
      const entitlement = await billing[methodName]();
      if (store.getState().account === account) {
        storeEntitlement(store, entitlement);
        queryClient.resetQueries({ queryKey: STATUS_KEY });
      }
      return entitlement;
    },
  });
}
