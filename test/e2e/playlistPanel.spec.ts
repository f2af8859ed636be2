import { createVideoSong } from '../fixtures/videoSongs';
import { expect, getButton, openApp, openSong, test } from './support/app';
import {
  createNumberedSongs,
  getCurrentPanelEntry,
  getHeading,
  openPlaylistSong,
  swipeTo,
} from './support/playlists';
import { getBox } from './support/touch';
import { expectPlayerState, playVideo } from './support/video';
import { VIEWPORTS } from './support/viewports';

const SONGS = ['A', 'B', 'C'].map(title => ({
  title,
  body: '[C]la la la\n'.repeat(60),
}));

test('a song opened from the library has no playlist button', async ({
  page,
}) => {
  await openApp(page, { songs: SONGS });
  await openSong(page, 'B');

  await expect(getButton(page, /(Show|Hide) playlist/)).toHaveCount(0);
});

test('the panel keeps the current song of a long playlist in view', async ({
  page,
}) => {
  const songs = createNumberedSongs(60);
  await openPlaylistSong(page, songs, 'Song 14');
  await expect(getCurrentPanelEntry(page)).toBeInViewport({ ratio: 1 });

  for (let index = 15; index <= 22; index++) {
    await swipeTo(page, 'left', `Song ${index}`);
  }

  await expect(getCurrentPanelEntry(page)).toBeInViewport({ ratio: 1 });
});

test.describe('small phone', () => {
  test.use({ viewport: VIEWPORTS.smallPhone });

  test('acceptance 7: the collapsed panel opens with the swiped song highlighted', async ({
    page,
  }) => {
    await openPlaylistSong(page, SONGS, 'B');
    await swipeTo(page, 'left', 'C');
    await expect(page.getByTestId('playlist-panel')).toHaveCount(0);

    await getButton(page, 'Show playlist').tap();

    await expect(getCurrentPanelEntry(page)).toHaveText('C');
  });

  test('a tap in the panel opens that song and closes the panel', async ({
    page,
  }) => {
    await openPlaylistSong(page, SONGS, 'C');
    await getButton(page, 'Show playlist').tap();

    await getButton(page.getByTestId('playlist-panel'), 'A, Traditional').tap();

    await expect(page.getByTestId('playlist-panel')).toHaveCount(0);
    await expect(getHeading(page, 'A')).toBeVisible();
  });

  test('opening the panel pauses the video', async ({ page }) => {
    const song = createVideoSong();
    await openPlaylistSong(page, [song], song.title);
    await playVideo(page);

    await getButton(page, 'Show playlist').tap();

    await expectPlayerState(page, 'PAUSED');
  });

  test('transposition, edit, print and share fit in one header row', async ({
    page,
  }) => {
    await openPlaylistSong(page, SONGS, 'A');

    const first = await getBox(getButton(page, 'Transpose down'));
    const last = await getBox(getButton(page, 'Share by e-mail'));

    expect(last.y).toBe(first.y);
    expect(last.x + last.width).toBeLessThanOrEqual(VIEWPORTS.smallPhone.width);
  });
});
