import {
  createAuthorSortKey,
  createTitleSortKey,
} from '../domain/search/sortKey';
import { parseSheet } from '../domain/sheet/parseSheet';
import { summarizeSheet } from '../domain/sheet/summarizeSheet';
import type { ChordSheet } from '../domain/sheet/types';
import type { Song, SongPreferences, SongSummary } from '../domain/song';
import type { Database, SqlStatement, SqlValue } from '../services/Database';
import {
  createIndexStatement,
  createUnindexStatement,
} from './searchRepository';
import {
  parseSongRow,
  parseSummaryRow,
  SONG_COLUMNS,
  SONG_TABLES,
  SUMMARY_COLUMNS,
  type SongRow,
  type SummaryRow,
} from './songRows';

const NO_LIMIT = -1;

function getEditableColumns(
  song: Song,
  sheet: ChordSheet,
): Record<string, SqlValue> {
  const summary = summarizeSheet(sheet);
  return {
    title: song.title,
    author: song.author,
    video_url: song.videoUrl,
    updated_at: song.updatedAt,
    author_sort_key: createAuthorSortKey(song.author),
    title_sort_key: createTitleSortKey(song.title),
    first_line: summary.firstLine,
    first_chords: JSON.stringify(summary.chords),
    uses_flats: Number(summary.usesFlats),
  };
}

function serializeVideoStudy(videoStudy: Song['videoStudy']): string | null {
  return videoStudy && JSON.stringify(videoStudy);
}

function createUpdateStatement(
  songId: string,
  columns: Record<string, SqlValue | undefined>,
): SqlStatement {
  const entries = Object.entries(columns).filter(
    (entry): entry is [string, SqlValue] => entry[1] !== undefined,
  );
  const assignments = entries.map(([name]) => `${name} = ?`).join(', ');
  return [
    `UPDATE songs SET ${assignments} WHERE id = ?`,
    [...entries.map(([, value]) => value), songId],
  ];
}

/** The statements that store `song` with its derived columns and search tokens. */
export function createInsertSongStatements(song: Song): SqlStatement[] {
  const sheet = parseSheet(song.body);
  const columns = {
    id: song.id,
    transpose: song.transpose,
    font_size: song.fontSize,
    scroll_speed: song.scrollSpeed,
    source: song.source,
    created_at: song.createdAt,
    ...getEditableColumns(song, sheet),
  };
  const names = Object.keys(columns);
  return [
    [
      `INSERT INTO songs (${names.join(', ')}) VALUES (${names.map(() => '?').join(', ')})`,
      Object.values(columns),
    ],
    [
      'INSERT INTO song_contents (song_id, video_study, notes, body) VALUES (?, ?, ?, ?)',
      [song.id, serializeVideoStudy(song.videoStudy), song.notes, song.body],
    ],
    createIndexStatement(song, sheet),
  ];
}

export function insertSongs(
  database: Database,
  songs: readonly Song[],
): Promise<void> {
  return database.executeBatch(songs.flatMap(createInsertSongStatements));
}

/** Stores the editor's fields, `videoStudy` and `updatedAt`. */
export function updateSongContent(
  database: Database,
  song: Song,
): Promise<void> {
  const sheet = parseSheet(song.body);
  return database.executeBatch([
    createUpdateStatement(song.id, getEditableColumns(song, sheet)),
    [
      'UPDATE song_contents SET video_study = ?, notes = ?, body = ? WHERE song_id = ?',
      [serializeVideoStudy(song.videoStudy), song.notes, song.body, song.id],
    ],
    createUnindexStatement(song.id),
    createIndexStatement(song, sheet),
  ]);
}

export function updateSongPreferences(
  database: Database,
  songId: string,
  changes: Partial<SongPreferences> & Pick<Song, 'updatedAt'>,
): Promise<void> {
  const statements = [
    createUpdateStatement(songId, {
      transpose: changes.transpose,
      font_size: changes.fontSize,
      scroll_speed: changes.scrollSpeed,
      updated_at: changes.updatedAt,
    }),
  ];
  if (changes.videoStudy !== undefined) {
    statements.push([
      'UPDATE song_contents SET video_study = ? WHERE song_id = ?',
      [serializeVideoStudy(changes.videoStudy), songId],
    ]);
  }
  return database.executeBatch(statements);
}

/** Marks the song as deleted and removes it from the search index and every playlist. */
export function deleteSong(database: Database, songId: string): Promise<void> {
  return database.executeBatch([
    createUpdateStatement(songId, { deleted_at: new Date().toISOString() }),
    createUnindexStatement(songId),
    [
      `UPDATE playlist_entries SET position = position - 1
        WHERE position > (
          SELECT removed.position FROM playlist_entries AS removed
          WHERE removed.playlist_id = playlist_entries.playlist_id AND removed.song_id = ?
        )`,
      [songId],
    ],
    ['DELETE FROM playlist_entries WHERE song_id = ?', [songId]],
  ]);
}

export async function getSong(
  database: Database,
  songId: string,
): Promise<Song | null> {
  const [row] = await database.queryRows<SongRow>(
    `SELECT ${SONG_COLUMNS} FROM ${SONG_TABLES} WHERE id = ? AND deleted_at IS NULL`,
    [songId],
  );
  return row ? parseSongRow(row) : null;
}

/** Lists songs by author, then by title. */
export async function listSongSummaries(
  database: Database,
  limit: number = NO_LIMIT,
  offset: number = 0,
): Promise<SongSummary[]> {
  const rows = await database.queryRows<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM songs WHERE deleted_at IS NULL
      ORDER BY author_sort_key, title_sort_key LIMIT ? OFFSET ?`,
    [limit, offset],
  );
  return rows.map(parseSummaryRow);
}

/** Lists one spelling of each author, in library order. */
export async function listAuthors(database: Database): Promise<string[]> {
  const rows = await database.queryRows<{ author: string }>(
    `SELECT author, min(title_sort_key) FROM songs WHERE deleted_at IS NULL
      GROUP BY author_sort_key ORDER BY author_sort_key`,
  );
  return rows.map(row => row.author);
}

export async function countSongPlaylists(
  database: Database,
  songId: string,
): Promise<number> {
  const [row] = await database.queryRows<{ playlistCount: number }>(
    'SELECT count(*) AS playlistCount FROM playlist_entries WHERE song_id = ?',
    [songId],
  );
  return row?.playlistCount ?? 0;
}
