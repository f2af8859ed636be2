import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { timestampSchema } from '../song';

export const RESTORE_PERIOD_DAYS = 30;

export const entitlementSchema = v.object({
  backupActive: v.boolean(),
  expiresAt: v.nullable(timestampSchema),
});

export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export type Subscription =
  | { status: 'none' }
  | { status: 'active'; expiresAt: Date | null }
  /** A `lapsed` subscription still allows a restore; an `ended` one does not. */
  | { status: 'lapsed' | 'ended'; expiresAt: Date; restoreDeadline: Date };

export function getSubscription(
  entitlement: Entitlement,
  now: Date,
): Subscription {
  const expiresAt =
    entitlement.expiresAt === null ? null : parseISO(entitlement.expiresAt);
  // A cached entitlement can outlive its expiry.
  if (entitlement.backupActive && (expiresAt === null || expiresAt > now)) {
    return { status: 'active', expiresAt };
  }
  if (expiresAt === null) {
    return { status: 'none' };
  }
  const restoreDeadline = addDays(expiresAt, RESTORE_PERIOD_DAYS);
  const status = now <= restoreDeadline ? 'lapsed' : 'ended';
  return { status, expiresAt, restoreDeadline };
}

export function canRestore({ status }: Subscription): boolean {
  return status === 'active' || status === 'lapsed';
}
