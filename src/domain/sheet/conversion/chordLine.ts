import { parseChord } from '../../chords/chord';
import { countColumns, expandTabStops } from '../columns';
import { parseHeading } from '../heading';
import { isMetadataLine, NO_CHORD, REPEAT_COUNT } from '../notation';

export interface ChordLineToken {
  text: string;
  column: number;
  /** False for bar lines, repeat counts and remarks. */
  isChord: boolean;
}

export interface ChordLine {
  /** `Intro:` in `Intro: G D`, otherwise empty. */
  label: string;
  tokens: ChordLineToken[];
}

const PUNCTUATED_LABEL = /^ *(?:\[[^[\]]{1,30}\]:?|\p{L}[\p{L}\d '.-]{1,24}:)/u;
const BARE_LABEL = /^ *\(?[A-Za-z-]{3,12}(?: \d{1,2})?\)?(?= )/;

const WORD = new RegExp(
  `(?:\\([^()[\\]]{1,30}\\)|${REPEAT_COUNT})(?!\\S)|\\S+`,
  'gi',
);
const NO_CHORD_SYMBOL = new RegExp(`^(?:${NO_CHORD}|\\(${NO_CHORD}\\))$`);
const SEPARATORS = '|‖,:()>→–—.-';
const WORD_PART = new RegExp(`[${SEPARATORS}]+|[^\\s${SEPARATORS}]+`, 'g');
const PLAYING_INSTRUCTION = new RegExp(
  `^(?:[/%*~${SEPARATORS}]+|${REPEAT_COUNT}|\\[${REPEAT_COUNT}\\])$`,
  'i',
);
const REMARK = /^\([^()[\]]+\)$/;

function findLabel(line: string): string {
  const punctuatedLabel = PUNCTUATED_LABEL.exec(line)?.[0];
  if (punctuatedLabel) {
    const isBracketed = punctuatedLabel.includes('[');
    const isLabel = isBracketed
      ? parseHeading(punctuatedLabel) !== null
      : !parseChord(punctuatedLabel.trim().split(/[ :]/)[0]!);
    return isLabel ? punctuatedLabel : '';
  }
  const bareLabel = BARE_LABEL.exec(line)?.[0];
  return bareLabel && parseHeading(bareLabel) !== null ? bareLabel : '';
}

function parseToken(text: string, column: number): ChordLineToken | null {
  const isChord = parseChord(text) !== null || NO_CHORD_SYMBOL.test(text);
  return isChord || PLAYING_INSTRUCTION.test(text)
    ? { text, column, isChord }
    : null;
}

/** A word is one token, or several without spaces between them: `|G|D|`, `G-D`. */
function parseWord(word: string, column: number): ChordLineToken[] | null {
  const token = parseToken(word, column);
  if (token) {
    return [token];
  }
  const parts = [...word.matchAll(WORD_PART)].map(part =>
    parseToken(part[0], column + part.index),
  );
  if (parts.every(part => part !== null) && parts.some(part => part.isChord)) {
    return parts;
  }
  const isInstruction = REMARK.test(word) || parts.every(part => part !== null);
  return isInstruction ? [{ text: word, column, isChord: false }] : null;
}

/** Returns null unless `line` has unbracketed chords and no lyrics. */
export function parseChordLine(line: string): ChordLine | null {
  if (isMetadataLine(line)) {
    return null;
  }
  const expandedLine = expandTabStops(line);
  const label = findLabel(expandedLine);
  const text = expandedLine.slice(label.length);
  const tokens: ChordLineToken[] = [];
  let column = 0;
  let previousIndex = 0;

  for (const word of text.matchAll(WORD)) {
    column += countColumns(text.slice(previousIndex, word.index));
    previousIndex = word.index;
    const wordTokens = parseWord(word[0], column);
    if (!wordTokens) {
      return null;
    }
    wordTokens.forEach(token => tokens.push(token));
  }
  return tokens.some(token => token.isChord)
    ? { label: label.trim(), tokens }
    : null;
}
