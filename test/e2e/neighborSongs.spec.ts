import type { Page } from '@playwright/test';
import type { SongSeed } from '../../dev/seedArchive';
import { createVideoSong } from '../fixtures/videoSongs';
import { expect, getButton, getChords, test } from './support/app';
import {
  getNeighborSheets,
  getSheetOffset,
  openPlaylistSong,
  swipeSheet,
  swipeTo,
} from './support/playlists';
import {
  countPlayerLoads,
  expectPlayerState,
  getPlayerFrame,
  playVideo,
} from './support/video';

const SONGS = ['A', 'B', 'C'].map(title => ({
  title,
  body: `[${title}]la la la\n`.repeat(60),
}));
const VIDEO_SONGS = SONGS.map(song => createVideoSong(song));

/** Opens the second of three songs, and waits until the other two are mounted. */
async function openMiddleSong(page: Page, songs: readonly SongSeed[] = SONGS) {
  await openPlaylistSong(page, songs, 'B');
  await expect(getNeighborSheets(page)).toHaveCount(2);
}

test('a swipe shows the sheet that was mounted ahead of it', async ({
  page,
}) => {
  await openMiddleSong(page);
  const nextSheet = await getNeighborSheets(page).last().elementHandle();

  await swipeTo(page, 'left', 'C');

  const currentSheet = page.getByTestId('current-song').getByTestId('sheet');
  expect(
    await currentSheet.evaluate(
      (sheet, expectedSheet) => sheet === expectedSheet,
      nextSheet,
    ),
  ).toBe(true);
  await expect(getChords(page).first()).toHaveText('C');
});

test('a song that was scrolled is at its top after a swipe away and back', async ({
  page,
}) => {
  await openMiddleSong(page);
  await swipeSheet(page, 0, -300);
  await expect.poll(() => getSheetOffset(page)).toBeGreaterThan(100);

  await swipeTo(page, 'left', 'C');
  await swipeTo(page, 'right', 'B');

  expect(await getSheetOffset(page)).toBe(0);
});

test('autoscroll works on a song that was a neighbor', async ({ page }) => {
  await openMiddleSong(page);
  await swipeTo(page, 'right', 'A');

  await getButton(page, 'Start autoscroll').tap();

  await expect.poll(() => getSheetOffset(page)).toBeGreaterThan(10);
});

test('neighbors load no player', async ({ page }) => {
  const getLoadCount = countPlayerLoads(page);
  await openMiddleSong(page, VIDEO_SONGS);

  await playVideo(page);
  // Longer than the delay before a player mounts.
  await page.waitForTimeout(1000);

  await expect(getPlayerFrame(page)).toHaveCount(1);
  expect(getLoadCount()).toBe(1);
});

test('the video of a song that was a neighbor plays', async ({ page }) => {
  await openMiddleSong(page, [SONGS[0], SONGS[1], VIDEO_SONGS[2]]);
  await swipeTo(page, 'left', 'C');
  await expectPlayerState(page, 'CUED');

  await getButton(page, 'Play video').tap();

  await expectPlayerState(page, 'PLAYING');
});

test('neighbors are hidden from screen readers', async ({ page }) => {
  await openMiddleSong(page);

  await expect(page.getByRole('slider', { name: 'Font size' })).toHaveCount(1);
  await expect(page.getByRole('group', { name: /Chords: [AC]/ })).toHaveCount(
    0,
  );
});

test('keyboard focus on a neighbor unmounts the neighbors', async ({
  page,
}) => {
  await openMiddleSong(page);

  await page
    .getByTestId('neighbor-song')
    .getByLabel('Start autoscroll')
    .first()
    .focus();

  await expect(getNeighborSheets(page)).toHaveCount(0);
  await expect(getChords(page).first()).toHaveText('B');
});
