import { parseChord, transposeChord } from '../chords/chord';
import { isFlatKey } from '../chords/key';
import { getLineText } from './extractLyrics';
import { isInstrumentalLine } from './instrumentalLine';
import { isMetadataLine } from './notation';
import { getChords, getChordSymbols, getLyricLines } from './sheetContent';
import type { ChordSheet, LyricLine } from './types';

export interface SheetSummary {
  firstLine: string;
  /** The first distinct chord symbols, as typed. */
  chords: string[];
  usesFlats: boolean;
}

const MAX_FIRST_LINE_LENGTH = 120;
const MAX_CHORD_COUNT = 5;

const LEADING_LABEL = /^[^:]{1,24}:/;
const REMARK = /\([^()]*\)/g;
const LETTER = /\p{L}/u;

function isSungLine(line: LyricLine): boolean {
  const text = getLineText(line);
  const isLyricCandidate = line.segments.some(segment => segment.chord)
    ? !isInstrumentalLine(line)
    : !LEADING_LABEL.test(text) && !isMetadataLine(text);
  return isLyricCandidate && LETTER.test(text.replace(REMARK, ''));
}

function findFirstLine(sheet: ChordSheet): string {
  // Sections without a heading before the first chord are usually credits.
  const firstChordIndex = sheet.sections.findIndex(
    section => getChords({ sections: [section] }).length > 0,
  );
  const sections = sheet.sections.filter(
    (section, index) => section.heading !== null || index >= firstChordIndex,
  );
  const line =
    getLyricLines({ sections }).find(isSungLine) ??
    getLyricLines(sheet).find(isSungLine);
  // Slicing code points keeps surrogate pairs whole.
  return line
    ? [...getLineText(line)].slice(0, MAX_FIRST_LINE_LENGTH).join('')
    : '';
}

/** What a library row shows of a song, so that lists need not load the body. */
export function summarizeSheet(sheet: ChordSheet): SheetSummary {
  return {
    firstLine: findFirstLine(sheet),
    chords: getChordSymbols(sheet).slice(0, MAX_CHORD_COUNT),
    usesFlats: isFlatKey(getChords(sheet)),
  };
}

export function transposeSummaryChords(
  summary: SheetSummary,
  offset: number,
): string[] {
  return summary.chords.map(symbol => {
    const chord = parseChord(symbol);
    return chord
      ? transposeChord(chord, offset, summary.usesFlats).symbol
      : symbol;
  });
}
