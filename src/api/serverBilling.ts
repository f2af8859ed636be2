import type { Entitlement } from '../domain/backup/entitlement';
import type { ApiClient } from '../services/ApiClient';
import {
  BillingError,
  PurchaseUnsupportedError,
  type Billing,
} from '../services/Billing';
import { getEntitlement } from './accountApi';
import { hasErrorCode } from './ApiError';

export function throwBillingError(cause: unknown): never {
  const kind = hasErrorCode(cause, 'offline') ? 'offline' : 'failed';
  throw new BillingError(kind, cause);
}

/** The release `Billing`. No store is integrated: an operator grants subscriptions on the server. */
export function createServerBilling(api: ApiClient): Billing {
  const readEntitlement = (): Promise<Entitlement> =>
    getEntitlement(api).catch(throwBillingError);
  return {
    getEntitlement: readEntitlement,
    restorePurchases: readEntitlement,
    purchaseBackup: () => Promise.reject(new PurchaseUnsupportedError()),
  };
}
