import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { ActionRow } from './AccountRows';
import { BillingFailure } from './BillingFailure';
import { describeAccountError } from './describeAccountError';
import { useBillingAction } from './session/useAccountStatus';
import { useSessionActions } from './session/useSessionActions';

export function AccountActions({
  onDelete,
}: {
  onDelete: () => void;
}): ReactNode {
  const purchases = useBillingAction('restorePurchases');
  const signOut = useMutation({ mutationFn: useSessionActions().signOut });
  return (
    <View>
      <ActionRow
        label="Restore purchases"
        isBusy={purchases.isPending}
        onPress={purchases.mutate}
      />
      <BillingFailure action={purchases} actionName="Restoring purchases" />
      {purchases.isSuccess && (
        <Notice
          icon={Info}
          title={
            purchases.data.backupActive
              ? 'Your subscription is active'
              : 'No active subscription was found'
          }
        />
      )}
      <ActionRow
        label="Sign out"
        isBusy={signOut.isPending}
        onPress={signOut.mutate}
      />
      {signOut.isError && (
        <FailureNotice
          failure={describeAccountError(signOut.error, 'Signing out')}
          onRetry={signOut.mutate}
        />
      )}
      <ActionRow label="Delete account" color="accent" onPress={onDelete} />
    </View>
  );
}
