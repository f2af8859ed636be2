import { getErrorVideoId } from '../../dev/youtube/reservedVideoIds';
import {
  expect,
  getButton,
  getChords,
  getSongRow,
  getVisibleText,
  openApp,
  openSong,
  openTab,
  restartApp,
  setDatabaseFailures,
  test,
} from './support/app';
import {
  fillSong,
  getBodyField,
  getField,
  killApp,
  openNewSongEditor,
  openSongEditor,
} from './support/editor';
import { VIEWPORTS } from './support/viewports';

test('a pasted sheet is converted, previewed, saved and transposed', async ({
  page,
}) => {
  await openNewSongEditor(page);
  await fillSong(page, { body: 'Intro: G D\n\nG       C\nrow the boat home' });

  await getButton(page, 'Convert').tap();
  await openTab(page, 'Preview');
  await expect(getChords(page)).toHaveText(['G', 'D', 'G', 'C']);
  await getButton(page, 'Save').tap();
  await getButton(page, 'Transpose up').tap();

  await expect(getChords(page)).toHaveText(['G#', 'D#', 'G#', 'C#']);
});

test('Save takes the title and author from unconverted ChordPro', async ({
  page,
}) => {
  await openNewSongEditor(page);
  await getBodyField(page).fill('{title: Paper Boat}\n{artist: Abe}\n[C]sail');

  await getButton(page, 'Save').tap();
  await getButton(page, 'Convert and save').tap();

  await expect(getChords(page)).toHaveText(['C']);
  await getButton(page, 'Back').tap();
  await expect(getSongRow(page, 'Paper Boat')).toBeVisible();
});

test('Save returns to the song that was being edited', async ({ page }) => {
  await openSongEditor(page, { title: 'Alpha', body: '[C]hello' });
  await getBodyField(page).fill('[D]hello');

  await getButton(page, 'Save').tap();

  await expect(getChords(page)).toHaveText(['D']);
  await getButton(page, 'Back').tap();
  await expect(getSongRow(page, 'Alpha')).toBeVisible();
});

test('typing continues at the caret after each insertion', async ({ page }) => {
  await openSongEditor(page, { title: 'Alpha', body: '[Am]row home' });
  await getBodyField(page).tap();
  await page.keyboard.press('End');
  for (let index = 0; index < 'home'.length; index += 1) {
    await page.keyboard.press('ArrowLeft');
  }

  await getButton(page, 'Insert Am').tap();
  await page.keyboard.type('on ');
  await getButton(page, 'Insert brackets').tap();
  await page.keyboard.type('E7');

  await expect(getBodyField(page)).toHaveValue('[Am]row [Am]on [E7]home');
});

test('Keep editing leaves the typed text in place', async ({ page }) => {
  await openNewSongEditor(page);
  await fillSong(page, { body: '[C]sail' });

  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Keep editing').tap();

  await expect(getVisibleText(page, 'Discard this song?')).toBeHidden();
  await expect(getBodyField(page)).toHaveValue('[C]sail');
});

test('text from a failed save survives a kill and can then be saved', async ({
  page,
}) => {
  await openNewSongEditor(page);
  await fillSong(page, { body: '[C]sail' });
  await setDatabaseFailures(page, { writes: true });
  await getButton(page, 'Save').tap();
  await expect(getVisibleText(page, 'The song wasn’t saved')).toBeVisible();

  await killApp(page, '[C]sail');
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Save').tap();

  await expect(getChords(page)).toHaveText(['C']);
  await restartApp(page);
  await getButton(page, 'New song').tap();
  await expect(getBodyField(page)).toHaveValue('');
});

test('Edit link on a removed video focuses the video field', async ({
  page,
}) => {
  const videoUrl = `https://youtu.be/${getErrorVideoId(100)}`;
  await openApp(page, { songs: [{ title: 'Alpha', videoUrl }] });
  await openSong(page, 'Alpha');

  await getButton(page, 'Edit link').tap();

  await expect(getField(page, 'Video link')).toBeFocused();
});

test.describe('on a phone', () => {
  test.use({ viewport: VIEWPORTS.smallPhone });

  test('the details make room for the body and return for an error', async ({
    page,
  }) => {
    await openNewSongEditor(page);
    await getBodyField(page).fill('[C]sail');
    await expect(getField(page, 'Title')).toBeHidden();

    await getButton(page, 'Save').tap();

    await expect(getVisibleText(page, 'Enter a title')).toBeVisible();
    await expect(getField(page, 'Title')).toBeFocused();
  });

  test('rotating keeps the focus and the caret', async ({ page }) => {
    await openNewSongEditor(page);
    await getBodyField(page).tap();
    await page.keyboard.type('row ');

    await page.setViewportSize(VIEWPORTS.phoneLandscape);
    await expect(getField(page, 'Title')).toBeVisible();
    await page.keyboard.type('home');

    await expect(getBodyField(page)).toHaveValue('row home');
  });
});
