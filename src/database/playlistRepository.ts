import type { Playlist, PlaylistEntry } from '../domain/playlist';
import type { Database, SqlStatement } from '../services/Database';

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
