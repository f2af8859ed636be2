import { getEntitlement } from '../../../api/accountApi';
import { ApiError } from '../../../api/ApiError';
import { getBackupMetadata, uploadBackup } from '../../../api/backupApi';
import { countSongs, exportArchive } from '../../../database/backupRepository';
import {
  FailedWritesError,
  retryFailedWrites,
} from '../../../database/hooks/failedWrites';
import {
  findOverwriteRisk,
  type BackupMetadata,
  type OverwriteRisk,
} from '../../../domain/backup/metadata';
import { serializePayload } from '../../../domain/backup/payload';
import { formatCount } from '../../../domain/formatCount';
import type { Services } from '../../../services/Services';
import { formatTimestamp } from '../formatBackup';
import {
  getStageProgress,
  reportAndYield,
  type Confirmation,
  type Stage,
  type TransferContext,
} from './transferContext';

const EXPORT_STAGE: Stage = {
  label: 'Collecting your songs',
  startFraction: 0,
  endFraction: 0.2,
};

const UPLOAD_STAGE: Stage = {
  label: 'Uploading',
  startFraction: EXPORT_STAGE.endFraction,
  endFraction: 1,
};

function createOverwriteConfirmation(
  risk: OverwriteRisk,
  stored: BackupMetadata,
  localSongCount: number,
): Confirmation {
  return {
    title:
      risk === 'largerBackup'
        ? 'Replace a much larger backup?'
        : `Replace the backup from ${stored.deviceName}?`,
    paragraphs: [
      `Your backup from ${formatTimestamp(stored.createdAt)}, made on ${stored.deviceName}, has ${formatCount(stored.songCount, 'song')}. This device has ${formatCount(localSongCount, 'song')}.`,
      'Only the latest backup is kept, so whatever isn’t on this device will be gone from it.',
    ],
    confirmLabel: 'Replace backup',
  };
}

/** `syncedRevision` is the revision that this device last wrote or restored. */
export async function backUpArchive(
  { api, database, deviceName }: Services,
  syncedRevision: string | null,
  context: TransferContext,
): Promise<BackupMetadata> {
  const { signal } = context;
  if (!(await retryFailedWrites())) {
    throw new FailedWritesError();
  }
  // The server closes the connection on a refused upload, which would hide the reason.
  const { backupActive, expiresAt } = await getEntitlement(api, signal);
  if (!backupActive) {
    throw new ApiError(
      expiresAt === null ? 'subscription_required' : 'subscription_expired',
    );
  }

  const stored = await getBackupMetadata(api, signal);
  const { songCount } = await countSongs(database);
  const risk = stored && findOverwriteRisk(stored, syncedRevision, songCount);
  if (stored && risk) {
    await context.requestConfirmation(
      createOverwriteConfirmation(risk, stored, songCount),
    );
  }

  const archive = await exportArchive(database, count =>
    reportAndYield(context, getStageProgress(EXPORT_STAGE, count, songCount)),
  );
  const { json, sizeBytes } = serializePayload(archive);
  const onProgress = (byteCount: number): void =>
    context.reportProgress(
      getStageProgress(UPLOAD_STAGE, byteCount, sizeBytes),
    );
  onProgress(0);
  return uploadBackup(
    api,
    { json, deviceName, expectedRevision: stored?.revision ?? null },
    { signal, onProgress },
  );
}
