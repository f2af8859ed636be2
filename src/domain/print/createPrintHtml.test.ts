import fc from 'fast-check';
import { parseSheet } from '../sheet/parseSheet';
import { createPrintHtml } from './createPrintHtml';

const song = { title: 'Alpha', author: 'Abe', notes: '', transpose: 0 };

it('writes markup in every field as text', () => {
  const markup = '<img src=x>&amp;';
  const body = `[${markup}]\n${markup}\n[C]${markup} [${markup}]\n{tab}\n${markup}\n{/tab}`;

  const html = createPrintHtml(
    { title: markup, author: markup, notes: markup, transpose: 0 },
    parseSheet(body),
  );

  expect(html).not.toContain('<img');
  expect(html).toContain('<h1>&lt;img src=x&gt;&amp;amp;</h1>');
});

it('names the offset only when the song is transposed', () => {
  expect(createPrintHtml({ ...song, transpose: 2 }, parseSheet(''))).toContain(
    'Transposed +2',
  );
  expect(createPrintHtml(song, parseSheet(''))).not.toContain('Transposed');
});

it('prints every chord and syllable in order', () => {
  const token = fc.constantFrom(
    '[Am]',
    '[G/B]',
    'la',
    'mi ',
    'さ',
    ' ',
    '\n',
    '\n\n',
  );
  fc.assert(
    fc.property(fc.array(token, { maxLength: 80, size: 'max' }), tokens => {
      const body = tokens.join('');

      const sheetHtml = createPrintHtml(song, parseSheet(body)).split(
        '</header>',
      )[1];

      expect(sheetHtml.replace(/<[^>]*>|&nbsp;|\s/g, '')).toBe(
        body.replace(/[[\]\s]/g, ''),
      );
    }),
  );
});
