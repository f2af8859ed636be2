import type { Page } from '@playwright/test';
import { test } from '../e2e/support/app';
import { VIEWPORTS } from '../e2e/support/viewports';

/** Covers the longest transition and the delay of a loading indicator. */
const ANIMATION_TIMEOUT_MS = 400;

/** Registers one test per viewport, which writes screenshots/NAME.WIDTHxHEIGHT.THEME.png. */
export function captureState(
  name: string,
  arrange: (page: Page) => Promise<unknown>,
) {
  for (const viewport of Object.values(VIEWPORTS)) {
    const size = `${viewport.width}x${viewport.height}`;
    test(`${name} ${size}`, async ({ page }) => {
      await page.setViewportSize(viewport);
      await arrange(page);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
        await page.screenshot({
          path: `screenshots/${name}.${size}.${colorScheme}.png`,
          style: '#dev-panel { display: none }',
        });
      }
    });
  }
}
