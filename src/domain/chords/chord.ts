import { type Note, parseNote, toPitchClass, transposeNote } from './note';

export interface Chord {
  /** The text to display, including performance marks: `F#m7/A`, `(G)`. */
  symbol: string;
  isParenthesized: boolean;
  root: Note;
  /** The quality as typed: `m7`, `min7`, `6/9`. Empty for a major triad. */
  suffix: string;
  /** `separator` is the slash with the spaces typed around it. */
  bass: { separator: string; note: Note } | null;
  /** The trailing performance mark: `*`, `//`, `(hold)`. */
  mark: string;
}

/** With the bounded quantifiers below, this makes matching constant-time. */
const MAX_SYMBOL_LENGTH = 40;

const NOTE = '[A-G][#b]?';
const DEGREE = '(?:11|13|[2-79])';
// `ma` and `o` need a degree, so that words such as "Ema" and "Go" stay text.
const TRIAD = '(?:min|Min|mi|m|-|dim|Dim|aug|Aug|[+°ºøØ]|o(?=7))';
const MAJOR = '(?:maj|Maj|MAJ|[mM]a(?=\\d)|[MΔ∆△])';
const MODIFIER = `(?:[sS]us[249]?|(?:[aA]dd[#b]?|no|omit|[#b+-])${DEGREE}|${MAJOR}${DEGREE}?|aug|dim|alt|[+-])`;
const LIST_ITEM = `(?:${MODIFIER}|${DEGREE}[+-]?)`;
const MODIFIER_LIST = `\\(${LIST_ITEM}(?:[,/]? ?${LIST_ITEM}){0,3}\\)`;
const SUFFIX = `(?![#b])${TRIAD}?${MAJOR}?(?:69|${DEGREE})?(?:${MODIFIER}|${MODIFIER_LIST}|/${LIST_ITEM}){0,4}`;
// A remark that starts like a chord, as in `G(Am)`, would stay untransposed.
const REMARK = `\\((?!${NOTE}${SUFFIX}[ /)])[A-Za-z\\d][A-Za-z\\d .]*\\)`;
const MARK = `(?: ?(?:[*/!~^↓↑]|${REMARK}))*`;
const CHORD_PATTERN = new RegExp(
  `^(${NOTE})(${SUFFIX})(?:( ?/ ?)(${NOTE}))?(${MARK})$`,
);

/** Returns null unless the whole of `text` is one chord symbol. */
export function parseChord(text: string): Chord | null {
  if (text.length > MAX_SYMBOL_LENGTH) {
    return null;
  }
  // The bundled fonts have no glyphs for U+266D and U+266F.
  const symbol = text.trim().replaceAll('♭', 'b').replaceAll('♯', '#');
  const isParenthesized = symbol.startsWith('(') && symbol.endsWith(')');
  const match = CHORD_PATTERN.exec(
    isParenthesized ? symbol.slice(1, -1) : symbol,
  );
  if (!match) {
    return null;
  }
  const [, root = '', suffix = '', separator = '', bass, mark = ''] = match;
  return {
    symbol,
    isParenthesized,
    root: parseNote(root),
    suffix,
    bass: bass ? { separator, note: parseNote(bass) } : null,
    mark,
  };
}

/** An `offset` of 0 keeps the typed spelling. */
export function transposeChord(
  chord: Chord,
  offset: number,
  usesFlats: boolean,
): Chord {
  if (toPitchClass(offset) === 0) {
    return chord;
  }
  const root = transposeNote(chord.root, offset, usesFlats);
  const bass = chord.bass && {
    separator: chord.bass.separator,
    note: transposeNote(chord.bass.note, offset, usesFlats),
  };
  const bassText = bass ? bass.separator + bass.note.name : '';
  const text = root.name + chord.suffix + bassText + chord.mark;
  const symbol = chord.isParenthesized ? `(${text})` : text;
  return { ...chord, symbol, root, bass };
}

/** The root and suffix, without the bass and performance marks. */
export function getChordName(chord: Chord): string {
  return chord.root.name + chord.suffix;
}
