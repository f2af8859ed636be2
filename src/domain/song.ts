import * as v from 'valibot';
import { MAX_OFFSET, MIN_OFFSET } from './chords/offset';
import { formatCount } from './formatCount';
import type { SheetSummary } from './sheet/summarizeSheet';
import { countUtf8Bytes } from './utf8';
import { parseVideoLink } from './video/parseVideoLink';
import { videoStudySchema } from './video/videoStudy';

export interface IntegerRange {
  min: number;
  max: number;
}

export const FONT_SIZE_RANGE: IntegerRange = { min: 12, max: 40 };
export const SCROLL_SPEED_RANGE: IntegerRange = { min: 1, max: 10 };

export const MAX_TITLE_LENGTH = 200;
export const MAX_AUTHOR_LENGTH = 120;
const MAX_NOTES_LENGTH = 20_000;
const MAX_VIDEO_URL_LENGTH = 2_000;
export const MAX_BODY_BYTES = 200 * 1024;

export function createIntegerSchema({
  min,
  max,
}: IntegerRange): v.GenericSchema<number> {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

// SQLite drivers cut a string at its first NUL character, and can drop a byte
// order mark or return a lone surrogate as three characters, exceeding a limit.
const storableTextSchema = v.pipe(
  v.string(),
  v.transform(text =>
    text
      .replaceAll('\0', '')
      .replaceAll('\ufeff', '')
      .replace(SURROGATES, match => (match.length === 2 ? match : '\ufffd')),
  ),
);

/** Trimmed text of at most `maxLength` characters. `subject` starts the error message. */
export function createTextSchema(
  subject: string,
  maxLength: number,
): v.GenericSchema<string> {
  return v.pipe(
    storableTextSchema,
    v.trim(),
    v.check(
      text => text.length <= maxLength || [...text].length <= maxLength,
      `${subject} can have at most ${formatCount(maxLength, 'character')}`,
    ),
  );
}

/** The fields that the editor writes. The messages are shown at the field. */
export const songContentSchema = v.object({
  title: v.pipe(
    createTextSchema('The title', MAX_TITLE_LENGTH),
    v.nonEmpty('Enter a title'),
  ),
  author: v.pipe(
    createTextSchema('The author', MAX_AUTHOR_LENGTH),
    v.nonEmpty('Enter an author'),
  ),
  body: v.pipe(
    storableTextSchema,
    v.check(
      body => countUtf8Bytes(body) <= MAX_BODY_BYTES,
      `The song can be at most ${MAX_BODY_BYTES / 1024} KB`,
    ),
  ),
  videoUrl: v.nullable(
    v.pipe(
      createTextSchema('The link', MAX_VIDEO_URL_LENGTH),
      v.check(url => parseVideoLink(url) !== null, 'Enter a video link'),
    ),
  ),
  notes: createTextSchema('The notes', MAX_NOTES_LENGTH),
});

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

export const songSchema = v.object({
  id: v.pipe(v.string(), v.uuid()),
  ...songContentSchema.entries,
  transpose: createIntegerSchema({ min: MIN_OFFSET, max: MAX_OFFSET }),
  fontSize: createIntegerSchema(FONT_SIZE_RANGE),
  scrollSpeed: createIntegerSchema(SCROLL_SPEED_RANGE),
  videoStudy: v.nullable(videoStudySchema),
  source: v.picklist(['manual', 'web']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type SongContent = v.InferOutput<typeof songContentSchema>;
export type Song = v.InferOutput<typeof songSchema>;

/** The values that the song screen changes without the editor. */
export type SongPreferences = Pick<
  Song,
  'transpose' | 'fontSize' | 'scrollSpeed' | 'videoStudy'
>;

/** What lists show of a song; it is read without the body. */
export interface SongSummary
  extends Pick<Song, 'id' | 'title' | 'author' | 'transpose'>, SheetSummary {
  authorSortKey: string;
  hasVideo: boolean;
}
