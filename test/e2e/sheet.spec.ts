import { SAMPLE_SONGS } from '../../dev/samples/sampleSongs';
import { LONG_TEXT_SONGS } from '../fixtures/longTextSongs';
import {
  expect,
  getButton,
  getChords,
  getVisibleText,
  openApp,
  openSong,
  test,
} from './support/app';
import { getBox, getCenter, setSlider, swipe } from './support/touch';
import { VIEWPORTS } from './support/viewports';

const createBody = lineCount =>
  Array.from(
    { length: lineCount },
    (_, index) => `[C]row the [G]boat ${index + 1}`,
  ).join('\n');

async function openSheet(page, song) {
  await openApp(page, { songs: [{ ...song, title: 'Alpha' }] });
  await openSong(page, 'Alpha');
  await getChords(page).first().waitFor();
}

const getScrollTop = page =>
  page.getByTestId('sheet').evaluate(sheet => sheet.scrollTop);

const scrollTo = (page, top) =>
  page
    .getByTestId('sheet')
    .evaluate((sheet, value) => (sheet.scrollTop = value), top);

/** The number at the end of the first line in view. */
function getTopLineNumber(page) {
  return page.getByTestId('sheet').evaluate(sheet => {
    const { top } = sheet.getBoundingClientRect();
    const lineNumbers = [...sheet.querySelectorAll('[role=group]')]
      .filter(line => line.getBoundingClientRect().bottom > top)
      .map(line => Number(line.ariaLabel.match(/\d+/)));
    return Math.min(...lineNumbers);
  });
}

test.describe('layout', () => {
  test.use({ viewport: VIEWPORTS.smallPhone });

  const danny = SAMPLE_SONGS.find(song => song.title === 'Danny Boy');
  for (const fontSize of [12, 26, 40]) {
    test(`no chord overlaps another or leaves the window at ${fontSize} pt`, async ({
      page,
    }) => {
      await page.setViewportSize({ width: 360, height: 4000 });
      await openSheet(page, {
        body: `${LONG_TEXT_SONGS[0].body}\n\n${danny.body}`,
        fontSize,
      });
      await getVisibleText(page, 'Chorus').waitFor();

      const boxes = await getChords(page).evaluateAll(chords =>
        chords.map(chord => {
          const range = document.createRange();
          range.selectNodeContents(chord);
          return range.getBoundingClientRect().toJSON();
        }),
      );

      const isOverlapping = (a, b) =>
        a !== b &&
        a.left < b.right &&
        b.left < a.right &&
        a.top < b.bottom &&
        b.top < a.bottom;
      expect(boxes.filter(a => boxes.some(b => isOverlapping(a, b)))).toEqual(
        [],
      );
      expect(boxes.filter(box => box.right > 360)).toEqual([]);
    });
  }

  test('a mid-word chord leaves no gap in its word', async ({ page }) => {
    await openSheet(page, { body: 'win[Gmaj7]dow' });

    const start = await getBox(getVisibleText(page, 'win'));
    const end = await getBox(getVisibleText(page, 'dow'));

    expect(end.x).toBeCloseTo(start.x + start.width, 0);
    expect(end.y).toBe(start.y);
  });

  test('a wide tab block scrolls horizontally', async ({ page }) => {
    await openSheet(page, {
      body: `[C]\n{tab}\ne|${'--0--'.repeat(30)}|\nB|--1--|\n{/tab}`,
    });
    const block = page.getByTestId('tab-block');

    await swipe(block, -120);

    await expect
      .poll(() => block.evaluate(element => element.scrollLeft))
      .toBeGreaterThan(0);
  });
});

test.describe('the reading position', () => {
  test.beforeEach(async ({ page }) => {
    await openSheet(page, { body: createBody(200) });
    await scrollTo(page, 1500);
    await expect.poll(() => getTopLineNumber(page)).toBeGreaterThan(20);
  });

  test('is kept when the text is resized', async ({ page }) => {
    const lineNumber = await getTopLineNumber(page);

    await setSlider(page, 'Font size', 40);

    await expect(getChords(page).first()).toHaveCSS('font-size', '32px');
    await expect
      .poll(async () => Math.abs((await getTopLineNumber(page)) - lineNumber))
      .toBeLessThanOrEqual(1);
  });

  test('is kept when the song is transposed', async ({ page }) => {
    const lineNumber = await getTopLineNumber(page);

    await getButton(page, 'Transpose up').tap();

    await expect(getChords(page).first()).toHaveText('C#');
    expect(await getTopLineNumber(page)).toBe(lineNumber);
  });

  test('is where autoscroll starts', async ({ page }) => {
    const scrollTop = await getScrollTop(page);

    await getButton(page, 'Start autoscroll').tap();

    await expect.poll(() => getScrollTop(page)).not.toBe(scrollTop);
    expect(await getScrollTop(page)).toBeGreaterThan(scrollTop);
  });
});

test.describe('autoscroll', () => {
  async function startAutoscroll(page, lineCount) {
    await openSheet(page, { body: createBody(lineCount), scrollSpeed: 10 });
    await getButton(page, 'Start autoscroll').tap();
    await expect.poll(() => getScrollTop(page)).toBeGreaterThan(10);
  }

  test('stops at the end of the song', async ({ page }) => {
    await startAutoscroll(page, 16);

    await expect(getButton(page, 'Start autoscroll')).toBeVisible();
    await expect(page.getByRole('group', { name: 'boat 16.' })).toBeInViewport({
      ratio: 1,
    });
  });

  test('pauses when the sheet is touched', async ({ page }) => {
    await startAutoscroll(page, 400);

    const { x, y } = await getCenter(page.getByTestId('sheet'));
    await page.touchscreen.tap(x, y);

    await expect(getButton(page, 'Start autoscroll')).toBeVisible();
  });

  test('stops when the screen is left', async ({ page }) => {
    await startAutoscroll(page, 400);

    await getButton(page, 'Edit song').tap();
    await getButton(page, 'Cancel').tap();

    await expect(getButton(page, 'Start autoscroll')).toBeVisible();
  });
});
