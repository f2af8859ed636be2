const TAB_STOP_COLUMNS = 8;

/** CJK ideographs, kana, Hangul and fullwidth forms, as character class ranges. */
export const WIDE_RANGES =
  '\\u2e80-\\ua4cf\\uac00-\\ud7a3\\uf900-\\ufaff\\uff01-\\uff60\\u{20000}-\\u{3fffd}';

const WIDE_CHARACTER = new RegExp(`[${WIDE_RANGES}]`, 'u');
const ZERO_WIDTH_CHARACTER = /[\p{M}\u200c-\u200f]/u;
const BEYOND_LATIN = /[\u0300-\uffff]/;

/** The number of columns that `text` occupies in a monospace font. */
export function countColumns(text: string): number {
  if (!BEYOND_LATIN.test(text)) {
    return text.length;
  }
  let columnCount = 0;
  for (const character of text) {
    if (!ZERO_WIDTH_CHARACTER.test(character)) {
      columnCount += WIDE_CHARACTER.test(character) ? 2 : 1;
    }
  }
  return columnCount;
}

/** Replaces each tab character with spaces up to the next tab stop. */
export function expandTabStops(line: string): string {
  return line
    .split('\t')
    .map((cell, index, cells) =>
      index === cells.length - 1
        ? cell
        : cell +
          ' '.repeat(
            TAB_STOP_COLUMNS - (countColumns(cell) % TAB_STOP_COLUMNS),
          ),
    )
    .join('');
}
