import { ApiError, type ApiErrorCode } from '../../api/ApiError';
import { describeApiError } from '../../api/describeApiError';
import { FailedWritesError } from '../../database/hooks/failedWrites';
import { RESTORE_PERIOD_DAYS } from '../../domain/backup/entitlement';
import {
  CorruptPayloadError,
  InvalidArchiveError,
  NewerPayloadError,
  PAYLOAD_LIMIT_BYTES,
  PayloadTooLargeError,
} from '../../domain/backup/payload';
import type { Failure } from '../../domain/failure';
import { BillingError, PurchaseUnsupportedError } from '../../services/Billing';
import { formatSize } from './formatBackup';

const TOO_LARGE_TITLE = `The backup is over ${formatSize(PAYLOAD_LIMIT_BYTES)}`;

const NEWER_BACKUP_FAILURE: Failure = {
  title: 'Update the app to restore',
  message:
    'Your backup was made with a newer version of Strumleaf. This version can neither restore nor replace it.',
};

const FAILURES_BY_CODE: Partial<Record<ApiErrorCode, Failure>> = {
  subscription_required: {
    title: 'Subscribe to back up',
    message: 'This account has no backup subscription.',
  },
  subscription_expired: {
    title: 'Subscription expired',
    message: `Subscribe again to back up. Your last backup can be restored for ${RESTORE_PERIOD_DAYS} days after the expiry.`,
  },
  restore_period_ended: {
    title: 'Subscription expired',
    message: `It ended more than ${RESTORE_PERIOD_DAYS} days ago. Subscribe again to restore your backup.`,
  },
  backup_not_found: {
    title: 'No backup yet',
    message: 'Choose “Back up now” on the device that has your songs.',
  },
  schema_too_new: NEWER_BACKUP_FAILURE,
  revision_mismatch: {
    title: 'The backup has just changed',
    message:
      'Another device backed up in the meantime, so nothing was replaced.',
    isRetryable: true,
  },
  payload_too_large: {
    title: TOO_LARGE_TITLE,
    message: 'Shorten or delete some songs, then back up again.',
  },
};

function describeOversize({
  sizeBytes,
  largestSongs,
}: PayloadTooLargeError): Failure {
  const lines = largestSongs.map(
    song => `“${song.title}” · ${formatSize(song.sizeBytes)}`,
  );
  return {
    title: TOO_LARGE_TITLE,
    message: `It comes to ${formatSize(sizeBytes)}. Shorten or delete some songs, then back up again. The largest are:\n\n${lines.join('\n')}`,
  };
}

function describeBillingError(
  error: BillingError,
  actionName: string,
): Failure {
  if (error instanceof PurchaseUnsupportedError) {
    return {
      title: 'Subscriptions can’t be bought in this version yet',
      message: 'You haven’t been charged.',
    };
  }
  const cause =
    error.kind === 'offline' ? new ApiError('offline') : error.cause;
  return cause instanceof ApiError
    ? describeApiError(cause, actionName)
    : {
        title: `${actionName} failed`,
        message: 'The store couldn’t complete the request.',
        isRetryable: true,
      };
}

/** Adds the failures of billing, backup and restore to those of `describeApiError`. */
export function describeAccountError(
  error: unknown,
  actionName: string,
): Failure {
  if (error instanceof BillingError) {
    return describeBillingError(error, actionName);
  }
  if (error instanceof PayloadTooLargeError) {
    return describeOversize(error);
  }
  if (error instanceof FailedWritesError) {
    return {
      title: 'A change isn’t saved yet',
      message:
        'The backup would miss it. Check that the device has free storage.',
      isRetryable: true,
    };
  }
  if (error instanceof NewerPayloadError) {
    return NEWER_BACKUP_FAILURE;
  }
  if (error instanceof CorruptPayloadError) {
    return {
      title: 'The backup is damaged',
      message:
        'It can’t be restored. If another device has your songs, back up from there again.',
    };
  }
  if (error instanceof InvalidArchiveError) {
    return {
      title: `${error.songTitle ? `“${error.songTitle}”` : 'Your archive'} can’t be backed up`,
      message:
        'Some of its data is damaged and couldn’t be restored later, so your last backup was kept.',
    };
  }
  const failure = error instanceof ApiError && FAILURES_BY_CODE[error.code];
  return failure || describeApiError(error, actionName);
}
