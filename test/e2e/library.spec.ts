import { generateSongs } from '../bench/support/generateSongs';
import {
  expect,
  getButton,
  getSongRow,
  getVisibleText,
  openApp,
  openSong,
  restartApp,
  test,
} from './support/app';
import { getBox, swipe } from './support/touch';

async function createSong(page, title, author) {
  await getButton(page, 'New song').tap();
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await page.getByRole('textbox', { name: 'Author' }).fill(author);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await getButton(page, 'Back').tap();
}

async function jumpToLetter(page, letter) {
  const index = page.getByRole('slider', { name: 'Jump to authors by letter' });
  const { x, y, width, height } = await getBox(index.getByText(letter));
  await page.touchscreen.tap(x + width / 2, y + height / 2);
}

test('acceptance 1: a fresh install shows the empty state', async ({
  page,
}) => {
  await openApp(page);

  await expect(getVisibleText(page, 'No songs yet')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([
    'New song',
    'Import from web',
  ]);
});

test('acceptance 2: authors are sorted from A to Z', async ({ page }) => {
  await openApp(page);

  await createSong(page, 'Wonderwall Test', 'Zed');
  await createSong(page, 'Alpha', 'Abe');

  const abe = await getBox(page.getByRole('heading', { name: 'Abe' }).first());
  const zed = await getBox(page.getByRole('heading', { name: 'Zed' }).last());
  expect(abe.y).toBeLessThan(zed.y);
});

test('acceptance 12: search highlights a word of the lyrics', async ({
  page,
}) => {
  await openApp(page, {
    songs: [
      { title: 'Night Train', body: '[C]leaving at mid[G]night' },
      { title: 'Morning', body: '[C]up at dawn' },
    ],
  });

  await page.getByRole('textbox', { name: 'Search' }).fill('midnight');

  await expect(page.getByTestId('search-match')).toHaveText(['midnight']);
  await expect(getSongRow(page, 'Night Train')).toBeVisible();
  await expect(getSongRow(page, 'Morning')).toBeHidden();
});

test('scrolling loads further search results', async ({ page }) => {
  const songs = Array.from({ length: 50 }, (_, index) => ({
    title: `Reel ${index + 1}`,
  }));
  await openApp(page, { songs });
  await page.getByRole('textbox', { name: 'Search' }).fill('reel');
  await getVisibleText(page, '50 matches').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getSongRow(page, 'Reel 50')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a swiped and confirmed song stays deleted after a restart', async ({
  page,
}) => {
  await openApp(page, { songs: [{ title: 'Alpha' }, { title: 'Beta' }] });

  await swipe(getSongRow(page, 'Alpha'), -150);
  await getButton(page, 'Delete').tap();
  await getButton(page, 'Delete song').tap();
  await expect(getSongRow(page, 'Alpha')).toBeHidden();
  await restartApp(page);

  await expect(getSongRow(page, 'Beta')).toBeVisible();
  await expect(getSongRow(page, 'Alpha')).toBeHidden();
});

test('the index jumps to the first author with a letter', async ({ page }) => {
  await openApp(page, {
    songs: [...generateSongs(300, 0), { title: 'Expected', author: 'Quartet' }],
  });
  await expect(page.getByRole('slider').getByText('Q')).toHaveCSS(
    'color',
    'rgb(17, 17, 17)',
  );

  await jumpToLetter(page, 'Q');

  await expect(getSongRow(page, 'Expected')).toBeInViewport();
});

test('an author header stays visible while its songs scroll', async ({
  page,
}) => {
  const songs = Array.from({ length: 60 }, (_, index) => ({
    title: `Reel ${index + 1}`,
  }));
  await openApp(page, { songs });

  await swipe(page.getByTestId('author-list'), 0, -300);

  await expect(getVisibleText(page, 'Reel 1')).not.toBeInViewport();
  await expect(
    page.getByRole('heading', { name: 'Traditional' }).last(),
  ).toBeInViewport();
});

test('a row shows the new offset after returning from its song', async ({
  page,
}) => {
  await openApp(page, { songs: [{ title: 'Alpha', body: '[C]hello' }] });
  await openSong(page, 'Alpha');

  await getButton(page, 'Transpose up').tap();
  await getButton(page, 'Back').tap();

  await expect(getSongRow(page, 'Alpha')).toContainText('C#');
});

test('the tap that opens a song presses nothing on its screen', async ({
  page,
}) => {
  await openApp(page, { songs: [{ title: 'Alpha' }] });
  await page.evaluate(() =>
    addEventListener('click', () => (window.hasClicked = true), true),
  );

  await openSong(page, 'Alpha');

  expect(await page.evaluate(() => window.hasClicked)).toBeUndefined();
});
