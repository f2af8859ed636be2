import type { Database, SqlStatement } from '../services/Database';

/** Entry n upgrades schema version n to n + 1. A released entry is never edited. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE songs (
      row_id INTEGER PRIMARY KEY,
      id TEXT NOT NULL UNIQUE,
      title TEXT NOT NULL,
      author TEXT NOT NULL,
      video_url TEXT,
      transpose INTEGER NOT NULL,
      font_size INTEGER NOT NULL,
      scroll_speed INTEGER NOT NULL,
      source TEXT NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      deleted_at TEXT,
      author_sort_key TEXT NOT NULL,
      title_sort_key TEXT NOT NULL,
      first_line TEXT NOT NULL,
      first_chords TEXT NOT NULL,
      uses_flats INTEGER NOT NULL
    )`,
    `CREATE INDEX songs_by_author ON songs (author_sort_key, title_sort_key)
      WHERE deleted_at IS NULL`,
    // The long values have their own table, so that lists and search read few pages.
    `CREATE TABLE song_contents (
      song_id TEXT PRIMARY KEY REFERENCES songs (id) ON DELETE CASCADE,
      video_study TEXT,
      notes TEXT NOT NULL,
      body TEXT NOT NULL
    )`,
    // docid is songs.row_id. The columns hold tokens that the app has already
    // folded, so the default tokenizer only has to split at spaces. The prefix
    // indexes serve the short queries that match most of the archive.
    'CREATE VIRTUAL TABLE song_search USING fts4 (title, author, lyrics, notes, matchinfo=fts3, prefix="1,2,3")',
    `CREATE TABLE playlists (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL,
      position INTEGER NOT NULL,
      created_at TEXT NOT NULL,
      updated_at TEXT NOT NULL,
      deleted_at TEXT
    )`,
    `CREATE TABLE playlist_entries (
      id TEXT PRIMARY KEY,
      playlist_id TEXT NOT NULL REFERENCES playlists (id) ON DELETE CASCADE,
      song_id TEXT NOT NULL REFERENCES songs (id) ON DELETE CASCADE,
      position INTEGER NOT NULL,
      UNIQUE (playlist_id, song_id)
    )`,
    'CREATE INDEX playlist_entries_by_song ON playlist_entries (song_id)',
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      playable_chords TEXT NOT NULL,
      default_font_size INTEGER NOT NULL,
      default_scroll_speed INTEGER NOT NULL
    )`,
    "INSERT INTO settings VALUES (1, '[]', 20, 3)",
  ],
];

export class NewerSchemaError extends Error {
  constructor(version: number) {
    super(
      `Database schema version ${version} exceeds supported version ${MIGRATIONS.length}`,
    );
  }
}

/** Applies the pending migrations in one transaction and returns the schema version. */
export async function migrateDatabase(database: Database): Promise<number> {
  const [row] = await database.queryRows<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new NewerSchemaError(version);
  }
  if (version < MIGRATIONS.length) {
    await database.executeBatch([
      ...MIGRATIONS.slice(version)
        .flat()
        .map((sql): SqlStatement => [sql]),
      [`PRAGMA user_version = ${MIGRATIONS.length}`],
    ]);
  }
  return MIGRATIONS.length;
}
