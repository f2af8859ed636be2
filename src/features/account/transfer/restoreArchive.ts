import { parseISO } from 'date-fns/parseISO';
import { ApiError } from '../../../api/ApiError';
import { downloadBackup, getBackupMetadata } from '../../../api/backupApi';
import {
  countSongs,
  replaceArchive,
  type SongCounts,
} from '../../../database/backupRepository';
import type { BackupMetadata } from '../../../domain/backup/metadata';
import { parsePayload } from '../../../domain/backup/payload';
import { formatCount } from '../../../domain/formatCount';
import type { Services } from '../../../services/Services';
import { formatContents, formatTimestamp } from '../formatBackup';
import {
  getStageProgress,
  reportAndYield,
  type Confirmation,
  type Stage,
  type TransferContext,
} from './transferContext';

const DOWNLOAD_STAGE: Stage = {
  label: 'Downloading',
  startFraction: 0,
  endFraction: 0.5,
};

const PREPARE_STAGE: Stage = {
  label: 'Preparing your songs',
  startFraction: DOWNLOAD_STAGE.endFraction,
  endFraction: 0.9,
};

const COMMIT_PROGRESS = {
  label: 'Saving to this device',
  fraction: PREPARE_STAGE.endFraction,
  isCommitting: true,
};

function describeLocalLoss({
  songCount,
  changedSongCount,
}: SongCounts): string {
  if (songCount === 0) {
    return 'It replaces everything on this device, which has no songs yet.';
  }
  const replacement = `It replaces the ${formatCount(songCount, 'song')}, the playlists and the settings on this device.`;
  return changedSongCount === 0
    ? `${replacement} This can’t be undone.`
    : `${replacement} You’ll lose your changes to ${formatCount(changedSongCount, 'song')} added or edited since that backup.`;
}

function createRestoreConfirmation(
  stored: BackupMetadata,
  localCounts: SongCounts,
): Confirmation {
  return {
    title: 'Restore from backup?',
    paragraphs: [
      `Your backup from ${formatTimestamp(stored.createdAt)}, made on ${stored.deviceName}, has ${formatContents(stored)}.`,
      describeLocalLoss(localCounts),
    ],
    confirmLabel: 'Restore',
  };
}

/** Local data changes only if the returned promise resolves. */
export async function restoreArchive(
  { api, database }: Services,
  context: TransferContext,
): Promise<BackupMetadata> {
  const { signal } = context;
  const stored = await getBackupMetadata(api, signal);
  if (stored === null) {
    throw new ApiError('backup_not_found');
  }
  const localCounts = await countSongs(database, parseISO(stored.createdAt));
  await context.requestConfirmation(
    createRestoreConfirmation(stored, localCounts),
  );

  const onProgress = (byteCount: number): void =>
    context.reportProgress(
      getStageProgress(DOWNLOAD_STAGE, byteCount, stored.sizeBytes),
    );
  onProgress(0);
  const { metadata, payload } = await downloadBackup(api, {
    signal,
    onProgress,
  });
  if (metadata.revision !== stored.revision) {
    throw new ApiError('revision_mismatch');
  }

  const archive = parsePayload(payload, metadata.schemaVersion);
  const songCount = archive.songs.length;
  const reportPage = (count: number): Promise<void> =>
    reportAndYield(
      context,
      count === songCount
        ? COMMIT_PROGRESS
        : getStageProgress(PREPARE_STAGE, count, songCount),
    );
  await reportPage(0);
  await replaceArchive(database, archive, reportPage);
  return metadata;
}
