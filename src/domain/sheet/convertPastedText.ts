import { convertChordPro } from './conversion/chordPro';
import { inlineChords } from './conversion/inlineChords';
import { separateTabBlocks } from './conversion/tablature';
import { splitLines } from './lines';

export interface ConvertedText {
  body: string;
  title?: string;
  author?: string;
}

/**
 * Rewrites ChordPro, chords above lyrics and bare tablature in the sheet syntax.
 * If `text` has none of them, `body` equals `text`.
 */
export function convertPastedText(text: string): ConvertedText {
  const inputLines = splitLines(text);
  const { lines, ...metadata } = convertChordPro(inputLines);
  const body = separateTabBlocks(lines)
    .flatMap(run => (run.isTabBlock ? run.lines : inlineChords(run.lines)))
    .join('\n');
  return { body: body === inputLines.join('\n') ? text : body, ...metadata };
}
