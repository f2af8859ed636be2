import { v4 as createUuid } from 'uuid';
import type { Settings } from './settings';
import type { Song, SongContent } from './song';

export function createSong(
  content: SongContent,
  source: Song['source'],
  settings: Settings,
): Song {
  const now = new Date().toISOString();
  return {
    id: createUuid(),
    ...content,
    transpose: 0,
    fontSize: settings.defaultFontSize,
    scrollSpeed: settings.defaultScrollSpeed,
    videoStudy: null,
    source,
    createdAt: now,
    updatedAt: now,
  };
}
