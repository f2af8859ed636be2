import * as v from 'valibot';
import type { Song } from '../song';
import { countUtf8Bytes } from '../utf8';
import { archiveSchema, type Archive } from './archive';

export const BACKUP_SCHEMA_VERSION = 1;

/** A payload must be smaller than this. */
export const PAYLOAD_LIMIT_BYTES = 20_000_000;

const LARGEST_SONG_COUNT = 3;

export interface SongSize {
  title: string;
  sizeBytes: number;
}

export class PayloadTooLargeError extends Error {
  constructor(
    readonly sizeBytes: number,
    readonly largestSongs: SongSize[],
  ) {
    super(`Payload size ${sizeBytes} is not under ${PAYLOAD_LIMIT_BYTES}`);
  }
}

export class InvalidArchiveError extends Error {
  constructor(
    message: string,
    /** The title of the invalid song, if a song is the cause. */
    readonly songTitle: string | undefined,
  ) {
    super(message);
  }
}

export class CorruptPayloadError extends Error {}

export class NewerPayloadError extends Error {
  constructor(schemaVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds ${BACKUP_SCHEMA_VERSION}`);
  }
}

function findLargestSongs(songs: readonly Song[]): SongSize[] {
  return songs
    .map(song => ({
      title: song.title,
      sizeBytes: countUtf8Bytes(JSON.stringify(song)),
    }))
    .sort((a, b) => b.sizeBytes - a.sizeBytes)
    .slice(0, LARGEST_SONG_COUNT);
}

function formatIssue(issue: v.BaseIssue<unknown>): string {
  return `${v.getDotPath(issue) ?? 'payload'}: ${issue.message}`;
}

/** Validates as `parsePayload` does, so that no unrestorable backup replaces a good one. */
export function serializePayload(archive: Archive): {
  json: string;
  sizeBytes: number;
} {
  const result = v.safeParse(archiveSchema, archive, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const record = issue.path?.[1]?.value;
    throw new InvalidArchiveError(
      formatIssue(issue),
      archive.songs.find(song => song === record)?.title,
    );
  }
  const json = JSON.stringify(result.output);
  const sizeBytes = countUtf8Bytes(json);
  if (sizeBytes >= PAYLOAD_LIMIT_BYTES) {
    throw new PayloadTooLargeError(sizeBytes, findLargestSongs(archive.songs));
  }
  return { json, sizeBytes };
}

export function parsePayload(payload: unknown, schemaVersion: number): Archive {
  if (schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new NewerPayloadError(schemaVersion);
  }
  const result = v.safeParse(archiveSchema, payload, { abortEarly: true });
  if (!result.success) {
    throw new CorruptPayloadError(formatIssue(result.issues[0]));
  }
  return result.output;
}
