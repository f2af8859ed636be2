import {
  getButton,
  getSongRow,
  getVisibleText,
  openApp,
  openTab,
} from '../e2e/support/app';
import { swipe } from '../e2e/support/touch';
import { LONG_TEXT_SONGS } from '../fixtures/longTextSongs';
import { captureState } from './captureState';

captureState('library-empty', page => openApp(page));

captureState('library', page => openApp(page, 'sample'));

captureState('library-long-text', page =>
  openApp(page, { songs: LONG_TEXT_SONGS }),
);

captureState('library-long-title', page =>
  openApp(page, { songs: LONG_TEXT_SONGS.slice(0, 3) }),
);

captureState('library-search', async page => {
  await openApp(page, 'sample');
  await page.getByRole('textbox', { name: 'Search' }).fill('midnight');
  await getVisibleText(page, '2 matches').waitFor();
});

captureState('library-no-matches', async page => {
  await openApp(page, 'sample');
  await page.getByRole('textbox', { name: 'Search' }).fill('xylophone');
  await getVisibleText(page, 'No matches').waitFor();
});

captureState('library-swiped', async page => {
  await openApp(page, 'sample');
  await swipe(getSongRow(page, 'Danny Boy'), -140);
});

captureState('library-delete', async page => {
  await openApp(page, 'sample');
  await swipe(getSongRow(page, 'Danny Boy'), -140);
  await getButton(page, 'Delete').tap();
});

captureState('archive-unreadable', async page => {
  await page.addInitScript(() => {
    window.databaseFailures = { reads: true, writes: true };
  });
  await page.goto('/');
  await getButton(page, 'Retry').waitFor();
});

captureState('error-boundary', async page => {
  await openApp(page, 'sample');
  await getSongRow(page, 'Danny Boy').waitFor();
  // React throws when it renders an object as a playlist's name.
  await page.evaluate(() => {
    Object.assign(window.preview.services.database, {
      queryRows: async () => [{ id: 'malformed', name: {} }],
    });
  });
  await openTab(page, 'Playlists');
  await getVisibleText(page, 'Something went wrong').waitFor();
});
