import fc from 'fast-check';
import { createSnippet, highlightText } from './highlight';
import { createQueryTerms } from './tokenize';

const formatSpans = spans =>
  spans.map(span => (span.isMatch ? `<${span.text}>` : span.text)).join('');

it.each([
  ['after Midnight, dear', 'midn', 'after <Midnight>, dear'],
  ['Café au lait', 'cafe', '<Café> au lait'],
  ['Don’t go', "don't", '<Don’t> go'],
  ['amid the night', 'mid', 'amid the night'],
  ['好一朵美丽的茉莉花', '茉莉花', '好一朵美丽的<茉莉花>'],
])('highlights "%s" for the query "%s"', (text, query, expected) => {
  expect(formatSpans(highlightText(text, createQueryTerms(query)))).toBe(
    expected,
  );
});

it('keeps every character of the text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (text, query) => {
      const spans = highlightText(text, createQueryTerms(query));

      expect(spans.map(span => span.text).join('')).toBe(text);
    }),
  );
});

it('takes the snippet from the line that matches the most terms', () => {
  const snippet = createSnippet('cold night\ncold rain\nrain', [
    'cold',
    'rain',
  ]);

  expect(formatSpans(snippet)).toBe('<cold> <rain>');
});

it('starts a snippet near its first match', () => {
  const snippet = createSnippet(`${'row the boat '.repeat(9)}home`, ['home']);

  expect(formatSpans(snippet)).toBe('…the boat row the boat <home>');
});

it('has no snippet when no line matches', () => {
  expect(createSnippet('amid the night', ['mid'])).toBeNull();
});
