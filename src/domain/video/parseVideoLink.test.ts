import fc from 'fast-check';
import cases from '../../../test/fixtures/video-links.json';
import { formatWatchUrl, parseVideoLink } from './parseVideoLink';

const videoIdArbitrary = fc.stringMatching(/^[\w-]{11}$/);

describe('parseVideoLink', () => {
  it.each(cases)('$note', ({ input, expected }) => {
    expect(parseVideoLink(input)).toEqual(expected);
  });

  it.each([
    'Try this (https://youtu.be/aB3dE5fG7hI?t=9).',
    '<https://youtu.be/aB3dE5fG7hI?t=9>',
    'Listen to https://youtu.be/aB3dE5fG7hI?t=9, then play',
    '\u200ehttps://youtu.be/aB3dE5fG7hI?t=9\u00a0',
    'https://www.youtube.com/watch?v=aB3dE5fG7hI&amp;t=9',
    '<iframe src="https://www.youtube.com/embed/aB3dE5fG7hI?start=9"></iframe>',
  ])('finds the link in %j', text => {
    expect(parseVideoLink(text)).toEqual({
      videoId: 'aB3dE5fG7hI',
      startSeconds: 9,
    });
  });

  it('reads hours in the start time', () => {
    const link = parseVideoLink('youtu.be/aB3dE5fG7hI?t=1h2m3s');

    expect(link?.startSeconds).toBe(3723);
  });

  it('inverts formatWatchUrl', () => {
    const linkArbitrary = fc.record({
      videoId: videoIdArbitrary,
      startSeconds: fc.nat(100_000),
    });

    fc.assert(
      fc.property(linkArbitrary, link => {
        expect(parseVideoLink(formatWatchUrl(link))).toEqual(link);
      }),
    );
  });

  it('returns the ID and a valid start time for any query', () => {
    fc.assert(
      fc.property(videoIdArbitrary, fc.string(), (videoId, query) => {
        const link = parseVideoLink(`https://youtu.be/${videoId}?t=${query}`);

        expect(link?.videoId).toBe(videoId);
        expect(link?.startSeconds).toBeGreaterThanOrEqual(0);
      }),
    );
  });
});
