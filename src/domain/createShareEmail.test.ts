import { createShareEmail } from './createShareEmail';
import { parseSheet } from './sheet/parseSheet';

const song = { title: 'Alpha', author: 'Abe', videoUrl: null };

it('has the title, the author, chords above lyrics and the video link', () => {
  const videoUrl = 'https://youtu.be/abcdefghijk';

  expect(
    createShareEmail({ ...song, videoUrl }, parseSheet('[C]hello [G/B]world')),
  ).toEqual({
    subject: 'Alpha – Abe',
    body: `Alpha\nAbe\n\nC     G/B\nhello world\n\nVideo: ${videoUrl}`,
  });
});

it('has no empty paragraph for a song without a body or a video', () => {
  expect(createShareEmail(song, parseSheet('')).body).toBe('Alpha\nAbe');
});

it('keeps the subject on one line', () => {
  const { subject } = createShareEmail(
    { ...song, title: 'Alpha\r\nBcc: x' },
    parseSheet(''),
  );

  expect(subject).toBe('Alpha Bcc: x – Abe');
});
