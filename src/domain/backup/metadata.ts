import * as v from 'valibot';
import { timestampSchema } from '../song';

/** A backup with more than this many times the archive's songs is replaced only after confirmation. */
const MAX_SONG_COUNT_RATIO = 2;

export const backupMetadataSchema = v.object({
  revision: v.pipe(v.string(), v.uuid()),
  createdAt: timestampSchema,
  schemaVersion: v.number(),
  deviceName: v.string(),
  sizeBytes: v.number(),
  songCount: v.number(),
  playlistCount: v.number(),
});

export type BackupMetadata = v.InferOutput<typeof backupMetadataSchema>;

export type OverwriteRisk = 'unknownRevision' | 'largerBackup';

/**
 * Returns why replacing `stored` needs a confirmation, or null if it does not.
 * `syncedRevision` is the revision that this device last wrote or restored.
 */
export function findOverwriteRisk(
  stored: BackupMetadata,
  syncedRevision: string | null,
  localSongCount: number,
): OverwriteRisk | null {
  if (stored.revision !== syncedRevision) {
    return 'unknownRevision';
  }
  return stored.songCount > MAX_SONG_COUNT_RATIO * localSongCount
    ? 'largerBackup'
    : null;
}
