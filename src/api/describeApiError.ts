import type { Failure } from '../domain/failure';
import { formatCount } from '../domain/formatCount';
import { ApiError, type ApiErrorCode } from './ApiError';

const SECONDS_PER_MINUTE = 60;

function createRetryableFailure(title: string, message: string): Failure {
  return { title, message, isRetryable: true };
}

const SERVER_FAILURE = createRetryableFailure(
  'The server has a problem',
  'Please try again in a moment.',
);

const TIMEOUT_FAILURE = createRetryableFailure(
  'The server took too long to answer',
  'The connection may be slow. Please try again.',
);

const FAILURES_BY_CODE: Partial<Record<ApiErrorCode, Failure>> = {
  not_configured: {
    title: 'Not available in this version',
    message:
      'This copy of Strumleaf isn’t connected to a server. Everything on this device still works.',
  },
  connection_failed: createRetryableFailure(
    'The server couldn’t be reached',
    'The connection failed or was cut off. Please try again.',
  ),
  timeout: TIMEOUT_FAILURE,
  upload_timeout: TIMEOUT_FAILURE,
  invalid_response: createRetryableFailure(
    'The server’s answer couldn’t be read',
    'If this Wi-Fi has a sign-in page, open that first.',
  ),
  lyrics_unavailable: createRetryableFailure(
    'The lyrics catalogue isn’t answering',
    'Please try again in a moment.',
  ),
  invalid_credentials: {
    title: 'Wrong e-mail or password',
    message: 'Check both, or reset your password.',
  },
};

function formatDelay(seconds: number | null): string {
  if (seconds === null) {
    return 'a moment';
  }
  return seconds < SECONDS_PER_MINUTE
    ? formatCount(seconds, 'second')
    : formatCount(Math.ceil(seconds / SECONDS_PER_MINUTE), 'minute');
}

/** `actionName` starts the offline message: "Import" gives "Import needs a connection". */
export function describeApiError(error: unknown, actionName: string): Failure {
  if (!(error instanceof ApiError)) {
    return createRetryableFailure(
      `${actionName} failed`,
      'Check that the device has free storage, then try again.',
    );
  }
  switch (error.code) {
    case 'offline':
      return createRetryableFailure(
        `${actionName} needs a connection`,
        'Connect to the internet, then try again.',
      );
    case 'rate_limited':
    case 'transfer_in_progress':
      return createRetryableFailure(
        'Too many attempts',
        `Please try again in ${formatDelay(error.retryAfterSeconds)}.`,
      );
    default:
      return FAILURES_BY_CODE[error.code] ?? SERVER_FAILURE;
  }
}
