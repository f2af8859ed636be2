export const TAB_START_MARKER = '{tab}';
export const TAB_END_MARKER = '{/tab}';

const LINE_BREAK = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const SPACE_VARIANT = /[\u00a0\u2000-\u200a\u202f\u205f]/g;
const INVISIBLE_CHARACTER = /[\u00ad\u200b\u2060\ufeff]/g;
const TAB_MARKER = /(\{\/?tab\})/i;

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

export function isTabStart(line: string): boolean {
  return line[0] === '{' && line.toLowerCase() === TAB_START_MARKER;
}

export function isTabEnd(line: string): boolean {
  return line.toLowerCase() === TAB_END_MARKER;
}

function isolateTabMarkers(line: string): string | string[] {
  return line.includes('{')
    ? line.split(TAB_MARKER).filter(part => !isBlank(part))
    : line;
}

/**
 * Splits `text` into lines with plain spaces. Each tab marker becomes a line of
 * its own, wherever it was typed.
 */
export function splitLines(text: string): string[] {
  const lines = text
    .replace(INVISIBLE_CHARACTER, '')
    .replace(LINE_BREAK, '\n')
    .replace(SPACE_VARIANT, ' ')
    .split('\n');
  return text.includes('{') ? lines.flatMap(isolateTabMarkers) : lines;
}
