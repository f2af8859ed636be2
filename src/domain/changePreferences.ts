import type { Song, SongPreferences } from './song';

/** The values whose loss a restore warns about. The playback position and rate are not among them. */
function serializeEdits(song: Song): string {
  return JSON.stringify([
    song.transpose,
    song.fontSize,
    song.scrollSpeed,
    song.videoStudy?.loop ?? null,
    song.videoStudy?.syncPoints ?? [],
  ]);
}

/** Applies `changes`, and advances `updatedAt` unless the video was merely played. */
export function changePreferences(
  song: Song,
  changes: Partial<SongPreferences>,
): Song {
  const changedSong = { ...song, ...changes };
  return serializeEdits(changedSong) === serializeEdits(song)
    ? changedSong
    : { ...changedSong, updatedAt: new Date().toISOString() };
}
