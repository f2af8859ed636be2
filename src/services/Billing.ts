import type { Entitlement } from '../domain/backup/entitlement';

export type BillingErrorKind = 'offline' | 'cancelled' | 'failed';

export class BillingError extends Error {
  constructor(
    readonly kind: BillingErrorKind,
    readonly cause?: unknown,
  ) {
    super(`Billing call ended with kind ${kind}`);
  }
}

/** The failure of a `Billing` that has no store to buy from. */
export class PurchaseUnsupportedError extends BillingError {
  constructor() {
    super('failed');
  }
}

/** The signed-in account's backup subscription. Each call rejects with a `BillingError`. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchaseBackup(): Promise<Entitlement>;
  restorePurchases(): Promise<Entitlement>;
}
