/** Patterns for the text around chords and lyrics, as RegExp sources. */

export const REPEAT_COUNT = '(?:[x×*] ?\\d{1,2}|\\d{1,2} ?(?:[x×]|times))';
export const NO_CHORD = '(?:N\\.?C\\.?|N/C|n\\.c\\.)';

const METADATA_LINE =
  /^\s*(?:capo\b.{0,12}\d|no capo\b|standard tuning\b|(?:(?:words|lyrics|music|written|tabbed|transcribed|arranged)(?: and | & )?){1,2} by\b|(?:key|tuning|capo|time|tempo|flow|strings?|notes?)\s*:)/i;

/** True for a line about the song, such as `Capo 3` or `Tuning: E A D G B E`. */
export function isMetadataLine(line: string): boolean {
  return METADATA_LINE.test(line);
}
