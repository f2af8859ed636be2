import type { Page } from '@playwright/test';
import {
  getButton,
  getSongRow,
  getVisibleText,
  openApp,
  openSong,
  openTab,
  setDatabaseFailures,
} from '../e2e/support/app';
import {
  createPlaylistSeed,
  getDragHandle,
  getNeighborSheets,
  openPlaylist,
  swipeTo,
} from '../e2e/support/playlists';
import { getCenter, swipe } from '../e2e/support/touch';
import { LONG_TEXT_SONGS } from '../fixtures/longTextSongs';
import { captureState } from './captureState';

const SET_NAME = 'Friday, first set';
const LONG_NAME =
  'Saturday matinee at the Northern Counties Amateur Mandolin Orchestra summer fête';
const LONG_TEXT_SEED = {
  songs: LONG_TEXT_SONGS,
  playlists: [
    { name: LONG_NAME, songTitles: LONG_TEXT_SONGS.map(song => song.title) },
  ],
};

async function openSampleList(page: Page) {
  await openApp(page, 'sample');
  await openTab(page, 'Playlists');
}

async function openSampleSet(page: Page) {
  await openApp(page, 'sample');
  await openPlaylist(page, SET_NAME);
}

async function pickSongs(page: Page) {
  await openSampleSet(page);
  await getButton(page, 'Add songs').tap();
  await page.getByRole('checkbox', { name: 'Amazing Grace' }).tap();
  await page.getByRole('checkbox', { name: 'Danny Boy' }).tap();
}

async function searchPicker(page: Page, query: string) {
  await pickSongs(page);
  await page.getByRole('textbox', { name: 'Search' }).fill(query);
}

async function showPanel(page: Page) {
  const toggle = getButton(page, /(Show|Hide) playlist/);
  if ((await toggle.getAttribute('aria-expanded')) === 'false') {
    await toggle.tap();
  }
}

captureState('playlists-empty', async page => {
  await openApp(page);
  await openTab(page, 'Playlists');
});

captureState('playlists', openSampleList);

captureState('playlists-long-text', async page => {
  await openApp(page, LONG_TEXT_SEED);
  await openTab(page, 'Playlists');
});

captureState('playlists-unreadable', async page => {
  await openApp(page, 'sample');
  await getSongRow(page, 'Danny Boy').waitFor();
  await setDatabaseFailures(page, { reads: true });
  await openTab(page, 'Playlists');
});

captureState('playlists-name-missing', async page => {
  await openSampleList(page);
  await getButton(page, 'New playlist').tap();
  await getButton(page, 'Create').tap();
});

captureState('playlists-rename-failed', async page => {
  await openSampleList(page);
  await getButton(page, 'Rename Campfire').tap();
  await setDatabaseFailures(page, { writes: true });
  await getButton(page, 'Rename').tap();
});

captureState('playlists-delete', async page => {
  await openSampleList(page);
  await getButton(page, 'Delete Campfire').tap();
});

captureState('playlist-swiped', async page => {
  await openSampleSet(page);
  await swipe(getSongRow(page, 'Hard Times'), -140);
});

captureState('playlist-dragging', async page => {
  await openSampleSet(page);
  const { x, y } = await getCenter(
    getDragHandle(page, 'House of the Rising Sun'),
  );
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x, y - 90, { steps: 12 });
});

captureState('playlist-unreadable', async page => {
  await openSampleList(page);
  await getSongRow(page, 'Campfire').waitFor();
  await setDatabaseFailures(page, { reads: true });
  await getSongRow(page, 'Campfire').tap();
});

captureState('playlist-gone', async page => {
  await openSampleList(page);
  await getSongRow(page, 'Campfire').waitFor();
  await page.evaluate(() =>
    window.preview.services.database.executeBatch([
      ["UPDATE playlists SET deleted_at = updated_at WHERE name = 'Campfire'"],
    ]),
  );
  await getSongRow(page, 'Campfire').tap();
  await getVisibleText(page, 'This playlist is gone').waitFor();
});

captureState('playlist-empty', async page => {
  await openApp(page, createPlaylistSeed([]));
  await openPlaylist(page);
});

captureState('playlist-long-text', async page => {
  await openApp(page, LONG_TEXT_SEED);
  await openPlaylist(page, LONG_NAME);
});

captureState('add-songs', pickSongs);

captureState('add-songs-search', async page => {
  await searchPicker(page, 'home');
  await page.getByTestId('search-match').first().waitFor();
});

captureState('add-songs-no-matches', async page => {
  await searchPicker(page, 'xylophone');
  await getVisibleText(page, 'No matches').waitFor();
});

captureState('add-songs-failed', async page => {
  await pickSongs(page);
  await setDatabaseFailures(page, { writes: true });
  await getButton(page, 'Add 2 songs').tap();
});

captureState('add-songs-empty-library', async page => {
  await openApp(page, createPlaylistSeed([]));
  await openPlaylist(page);
  await getButton(page, 'Add songs').tap();
});

captureState('playlist-song', async page => {
  await openSampleSet(page);
  await openSong(page, 'House of the Rising Sun');
});

captureState('playlist-song-swiped', async page => {
  await openSampleSet(page);
  await openSong(page, 'Hard Times');
  await getNeighborSheets(page).first().waitFor();
  await swipeTo(page, 'left', 'House of the Rising Sun');
});

captureState('playlist-song-panel', async page => {
  await openApp(page, LONG_TEXT_SEED);
  await openPlaylist(page, LONG_NAME);
  await openSong(page, 'Exercise 6');
  await showPanel(page);
});

for (const [serviceName, label] of [
  ['printService', 'Print song'],
  ['shareService', 'Share by e-mail'],
]) {
  captureState(
    `song-${serviceName.replace('Service', '')}-failed`,
    async page => {
      await openSampleSet(page);
      await openSong(page, 'Hard Times');
      await page.evaluate(name => {
        window.preview.services[name].isFailing = true;
      }, serviceName);
      await getButton(page, label).tap();
    },
  );
}
