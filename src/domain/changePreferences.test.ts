import { changePreferences } from './changePreferences';
import { createVideoStudy } from './video/videoStudy';

const song = {
  transpose: 0,
  videoStudy: null,
  updatedAt: '2020-01-01T00:00:00.000Z',
};

it('advances updatedAt for a transposition', () => {
  expect(changePreferences(song, { transpose: 2 }).updatedAt).not.toBe(
    song.updatedAt,
  );
});

it('keeps updatedAt when only the playback position changes', () => {
  const videoStudy = createVideoStudy(42);

  expect(changePreferences(song, { videoStudy }).updatedAt).toBe(
    song.updatedAt,
  );
});
