import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';
import { accountSchema } from '../../../api/accountApi';
import {
  entitlementSchema,
  type Entitlement,
} from '../../../domain/backup/entitlement';
import { backupMetadataSchema } from '../../../domain/backup/metadata';
import { timestampSchema } from '../../../domain/song';
import type { KeyValueStore } from '../../../services/Services';

export const SESSION_CACHE_KEY = 'session';

const cachedSessionSchema = v.object({
  /** Null when signed out. */
  account: v.nullable(accountSchema),
  /** Null until the first check. */
  entitlement: v.nullable(
    v.object({ ...entitlementSchema.entries, checkedAt: timestampSchema }),
  ),
  /** Null when the account has no backup, undefined while that is unknown. */
  lastBackup: v.optional(v.nullable(backupMetadataSchema)),
  /** The revision that this device last wrote or restored. It outlives a sign-out, as the archive does. */
  syncedRevision: v.nullable(v.string()),
});

export type SignOutReason = 'requested' | 'invalidToken' | 'accountDeleted';

export interface SessionState extends v.InferOutput<
  typeof cachedSessionSchema
> {
  isLoaded: boolean;
  signOutReason: SignOutReason | null;
}

export type SessionStore = StoreApi<SessionState>;

const SIGNED_OUT_STATE = {
  account: null,
  entitlement: null,
  lastBackup: undefined,
};

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    ...SIGNED_OUT_STATE,
    syncedRevision: null,
    isLoaded: false,
    signOutReason: null,
  }));
}

/** Loads the cached session, then caches every change. An unusable cache means signed out. */
export async function connectSessionCache(
  store: SessionStore,
  keyValueStore: KeyValueStore,
): Promise<void> {
  const cachedSession = await keyValueStore
    .getItem(SESSION_CACHE_KEY)
    .then(json => v.parse(cachedSessionSchema, JSON.parse(json ?? 'null')))
    .catch(() => ({}));
  store.setState({ ...cachedSession, isLoaded: true });
  store.subscribe(state => {
    const json = JSON.stringify(v.parse(cachedSessionSchema, state));
    // After a lost write the next start only asks for a sign-in or a confirmation again.
    keyValueStore.setItem(SESSION_CACHE_KEY, json).catch(() => {});
  });
}

export function endSession(store: SessionStore, reason: SignOutReason): void {
  store.setState({ ...SIGNED_OUT_STATE, signOutReason: reason });
}

export function storeEntitlement(
  store: SessionStore,
  entitlement: Entitlement,
): void {
  store.setState({
    entitlement: { ...entitlement, checkedAt: new Date().toISOString() },
  });
}
