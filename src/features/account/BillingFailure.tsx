import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FailureNotice } from '../../components/FailureNotice';
import type { Entitlement } from '../../domain/backup/entitlement';
import { BillingError } from '../../services/Billing';
import { describeAccountError } from './describeAccountError';

interface BillingFailureProps {
  action: UseMutationResult<Entitlement, Error, void>;
  actionName: string;
}

/** Shows the action's error, unless the user cancelled it. */
export function BillingFailure({
  action: { error, mutate },
  actionName,
}: BillingFailureProps): ReactNode {
  if (!error || (error instanceof BillingError && error.kind === 'cancelled')) {
    return null;
  }
  return (
    <FailureNotice
      failure={describeAccountError(error, actionName)}
      onRetry={mutate}
    />
  );
}
