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
  const text = line.includes('\t') ? line.replace(/\t/g, ' ') : line;
  const parts = text.trimEnd().split('[');
  let segment: Segment = { chord: null, annotation: null, lyrics: parts[0]! };
  const segments = [segment];

  for (let index = 1; index < parts.length; index += 1) {
    const part = parts[index]!;
    const closingIndex = part.indexOf(']');
    if (closingIndex === -1) {
      segment.lyrics += `[${part}`;
      continue;
    }
    const bracketText = part.slice(0, closingIndex);
    let chord = chordCache.get(bracketText);
    if (chord === undefined) {
      chord = parseChord(bracketText);
      chordCache.set(bracketText, chord);
    }
    segment = {
      chord,
      annotation: chord ? null : `[${bracketText}]`,
      lyrics: part.slice(closingIndex + 1),
    };
    segments.push(segment);
  }
  return {
    kind: 'line',
    segments: segments[0]!.lyrics ? segments : segments.slice(1),
  };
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
