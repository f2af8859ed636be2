import { countColumns, expandTabStops } from '../columns';
import { parseHeading } from '../heading';
import { isTabEnd } from '../lines';
import { isMetadataLine } from '../notation';
import { parseLyricLine } from '../parseSheet';
import {
  type ChordLine,
  type ChordLineToken,
  parseChordLine,
} from './chordLine';

/** The units between which a chord can be inserted: bracket text or a character. */
const LYRIC_UNIT = /\[[^[\]]*\]|[^]/gu;
const LETTER_OR_DIGIT = /[\p{L}\d]/u;
/** Only separates chords, which their positions in a lyric already do. */
const PUNCTUATION = /^[,.–—-]+$/;

function isLyric(line: string): boolean {
  const { segments } = parseLyricLine(line);
  return (
    segments.some(segment => LETTER_OR_DIGIT.test(segment.lyrics)) &&
    !segments.some(segment => segment.chord) &&
    !isTabEnd(line) &&
    !isMetadataLine(line) &&
    parseHeading(line) === null &&
    parseChordLine(line) === null
  );
}

function bracketToken({ text }: ChordLineToken): string {
  return text.startsWith('[') ? text : `[${text}]`;
}

function bracketChordLine({ label, tokens }: ChordLine): string {
  const words = tokens.map(token =>
    token.isChord ? bracketToken(token) : token.text,
  );
  return (label ? [label, ...words] : words).join(' ');
}

function mergeIntoLyric(
  tokens: readonly ChordLineToken[],
  lyric: string,
): string {
  let mergedLine = '';
  let column = 0;
  let tokenIndex = 0;

  for (const [unit] of expandTabStops(lyric).trimEnd().matchAll(LYRIC_UNIT)) {
    column += countColumns(unit);
    while (tokenIndex < tokens.length && tokens[tokenIndex]!.column < column) {
      mergedLine += bracketToken(tokens[tokenIndex]!);
      tokenIndex += 1;
    }
    mergedLine += unit;
  }
  return [mergedLine, ...tokens.slice(tokenIndex).map(bracketToken)].join(' ');
}

/** Moves the chords of each chord line into the lyric below, or brackets them. */
export function inlineChords(lines: readonly string[]): string[] {
  const result: string[] = [];
  for (let index = 0; index < lines.length; index += 1) {
    const line = lines[index]!;
    const nextLine = lines[index + 1] ?? '';
    const chordLine = parseChordLine(line);
    if (!chordLine) {
      result.push(line);
    } else if (chordLine.label === '' && isLyric(nextLine)) {
      result.push(
        mergeIntoLyric(
          chordLine.tokens.filter(token => !PUNCTUATION.test(token.text)),
          nextLine,
        ),
      );
      index += 1;
    } else {
      // The columns of a labeled line say nothing about the lyric below it.
      result.push(bracketChordLine(chordLine));
    }
  }
  return result;
}
