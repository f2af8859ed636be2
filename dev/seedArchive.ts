import { v4 as createUuid } from 'uuid';
import { migrateDatabase } from '../src/database/migrations';
import {
  countPlaylists,
  createInsertEntryStatement,
  createInsertPlaylistStatement,
} from '../src/database/playlistRepository';
import {
  getSettings,
  updateSettings,
} from '../src/database/settingsRepository';
import { insertSongs, listSongSummaries } from '../src/database/songRepository';
import { createSong } from '../src/domain/createSong';
import { createPlaylist } from '../src/domain/playlist';
import type { Settings } from '../src/domain/settings';
import type { Song } from '../src/domain/song';
import type { Database } from '../src/services/Database';

export type SongSeed = Pick<Song, 'title'> & Partial<Song>;

export interface PlaylistSeed {
  name: string;
  /** Titles of songs in the same seed or already in the archive. */
  songTitles: readonly string[];
}

export interface ArchiveSeed {
  songs?: readonly SongSeed[];
  playlists?: readonly PlaylistSeed[];
  settings?: Partial<Settings>;
}

async function seedPlaylists(
  database: Database,
  seeds: readonly PlaylistSeed[],
): Promise<void> {
  const songs = await listSongSummaries(database);
  const songIdsByTitle = new Map(songs.map(song => [song.title, song.id]));
  const firstPosition = await countPlaylists(database);
  const statements = seeds.flatMap(({ name, songTitles }, index) => {
    const playlist = createPlaylist(name, firstPosition + index);
    const entries = songTitles.map((title, position) => {
      const songId = songIdsByTitle.get(title);
      if (songId === undefined) {
        throw new Error(`Playlist "${name}" names unknown song "${title}"`);
      }
      return { id: createUuid(), playlistId: playlist.id, songId, position };
    });
    return [
      createInsertPlaylistStatement(playlist),
      ...entries.map(createInsertEntryStatement),
    ];
  });
  await database.executeBatch(statements);
}

/** Adds `seed` to the archive through the app's repositories and returns the new songs. */
export async function seedArchive(
  database: Database,
  seed: ArchiveSeed,
): Promise<Song[]> {
  await migrateDatabase(database);
  const settings = { ...(await getSettings(database)), ...seed.settings };
  await updateSettings(database, settings);
  const songs = (seed.songs ?? []).map(song => ({
    ...createSong(
      { title: '', author: 'Traditional', body: '', videoUrl: null, notes: '' },
      'manual',
      settings,
    ),
    ...song,
  }));
  await insertSongs(database, songs);
  if (seed.playlists) {
    await seedPlaylists(database, seed.playlists);
  }
  return songs;
}
