import { foldText } from './foldText';

/** Thai, kana and CJK ideographs: scripts without spaces between words. */
export const UNSPACED_RUN = /[\u0e00-\u0e7f\u3040-\u30ff\u3400-\u9fff]+/g;

const WORD = /[\p{L}\p{N}\p{M}']+/gu;

/** Further terms hardly narrow a result, and SQLite limits a query's depth. */
const MAX_QUERY_TERM_COUNT = 32;

/** The shortest text after an apostrophe that is a word of its own, as in "l'amour". */
const MIN_ELIDED_WORD_LENGTH = 3;

function splitBigrams(run: string): string[] {
  return Array.from(run, (_, index) => run.slice(index, index + 2));
}

function splitWords(
  text: string,
  splitRun: (run: string) => string[],
): string[] {
  const spacedText = foldText(text).replace(
    UNSPACED_RUN,
    run => ` ${splitRun(run).join(' ')} `,
  );
  return spacedText.match(WORD) ?? [];
}

/** The distinct tokens under which `text` is found. */
export function createIndexTokens(text: string): string[] {
  const tokens = new Set<string>();
  for (const word of splitWords(text, splitBigrams)) {
    if (word.includes("'")) {
      const parts = word.split("'");
      tokens.add(parts.join(''));
      parts
        .slice(1)
        .filter(part => part.length >= MIN_ELIDED_WORD_LENGTH)
        .forEach(part => tokens.add(part));
    } else {
      tokens.add(word);
    }
  }
  tokens.delete('');
  return [...tokens];
}

/** The token prefixes that a match must contain. They hold only lowercase letters, marks and digits. */
export function createQueryTerms(query: string): string[] {
  const words = splitWords(query, run =>
    run.length === 1 ? [run] : splitBigrams(run).slice(0, -1),
  );
  const terms = new Set(words.map(word => word.replaceAll("'", '')));
  terms.delete('');
  return [...terms].slice(0, MAX_QUERY_TERM_COUNT);
}
