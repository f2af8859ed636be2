import type { Page } from '@playwright/test';
import {
  expect,
  getButton,
  getChords,
  getVisibleText,
  test,
} from './support/app';
import { createVideoSong } from '../fixtures/videoSongs';
import { getField } from './support/editor';
import {
  getCurrentPanelEntry,
  getEntryTitles,
  getHeading,
  getNeighborSheets,
  getScrollOffset,
  getSheetOffset,
  openPlaylistSong,
  SWIPE_DISTANCE,
  swipeSheet,
  swipeTo,
} from './support/playlists';
import { swipe } from './support/touch';
import { getPlayerFrame, playVideo } from './support/video';

const createBody = (word: string) => `[C]${word} ${word} ${word}\n`.repeat(60);
const SONGS = [
  { title: 'A', body: createBody('alpha') },
  { title: 'B', body: createBody('bravo') },
  {
    title: 'C',
    body: createBody('charlie'),
    transpose: 2,
    fontSize: 30,
    scrollSpeed: 7,
  },
];

function createSongsWithTab(columnCount: number) {
  const staff = `e|${'-'.repeat(columnCount)}|\n`.repeat(6);
  return [
    { title: 'A', body: `{tab}\n${staff}{/tab}\n${createBody('alpha')}` },
    ...SONGS.slice(1),
  ];
}

/** Records, for every frame, whether lyrics are visible and how far the sheet is shifted. */
async function recordFrames(page: Page) {
  await page.evaluate(() => {
    window.frameLog = [];
    const recordFrame = () => {
      const area = document.querySelector(
        '[data-testid=current-song] [data-testid=song-swipe-area]',
      );
      const line = area?.querySelector('[role=group]');
      window.frameLog.push({
        hasLyrics: line?.checkVisibility({ opacityProperty: true }) ?? false,
        shift:
          area &&
          area.firstChild.getBoundingClientRect().x -
            area.getBoundingClientRect().x,
      });
      requestAnimationFrame(recordFrame);
    };
    recordFrame();
  });
  return () => page.evaluate(() => window.frameLog);
}

test('acceptance 7: from B a left swipe opens and highlights C, and two right swipes open A', async ({
  page,
}) => {
  await openPlaylistSong(page, SONGS, 'B');

  await swipeTo(page, 'left', 'C');
  await expect(getCurrentPanelEntry(page)).toHaveText('C');

  await swipeTo(page, 'right', 'B');
  await swipeTo(page, 'right', 'A');
  await expect(getCurrentPanelEntry(page)).toHaveText('A');
});

for (const [title, deltaX] of [
  ['A', SWIPE_DISTANCE],
  ['C', -SWIPE_DISTANCE],
] as const) {
  test(`a swipe past ${title} at the end of the playlist bounces`, async ({
    page,
  }) => {
    await openPlaylistSong(page, SONGS, title);
    const getFrames = await recordFrames(page);

    await swipeSheet(page, deltaX);

    await expect.poll(async () => (await getFrames()).at(-1).shift).toBe(0);
    const shifts = (await getFrames()).map(
      ({ shift }) => shift * Math.sign(deltaX),
    );
    expect(Math.max(...shifts)).toBeGreaterThan(15);
    await expect(getCurrentPanelEntry(page)).toHaveText(title);
  });
}

test('no frame is empty during a swipe or a jump', async ({ page }) => {
  await openPlaylistSong(
    page,
    [...SONGS, { title: 'D', body: createBody('delta') }],
    'A',
  );
  await expect(getNeighborSheets(page)).toHaveCount(1);
  const getFrames = await recordFrames(page);

  await swipeTo(page, 'left', 'B');
  await getButton(page, 'D, Traditional').tap();
  await expect(getVisibleText(page, /^delta/).first()).toBeVisible();

  expect((await getFrames()).filter(frame => !frame.hasLyrics)).toEqual([]);
});

test('the next song starts at its top with its own offset, size and speed, without autoscroll', async ({
  page,
}) => {
  await openPlaylistSong(page, SONGS, 'B');
  await getButton(page, /Start autoscroll/).tap();
  await expect.poll(() => getSheetOffset(page)).toBeGreaterThan(10);

  await getButton(page, 'C, Traditional').tap();

  await expect(getChords(page).first()).toHaveText('D');
  await expect(getVisibleText(page, /^charlie/).first()).toHaveCSS(
    'font-size',
    '30px',
  );
  await expect(page.getByRole('slider', { name: /speed/i })).toHaveAttribute(
    'aria-valuenow',
    '7',
  );
  await expect(getButton(page, /Start autoscroll/)).toBeVisible();
  expect(await getSheetOffset(page)).toBe(0);
});

test('an edit after a swipe returns to the edited song', async ({ page }) => {
  await openPlaylistSong(page, SONGS, 'A');
  await swipeTo(page, 'left', 'B');
  await getButton(page, 'Edit song').tap();
  await getField(page, 'Title').fill('B2');

  await getButton(page, 'Save').tap();

  await expect(getHeading(page, 'B2')).toBeVisible();
  await expect(getCurrentPanelEntry(page)).toHaveText('B2');
});

test('a swipe stops the video', async ({ page }) => {
  const song = createVideoSong();
  await openPlaylistSong(page, [song, ...SONGS], song.title);
  await playVideo(page);

  await swipeTo(page, 'left', 'A');

  await expect(getPlayerFrame(page)).toHaveCount(0);
});

test('a scroll that drifts sideways keeps the song', async ({ page }) => {
  await openPlaylistSong(page, SONGS, 'B');

  await swipeSheet(page, -150, -300);

  await expect.poll(() => getSheetOffset(page)).toBeGreaterThan(100);
  await expect(getCurrentPanelEntry(page)).toHaveText('B');
});

test('a swipe inside an overflowing tab block scrolls the block and keeps the song', async ({
  page,
}) => {
  await openPlaylistSong(page, createSongsWithTab(200), 'A');
  const block = page.getByTestId('tab-block');
  await expect(block).toHaveCSS('overflow-x', 'auto');

  await swipe(block, -SWIPE_DISTANCE);

  await expect
    .poll(async () => (await getScrollOffset(block)).x)
    .toBeGreaterThan(100);
  await expect(getCurrentPanelEntry(page)).toHaveText('A');
});

test('a swipe inside a tab block that fits changes the song', async ({
  page,
}) => {
  await openPlaylistSong(page, createSongsWithTab(50), 'A');

  await swipe(page.getByTestId('tab-block'), -SWIPE_DISTANCE);

  await expect(getCurrentPanelEntry(page)).toHaveText('B');
});

test('a song without lyrics can be swiped past', async ({ page }) => {
  await openPlaylistSong(page, [{ title: 'Interval' }, ...SONGS], 'Interval');

  await swipe(page.getByText('No lyrics or chords yet'), -SWIPE_DISTANCE);

  await expect(getCurrentPanelEntry(page)).toHaveText('A');
});

test('a swipe on a slider keeps the song', async ({ page }) => {
  await openPlaylistSong(page, SONGS, 'B');
  const slider = page.getByRole('slider', { name: /size/i });

  await swipe(slider, -SWIPE_DISTANCE);

  await expect(slider).toHaveAttribute('aria-valuenow', '12');
  await expect(getCurrentPanelEntry(page)).toHaveText('B');
});

test('Back returns to the playlist in one step', async ({ page }) => {
  await openPlaylistSong(page, SONGS, 'A');
  await swipeTo(page, 'left', 'B');
  await swipeTo(page, 'left', 'C');

  await getButton(page, 'Back').tap();

  await expect(getEntryTitles(page).first()).toBeVisible();
});
