import type { Page } from '@playwright/test';
import type { FakePlayer } from '../../../dev/youtube/FakePlayer';
import { formatTime } from '../../../src/domain/video/formatTime';
import { ALL_RATES } from '../../../src/domain/video/playbackRate';
import { PlayerState } from '../../../src/features/video/page/youTubePlayer';
import {
  createVideoSong,
  type VideoSongOptions,
} from '../../fixtures/videoSongs';
import { expect, getButton, openApp, openSong } from './app';
import { getBox } from './touch';

declare global {
  interface Window {
    /** Defined in the player's iframe. */
    fakePlayer?: FakePlayer;
  }
}

export async function openVideoSong(page: Page, options?: VideoSongOptions) {
  const song = createVideoSong(options);
  await openApp(page, { songs: [song] });
  await openSong(page, song.title);
}

export function getPlayerFrame(page: Page) {
  return page.getByTitle('Video player');
}

/** Calls `callback` in the browser with the stand-in player, once it exists. */
export async function evaluatePlayer<Result, Argument>(
  page: Page,
  callback: (player: FakePlayer, argument: Argument) => Result,
  argument?: Argument,
): Promise<Result> {
  const player = await page.waitForFunction(
    () => document.querySelector('iframe')?.contentWindow?.fakePlayer,
  );
  return player.evaluate(callback, argument);
}

export function getPlayerTime(page: Page) {
  return evaluatePlayer(page, player => player.getExactTime());
}

export async function expectPlayerState(
  page: Page,
  state: keyof typeof PlayerState,
) {
  await expect
    .poll(() => evaluatePlayer(page, player => player.getPlayerState()))
    .toBe(PlayerState[state]);
}

export async function expectPlayerRate(page: Page, rate: number) {
  await expect
    .poll(() => evaluatePlayer(page, player => player.getPlaybackRate()))
    .toBe(rate);
}

export function getTimeline(page: Page) {
  return page.getByRole('slider', { name: 'Video position' });
}

export async function expectPosition(page: Page, text: string | RegExp) {
  await expect(getTimeline(page)).toHaveAttribute('aria-valuetext', text);
}

/** Starts playback and waits until the app knows the duration. */
export async function playVideo(page: Page) {
  await getButton(page, 'Play video').tap();
  await expectPlayerState(page, 'PLAYING');
  await expect(getTimeline(page)).toBeEnabled();
}

export async function pauseVideo(page: Page) {
  await getButton(page, 'Pause video').tap();
  await expect(getButton(page, 'Play video')).toBeVisible();
}

/** Seeks with the player's own controls. */
export function seekPlayer(page: Page, timeSeconds: number) {
  return evaluatePlayer(
    page,
    (player, seconds) => player.seekTo(seconds),
    timeSeconds,
  );
}

export function getToggle(page: Page, name: string) {
  return page.getByRole('switch', { name, exact: true });
}

/** Taps a toggle, first opening the panel that holds it in the compact layout. */
export async function tapToggle(page: Page, name: string) {
  await getButton(page, 'Practice controls').waitFor();
  if (!(await getToggle(page, name).isVisible())) {
    await getButton(page, 'Practice controls').tap();
  }
  await getToggle(page, name).tap();
}

export function setIsOnline(page: Page, isOnline: boolean) {
  return page.evaluate(
    value => window.preview.services.connectivity.setIsOnline(value),
    isOnline,
  );
}

export function terminatePlayerProcess(page: Page) {
  return getPlayerFrame(page).evaluate(iframe =>
    iframe.contentWindow.terminateProcess(),
  );
}

/** Returns a function that reports how often a page has loaded the IFrame API. */
export function countPlayerLoads(page: Page) {
  let loadCount = 0;
  page.on('request', request => {
    loadCount += Number(request.url().endsWith('/fake-iframe-api.js'));
  });
  return () => loadCount;
}

export function getResizeHandle(page: Page) {
  return page.getByRole('slider', { name: 'Video size' });
}

export async function getPlayerHeight(page: Page) {
  return Math.round((await getBox(getPlayerFrame(page))).height);
}

export function getTimeButton(page: Page, sectionName: string, time: string) {
  return getButton(page, `Play ${sectionName} from ${time}`);
}

/** Marks a section at `timeSeconds`. The player must be paused and in Mark mode. */
export async function markSection(
  page: Page,
  sectionName: string,
  timeSeconds: number,
) {
  await seekPlayer(page, timeSeconds);
  await expectPosition(page, formatTime(timeSeconds));
  await getButton(page, `Mark ${sectionName}`).tap();
  await expect(
    getTimeButton(page, sectionName, formatTime(timeSeconds)),
  ).toBeAttached();
}

/** Taps "Decrease speed" from `fromRate` down to `toRate`. */
export async function decreaseRate(
  page: Page,
  fromRate: number,
  toRate: number,
) {
  await getButton(page, `Speed ${fromRate}×`).tap();
  for (const rate of ALL_RATES.filter(
    value => value < fromRate && value >= toRate,
  ).reverse()) {
    await getButton(page, 'Decrease speed').tap();
    await expect(getButton(page, `Speed ${rate}×`)).toBeVisible();
  }
}

export function getSeekLog(page: Page) {
  return evaluatePlayer(page, player => player.seekLog);
}
