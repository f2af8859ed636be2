import { FakePlayer } from './FakePlayer';

it.each([
  ['about:blank', [153]],
  ['https://www.youtube.com/', [152]],
  ['https://com.strumleaf.app/', []],
])('embedded at %s reports the errors %j', (baseUrl, expected) => {
  jest.useFakeTimers();
  const codes: number[] = [];
  const player = new FakePlayer({
    videoId: 'aB3dE5fG7hI',
    baseUrl,
    events: { onError: ({ data }) => codes.push(data) },
  });
  player.cueVideoById({ videoId: 'aB3dE5fG7hI', startSeconds: 0 });
  jest.runAllTimers();

  expect(codes).toEqual(expected);
});
