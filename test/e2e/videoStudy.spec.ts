import type { Page } from '@playwright/test';
import { CLIP_DURATION_SECONDS } from '../../dev/youtube/FakePlayer';
import {
  SYNC_POINTS,
  VIDEO_SONG_BODY,
  VIDEO_SONG_TITLE,
} from '../fixtures/videoSongs';
import {
  expect,
  getButton,
  getVisibleText,
  openSong,
  restartApp,
  test,
} from './support/app';
import { getBodyField, getField } from './support/editor';
import { dragTouch, getBox, swipe } from './support/touch';
import {
  decreaseRate,
  expectPlayerRate,
  expectPlayerState,
  expectPosition,
  getPlayerTime,
  getSeekLog,
  getTimeButton,
  getTimeline,
  getToggle,
  markSection,
  openVideoSong,
  pauseVideo,
  playVideo,
  seekPlayer,
  tapToggle,
} from './support/video';
import { VIEWPORTS } from './support/viewports';

const TRACK_INSET = 8;
const SHORT_LOOP = { startSeconds: 30, endSeconds: 31, isEnabled: true };

/** Opens the song with a known duration and a position that stands still. */
async function openPausedVideo(page: Page, study = {}) {
  await openVideoSong(page, { study });
  await playVideo(page);
  await pauseVideo(page);
}

async function getTimelinePoint(page: Page, timeSeconds: number) {
  const { x, y, width, height } = await getBox(getTimeline(page));
  return {
    x:
      x +
      TRACK_INSET +
      ((width - 2 * TRACK_INSET) * timeSeconds) / CLIP_DURATION_SECONDS,
    y: y + height / 2,
  };
}

function getLyricLine(page: Page, text: string) {
  return page.getByRole('group', { name: text });
}

test("attaching a link cues the video at the link's start time", async ({
  page,
}) => {
  await openVideoSong(page, { videoUrl: null });
  await getButton(page, 'Edit song').tap();
  await getField(page, 'Video link').fill(
    'https://youtu.be/aB3dE5fG7hI?t=1m5s',
  );
  await getButton(page, 'Save').tap();

  await expectPlayerState(page, 'CUED');
  expect(await getPlayerTime(page)).toBe(65);
  await expect(getTimeline(page)).toBeDisabled();
});

test('the timeline and the skip buttons seek', async ({ page }) => {
  await openPausedVideo(page);
  const point = await getTimelinePoint(page, 20.5);
  await page.touchscreen.tap(point.x, point.y);
  await expectPosition(page, '0:20');

  await dragTouch(page, point, await getTimelinePoint(page, 80.5), () =>
    expectPosition(page, '1:20'),
  );
  // Chromium drops a tap that closely follows a drag, but not a click.
  await getButton(page, 'Back 5 seconds').click();
  await expect.poll(() => getPlayerTime(page)).toBeCloseTo(75.5, 0);
  await expectPlayerState(page, 'PAUSED');
});

test('the speed changes by preset and in 5% steps', async ({ page }) => {
  await openPausedVideo(page);
  await getButton(page, 'Play at 0.75×').tap();
  await decreaseRate(page, 0.75, 0.6);

  await expectPlayerRate(page, 0.6);
});

test('A and B are set at the playhead, nudged and dragged', async ({
  page,
}) => {
  await openPausedVideo(page);
  await seekPlayer(page, 20);
  await expectPosition(page, '0:20');
  await getToggle(page, 'Loop').tap();
  await seekPlayer(page, 40);
  await expectPosition(page, '0:40');
  await getButton(page, /^Set B/).tap();
  await getButton(page, 'Increase loop start').tap();
  await expect(getButton(page, 'Set A, 0:20.1')).toBeVisible();

  await dragTouch(
    page,
    await getTimelinePoint(page, 40),
    await getTimelinePoint(page, 60.5),
  );
  await expect(getVisibleText(page, 'Loop 0:20 – 1:00 · Pass 1')).toBeVisible();
});

test('the loop repeats with a pause and counts its passes', async ({
  page,
}) => {
  await openVideoSong(page, {
    study: { positionSeconds: 30, loop: SHORT_LOOP },
  });
  await getButton(page, 'Practice controls').tap();
  await getButton(page, 'Increase pause between passes').tap();
  await getButton(page, 'Play video').tap();

  await page.waitForFunction(() =>
    /Pass ([2-9]|\d\d) next/i.test(document.body.textContent),
  );
  expect((await getSeekLog(page))[0]?.targetSeconds).toBe(30);
});

test('one tap loops a section', async ({ page }) => {
  await openVideoSong(page, { study: { syncPoints: SYNC_POINTS } });
  await getToggle(page, 'Loop Chorus').tap();

  await expect(getVisibleText(page, /^Loop 0:30 – 0:45 · Pass/)).toBeVisible();
  await expect(getToggle(page, 'Loop Chorus')).toBeChecked();
  await expectPlayerState(page, 'PLAYING');
});

test('the speed trainer steps up to 1×', async ({ page }) => {
  const playbackRateRamp = {
    startRate: 0.6,
    rateStep: 0.2,
    iterationsPerStep: 1,
  };
  await openVideoSong(page, { study: { loop: SHORT_LOOP, playbackRateRamp } });
  await getToggle(page, 'Speed up').tap();

  await expect(getVisibleText(page, 'Full speed reached')).toBeVisible();
  await expectPlayerRate(page, 1);
  expect((await getSeekLog(page)).map(seek => seek.playbackRate)).toEqual(
    expect.arrayContaining([0.6, 0.8]),
  );
});

test('a chorus is marked twice; marks are nudged, deleted and restored', async ({
  page,
}) => {
  await openPausedVideo(page);
  await getToggle(page, 'Mark').tap();
  await markSection(page, 'Chorus', 30);
  await seekPlayer(page, 70);
  await expectPosition(page, '1:10');
  const line = await getBox(getLyricLine(page, 'Oh, Susanna'));
  await page.touchscreen.tap(line.x + 40, line.y + 20);
  await getButton(page, 'Decrease mark time').tap();
  await expect(getTimeButton(page, 'Chorus', '1:09')).toBeVisible();

  await getButton(page, 'Delete mark').tap();
  await expect(getTimeButton(page, 'Chorus', '1:09')).toBeHidden();
  await getButton(page, 'Undo').tap();
  await expect(getTimeButton(page, 'Chorus', '1:09')).toBeVisible();
  await expect(getTimeButton(page, 'Chorus', '0:30')).toBeVisible();
});

test('tapping a time plays from it', async ({ page }) => {
  await openVideoSong(page, { study: { syncPoints: SYNC_POINTS } });
  await getTimeButton(page, 'Chorus', '1:10').tap();

  await expectPlayerState(page, 'PLAYING');
  expect(await getSeekLog(page)).toMatchObject([{ targetSeconds: 70 }]);
});

test('marks stay with their sections when the song is edited', async ({
  page,
}) => {
  await openVideoSong(page, { study: { syncPoints: SYNC_POINTS } });
  await getButton(page, 'Edit song').tap();
  await getBodyField(page).fill(
    `[Intro]\n[G] [D]\n\n${VIDEO_SONG_BODY.replace('Oh, Susanna', 'O Susannah')}`,
  );
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('heading', { name: 'Intro' })).toBeVisible();
  await expect(getTimeButton(page, 'Verse 1', '0:05')).toBeAttached();
  await expect(getTimeButton(page, 'Chorus', '1:10')).toBeAttached();
});

test('a different video starts without the old loop and marks', async ({
  page,
}) => {
  await openVideoSong(page, {
    study: { loop: SHORT_LOOP, syncPoints: SYNC_POINTS },
  });
  await playVideo(page);
  await getButton(page, 'Edit song').tap();
  await getField(page, 'Video link').fill('https://youtu.be/Qw8Rt1Yu6Io');
  await getButton(page, 'Save').tap();
  await getButton(page, 'Replace video').tap();
  await expectPlayerState(page, 'CUED');
  await restartApp(page);
  await openSong(page, VIDEO_SONG_TITLE);

  await expectPosition(page, '0:00');
  await expect(getToggle(page, 'Loop')).not.toBeChecked();
  await expect(getToggle(page, 'Follow')).not.toBeChecked();
});

test('position, speed and loop are restored after a restart, paused', async ({
  page,
}) => {
  await openPausedVideo(page, { syncPoints: SYNC_POINTS });
  await getButton(page, 'Play at 0.5×').tap();
  await seekPlayer(page, 35);
  await expectPosition(page, '0:35');
  await getToggle(page, 'Loop').tap();
  await restartApp(page);
  await openSong(page, VIDEO_SONG_TITLE);

  await expect(getVisibleText(page, 'Loop 0:30 – 0:45')).toBeVisible();
  await expectPlayerState(page, 'CUED');
  expect(await getPlayerTime(page)).toBe(35);
  await playVideo(page);
  await expectPlayerRate(page, 0.5);
});

test.describe('Follow', () => {
  test.use({ viewport: VIEWPORTS.phone });

  test('highlights and scrolls to each section, back to a repeated chorus', async ({
    page,
  }) => {
    await openPausedVideo(page, { syncPoints: SYNC_POINTS });
    await seekPlayer(page, 86);
    await expect(getLyricLine(page, 'I soon will be')).toBeInViewport({
      ratio: 1,
    });

    await seekPlayer(page, 69);
    await getButton(page, 'Play video').tap();
    await expect(getTimeButton(page, 'Chorus', '1:10')).toHaveAttribute(
      'aria-selected',
      'true',
    );
    await expect(getLyricLine(page, 'Oh, Susanna')).toBeInViewport({
      ratio: 1,
    });
  });

  test('moves through a section that is taller than the sheet', async ({
    page,
  }) => {
    const lines = Array.from(
      { length: 60 },
      (_, index) => `[G]Line ${index + 1} of sixty`,
    );
    await openVideoSong(page, {
      body: `[Verse]\n${lines.join('\n')}\n\n[Outro]\n[G]`,
      study: {
        syncPoints: [
          { sectionIndex: 0, timeSeconds: 0 },
          { sectionIndex: 1, timeSeconds: 60 },
        ],
      },
    });
    await playVideo(page);
    await pauseVideo(page);
    await seekPlayer(page, 44.5);

    await expect(getLyricLine(page, 'Line 45 of')).toBeInViewport({ ratio: 1 });
  });

  test('is suspended by a touch until it is resumed', async ({ page }) => {
    await openVideoSong(page, { study: { syncPoints: SYNC_POINTS } });
    await playVideo(page);
    await swipe(page.getByTestId('sheet'), 0, -20);
    await seekPlayer(page, 86);
    await expectPosition(page, /^1:(2[7-9]|[3-5])/);
    await expect(getLyricLine(page, 'I soon will be')).not.toBeInViewport();

    await getButton(page, 'Resume follow').click();
    await expect(
      getLyricLine(page, 'And when I find Susanna'),
    ).toBeInViewport();
  });

  test('and autoscroll switch each other off', async ({ page }) => {
    await openVideoSong(page, {
      scrollSpeed: 1,
      study: { syncPoints: SYNC_POINTS },
    });
    await getButton(page, 'Practice controls').tap();
    await getButton(page, 'Start autoscroll').tap();
    await expect(getToggle(page, 'Follow')).not.toBeChecked();

    await tapToggle(page, 'Follow');
    await expect(getButton(page, 'Start autoscroll')).toBeVisible();
  });
});
