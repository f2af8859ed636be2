import fc from 'fast-check';
import * as v from 'valibot';
import type { Archive } from '../src/domain/backup/archive';
import {
  CHORD_QUALITIES,
  CHORD_ROOTS,
} from '../src/domain/chords/playableChords';
import {
  MAX_PLAYLIST_NAME_LENGTH,
  playlistNameSchema,
} from '../src/domain/playlist';
import {
  FONT_SIZE_RANGE,
  MAX_AUTHOR_LENGTH,
  MAX_TITLE_LENGTH,
  SCROLL_SPEED_RANGE,
  songContentSchema,
} from '../src/domain/song';
import { createLoop } from '../src/domain/video/loop';

const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom(...'ab \n\r\t\0"\'\\%[]\u2028\ufeff', '\ud83c', '\udfb8'),
);

/** Any input that `schema` accepts, in the form in which the app stores it. */
function createStoredText(schema: v.GenericSchema<string>, maxLength: number) {
  return fc
    .string({ unit: character, maxLength, size: 'max' })
    .map(text => v.safeParse(schema, text))
    .filter(result => result.success)
    .map(result => result.output as string);
}

const { title, author, body, notes } = songContentSchema.entries;

const timestamp = fc
  .integer({ min: 0, max: 4_000_000_000 })
  .map(seconds => new Date(seconds * 1000).toISOString());
const seconds = fc.double({ min: 0, max: 36_000, noNaN: true });
const createRate = (min: number, max: number) =>
  fc.double({ min, max, noNaN: true });

const videoStudy = fc.record({
  positionSeconds: seconds,
  playbackRate: createRate(0.25, 2),
  loop: fc.option(
    fc.tuple(seconds, seconds, seconds).map(times => createLoop(...times)),
  ),
  iterationDelayMs: fc.integer({ min: 0, max: 4000 }),
  playbackRateRamp: fc.record({
    startRate: createRate(0.25, 0.95),
    rateStep: createRate(0.05, 0.25),
    iterationsPerStep: fc.integer({ min: 1, max: 10 }),
  }),
  syncPoints: fc.array(
    fc.record({ sectionIndex: fc.nat(50), timeSeconds: seconds }),
  ),
});

const song = fc.record({
  id: fc.uuid(),
  title: createStoredText(title, MAX_TITLE_LENGTH),
  author: createStoredText(author, MAX_AUTHOR_LENGTH),
  body: createStoredText(body, 300),
  notes: createStoredText(notes, 50),
  videoUrl: fc.constantFrom(null, 'https://youtu.be/aB3dE5fG7hI?t=12'),
  videoStudy: fc.option(videoStudy),
  transpose: fc.integer({ min: -11, max: 11 }),
  fontSize: fc.integer(FONT_SIZE_RANGE),
  scrollSpeed: fc.integer(SCROLL_SPEED_RANGE),
  source: fc.constantFrom('manual', 'web'),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const playlist = fc.record({
  id: fc.uuid(),
  name: createStoredText(playlistNameSchema, MAX_PLAYLIST_NAME_LENGTH),
  createdAt: timestamp,
  updatedAt: timestamp,
});

const settings = fc.record({
  playableChords: fc.shuffledSubarray(
    CHORD_ROOTS.flatMap(root => CHORD_QUALITIES.map(quality => root + quality)),
  ),
  defaultFontSize: fc.integer(FONT_SIZE_RANGE),
  defaultScrollSpeed: fc.integer(SCROLL_SPEED_RANGE),
});

const byId = { selector: record => record.id, maxLength: 6 };

export const archiveArbitrary: fc.Arbitrary<Archive> = fc
  .tuple(fc.uniqueArray(song, byId), fc.uniqueArray(playlist, byId))
  .chain(([songs, playlists]) =>
    fc.record({
      songs: fc.constant(songs),
      playlists: fc.constant(
        playlists.map((record, position) => ({ ...record, position })),
      ),
      entries: fc
        .tuple(...playlists.map(() => fc.shuffledSubarray(songs)))
        .map(songLists =>
          songLists.flatMap((songList, playlistIndex) =>
            songList.map(({ id: songId }, position) => ({
              id: `00000000-0000-4000-8000-0000000000${playlistIndex}${position}`,
              playlistId: playlists[playlistIndex].id,
              songId,
              position,
            })),
          ),
        ),
      settings,
    }),
  );
