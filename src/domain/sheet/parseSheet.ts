import { type Chord, parseChord } from '../chords/chord';
import { expandTabStops } from './columns';
import { parseHeading } from './heading';
import { isBlank, isTabEnd, isTabStart, splitLines } from './lines';
import type {
  ChordSheet,
  LyricLine,
  Section,
  Segment,
  TabBlock,
} from './types';

/** A song repeats few symbols many times, so each is parsed once. */
type ChordCache = Map<string, Chord | null>;

export function parseLyricLine(
  line: string,
  chordCache: ChordCache = new Map(),
): LyricLine {
  const text = (
    line.includes('\t') ? line.replace(/\t/g, ' ') : line
  ).trimEnd();
  const segments: Segment[] = [];
  let chord: Chord | null | undefined = null;
  let annotation: string | null = null;
  let lyricsIndex = 0;

  while (true) {
    const nextIndex = text.indexOf('[', lyricsIndex);
    const closingIndex = nextIndex === -1 ? -1 : text.indexOf(']', nextIndex);
    if (closingIndex === -1) {
      segments.push({ chord, annotation, lyrics: text.slice(lyricsIndex) });
      return { kind: 'line', segments };
    }
    // In `[C home [D]`, the unclosed bracket is lyrics.
    const openingIndex = text.lastIndexOf('[', closingIndex);
    if (openingIndex > 0) {
      segments.push({
        chord,
        annotation,
        lyrics: text.slice(lyricsIndex, openingIndex),
      });
    }
    const bracketText = text.slice(openingIndex + 1, closingIndex);
    chord = chordCache.get(bracketText);
    if (chord === undefined) {
      chord = parseChord(bracketText);
      chordCache.set(bracketText, chord);
    }
    annotation = chord ? null : `[${bracketText}]`;
    lyricsIndex = closingIndex + 1;
  }
}

/** Accepts any text: what is not a chord, heading or tab marker is lyrics. */
export function parseSheet(body: string): ChordSheet {
  const sections: Section[] = [];
  const chordCache: ChordCache = new Map();
  let section: Section | null = null;
  let tabBlock: TabBlock | null = null;

  for (const line of splitLines(body)) {
    if (tabBlock) {
      if (isTabEnd(line)) {
        tabBlock = null;
      } else {
        tabBlock.lines.push(expandTabStops(line).trimEnd());
      }
      continue;
    }
    if (isBlank(line)) {
      // A blank line directly after a heading does not end its section.
      if (section?.blocks.length) {
        section = null;
      }
      continue;
    }
    const heading = parseHeading(line);
    if (heading !== null || !section) {
      section = { heading, blocks: [] };
      sections.push(section);
    }
    if (isTabStart(line)) {
      tabBlock = { kind: 'tab', lines: [] };
      section.blocks.push(tabBlock);
    } else if (heading === null) {
      section.blocks.push(parseLyricLine(line, chordCache));
    }
  }
  return { sections };
}
