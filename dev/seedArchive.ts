import { migrateDatabase } from '../src/database/migrations';
import {
  getSettings,
  updateSettings,
} from '../src/database/settingsRepository';
import { insertSongs } from '../src/database/songRepository';
import { createSong } from '../src/domain/createSong';
import type { Settings } from '../src/domain/settings';
import type { Song } from '../src/domain/song';
import type { Database } from '../src/services/Database';

export type SongSeed = Pick<Song, 'title'> & Partial<Song>;

export interface ArchiveSeed {
  songs?: readonly SongSeed[];
  settings?: Partial<Settings>;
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
  return songs;
}
