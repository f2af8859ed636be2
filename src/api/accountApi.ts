import * as v from 'valibot';
import {
  entitlementSchema,
  type Entitlement,
} from '../domain/backup/entitlement';
import type { ApiClient } from '../services/ApiClient';
import { callEndpoint } from './callEndpoint';
import type { components } from './schema';

type Schemas = components['schemas'];

export const accountSchema = v.object({
  userId: v.string(),
  email: v.string(),
});

const sessionSchema = v.object({
  token: v.pipe(v.string(), v.nonEmpty()),
  account: accountSchema,
});

export type Session = Schemas['Session'];

export function signUp(
  api: ApiClient,
  credentials: Schemas['Credentials'],
): Promise<Session> {
  return callEndpoint(api, 'post', '/auth/sign-up', {
    body: credentials,
    responseSchema: sessionSchema,
  });
}

export function signIn(
  api: ApiClient,
  credentials: Schemas['Credentials'],
): Promise<Session> {
  return callEndpoint(api, 'post', '/auth/sign-in', {
    body: credentials,
    responseSchema: sessionSchema,
  });
}

export async function revokeToken(api: ApiClient): Promise<void> {
  await callEndpoint(api, 'post', '/auth/sign-out', {
    isAuthenticated: true,
    responseSchema: v.unknown(),
  });
}

export async function requestPasswordReset(
  api: ApiClient,
  email: string,
): Promise<void> {
  await callEndpoint(api, 'post', '/auth/password-reset', {
    body: { email },
    responseSchema: v.unknown(),
  });
}

export function confirmPasswordReset(
  api: ApiClient,
  confirmation: Schemas['PasswordResetConfirmation'],
): Promise<Session> {
  return callEndpoint(api, 'post', '/auth/password-reset/confirm', {
    body: confirmation,
    responseSchema: sessionSchema,
  });
}

export async function deleteAccount(
  api: ApiClient,
  email: string,
): Promise<void> {
  await callEndpoint(api, 'delete', '/account', {
    isAuthenticated: true,
    body: { email },
    responseSchema: v.unknown(),
  });
}

export function getEntitlement(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<Entitlement> {
  return callEndpoint(api, 'get', '/entitlement', {
    isAuthenticated: true,
    signal,
    responseSchema: entitlementSchema,
  });
}
