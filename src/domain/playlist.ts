import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import { createTextSchema, timestampSchema } from './song';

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

export function createPlaylist(name: string, position: number): Playlist {
  const now = new Date().toISOString();
  return { id: createUuid(), name, position, createdAt: now, updatedAt: now };
}

export function createPlaylistEntry(
  playlistId: string,
  songId: string,
  position: number,
): PlaylistEntry {
  return { id: createUuid(), playlistId, songId, position };
}
