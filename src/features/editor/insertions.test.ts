import { parseSheet } from '../../domain/sheet/parseSheet';
import {
  insertBrackets,
  insertChord,
  insertHeading,
  insertTabBlock,
  listHeadings,
  type Insertion,
} from './insertions';

/** One `^` in `markedText` is the caret, and two enclose a selection. */
function applyInsertion(insertion: Insertion, markedText: string): string {
  const start = markedText.indexOf('^');
  const end = Math.max(start, markedText.lastIndexOf('^') - 1);
  const { text, caretIndex } = insertion(markedText.replaceAll('^', ''), {
    start,
    end,
  });
  return `${text.slice(0, caretIndex)}^${text.slice(caretIndex)}`;
}

it.each([
  ['at the caret', 'lan^tern', 'lan[G]^tern'],
  ['before a selection', 'a ^boat^', 'a [G]^boat'],
  ['into empty brackets', '[^]la', '[G]^la'],
  ['after the chord that holds the caret', '[A^m]la', '[Am][G]^la'],
])('inserts a chord %s', (_name, before, after) => {
  expect(
    applyInsertion(
      (text, selection) => insertChord(text, selection, 'G'),
      before,
    ),
  ).toBe(after);
});

it.each([
  ['around the caret', 'la^', 'la[^]'],
  ['around a selection', '^Am^la', '[Am]^la'],
])('inserts brackets %s', (_name, before, after) => {
  expect(applyInsertion(insertBrackets, before)).toBe(after);
});

it.each([
  ['into an empty body', '^', '[Chorus]\n^'],
  [
    'above the line that the caret starts',
    'one\n\n^two',
    'one\n\n[Chorus]\n^two',
  ],
  ['below the line that holds the caret', 'o^ne\ntwo', 'one\n\n[Chorus]\n^two'],
])('inserts a heading %s', (_name, before, after) => {
  expect(
    applyInsertion(
      (text, selection) => insertHeading(text, selection, 'Chorus'),
      before,
    ),
  ).toBe(after);
});

it('inserts a staff with the caret on its first string', () => {
  expect(applyInsertion(insertTabBlock, 'la^')).toMatch(
    /^la\n\{tab\}\ne\|\^-+\|\n(.\|-+\|\n){5}\{\/tab\}\n$/,
  );
});

it('encloses the selected lines in a tab block', () => {
  expect(applyInsertion(insertTabBlock, 'la\n-^0-\n-1^-\nla')).toBe(
    'la\n{tab}\n-0-\n-1-\n{/tab}^\nla',
  );
});

it('offers the next verse number', () => {
  expect(listHeadings(parseSheet('[Verse 1]\n[Chorus]\nVERSE 2'))[0]).toBe(
    'Verse 3',
  );
});
