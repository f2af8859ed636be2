import { PRINT_SONGS } from '../fixtures/printSongs';
import { createVideoSong } from '../fixtures/videoSongs';
import { expect, getButton, openApp, openSong, test } from './support/app';
import { openPrintedPage } from './support/print';

/** 210 mm less two margins of 18 mm, in CSS pixels. Letter is wider. */
const A4_CONTENT_WIDTH = 657;

test('lyrics print at 12 pt with the transposed chords', async ({ page }) => {
  const printedPage = await openPrintedPage(page, {
    title: 'Alpha',
    body: '[C]hello [G/B]world',
    transpose: 2,
  });

  await expect(printedPage.locator('.chord')).toHaveText(['D', 'A/C#']);
  await expect(printedPage.locator('.line')).toHaveCSS('font-size', '16px');
});

test('HTML in a title or a lyric prints as text', async ({ page }) => {
  const markup = '<i>Rock</i> &amp; roll';

  const printedPage = await openPrintedPage(page, {
    title: markup,
    body: markup,
  });

  await expect(printedPage.locator('h1, .line')).toHaveText([markup, markup]);
});

for (const [name, song] of Object.entries(PRINT_SONGS)) {
  test(`the ${name} song fits the width of A4`, async ({ page }) => {
    const printedPage = await openPrintedPage(page, song);

    await printedPage.setViewportSize({ width: A4_CONTENT_WIDTH, height: 900 });
    // The style sheet's fallback would hide a tab line that is too long.
    await printedPage.addStyleTag({ content: 'pre { white-space: pre }' });

    expect(
      await printedPage.evaluate(() => document.documentElement.scrollWidth),
    ).toBe(A4_CONTENT_WIDTH);
  });
}

test('the e-mail has the title, the author, the transposed sheet and the video link', async ({
  page,
}) => {
  const { videoUrl } = createVideoSong();
  await openApp(page, {
    songs: [
      {
        title: 'Alpha',
        author: 'Abe',
        body: '[C]hello [G/B]world',
        transpose: 2,
        videoUrl,
      },
    ],
  });
  await openSong(page, 'Alpha');

  await getButton(page, 'Share by e-mail').tap();

  const draft = page.getByLabel('System sheet stand-in');
  await expect(draft).toContainText('Subject: Alpha – Abe');
  expect(await draft.locator('pre').textContent()).toBe(
    `Alpha\nAbe\n\nD     A/C#\nhello world\n\nVideo: ${videoUrl}`,
  );
});
