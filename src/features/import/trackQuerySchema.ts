import * as v from 'valibot';
import { createTextSchema } from '../../domain/song';

const MAX_SEARCH_TERM_LENGTH = 200;

// Pasted text can hold line breaks and other control characters, which the server refuses.
// eslint-disable-next-line no-control-regex
const SEPARATORS = /[\s\x00-\x1f\x7f-\x9f]+/g;

function createTermSchema(subject: string): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.transform(text => text.replace(SEPARATORS, ' ')),
    createTextSchema(subject, MAX_SEARCH_TERM_LENGTH),
  );
}

export const trackQuerySchema = v.pipe(
  v.object({
    artist: createTermSchema('The artist'),
    title: createTermSchema('The title'),
  }),
  v.forward(
    v.check(
      ({ artist, title }) => artist !== '' || title !== '',
      'Enter an artist, a title or both',
    ),
    ['artist'],
  ),
);
