import type { Locator, Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const MOVE_COUNT = 12;
/** A release sooner after the last move starts a fling, and Chromium drops the tap that stops one. */
const FLING_TIMEOUT_MS = 150;

function waitForFrame(page: Page) {
  return page.evaluate(() => new Promise(requestAnimationFrame));
}

export async function getBox(locator: Locator) {
  await locator.waitFor();
  const box = await locator.boundingBox();
  if (!box) {
    throw new Error(`No bounding box for ${locator}`);
  }
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags one finger with real touch events. `beforeRelease` runs while it is still down. */
export async function dragTouch(
  page: Page,
  from: Point,
  to: Point,
  beforeRelease?: () => Promise<unknown>,
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [from],
  });
  for (let step = 1; step <= MOVE_COUNT; step++) {
    await waitForFrame(page);
    const x = from.x + ((to.x - from.x) * step) / MOVE_COUNT;
    const y = from.y + ((to.y - from.y) * step) / MOVE_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await waitForFrame(page);
  await beforeRelease?.();
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

export async function swipe(locator: Locator, deltaX: number, deltaY = 0) {
  const from = await getCenter(locator);
  await dragTouch(locator.page(), from, {
    x: from.x + deltaX,
    y: from.y + deltaY,
  });
}

export async function setSlider(page: Page, name: string, value: number) {
  const slider = page.getByRole('slider', { name });
  await slider.scrollIntoViewIfNeeded();
  const min = Number(await slider.getAttribute('aria-valuemin'));
  const max = Number(await slider.getAttribute('aria-valuemax'));
  const { x, y, width, height } = await getBox(slider);
  await dragTouch(
    page,
    await getCenter(slider),
    {
      x: x + (width * (value - min)) / (max - min),
      y: y + height / 2,
    },
    () => page.waitForTimeout(FLING_TIMEOUT_MS),
  );
}
