import * as v from 'valibot';
import { songContentSchema } from './song';

function getMessages(changes) {
  const content = {
    title: 'Alpha',
    author: 'Abe',
    body: '',
    videoUrl: null,
    notes: '',
    ...changes,
  };
  return (
    v
      .safeParse(songContentSchema, content)
      .issues?.map(issue => issue.message) ?? []
  );
}

it('rejects a title of spaces', () => {
  expect(getMessages({ title: ' \u00a0 ' })).toEqual(['Enter a title']);
});

it('counts an emoji as one character', () => {
  expect(getMessages({ title: '🎸'.repeat(200) })).toEqual([]);
});

it('names the limit of an over-long author', () => {
  expect(getMessages({ author: 'a'.repeat(121) })).toEqual([
    'The author can have at most 120 characters',
  ]);
});

it('accepts a body of exactly 204,800 UTF-8 bytes', () => {
  expect(getMessages({ body: 'é'.repeat(102_400) })).toEqual([]);
});

it('rejects a body of 204,801 UTF-8 bytes', () => {
  expect(getMessages({ body: `${'é'.repeat(102_400)}a` })).toEqual([
    'The song can be at most 200 KB',
  ]);
});
