import { parseSheet } from './sheet/parseSheet';
import type { Song, SongContent } from './song';
import { parseVideoLink } from './video/parseVideoLink';
import { remapSyncPoints } from './video/remapSyncPoints';
import { hasLoopOrSyncPoints, type VideoStudy } from './video/videoStudy';

function isSameVideo(song: Song, videoUrl: string | null): boolean {
  return (
    parseVideoLink(song.videoUrl ?? '')?.videoId ===
    parseVideoLink(videoUrl ?? '')?.videoId
  );
}

/** Whether saving `videoUrl` would remove a loop or sync points from `song`. */
export function wouldClearVideoStudy(
  song: Song,
  videoUrl: string | null,
): boolean {
  return hasLoopOrSyncPoints(song.videoStudy) && !isSameVideo(song, videoUrl);
}

function carryOverVideoStudy(
  song: Song,
  content: SongContent,
): VideoStudy | null {
  if (song.videoStudy === null || !isSameVideo(song, content.videoUrl)) {
    return null;
  }
  return content.body === song.body
    ? song.videoStudy
    : remapSyncPoints(
        song.videoStudy,
        parseSheet(song.body),
        parseSheet(content.body),
      );
}

/** Applies the editor's fields. Study data survives only with the same video. */
export function editSong(song: Song, content: SongContent): Song {
  return {
    ...song,
    ...content,
    videoStudy: carryOverVideoStudy(song, content),
    updatedAt: new Date().toISOString(),
  };
}
