import { foldText } from '../../domain/search/foldText';

const MAX_SUGGESTION_COUNT = 3;

/** The first authors that have a word starting with `text`, other than `text` itself. */
export function matchAuthors(
  authors: readonly string[],
  text: string,
): string[] {
  const typedAuthor = text.trim();
  const prefix = ` ${foldText(typedAuthor)}`;
  if (typedAuthor === '') {
    return [];
  }
  return authors
    .filter(
      author =>
        author !== typedAuthor && ` ${foldText(author)}`.includes(prefix),
    )
    .slice(0, MAX_SUGGESTION_COUNT);
}
