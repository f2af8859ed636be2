import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { createTextSchema, timestampSchema, type Song } from './song';

export const MAX_PLAYLIST_NAME_LENGTH = 80;

const idSchema = v.pipe(v.string(), v.uuid());
const positionSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** The messages are shown at the field. */
export const playlistNameSchema = v.pipe(
  createTextSchema('The name', MAX_PLAYLIST_NAME_LENGTH),
  v.nonEmpty('Enter a name'),
);

export const playlistSchema = v.object({
  id: idSchema,
  name: playlistNameSchema,
  position: positionSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const playlistEntrySchema = v.object({
  id: idSchema,
  playlistId: idSchema,
  songId: idSchema,
  position: positionSchema,
});

export type Playlist = v.InferOutput<typeof playlistSchema>;
export type PlaylistEntry = v.InferOutput<typeof playlistEntrySchema>;

export interface PlaylistSummary extends Pick<Playlist, 'id' | 'name'> {
  songCount: number;
}

/** An entry with what lists show of its song. */
export type PlaylistItem = Pick<PlaylistEntry, 'id' | 'songId'> &
  Pick<Song, 'title' | 'author' | 'transpose'>;

export interface PlaylistDetail extends Pick<Playlist, 'id' | 'name'> {
  items: PlaylistItem[];
}

export function createPlaylist(name: string, position: number): Playlist {
  const now = new Date().toISOString();
  return { id: createUuid(), name, position, createdAt: now, updatedAt: now };
}

/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(
  items: readonly Item[],
  fromIndex: number,
  toIndex: number,
): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}
