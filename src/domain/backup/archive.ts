import * as v from 'valibot';
import {
  playlistEntrySchema,
  playlistSchema,
  type Playlist,
  type PlaylistEntry,
} from '../playlist';
import { settingsSchema } from '../settings';
import { songSchema } from '../song';

function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map(record => record.id)).size === records.length;
}

function hasConsecutivePositions(records: { position: number }[]): boolean {
  const positions = new Set(records.map(record => record.position));
  return records.every((_, index) => positions.has(index));
}

export function groupEntriesByPlaylist(
  playlists: readonly Playlist[],
  entries: readonly PlaylistEntry[],
): PlaylistEntry[][] {
  const groups = new Map<string, PlaylistEntry[]>(
    playlists.map(playlist => [playlist.id, []]),
  );
  entries.forEach(entry => groups.get(entry.playlistId)?.push(entry));
  return [...groups.values()];
}

const recordsSchema = v.object({
  songs: v.array(songSchema),
  playlists: v.array(playlistSchema),
  entries: v.array(playlistEntrySchema),
  settings: settingsSchema,
});

/** Everything that a backup holds. */
export type Archive = v.InferOutput<typeof recordsSchema>;

function hasValidReferences({ songs, playlists, entries }: Archive): boolean {
  const songIds = new Set(songs.map(song => song.id));
  const playlistIds = new Set(playlists.map(playlist => playlist.id));
  return entries.every(
    entry => songIds.has(entry.songId) && playlistIds.has(entry.playlistId),
  );
}

function hasValidOrder({ playlists, entries }: Archive): boolean {
  return [playlists, ...groupEntriesByPlaylist(playlists, entries)].every(
    hasConsecutivePositions,
  );
}

export const archiveSchema = v.pipe(
  recordsSchema,
  v.check(
    ({ songs, playlists, entries }) =>
      [songs, playlists, entries].every(hasUniqueIds),
    'An id occurs twice',
  ),
  v.check(hasValidReferences, 'An entry has an unknown songId or playlistId'),
  v.check(
    ({ entries }) =>
      new Set(entries.map(entry => entry.playlistId + entry.songId)).size ===
      entries.length,
    'A songId occurs twice in one playlist',
  ),
  v.check(hasValidOrder, 'Positions are not 0..n-1'),
);
