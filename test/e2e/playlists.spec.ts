import {
  expect,
  getButton,
  getSongRow,
  getVisibleText,
  openApp,
  openTab,
  restartApp,
  test,
} from './support/app';
import {
  createNumberedSongs,
  createPlaylistSeed,
  dragRow,
  getDragHandle,
  getEntryTitles,
  getScrollOffset,
  openPlaylist,
} from './support/playlists';
import { dragTouch, getCenter, swipe } from './support/touch';
import { VIEWPORTS } from './support/viewports';

const SONGS = ['A', 'B', 'C'].map(title => ({ title }));

for (const device of ['tabletLandscape', 'phone'] as const) {
  test.describe(device, () => {
    test.use({ viewport: VIEWPORTS[device] });

    test('acceptance 6: dragging C to the top gives C, A, B, also after a restart', async ({
      page,
    }) => {
      await openApp(page, createPlaylistSeed(SONGS));
      await openPlaylist(page);

      await dragRow(page, 'C', 'A');

      await expect(getEntryTitles(page)).toHaveText(['C', 'A', 'B']);
      await restartApp(page);
      await openPlaylist(page);
      await expect(getEntryTitles(page)).toHaveText(['C', 'A', 'B']);
    });

    test('a new playlist receives songs in the order picked', async ({
      page,
    }) => {
      await openApp(page, { songs: SONGS });
      await openTab(page, 'Playlists');

      await getButton(page, 'New playlist').tap();
      await page.getByRole('textbox', { name: 'Name' }).fill('Encore');
      await getButton(page, 'Create').tap();
      await getButton(page, 'Add songs').tap();
      await page.getByRole('checkbox', { name: 'C, Traditional' }).tap();
      await page.getByRole('checkbox', { name: 'A, Traditional' }).tap();
      await getButton(page, 'Add 2 songs').tap();

      await expect(getEntryTitles(page)).toHaveText(['C', 'A']);
    });

    test('a swipe removes a song from the playlist and keeps it in the library', async ({
      page,
    }) => {
      await openApp(page, createPlaylistSeed(SONGS));
      await openPlaylist(page);

      await swipe(getButton(page, 'B, Traditional'), -140);
      await getButton(page, 'Remove').tap();

      await expect(getEntryTitles(page)).toHaveText(['A', 'C']);
      await restartApp(page);
      await expect(getButton(page, 'B, Traditional')).toBeVisible();
    });

    test('a touch drag on the rows scrolls a long playlist', async ({
      page,
    }) => {
      const songs = createNumberedSongs(40);
      await openApp(page, createPlaylistSeed(songs));
      await openPlaylist(page);

      await swipe(getSongRow(page, 'Song 6'), 0, -200);

      await expect
        .poll(
          async () => (await getScrollOffset(page.getByTestId('entry-list'))).y,
        )
        .toBeGreaterThan(100);
    });
  });
}

test('a second drag starts from the order of the first', async ({ page }) => {
  await openApp(page, createPlaylistSeed(SONGS));
  await openPlaylist(page);
  await dragRow(page, 'C', 'A');
  await expect(getEntryTitles(page)).toHaveText(['C', 'A', 'B']);

  await dragRow(page, 'A', 'B');

  await expect(getEntryTitles(page)).toHaveText(['C', 'B', 'A']);
});

for (const [gestureName, deltaX] of [
  ['tap', 0],
  ['horizontal swipe', -140],
] as const) {
  test(`a ${gestureName} on a drag handle leaves the rows usable`, async ({
    page,
  }) => {
    await openApp(page, createPlaylistSeed(SONGS));
    await openPlaylist(page);

    await swipe(getDragHandle(page, 'B'), deltaX);
    await getButton(page, 'C, Traditional').tap();

    await expect(getVisibleText(page, 'Playlist · 3 of 3')).toBeVisible();
  });
}

test('a drag in a scrolled playlist moves the song to the row under the finger', async ({
  page,
}) => {
  await openApp(page, createPlaylistSeed(createNumberedSongs(40)));
  await openPlaylist(page);
  await getSongRow(page, 'Song 20').evaluate(row =>
    row.scrollIntoView({ block: 'center' }),
  );

  await dragRow(page, 'Song 21', 'Song 19');

  await expect(getEntryTitles(page)).toContainText([
    'Song 18',
    'Song 21',
    'Song 19',
    'Song 20',
    'Song 22',
  ]);
});

test('holding a dragged song at the bottom edge scrolls the playlist', async ({
  page,
}) => {
  await openApp(page, createPlaylistSeed(createNumberedSongs(40)));
  await openPlaylist(page);
  const list = page.getByTestId('entry-list');
  const from = await getCenter(getDragHandle(page, 'Song 7'));

  await dragTouch(
    page,
    from,
    { x: from.x, y: VIEWPORTS.tabletLandscape.height - 4 },
    () =>
      expect
        .poll(async () => (await getScrollOffset(list)).y)
        .toBeGreaterThan(400),
  );

  await expect
    .poll(async () =>
      Number.parseInt(
        await getButton(list, 'Song 7, Traditional').innerText(),
        10,
      ),
    )
    .toBeGreaterThan(14);
});

test('dragged playlists keep their order after a restart', async ({ page }) => {
  const playlists = ['Friday', 'Saturday', 'Sunday'].map(name => ({
    name,
    songTitles: [],
  }));
  const rows = page.getByRole('button', { name: ', 0 songs' });
  await openApp(page, { songs: SONGS, playlists });
  await openTab(page, 'Playlists');

  await dragRow(page, 'Friday', 'Sunday');

  await expect(rows).toContainText(['Saturday', 'Sunday', 'Friday']);
  await restartApp(page);
  await openTab(page, 'Playlists');
  await expect(rows).toContainText(['Saturday', 'Sunday', 'Friday']);
});
