import { VIDEO_SONG_BODY, VIDEO_SONG_TITLE } from '../fixtures/videoSongs';
import {
  expect,
  getButton,
  getVisibleText,
  openSong,
  restartApp,
  test,
} from './support/app';
import { getBodyField, getField } from './support/editor';
import { swipe } from './support/touch';
import {
  countPlayerLoads,
  decreaseRate,
  expectPlayerRate,
  expectPlayerState,
  expectPosition,
  getPlayerHeight,
  getResizeHandle,
  getTimeButton,
  getToggle,
  markSection,
  openVideoSong,
  pauseVideo,
  playVideo,
  seekPlayer,
  setIsOnline,
  tapToggle,
} from './support/video';
import { VIEWPORTS } from './support/viewports';

// The first chorus is one second long, so that the trainer finishes quickly.
const MARKS = [
  ['Verse 1', 5],
  ['Chorus', 30],
  ['Verse 2', 31],
  ['Chorus', 70],
] as const;

for (const device of ['phone', 'tablet'] as const) {
  test(`a whole study session on a ${device}`, async ({ page }) => {
    test.slow();
    const viewport = VIEWPORTS[device];
    const getLoadCount = countPlayerLoads(page);
    await page.setViewportSize(viewport);

    await test.step('attach a link', async () => {
      await openVideoSong(page, { videoUrl: null, fontSize: 16 });
      await getButton(page, 'Edit song').tap();
      await getField(page, 'Video link').fill('https://youtu.be/aB3dE5fG7hI');
      await getButton(page, 'Save').tap();
      await playVideo(page);
      await pauseVideo(page);
    });

    await test.step('mark the sections', async () => {
      await tapToggle(page, 'Mark');
      for (const [sectionName, timeSeconds] of MARKS) {
        await markSection(page, sectionName, timeSeconds);
      }
      await getButton(page, 'Done').tap();
    });

    await test.step('loop the chorus at 0.6×', async () => {
      await seekPlayer(page, 30);
      await expectPosition(page, '0:30');
      await getToggle(page, 'Loop Chorus').tap();
      await decreaseRate(page, 1, 0.6);
      await expectPlayerRate(page, 0.6);
    });

    await test.step('train up to 1×', async () => {
      await tapToggle(page, 'Speed up');
      await getButton(page, 'Decrease passes per step').tap();
      await expect(getVisibleText(page, 'Full speed reached')).toBeVisible({
        timeout: 60_000,
      });
      await expectPlayerRate(page, 1);
      await getButton(page, 'Practice controls').tap();
    });

    await test.step('resize, rotate and transpose', async () => {
      await swipe(getResizeHandle(page), 0, 60);
      await expect.poll(() => getPlayerHeight(page)).toBe(280);
      await page.setViewportSize({
        width: viewport.height,
        height: viewport.width,
      });
      await getButton(page, 'Transpose down').click();
      await page.setViewportSize(viewport);
      await expectPlayerState(page, 'PLAYING');
    });

    await test.step('go offline and back', async () => {
      await setIsOnline(page, false);
      await expect(
        getVisibleText(page, 'Video unavailable offline'),
      ).toBeVisible();
      await setIsOnline(page, true);
      await playVideo(page);
    });

    await test.step('edit the song', async () => {
      await getButton(page, 'Edit song').tap();
      await expectPlayerState(page, 'PAUSED');
      await getBodyField(page).fill(`[Intro]\n[G] [D]\n\n${VIDEO_SONG_BODY}`);
      await getButton(page, 'Save').tap();
      await expect(getToggle(page, 'Loop Chorus')).toBeChecked();
      expect(getLoadCount()).toBe(1);
    });

    await test.step('restart', async () => {
      await restartApp(page);
      await openSong(page, VIDEO_SONG_TITLE);
      await expectPlayerState(page, 'CUED');
      await expect(getVisibleText(page, 'Loop 0:30 – 0:31')).toBeVisible();
      await expect(getTimeButton(page, 'Verse 1', '0:05')).toBeAttached();
      await expect(getTimeButton(page, 'Chorus', '1:10')).toBeAttached();
      await expect(page.getByTestId('offset')).toHaveText('−1');
      expect(await getPlayerHeight(page)).toBe(280);
      await tapToggle(page, 'Speed up');
      await expect(
        page.getByRole('group', { name: 'passes per step' }),
      ).toContainText('1');
      expect(getLoadCount()).toBe(2);
    });
  });
}
