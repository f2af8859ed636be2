import type { components } from './schema';

export type ServerErrorCode = components['schemas']['ErrorCode'];

export type ApiErrorCode =
  | ServerErrorCode
  | 'not_configured'
  | 'offline'
  | 'connection_failed'
  | 'timeout'
  | 'cancelled'
  | 'invalid_response';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`API request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
