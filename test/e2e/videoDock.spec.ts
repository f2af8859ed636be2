import type { Page } from '@playwright/test';
import {
  getErrorVideoId,
  RESERVED_VIDEO_IDS,
} from '../../dev/youtube/reservedVideoIds';
import { createVideoSong, VIDEO_SONG_TITLE } from '../fixtures/videoSongs';
import {
  expect,
  getButton,
  getChords,
  getVisibleText,
  openApp,
  openSong,
  restartApp,
  test,
} from './support/app';
import { getField } from './support/editor';
import {
  createPlaylistSeed,
  openPlaylist,
  openPlaylistSong,
  swipeSheet,
} from './support/playlists';
import { getBox, setSlider, swipe } from './support/touch';
import {
  countPlayerLoads,
  evaluatePlayer,
  expectPlayerState,
  expectPosition,
  getPlayerFrame,
  getPlayerHeight,
  getResizeHandle,
  getToggle,
  openVideoSong,
  pauseVideo,
  playVideo,
  seekPlayer,
  setIsOnline,
  terminatePlayerProcess,
} from './support/video';
import { VIEWPORTS } from './support/viewports';

test.use({ viewport: VIEWPORTS.phone });

async function getDockHeight(page: Page) {
  return (await getBox(page.getByTestId('video-dock'))).height;
}

test('embeds with the parameters that YouTube requires', async ({
  page,
  baseURL,
}) => {
  await openVideoSong(page);

  expect(
    await evaluatePlayer(page, ({ embedOptions: { host, playerVars } }) => ({
      host,
      playerVars,
    })),
  ).toMatchObject({
    host: 'https://www.youtube-nocookie.com',
    playerVars: { origin: baseURL, playsinline: 1, fs: 0 },
  });
});

test('dragging the handle resizes the player and is remembered', async ({
  page,
}) => {
  await openVideoSong(page);
  await swipe(getResizeHandle(page), 0, 80);
  await expect(getResizeHandle(page)).toHaveAttribute('aria-valuenow', '300');

  await restartApp(page);
  await openSong(page, VIDEO_SONG_TITLE);
  expect(await getPlayerHeight(page)).toBe(300);
});

test('a double tap toggles between 60% of the window and a 200-high player', async ({
  page,
}) => {
  await openVideoSong(page);
  await getResizeHandle(page).dblclick();
  await expect
    .poll(async () => (await getDockHeight(page)) / VIEWPORTS.phone.height)
    .toBeCloseTo(0.6, 2);

  await getResizeHandle(page).dblclick();
  await expect.poll(() => getPlayerHeight(page)).toBe(200);
});

test('keeps playing, at least 200×200 and uncovered, in every window size', async ({
  page,
}) => {
  const getLoadCount = countPlayerLoads(page);
  await openVideoSong(page);
  await playVideo(page);
  await getButton(page, 'Practice controls').tap();
  await getToggle(page, 'Loop').tap();

  for (const viewport of [
    ...Object.values(VIEWPORTS),
    { width: 375, height: 667 },
    { width: 740, height: 336 },
  ]) {
    await page.setViewportSize(viewport);
    await expect
      .poll(() =>
        getPlayerFrame(page).evaluate(iframe => {
          const { left, right, bottom, top, width, height } =
            iframe.getBoundingClientRect();
          const isUncovered = [left + 1, (left + right) / 2, right - 1].every(
            x =>
              [top + 1, bottom - 1].every(
                y => document.elementFromPoint(x, y) === iframe,
              ),
          );
          return isUncovered && width >= 200 && height >= 200;
        }),
      )
      .toBe(true);
    await expect(getButton(page, 'Pause video')).toBeInViewport({
      ratio: 0.99,
    });
    await expect(page.getByTestId('sheet')).toBeInViewport();
  }
  await expectPlayerState(page, 'PLAYING');
  expect(getLoadCount()).toBe(1);
});

test('on a small phone, an open panel replaces the toolbar and not the sheet', async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openVideoSong(page, {
    study: { loop: { startSeconds: 30, endSeconds: 45, isEnabled: true } },
  });
  await playVideo(page);

  await getButton(page, 'Practice controls').tap();
  await expect(getButton(page, 'Start autoscroll')).toBeHidden();
  expect(
    (await getBox(page.getByTestId('sheet'))).height,
  ).toBeGreaterThanOrEqual(70);

  await getButton(page, 'Practice controls').tap();
  await expect(getButton(page, 'Start autoscroll')).toBeInViewport({
    ratio: 1,
  });
});

test('transposing and resizing the text show the capo hint and reload nothing', async ({
  page,
}) => {
  const getLoadCount = countPlayerLoads(page);
  await openVideoSong(page);
  await playVideo(page);
  await getButton(page, 'Transpose down').tap();
  await getButton(page, 'Practice controls').tap();
  await setSlider(page, 'Font size', 30);

  await expect(
    getVisibleText(page, 'Transposed −1. Capo up 1 fret to match the video.'),
  ).toBeVisible();
  await expectPlayerState(page, 'PLAYING');
  expect(getLoadCount()).toBe(1);
});

test('collapsing pauses, and expanding reloads nothing', async ({ page }) => {
  const getLoadCount = countPlayerLoads(page);
  await openVideoSong(page);
  await playVideo(page);
  await getButton(page, 'Hide video').tap();
  await expectPlayerState(page, 'PAUSED');

  await getButton(page, 'Show video').tap();
  await playVideo(page);
  expect(getLoadCount()).toBe(1);
});

test('the page pauses by itself when its document is hidden', async ({
  page,
}) => {
  await openVideoSong(page);
  await playVideo(page);
  await getPlayerFrame(page).evaluate(({ contentDocument }) => {
    Object.defineProperty(contentDocument, 'hidden', { value: true });
    contentDocument.dispatchEvent(new Event('visibilitychange'));
  });

  await expectPlayerState(page, 'PAUSED');
});

test('a song that opens collapsed loads no player', async ({ page }) => {
  await page.clock.install();
  await openVideoSong(page);
  await getButton(page, 'Hide video').tap();
  await restartApp(page);
  await openSong(page, VIDEO_SONG_TITLE);
  await getButton(page, 'Show video').waitFor();
  await page.clock.fastForward(5000);

  await expect(getPlayerFrame(page)).toHaveCount(0);
});

test('going offline pauses, and reconnecting brings the same player back', async ({
  page,
}) => {
  const getLoadCount = countPlayerLoads(page);
  await openVideoSong(page);
  await playVideo(page);
  await setIsOnline(page, false);
  await expect(getVisibleText(page, 'Video unavailable offline')).toBeVisible();
  await expectPlayerState(page, 'PAUSED');

  await setIsOnline(page, true);
  await playVideo(page);
  expect(getLoadCount()).toBe(1);
});

test('a song opened offline is usable and loads its video on reconnect', async ({
  page,
}) => {
  await openApp(page, { songs: [createVideoSong()] });
  await setIsOnline(page, false);
  await openSong(page, VIDEO_SONG_TITLE);
  await expect(getVisibleText(page, 'Video unavailable offline')).toBeVisible();
  await getButton(page, 'Transpose up').tap();
  await expect(getChords(page).first()).toHaveText('G#');

  await setIsOnline(page, true);
  await expectPlayerState(page, 'CUED');
});

test('the dock keeps its height during autoscroll', async ({ page }) => {
  await openVideoSong(page, { scrollSpeed: 1, fontSize: 30 });
  await expectPlayerState(page, 'CUED');
  const playerDockHeight = await getDockHeight(page);
  await getButton(page, 'Start autoscroll').tap();
  await setIsOnline(page, false);
  await expect(getVisibleText(page, 'Video unavailable offline')).toBeVisible();
  expect(await getDockHeight(page)).toBe(playerDockHeight);

  await getButton(page, 'Pause autoscroll').tap();
  await expect.poll(() => getDockHeight(page)).toBeLessThan(playerDockHeight);
  const bannerDockHeight = await getDockHeight(page);
  await getButton(page, 'Start autoscroll').tap();
  await setIsOnline(page, true);
  await expect(getVisibleText(page, 'Back online')).toBeVisible();
  expect(await getDockHeight(page)).toBe(bannerDockHeight);
});

test('a script that fails to load times out, and Retry recovers', async ({
  page,
}) => {
  await page.clock.install();
  await page.route('**/fake-iframe-api.js', route => route.abort(), {
    times: 1,
  });
  const failedRequest = page.waitForEvent('requestfailed');
  await openVideoSong(page);
  await failedRequest;
  await page.clock.fastForward(15_000);
  await getButton(page, 'Retry').tap();

  await expectPlayerState(page, 'CUED');
});

test('a terminated process is replaced, paused at the same position', async ({
  page,
}) => {
  const getLoadCount = countPlayerLoads(page);
  await openVideoSong(page, { study: { positionSeconds: 40 } });
  await expectPlayerState(page, 'CUED');
  await getButton(page, 'Forward 5 seconds').tap();
  await terminatePlayerProcess(page);
  await expect.poll(getLoadCount).toBe(2);

  await expectPlayerState(page, 'CUED');
  await expectPosition(page, '0:45');
});

test('a removed video leads to its link in the editor', async ({ page }) => {
  await openVideoSong(page, { videoId: getErrorVideoId(100) });
  await getButton(page, 'Edit link').tap();
  await expect(getField(page, 'Video link')).toBeFocused();
  await getField(page, 'Video link').fill('https://youtu.be/aB3dE5fG7hI');
  await getButton(page, 'Save').tap();

  await playVideo(page);
});

test('blocked playback asks for a tap on the video', async ({ page }) => {
  await openVideoSong(page, { videoId: RESERVED_VIDEO_IDS.playbackBlocked });
  await getButton(page, 'Play video').tap();
  await expect(getVisibleText(page, 'Tap the video to start')).toBeVisible();
  await getPlayerFrame(page).tap();

  await expect(getVisibleText(page, 'Tap the video to start')).toBeHidden();
  await pauseVideo(page);
});

test('a live stream disables the loop and marks', async ({ page }) => {
  await openVideoSong(page, { videoId: RESERVED_VIDEO_IDS.liveStream });
  await getButton(page, 'Play video').tap();
  await getButton(page, 'Practice controls').tap();

  await expect(getToggle(page, 'Loop')).toBeDisabled();
  await expect(getToggle(page, 'Mark')).toBeDisabled();
});

test("a suggested video offers the way back to the song's", async ({
  page,
}) => {
  await openVideoSong(page, { study: { positionSeconds: 40 } });
  await expectPlayerState(page, 'CUED');
  await getButton(getPlayerFrame(page).contentFrame(), 'Suggested').tap();
  await getButton(page, 'Back to song').tap();

  await expectPosition(page, '0:40');
  expect(await evaluatePlayer(page, player => player.videoId)).toBe(
    'aB3dE5fG7hI',
  );
});

test('a playlist has its own collapsed state', async ({ page }) => {
  await openApp(page, createPlaylistSeed([createVideoSong()]));
  await openSong(page, VIDEO_SONG_TITLE);
  await getButton(page, 'Hide video').tap();
  await getButton(page, 'Back').tap();
  await openPlaylist(page);
  await openSong(page, VIDEO_SONG_TITLE);

  await expect(getButton(page, 'Hide video')).toBeVisible();
});

test('the playlist panel pauses the video that it covers', async ({ page }) => {
  await openPlaylistSong(page, [createVideoSong()], VIDEO_SONG_TITLE);
  await playVideo(page);
  await getButton(page, /playlist/i).tap();

  await expectPlayerState(page, 'PAUSED');
});

test('swiping to the next song removes the player and saves its position', async ({
  page,
}) => {
  await openPlaylistSong(
    page,
    [createVideoSong(), { title: 'Encore', body: '[G]La' }],
    VIDEO_SONG_TITLE,
  );
  await playVideo(page);
  await seekPlayer(page, 60);
  await expectPosition(page, /^1:/);
  await swipeSheet(page, -250);
  await expect(getChords(page)).toHaveCount(1);
  await expect(getPlayerFrame(page)).toHaveCount(0);

  await swipeSheet(page, 250);
  await expectPlayerState(page, 'CUED');
  await expectPosition(page, /^1:/);
});
