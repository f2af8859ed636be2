export interface ApiRequest {
  method: 'get' | 'post' | 'put' | 'delete';
  path: string;
  query?: object;
  headers?: Record<string, string>;
  /** The body, already serialized. */
  json?: string;
  /** Sends the stored bearer token. */
  isAuthenticated?: boolean;
  signal?: AbortSignal;
  /**
   * Reports the bytes of the request body if there is one, otherwise those of
   * the response. With it, the timeout limits the time between two reports
   * instead of the whole call.
   */
  onProgress?: (transferredBytes: number) => void;
}

export interface ApiClient {
  /** Resolves with the unvalidated response body, or rejects with an `ApiError`. */
  sendRequest(request: ApiRequest): Promise<unknown>;
  /** Reports a missing or refused token. Returns the function that unsubscribes. */
  subscribeToInvalidToken(listener: () => void): () => void;
}
