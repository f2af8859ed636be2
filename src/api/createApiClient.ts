import axios, {
  isAxiosError,
  type AxiosAdapter,
  type AxiosInstance,
  type AxiosProgressEvent,
  type AxiosResponse,
} from 'axios';
import * as v from 'valibot';
import type { ApiClient, ApiRequest } from '../services/ApiClient';
import type { Connectivity, TokenStore } from '../services/Services';
import { ApiError, hasErrorCode, type ServerErrorCode } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

const TOO_MANY_REQUESTS_STATUS = 429;
const PAYLOAD_TOO_LARGE_STATUS = 413;
const UNAUTHORIZED_STATUS = 401;

// Any string: a newer server may add codes, and these get the generic message.
const errorBodySchema = v.object({
  code: v.custom<ServerErrorCode>(code => typeof code === 'string'),
});

/** For responses without an error body, such as those of a reverse proxy. */
const CODES_BY_STATUS: Record<number, ServerErrorCode> = {
  [UNAUTHORIZED_STATUS]: 'invalid_token',
  [PAYLOAD_TOO_LARGE_STATUS]: 'payload_too_large',
  [TOO_MANY_REQUESTS_STATUS]: 'rate_limited',
};

interface ApiClientOptions {
  /** Without it, every request fails with `not_configured`. */
  baseUrl: string | null;
  connectivity: Connectivity;
  tokenStore: TokenStore;
  /** The transport; by default the platform's XMLHttpRequest. */
  adapter?: AxiosAdapter;
}

function parseErrorResponse({
  data,
  status,
  headers,
}: AxiosResponse): ApiError {
  const code = v.is(errorBodySchema, data)
    ? data.code
    : (CODES_BY_STATUS[status] ?? 'internal');
  return new ApiError(code, Number(headers['retry-after']) || null);
}

/**
 * The timeout is a timer, because XMLHttpRequest's own limits the whole call on
 * Android and the idle time on iOS. React Native's AbortSignal has neither
 * `any` nor `reason`.
 */
async function sendWithTimeout(
  http: AxiosInstance,
  { method, path, query, headers, json, signal, onProgress }: ApiRequest,
): Promise<unknown> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  const handleProgress =
    onProgress &&
    (({ loaded }: AxiosProgressEvent): void => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      onProgress(loaded);
    });
  signal?.addEventListener('abort', abortRequest);
  try {
    const response = await http.request({
      method,
      url: path,
      params: query,
      headers,
      data: json,
      signal: controller.signal,
      [json ? 'onUploadProgress' : 'onDownloadProgress']: handleProgress,
    });
    return response.data;
  } catch (error) {
    if (controller.signal.aborted) {
      throw new ApiError(signal?.aborted ? 'cancelled' : 'timeout');
    }
    throw isAxiosError(error) && error.response
      ? parseErrorResponse(error.response)
      : new ApiError('connection_failed');
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

export function createApiClient({
  baseUrl,
  connectivity,
  tokenStore,
  adapter,
}: ApiClientOptions): ApiClient {
  const listeners = new Set<() => void>();
  const http =
    baseUrl === null
      ? null
      : axios.create({
          baseURL: baseUrl,
          adapter,
          headers: { 'Content-Type': 'application/json' },
          // The default would parse a 20 MB body again to check that it is JSON.
          transformRequest: [],
        });

  async function sendWithToken(
    request: ApiRequest,
    token: string | null,
  ): Promise<unknown> {
    if (http === null) {
      throw new ApiError('not_configured');
    }
    if (!(await connectivity.checkIsOnline())) {
      throw new ApiError('offline');
    }
    if (request.signal?.aborted) {
      throw new ApiError('cancelled');
    }
    const headers =
      token === null
        ? request.headers
        : { ...request.headers, Authorization: `Bearer ${token}` };
    return sendWithTimeout(http, { ...request, headers });
  }

  async function sendAuthenticated(request: ApiRequest): Promise<unknown> {
    const token = await tokenStore.getToken();
    try {
      if (token === null) {
        throw new ApiError('invalid_token');
      }
      return await sendWithToken(request, token);
    } catch (error) {
      // A late refusal of an earlier token must not end the current session.
      if (
        hasErrorCode(error, 'invalid_token') &&
        token === (await tokenStore.getToken())
      ) {
        listeners.forEach(listener => listener());
        await tokenStore.clearToken();
      }
      throw error;
    }
  }

  return {
    sendRequest: request =>
      request.isAuthenticated
        ? sendAuthenticated(request)
        : sendWithToken(request, null),
    subscribeToInvalidToken(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
