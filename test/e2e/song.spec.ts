import {
  expect,
  getButton,
  getChords,
  getVisibleText,
  openApp,
  openSong,
  openTab,
  restartApp,
  test,
} from './support/app';
import { setSlider } from './support/touch';

test('acceptance 3: a transposition is shown and kept', async ({ page }) => {
  await openApp(page, {
    songs: [{ title: 'Alpha', body: '[C]hello [G/B]world' }],
  });
  await openSong(page, 'Alpha');

  await getButton(page, 'Transpose up').tap();
  await getButton(page, 'Transpose up').tap();

  await expect(getChords(page)).toHaveText(['D', 'A/C#']);
  await expect(page.getByTestId('offset')).toHaveText('+2');
  await restartApp(page);
  await openSong(page, 'Alpha');
  await expect(page.getByTestId('offset')).toHaveText('+2');
});

test('acceptance 4: the lightbulb suggests the best offset', async ({
  page,
}) => {
  await openApp(page, {
    songs: [{ title: 'Alpha', body: '[A]one [D]two [E]three [F#m]four' }],
  });
  await openTab(page, 'Settings');
  for (const name of ['G', 'C', 'D', 'Em']) {
    await page.getByRole('checkbox', { name, exact: true }).tap();
  }
  await openTab(page, 'Library');
  await openSong(page, 'Alpha');

  await getButton(page, 'Suggest a key').tap();

  await expect(getVisibleText(page, 'Transpose −2')).toBeVisible();
  await expect(getVisibleText(page, '100%')).toBeVisible();
});

test('acceptance 5: font size and speed are kept per song', async ({
  page,
}) => {
  const fontSize = page.getByRole('slider', { name: 'Font size' });
  const scrollSpeed = page.getByRole('slider', { name: 'Scroll speed' });
  await openApp(page, {
    songs: [{ title: 'Alpha', body: 'first song' }, { title: 'Beta' }],
  });
  await openSong(page, 'Alpha');
  await setSlider(page, 'Font size', 30);
  await setSlider(page, 'Scroll speed', 7);

  await getButton(page, 'Back').tap();
  await openSong(page, 'Beta');
  await expect(fontSize).toHaveAttribute('aria-valuenow', '20');
  await restartApp(page);
  await openSong(page, 'Alpha');

  await expect(getVisibleText(page, 'first song')).toHaveCSS(
    'font-size',
    '30px',
  );
  await expect(scrollSpeed).toHaveAttribute('aria-valuenow', '7');
});
