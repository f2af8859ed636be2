import type { Locator, Page } from '@playwright/test';
import type { ArchiveSeed, SongSeed } from '../../../dev/seedArchive';
import {
  expect,
  filterVisible,
  getSongRow,
  openApp,
  openSong,
  openTab,
} from './app';
import { dragTouch, getBox, getCenter } from './touch';

export const PLAYLIST_NAME = 'Friday';
export const SWIPE_DISTANCE = 200;

/** A finger that stops before its release starts no fling, during which Chromium drops the next tap. */
const HOLD_DURATION_MS = 100;

export function createNumberedSongs(songCount: number): SongSeed[] {
  return Array.from({ length: songCount }, (_, index) => ({
    title: `Song ${index}`,
    body: 'la',
  }));
}

export function createPlaylistSeed(songs: readonly SongSeed[]): ArchiveSeed {
  return {
    songs,
    playlists: [
      { name: PLAYLIST_NAME, songTitles: songs.map(song => song.title) },
    ],
  };
}

export async function openPlaylist(page: Page, name = PLAYLIST_NAME) {
  await openTab(page, 'Playlists');
  await getSongRow(page, name).tap();
  await expect(getHeading(page, name)).toBeVisible();
}

/** Starts the app with `songs` as one playlist and opens `title` from it. */
export async function openPlaylistSong(
  page: Page,
  songs: readonly SongSeed[],
  title: string,
) {
  await openApp(page, createPlaylistSeed(songs));
  await openPlaylist(page);
  await openSong(page, title);
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export function getEntryTitles(page: Page) {
  return page.getByTestId('entry-list').getByTestId('entry-title');
}

export function getCurrentPanelEntry(page: Page) {
  return page
    .getByTestId('playlist-panel')
    .locator('[aria-selected=true]')
    .getByTestId('entry-title');
}

export function getDragHandle(page: Page, name: string) {
  return page.getByRole('button', { name: `Reorder ${name}`, exact: true });
}

/** Drags a row by its handle onto another row, and releases it once that row has made room. */
export async function dragRow(page: Page, name: string, targetName: string) {
  const target = getDragHandle(page, targetName);
  const from = await getCenter(getDragHandle(page, name));
  const to = await getCenter(target);
  // The list starts to follow the finger only after its activation distance.
  const overshoot = Math.sign(to.y - from.y) * 16;
  await dragTouch(page, from, { x: from.x, y: to.y + overshoot }, () =>
    expect
      .poll(async () => Math.abs((await getCenter(target)).y - to.y))
      .toBeGreaterThan(48),
  );
}

/** Drags from the lower part of the sheet, below any tab block at its top. */
export async function swipeSheet(page: Page, deltaX: number, deltaY = 0) {
  const { x, y, width, height } = await getBox(
    filterVisible(page.getByTestId('song-swipe-area')),
  );
  const from = { x: x + (width - deltaX) / 2, y: y + height * 0.8 };
  await dragTouch(page, from, { x: from.x + deltaX, y: from.y + deltaY }, () =>
    page.waitForTimeout(HOLD_DURATION_MS),
  );
}

/** Swipes the sheet and waits for the song `title`. */
export async function swipeTo(
  page: Page,
  direction: 'left' | 'right',
  title: string,
) {
  await swipeSheet(
    page,
    direction === 'left' ? -SWIPE_DISTANCE : SWIPE_DISTANCE,
  );
  await expect(getHeading(page, title)).toBeVisible();
}

export async function getSheetOffset(page: Page) {
  return (await getScrollOffset(filterVisible(page.getByTestId('sheet')))).y;
}

export function getNeighborSheets(page: Page) {
  return page.getByTestId('neighbor-song').getByTestId('sheet');
}

export function getScrollOffset(locator: Locator) {
  return locator.evaluate(({ scrollLeft, scrollTop }) => ({
    x: scrollLeft,
    y: scrollTop,
  }));
}
