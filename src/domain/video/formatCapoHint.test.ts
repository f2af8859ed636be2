import { formatCapoHint } from './formatCapoHint';

it.each([
  [0, null],
  [-1, 'Transposed −1. Capo up 1 fret to match the video.'],
  [-7, 'Transposed −7. Capo up 7 frets to match the video.'],
  [5, 'Transposed +5. Capo up 7 frets to match the video.'],
  [-8, 'Transposed −8. The video is in the original key.'],
  [2, 'Transposed +2. The video is in the original key.'],
])('formats the hint for offset %d', (offset, expected) => {
  expect(formatCapoHint(offset)).toBe(expected);
});
