import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import * as v from 'valibot';
import { getEntitlement } from '../../src/api/accountApi';
import { throwBillingError } from '../../src/api/serverBilling';
import {
  entitlementSchema,
  type Entitlement,
} from '../../src/domain/backup/entitlement';
import type { ApiClient } from '../../src/services/ApiClient';
import { BillingError, type Billing } from '../../src/services/Billing';

export const BILLING_STATES = [
  'none',
  'active',
  'lapsed',
  'failing',
  'cancelling',
] as const;

export type BillingState = (typeof BILLING_STATES)[number];

const LAPSED_DAY_COUNT = 10;

/**
 * A store whose purchases cost nothing. The subscription is kept on the dev
 * server, which checks it before it accepts a backup.
 */
export class FakeBilling implements Billing {
  private state: BillingState | null = null;

  constructor(private readonly api: ApiClient) {}

  /**
   * `none`, `active` and `lapsed` set the signed-in account's subscription.
   * `failing` fails every call, and `cancelling` cancels every purchase.
   */
  async setState(state: BillingState): Promise<void> {
    this.state = state;
    if (state === 'none') {
      await this.setExpiry(null);
    } else if (state === 'active') {
      await this.purchaseBackup();
    } else if (state === 'lapsed') {
      await this.setExpiry(addDays(new Date(), -LAPSED_DAY_COUNT));
    }
  }

  async getEntitlement(): Promise<Entitlement> {
    this.throwIfFailing();
    return getEntitlement(this.api).catch(throwBillingError);
  }

  async purchaseBackup(): Promise<Entitlement> {
    this.throwIfFailing();
    if (this.state === 'cancelling') {
      throw new BillingError('cancelled');
    }
    return this.setExpiry(addYears(new Date(), 1));
  }

  restorePurchases(): Promise<Entitlement> {
    return this.getEntitlement();
  }

  private throwIfFailing(): void {
    if (this.state === 'failing') {
      throw new BillingError('failed');
    }
  }

  private async setExpiry(expiresAt: Date | null): Promise<Entitlement> {
    const response = await this.api
      .sendRequest({
        method: 'put',
        path: '/dev/entitlement',
        json: JSON.stringify({ expiresAt }),
        isAuthenticated: true,
      })
      .catch(throwBillingError);
    return v.parse(entitlementSchema, response);
  }
}
