import { foldText } from './foldText';

const NUMBER_WIDTH = 10;

export const OTHER_INITIAL = '#';

/** A key whose binary order ignores case, accents and a leading "The ", with numbers in numeric order. */
export function createTitleSortKey(title: string): string {
  const key = foldText(title)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^the /, '')
    .replace(/^['"“„«(¿¡]+(?=.)/, '')
    .replace(/\d+/g, digits => digits.padStart(NUMBER_WIDTH, '0'));
  // The tilde sorts digits, symbols and other scripts after Z.
  return /^[a-z]/.test(key) ? key : `~${key}`;
}

/** Also ignores spacing, so that "J.S. Bach" and "J. S. Bach" form one group. */
export function createAuthorSortKey(author: string): string {
  return createTitleSortKey(author).replaceAll(' ', '');
}

/** The letter of the A–Z index under which `sortKey` is listed. */
export function getInitial(sortKey: string): string {
  return sortKey.startsWith('~')
    ? OTHER_INITIAL
    : sortKey.charAt(0).toUpperCase();
}
