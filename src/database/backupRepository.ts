import { groupEntriesByPlaylist, type Archive } from '../domain/backup/archive';
import type { Playlist, PlaylistEntry } from '../domain/playlist';
import type { Song } from '../domain/song';
import type { Database, SqlStatement } from '../services/Database';
import {
  createInsertEntryStatement,
  createInsertPlaylistStatement,
} from './playlistRepository';
import {
  createUpdateSettingsStatement,
  getSettings,
} from './settingsRepository';
import { createInsertSongStatements } from './songRepository';
import {
  parseSongRow,
  SONG_COLUMNS,
  SONG_TABLES,
  type SongRow,
} from './songRows';

/** Bounds both a message across the native bridge and one block of the JavaScript thread. */
const PAGE_SIZE = 200;

/** Children first, so that no deletion cascades. */
const ARCHIVE_TABLES = [
  'playlist_entries',
  'playlists',
  'song_contents',
  'songs',
];

/** Awaited after each page with the number of songs so far. Throwing stops the operation. */
export type PageCallback = (songCount: number) => Promise<void>;

export interface SongCounts {
  songCount: number;
  /** The songs added or edited after the given time. */
  changedSongCount: number;
}

function renumberPositions<Row extends { position: number }>(
  rows: Row[],
): Row[] {
  return rows.map((row, position) => ({ ...row, position }));
}

async function exportSongs(
  database: Database,
  onPage?: PageCallback,
): Promise<Song[]> {
  const songs: Song[] = [];
  let lastRowId = 0;
  let rows: (SongRow & { rowId: number })[];
  do {
    rows = await database.queryRows(
      `SELECT row_id AS rowId, ${SONG_COLUMNS} FROM ${SONG_TABLES}
        WHERE row_id > ? AND deleted_at IS NULL ORDER BY row_id LIMIT ?`,
      [lastRowId, PAGE_SIZE],
    );
    for (const { rowId, ...row } of rows) {
      songs.push(parseSongRow(row));
      lastRowId = rowId;
    }
    await onPage?.(songs.length);
  } while (rows.length === PAGE_SIZE);
  return songs;
}

/** Reads everything except deleted songs and playlists. */
export async function exportArchive(
  database: Database,
  onPage?: PageCallback,
): Promise<Archive> {
  const songs = await exportSongs(database, onPage);
  const playlists = await database.queryRows<Playlist>(
    `SELECT id, name, position, created_at AS createdAt, updated_at AS updatedAt
      FROM playlists WHERE deleted_at IS NULL ORDER BY position`,
  );
  const entries = await database.queryRows<PlaylistEntry>(
    `SELECT id, playlist_id AS playlistId, song_id AS songId, position
      FROM playlist_entries ORDER BY position`,
  );
  // The reads share no transaction, so a write between them could leave a dangling entry or a gap.
  const songIds = new Set(songs.map(song => song.id));
  return {
    songs,
    playlists: renumberPositions(playlists),
    entries: groupEntriesByPlaylist(
      playlists,
      entries.filter(entry => songIds.has(entry.songId)),
    ).flatMap(renumberPositions),
    settings: await getSettings(database),
  };
}

/** DELETE would tokenize every indexed row again, which takes as long as indexing it. */
async function createClearIndexStatements(
  database: Database,
): Promise<SqlStatement[]> {
  const [table] = await database.queryRows<{ sql: string }>(
    "SELECT sql FROM sqlite_master WHERE name = 'song_search'",
  );
  if (!table) {
    throw new Error('sqlite_master has no table song_search');
  }
  return [['DROP TABLE song_search'], [table.sql]];
}

/** Replaces all data and the search index in one transaction, after the last `onPage`. */
export async function replaceArchive(
  database: Database,
  { songs, playlists, entries, settings }: Archive,
  onPage?: PageCallback,
): Promise<void> {
  const clearIndexStatements = await createClearIndexStatements(database);
  const songStatements: SqlStatement[] = [];
  for (let startIndex = 0; startIndex < songs.length; startIndex += PAGE_SIZE) {
    const page = songs.slice(startIndex, startIndex + PAGE_SIZE);
    songStatements.push(...page.flatMap(createInsertSongStatements));
    await onPage?.(startIndex + page.length);
  }
  await database.executeBatch([
    ...clearIndexStatements,
    ...ARCHIVE_TABLES.map((table): SqlStatement => [`DELETE FROM ${table}`]),
    ...songStatements,
    ...playlists.map(createInsertPlaylistStatement),
    ...entries.map(createInsertEntryStatement),
    createUpdateSettingsStatement(settings),
  ]);
}

export async function countSongs(
  database: Database,
  changedAfter: Date = new Date(),
): Promise<SongCounts> {
  const [row] = await database.queryRows<SongCounts>(
    `SELECT count(*) AS songCount, count(nullif(updated_at > ?, 0)) AS changedSongCount
      FROM songs WHERE deleted_at IS NULL`,
    [changedAfter.toISOString()],
  );
  return row ?? { songCount: 0, changedSongCount: 0 };
}
