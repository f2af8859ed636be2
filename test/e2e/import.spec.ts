import { getInput, openImport, searchWeb } from './support/account';
import {
  expect,
  getButton,
  getVisibleText,
  openApp,
  test,
} from './support/app';
import { getBodyField, getField } from './support/editor';

test('acceptance 8: Import says that it needs a connection', async ({
  page,
  context,
}) => {
  await openApp(page);
  await context.setOffline(true);

  await getButton(page, 'Import from web').tap();

  await expect(getVisibleText(page, 'Import needs a connection')).toBeVisible();
  await expect(getButton(page, 'Search')).toBeDisabled();
});

test('acceptance 9: an imported track is saved with source web', async ({
  page,
}) => {
  await openImport(page);
  await searchWeb(page, 'Coldplay', 'Yellow');
  await getButton(page, 'Yellow, Coldplay · Parachutes').tap();

  await expect(getBodyField(page)).toHaveValue(/^This is placeholder text/);
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('heading', { name: 'Yellow' })).toBeVisible();
  const songs = await page.evaluate(() =>
    window.preview.services.database.queryRows(
      'SELECT title, author, source FROM songs',
    ),
  );
  expect(songs).toEqual([
    { title: 'Yellow', author: 'Coldplay', source: 'web' },
  ]);
});

test('a track without lyrics opens with title and author only', async ({
  page,
}) => {
  await openImport(page);
  await searchWeb(page, '', 'washerwoman');
  await getButton(page, /No lyrics$/).tap();

  await expect(getBodyField(page)).toHaveValue('');
  await expect(getField(page, 'Title')).toHaveValue('The Irish Washerwoman');
  await expect(getField(page, 'Author')).toHaveValue('Traditional');
});

test('the keyboard moves from artist to title, then searches', async ({
  page,
}) => {
  await openImport(page);

  await getInput(page, 'Artist').fill('traditional');
  await page.keyboard.press('Enter');
  await expect(getInput(page, 'Title')).toBeFocused();
  await page.keyboard.press('Enter');

  await expect(getVisibleText(page, '3 tracks')).toBeVisible();
});

test('URL syntax in a search term stays text', async ({ page }) => {
  await openImport(page);

  await searchWeb(page, 'Coldplay&title=Yellow#%');

  await expect(getVisibleText(page, 'No tracks found')).toBeVisible();
});
