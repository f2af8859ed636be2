import * as v from 'valibot';
import {
  backupMetadataSchema,
  type BackupMetadata,
} from '../domain/backup/metadata';
import { BACKUP_SCHEMA_VERSION } from '../domain/backup/payload';
import type { ApiClient, ApiRequest } from '../services/ApiClient';
import { hasErrorCode } from './ApiError';
import { callEndpoint } from './callEndpoint';
import type { components } from './schema';

type Backup = components['schemas']['Backup'];
type TransferOptions = Required<Pick<ApiRequest, 'signal' | 'onProgress'>>;

interface BackupUpload {
  json: string;
  deviceName: string;
  /** The stored revision, or null if there is no backup. The server refuses any other state. */
  expectedRevision: string | null;
}

const query = { schemaVersion: BACKUP_SCHEMA_VERSION };

const backupSchema = v.object({
  metadata: backupMetadataSchema,
  // parsePayload validates it, once the schema version is known.
  payload: v.any(),
});

/** Resolves with null when the account has no backup. */
export async function getBackupMetadata(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<BackupMetadata | null> {
  try {
    return await callEndpoint(api, 'get', '/backup/metadata', {
      isAuthenticated: true,
      query,
      signal,
      responseSchema: backupMetadataSchema,
    });
  } catch (error) {
    if (hasErrorCode(error, 'backup_not_found')) {
      return null;
    }
    throw error;
  }
}

export function uploadBackup(
  api: ApiClient,
  { json, deviceName, expectedRevision }: BackupUpload,
  options: TransferOptions,
): Promise<BackupMetadata> {
  return callEndpoint(api, 'put', '/backup', {
    isAuthenticated: true,
    query: { ...query, deviceName },
    headers:
      expectedRevision === null
        ? { 'If-None-Match': '*' }
        : { 'If-Match': `"${expectedRevision}"` },
    json,
    responseSchema: backupMetadataSchema,
    ...options,
  });
}

export function downloadBackup(
  api: ApiClient,
  options: TransferOptions,
): Promise<Backup> {
  return callEndpoint(api, 'get', '/backup', {
    isAuthenticated: true,
    query,
    responseSchema: backupSchema,
    ...options,
  });
}
