import type { Settings } from '../domain/settings';
import type { Database, SqlStatement } from '../services/Database';

type SettingsRow = Omit<Settings, 'playableChords'> & {
  playableChords: string;
};

export async function getSettings(database: Database): Promise<Settings> {
  const [row] = await database.queryRows<SettingsRow>(
    `SELECT playable_chords AS playableChords, default_font_size AS defaultFontSize,
      default_scroll_speed AS defaultScrollSpeed FROM settings`,
  );
  if (!row) {
    throw new Error('The settings table has no row');
  }
  return { ...row, playableChords: JSON.parse(row.playableChords) };
}

export function createUpdateSettingsStatement(
  settings: Settings,
): SqlStatement {
  return [
    'UPDATE settings SET playable_chords = ?, default_font_size = ?, default_scroll_speed = ?',
    [
      JSON.stringify(settings.playableChords),
      settings.defaultFontSize,
      settings.defaultScrollSpeed,
    ],
  ];
}

export function updateSettings(
  database: Database,
  settings: Settings,
): Promise<void> {
  return database.executeBatch([createUpdateSettingsStatement(settings)]);
}
