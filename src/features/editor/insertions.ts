import { TAB_END_MARKER, TAB_START_MARKER } from '../../domain/sheet/lines';
import type { ChordSheet } from '../../domain/sheet/types';

export interface Selection {
  start: number;
  end: number;
}

export interface Edit {
  text: string;
  caretIndex: number;
}

/** An action of the insert bar. None of them deletes the selected text. */
export type Insertion = (text: string, selection: Selection) => Edit;

const EMPTY_STAFF = ['e', 'B', 'G', 'D', 'A', 'E']
  .map(stringName => `${stringName}|${'-'.repeat(24)}|`)
  .join('\n');

function createEdit(beforeCaret: string, afterCaret: string): Edit {
  return { text: beforeCaret + afterCaret, caretIndex: beforeCaret.length };
}

function findLineStart(text: string, index: number): number {
  return text.slice(0, index).lastIndexOf('\n') + 1;
}

function findLineEnd(text: string, index: number): number {
  const lineBreakIndex = text.indexOf('\n', index);
  return lineBreakIndex === -1 ? text.length : lineBreakIndex;
}

/** Splits `text` between lines: before the caret's line if it is at its start, otherwise after. */
function splitBetweenLines(text: string, index: number): [string, string] {
  if (index === findLineStart(text, index)) {
    return [text.slice(0, index), text.slice(index)];
  }
  const lineEnd = findLineEnd(text, index);
  return [`${text.slice(0, lineEnd)}\n`, text.slice(lineEnd + 1)];
}

export function insertChord(
  text: string,
  { start }: Selection,
  symbol: string,
): Edit {
  if (start > 0 && text.startsWith('[]', start - 1)) {
    return createEdit(
      `${text.slice(0, start)}${symbol}]`,
      text.slice(start + 1),
    );
  }
  // Inside another chord's brackets, the new chord goes after them.
  const isInBrackets = /\[[^[\]\n]*$/.test(
    text.slice(findLineStart(text, start), start),
  );
  const restOfBrackets = isInBrackets
    ? /^[^[\]\n]*\]/.exec(text.slice(start))
    : null;
  const index = start + (restOfBrackets?.[0].length ?? 0);
  return createEdit(`${text.slice(0, index)}[${symbol}]`, text.slice(index));
}

/** Encloses the selection, or leaves the caret between empty brackets. */
export function insertBrackets(text: string, { start, end }: Selection): Edit {
  const opening = `${text.slice(0, start)}[${text.slice(start, end)}`;
  return start === end
    ? createEdit(opening, `]${text.slice(end)}`)
    : createEdit(`${opening}]`, text.slice(end));
}

export function insertHeading(
  text: string,
  { start }: Selection,
  heading: string,
): Edit {
  const [before, after] = splitBetweenLines(text, start);
  const blankLine = before === '' || before.endsWith('\n\n') ? '' : '\n';
  return createEdit(`${before}${blankLine}[${heading}]\n`, after);
}

/** Encloses the selected lines, or adds an empty six-string staff. */
export function insertTabBlock(text: string, { start, end }: Selection): Edit {
  if (start === end) {
    const [before, after] = splitBetweenLines(text, start);
    const block = `${TAB_START_MARKER}\n${EMPTY_STAFF}\n${TAB_END_MARKER}\n`;
    return {
      text: before + block + after,
      caretIndex: before.length + block.indexOf('-'),
    };
  }
  const blockStart = findLineStart(text, start);
  const blockEnd = findLineEnd(text, end - 1);
  return createEdit(
    `${text.slice(0, blockStart)}${TAB_START_MARKER}\n${text.slice(blockStart, blockEnd)}\n${TAB_END_MARKER}`,
    text.slice(blockEnd),
  );
}

/** The headings to offer, with the verse numbered after those in `sheet`. */
export function listHeadings(sheet: ChordSheet): string[] {
  const verseCount = sheet.sections.filter(({ heading }) =>
    /^verse/i.test(heading ?? ''),
  ).length;
  return [
    `Verse ${verseCount + 1}`,
    'Chorus',
    'Bridge',
    'Intro',
    'Pre-Chorus',
    'Solo',
    'Outro',
  ];
}
