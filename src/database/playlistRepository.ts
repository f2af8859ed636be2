import { v4 as createUuid } from 'uuid';
import {
  createPlaylist,
  type Playlist,
  type PlaylistDetail,
  type PlaylistEntry,
  type PlaylistItem,
  type PlaylistSummary,
} from '../domain/playlist';
import type { Database, SqlStatement } from '../services/Database';
import {
  createCloseGapStatement,
  createMoveStatements,
  type OrderedTable,
} from './positionStatements';

const PLAYLISTS: OrderedTable = {
  name: 'playlists',
  siblingCondition: `deleted_at IS NULL
    AND EXISTS (SELECT 1 FROM playlists WHERE id = ?1 AND deleted_at IS NULL)`,
};

const ENTRIES: OrderedTable = {
  name: 'playlist_entries',
  siblingCondition:
    'playlist_id = (SELECT playlist_id FROM playlist_entries WHERE id = ?1)',
};

function createMarkUpdatedStatement(playlistId: string): SqlStatement {
  return [
    'UPDATE playlists SET updated_at = ? WHERE id = ?',
    [new Date().toISOString(), playlistId],
  ];
}

export function createInsertPlaylistStatement(
  playlist: Playlist,
): SqlStatement {
  return [
    'INSERT INTO playlists (id, name, position, created_at, updated_at) VALUES (?, ?, ?, ?, ?)',
    [
      playlist.id,
      playlist.name,
      playlist.position,
      playlist.createdAt,
      playlist.updatedAt,
    ],
  ];
}

export function createInsertEntryStatement(entry: PlaylistEntry): SqlStatement {
  return [
    'INSERT INTO playlist_entries (id, playlist_id, song_id, position) VALUES (?, ?, ?, ?)',
    [entry.id, entry.playlistId, entry.songId, entry.position],
  ];
}

export async function countPlaylists(database: Database): Promise<number> {
  const [row] = await database.queryRows<{ playlistCount: number }>(
    'SELECT count(*) AS playlistCount FROM playlists WHERE deleted_at IS NULL',
  );
  return row?.playlistCount ?? 0;
}

export function listPlaylists(database: Database): Promise<PlaylistSummary[]> {
  return database.queryRows<PlaylistSummary>(
    `SELECT id, name,
      (SELECT count(*) FROM playlist_entries WHERE playlist_id = playlists.id) AS songCount
      FROM playlists WHERE deleted_at IS NULL ORDER BY position`,
  );
}

export async function getPlaylistDetail(
  database: Database,
  playlistId: string,
): Promise<PlaylistDetail | null> {
  const [[playlist], items] = await Promise.all([
    database.queryRows<Pick<Playlist, 'id' | 'name'>>(
      'SELECT id, name FROM playlists WHERE id = ? AND deleted_at IS NULL',
      [playlistId],
    ),
    database.queryRows<PlaylistItem>(
      `SELECT playlist_entries.id, song_id AS songId, title, author, transpose
        FROM playlist_entries JOIN songs ON songs.id = song_id
        WHERE playlist_id = ? ORDER BY position`,
      [playlistId],
    ),
  ]);
  return playlist ? { ...playlist, items } : null;
}

/** Adds an empty playlist after the existing ones and returns its ID. */
export async function appendPlaylist(
  database: Database,
  name: string,
): Promise<string> {
  const playlist = createPlaylist(name, await countPlaylists(database));
  await database.executeBatch([createInsertPlaylistStatement(playlist)]);
  return playlist.id;
}

export function renamePlaylist(
  database: Database,
  playlistId: string,
  name: string,
): Promise<void> {
  return database.executeBatch([
    ['UPDATE playlists SET name = ? WHERE id = ?', [name, playlistId]],
    createMarkUpdatedStatement(playlistId),
  ]);
}

export function movePlaylist(
  database: Database,
  playlistId: string,
  toPosition: number,
): Promise<void> {
  return database.executeBatch(
    createMoveStatements(PLAYLISTS, playlistId, toPosition),
  );
}

/** Marks the playlist as deleted and removes its entries. Its songs are kept. */
export function deletePlaylist(
  database: Database,
  playlistId: string,
): Promise<void> {
  return database.executeBatch([
    createCloseGapStatement(PLAYLISTS, playlistId),
    [
      'UPDATE playlists SET deleted_at = ? WHERE id = ?',
      [new Date().toISOString(), playlistId],
    ],
    ['DELETE FROM playlist_entries WHERE playlist_id = ?', [playlistId]],
  ]);
}

/** Appends `songIds` in order, skipping deleted songs and those already in the playlist. */
export function appendEntries(
  database: Database,
  playlistId: string,
  songIds: readonly string[],
): Promise<void> {
  return database.executeBatch([
    ...songIds.map((songId): SqlStatement => [
      `INSERT OR IGNORE INTO playlist_entries (id, playlist_id, song_id, position)
        SELECT ?1, ?2, id, (SELECT count(*) FROM playlist_entries WHERE playlist_id = ?2)
        FROM songs WHERE id = ?3 AND deleted_at IS NULL`,
      [createUuid(), playlistId, songId],
    ]),
    createMarkUpdatedStatement(playlistId),
  ]);
}

export function moveEntry(
  database: Database,
  playlistId: string,
  entryId: string,
  toPosition: number,
): Promise<void> {
  return database.executeBatch([
    ...createMoveStatements(ENTRIES, entryId, toPosition),
    createMarkUpdatedStatement(playlistId),
  ]);
}

export function deleteEntry(
  database: Database,
  playlistId: string,
  entryId: string,
): Promise<void> {
  return database.executeBatch([
    createCloseGapStatement(ENTRIES, entryId),
    ['DELETE FROM playlist_entries WHERE id = ?', [entryId]],
    createMarkUpdatedStatement(playlistId),
  ]);
}
