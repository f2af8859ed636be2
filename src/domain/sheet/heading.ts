import { parseChord } from '../chords/chord';
import { NO_CHORD, REPEAT_COUNT } from './notation';

const MAX_HEADING_LENGTH = 80;

const SECTION_NAME =
  '(?:intro|verse|pre[- \\u2010-\\u2013]?chorus|chorus|refrain|bridge|solo|instrumental|interlude|break|tag|coda|ending|outro)';
const SECTION_NUMBER = '(?: ?#?\\d{1,2}[a-d]?| (?:i{1,3}|iv|vi{0,3}))';
const KNOWN_HEADING = new RegExp(
  `^${SECTION_NAME}${SECTION_NUMBER}?(?: ?(?:${REPEAT_COUNT}|\\(${REPEAT_COUNT}\\)))?$`,
  'i',
);
const TRAILING_REPEAT_COUNT = `((?: [([]?${REPEAT_COUNT}[)\\]]?)?)`;
const BRACKETED_HEADING = new RegExp(
  `^\\[([^[\\]]+)\\]:?${TRAILING_REPEAT_COUNT}$`,
  'i',
);
const UNBRACKETED_HEADING = new RegExp(
  `^(?:\\(([^:]+?):?\\):?|([^:]+):?)${TRAILING_REPEAT_COUNT}$`,
  'i',
);
const STARTS_WITH_SECTION_NAME = new RegExp(`^\\(?${SECTION_NAME}`, 'i');
const PLAYING_INSTRUCTION = new RegExp(
  `^(?:${NO_CHORD}|${REPEAT_COUNT}|[|/*:%.-]*)$`,
);

/** True for `G`, `C G Am`, `N.C.` and `x2`, which are played, not headings. */
function isNotation(text: string): boolean {
  return (
    parseChord(text) !== null ||
    text
      .split(' ')
      .every(word => PLAYING_INSTRUCTION.test(word) || parseChord(word))
  );
}

/** Returns the heading without its brackets or colon, or null for other lines. */
export function parseHeading(line: string): string | null {
  const trimmedLine = line.trim();
  const isBracketed = trimmedLine.startsWith('[');
  if (
    trimmedLine.length > MAX_HEADING_LENGTH ||
    !(isBracketed || STARTS_WITH_SECTION_NAME.test(trimmedLine))
  ) {
    return null;
  }
  if (isBracketed) {
    const match = BRACKETED_HEADING.exec(trimmedLine);
    const name = match?.[1]?.replace(/:\s*$/, '').trim();
    return name && !isNotation(name) ? name + match?.[2] : null;
  }
  const match = UNBRACKETED_HEADING.exec(trimmedLine.replace(/\s+/g, ' '));
  const name = (match?.[1] ?? match?.[2])?.trim();
  return name && KNOWN_HEADING.test(name) ? name + match?.[3] : null;
}
