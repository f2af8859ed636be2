import { foldText } from './foldText';
import { createIndexTokens, UNSPACED_RUN } from './tokenize';

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

const WORD_OR_SEPARATOR =
  /[\p{L}\p{N}\p{M}]+(?:['`´‘’\u00ad][\p{L}\p{N}\p{M}]+)*|[^\p{L}\p{N}\p{M}]+/gu;

/** The characters kept before a snippet's first match, so that the match fits on a phone. */
const SNIPPET_LEAD_LENGTH = 24;
const MAX_SNIPPET_LENGTH = 200;

function markUnspacedRun(run: string, terms: readonly string[]): TextSpan[] {
  const startsAt = (term: string, index: number): boolean =>
    index >= 0 && run.startsWith(term, index);
  return Array.from(run, (text, index) => ({
    text,
    isMatch: terms.some(
      term => startsAt(term, index) || startsAt(term, index - term.length + 1),
    ),
  }));
}

function markWords(text: string, terms: readonly string[]): TextSpan[] {
  return (text.match(WORD_OR_SEPARATOR) ?? []).map(word => ({
    text: word,
    isMatch: createIndexTokens(word).some(token =>
      terms.some(term => token.startsWith(term)),
    ),
  }));
}

/** Splits `text` into spans, marking the words that start with one of `terms`. */
export function highlightText(
  text: string,
  terms: readonly string[],
): TextSpan[] {
  const spans: TextSpan[] = [];
  // With a capturing group, split() puts the runs at the odd indexes.
  text.split(new RegExp(`(${UNSPACED_RUN.source})`)).forEach((part, index) => {
    const markPart = index % 2 === 1 ? markUnspacedRun : markWords;
    for (const span of markPart(part, terms)) {
      const previousSpan = spans.at(-1);
      if (previousSpan?.isMatch === span.isMatch) {
        previousSpan.text += span.text;
      } else {
        spans.push(span);
      }
    }
  });
  return spans;
}

function findBestLine(text: string, terms: readonly string[]): string | null {
  const foldedLines = foldText(text).replaceAll("'", '').split('\n');
  let bestLine: string | null = null;
  let bestCount = 0;
  for (const [index, line] of text.split('\n').entries()) {
    const candidates = terms.filter(term => foldedLines[index]?.includes(term));
    if (candidates.length <= bestCount) {
      continue;
    }
    const tokens = createIndexTokens(line);
    const matchCount = candidates.filter(term =>
      tokens.some(token => token.startsWith(term)),
    ).length;
    if (matchCount > bestCount) {
      bestLine = line;
      bestCount = matchCount;
    }
  }
  return bestLine;
}

/** The line of `text` that matches the most terms, shortened to start near its first match. */
export function createSnippet(
  text: string,
  terms: readonly string[],
): TextSpan[] | null {
  const line = findBestLine(text, terms);
  if (line === null) {
    return null;
  }
  const spans = highlightText(line.replace(/\s+/g, ' ').trim(), terms);
  const [lead] = spans;
  if (lead && !lead.isMatch && lead.text.length > SNIPPET_LEAD_LENGTH) {
    const tail = lead.text.slice(-SNIPPET_LEAD_LENGTH);
    lead.text = `…${tail.slice(tail.indexOf(' ') + 1)}`;
  }
  let remainingLength = MAX_SNIPPET_LENGTH;
  return spans.flatMap(span => {
    const spanText = span.text.slice(0, Math.max(remainingLength, 0));
    remainingLength -= span.text.length;
    return spanText === '' ? [] : [{ ...span, text: spanText }];
  });
}
