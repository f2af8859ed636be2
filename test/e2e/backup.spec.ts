import type { Page } from '@playwright/test';
import { createVideoSong, VIDEO_SONG_TITLE } from '../fixtures/videoSongs';
import {
  BACKUP_URL,
  backUp,
  closeDialog,
  openExistingAccount,
  openLibrary,
  openSubscribedAccount,
  reopenAccount,
  restore,
  setBillingState,
  startRestore,
  submitCredentials,
} from './support/account';
import {
  test as base,
  expect,
  getButton,
  getChords,
  getSongRow,
  getVisibleText,
  openApp,
  openSong,
  restartApp,
} from './support/app';
import { getEntryTitles, openPlaylist } from './support/playlists';
import { expectPlayerRate, expectPosition, playVideo } from './support/video';

const test = base.extend<{ secondDevice: Page }>({
  secondDevice: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    await runTest(await context.newPage());
    await context.close();
  },
});

const seed = {
  songs: [
    { title: 'Alpha', body: '[C]hello [G/B]world', transpose: 2 },
    { title: 'Берёза', body: 'after mid[Am]night 🎸' },
    { title: 'Gamma' },
  ],
  playlists: [
    { name: 'Friday gig', songTitles: ['Gamma', 'Alpha', 'Берёза'] },
    { name: 'Campfire', songTitles: ['Alpha'] },
  ],
};

const localSeed = { songs: [{ title: 'Local song' }] };

async function createBackup(page: Page, archive = seed) {
  const email = await openSubscribedAccount(page, archive);
  await backUp(page);
  return email;
}

async function expectOnlyLocalSong(page: Page) {
  await restartApp(page);
  await expect(getSongRow(page, 'Local song')).toBeVisible();
  await expect(getSongRow(page, 'Alpha')).toHaveCount(0);
}

test('acceptance 11: a second device restores the songs and playlists', async ({
  page,
  secondDevice,
}) => {
  await openExistingAccount(secondDevice, await createBackup(page));

  await restore(secondDevice);

  await openLibrary(secondDevice);
  for (const { title } of seed.songs) {
    await expect(getSongRow(secondDevice, title)).toBeVisible();
  }
  await openPlaylist(secondDevice, 'Friday gig');
  await expect(getEntryTitles(secondDevice)).toHaveText([
    'Gamma',
    'Alpha',
    'Берёза',
  ]);
  await openPlaylist(secondDevice, 'Campfire');
  await expect(getEntryTitles(secondDevice)).toHaveText(['Alpha']);
});

test('restored songs keep their offset and can be searched', async ({
  page,
  secondDevice,
}) => {
  await openExistingAccount(secondDevice, await createBackup(page), localSeed);

  await restore(secondDevice);

  await openLibrary(secondDevice);
  await openSong(secondDevice, 'Alpha');
  await expect(getChords(secondDevice)).toHaveText(['D', 'A/C#']);
  await getButton(secondDevice, 'Back').tap();
  await expect(getSongRow(secondDevice, 'Local song')).toHaveCount(0);
  await secondDevice.getByRole('textbox', { name: 'Search' }).fill('midn');
  await expect(secondDevice.getByTestId('search-match')).toHaveText('midnight');
});

test('a song lower in the stack shows its restored state', async ({
  page,
  secondDevice,
}) => {
  const id = '7b0a3c52-8d1e-4f6a-9c47-2e5b8d90a1f3';
  const study = { playbackRate: 0.75, positionSeconds: 42 };
  const email = await createBackup(page, {
    songs: [createVideoSong({ id, study, transpose: 2 })],
  });
  await openApp(secondDevice, { songs: [createVideoSong({ id })] });
  await openSong(secondDevice, VIDEO_SONG_TITLE);
  await getButton(secondDevice, 'Suggest a key').tap();
  await getButton(secondDevice, /Settings/).tap();
  await getButton(secondDevice, /^Account & Backup/).tap();
  await submitCredentials(secondDevice, 'Sign in', email);

  await restore(secondDevice);

  await getButton(secondDevice, 'Back').tap();
  await getButton(secondDevice, 'Back').tap();
  await expect(getChords(secondDevice).first()).toHaveText('A');
  await expectPosition(secondDevice, /^0:42/);
  await playVideo(secondDevice);
  await expectPlayerRate(secondDevice, 0.75);
});

test('a fresh device asks before it replaces the backup', async ({
  page,
  secondDevice,
}) => {
  await openExistingAccount(secondDevice, await createBackup(page));

  await getButton(secondDevice, 'Back up now').tap();

  await expect(
    getVisibleText(secondDevice, /has 3 songs\. This device has 0 songs/),
  ).toBeVisible();
  await closeDialog(secondDevice, 'Cancel');
  await getButton(secondDevice, 'Restore from backup').tap();
  await expect(
    getVisibleText(secondDevice, /has 3 songs and 2 playlists/),
  ).toBeVisible();
});

test('a backup written during the confirmation is not replaced', async ({
  page,
  secondDevice,
}) => {
  await openExistingAccount(secondDevice, await createBackup(page));
  await getButton(secondDevice, 'Back up now').tap();
  await getButton(secondDevice, 'Replace backup').waitFor();
  await backUp(page);

  await getButton(secondDevice, 'Replace backup').tap();

  await expect(
    getVisibleText(secondDevice, 'The backup has just changed'),
  ).toBeVisible();
});

test('a lapsed subscription blocks backup and allows restore', async ({
  page,
}) => {
  await createBackup(page);
  await setBillingState(page, 'lapsed');

  await reopenAccount(page);

  await expect(getVisibleText(page, 'Subscription expired')).toBeVisible();
  await expect(getButton(page, 'Back up now')).toBeDisabled();
  await restore(page);
});

test('a truncated download leaves the archive unchanged', async ({
  page,
  secondDevice,
}) => {
  await openExistingAccount(secondDevice, await createBackup(page), localSeed);
  await secondDevice.route(BACKUP_URL, async route => {
    const body = await (await route.fetch()).text();
    await route.fulfill({ body: body.slice(0, body.length / 2) });
  });

  await startRestore(secondDevice);

  await expect(getButton(secondDevice, 'Retry')).toBeVisible();
  await expectOnlyLocalSong(secondDevice);
});

test('Cancel aborts the download and leaves the archive unchanged', async ({
  page,
  secondDevice,
}) => {
  await openExistingAccount(secondDevice, await createBackup(page), localSeed);
  await secondDevice.route(BACKUP_URL, () => {});
  const download = secondDevice.waitForRequest(BACKUP_URL);
  await startRestore(secondDevice);
  await download;

  const failedRequest = secondDevice.waitForEvent('requestfailed');
  await closeDialog(secondDevice, 'Cancel');

  expect(await failedRequest).toBe(await download);
  await expectOnlyLocalSong(secondDevice);
});

test('a backup from a newer app version is refused', async ({ page }) => {
  await openSubscribedAccount(page, localSeed);
  await page.evaluate(() =>
    window.preview.services.api.sendRequest({
      method: 'put',
      path: '/backup',
      query: { schemaVersion: 2, deviceName: 'iPad' },
      headers: { 'If-None-Match': '*' },
      json: '{"songs":[],"playlists":[],"entries":[],"settings":{}}',
      isAuthenticated: true,
    }),
  );

  await getButton(page, 'Restore from backup').tap();

  await expect(
    page.getByRole('heading', { name: 'Update the app to restore' }),
  ).toBeVisible();
  await expectOnlyLocalSong(page);
});
