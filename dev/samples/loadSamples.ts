import { migrateDatabase } from '../../src/database/migrations';
import { listPlaylists } from '../../src/database/playlistRepository';
import { listSongSummaries } from '../../src/database/songRepository';
import type { Database } from '../../src/services/Database';
import { seedArchive } from '../seedArchive';
import { SAMPLE_PLAYLISTS } from './samplePlaylists';
import { SAMPLE_SONGS } from './sampleSongs';

export async function checkIsArchiveEmpty(
  database: Database,
): Promise<boolean> {
  await migrateDatabase(database);
  return (await listSongSummaries(database, 1)).length === 0;
}

/** Adds the sample songs and playlists that the archive does not have yet. */
export async function loadSamples(database: Database): Promise<void> {
  const titles = (await listSongSummaries(database)).map(song => song.title);
  const names = (await listPlaylists(database)).map(({ name }) => name);
  await seedArchive(database, {
    songs: SAMPLE_SONGS.filter(song => !titles.includes(song.title)),
    playlists: SAMPLE_PLAYLISTS.filter(({ name }) => !names.includes(name)),
  });
}
