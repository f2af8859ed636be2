import type { Song, SongSummary } from '../domain/song';

export const SONG_TABLES =
  'songs JOIN song_contents ON song_contents.song_id = songs.id';

export const SONG_COLUMNS = `songs.id, title, author, body, video_url AS videoUrl,
  notes, transpose, font_size AS fontSize, scroll_speed AS scrollSpeed,
  video_study AS videoStudy, source, created_at AS createdAt, updated_at AS updatedAt`;

export type SongRow = Omit<Song, 'videoStudy'> & { videoStudy: string | null };

export function parseSongRow(row: SongRow): Song {
  return {
    ...row,
    videoStudy: row.videoStudy ? JSON.parse(row.videoStudy) : null,
  };
}

export const SUMMARY_COLUMNS = `songs.id, songs.title, songs.author, transpose,
  author_sort_key AS authorSortKey, first_line AS firstLine, first_chords AS chords,
  uses_flats AS usesFlats, video_url IS NOT NULL AS hasVideo`;

export type SummaryRow = Omit<
  SongSummary,
  'chords' | 'usesFlats' | 'hasVideo'
> & { chords: string; usesFlats: number; hasVideo: number };

export function parseSummaryRow(row: SummaryRow): SongSummary {
  return {
    ...row,
    chords: JSON.parse(row.chords),
    usesFlats: row.usesFlats === 1,
    hasVideo: row.hasVideo === 1,
  };
}
