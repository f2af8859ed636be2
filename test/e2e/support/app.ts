import {
  test as base,
  expect,
  type Locator,
  type Page,
} from '@playwright/test';
import type { ArchiveSeed } from '../../../dev/seedArchive';

export { expect };

/** Fails a test whose page throws an uncaught error. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', error => errors.push(error));
    await runTest(page);
    expect(errors).toEqual([]);
  },
});

/** Starts the app. `seed` is applied whenever it starts with an empty archive. */
export async function openApp(page: Page, seed?: ArchiveSeed | 'sample') {
  if (typeof seed === 'object') {
    await page.addInitScript(value => {
      window.archiveSeed = value;
    }, seed);
  }
  await page.goto(seed === 'sample' ? '/?sample' : '/');
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
}

export async function restartApp(page: Page) {
  await page.evaluate(() => window.preview.flushDatabase());
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Library' })).toBeVisible();
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Screens below the current one, and a song's neighbors in a playlist, stay in the document. */
export function filterVisible(locator: Locator) {
  return locator
    .filter({ visible: true })
    .and(locator.page().locator(':not([data-testid=neighbor-song] *)'));
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return filterVisible(page.getByText(text, { exact: true }));
}

export function getSongRow(page: Page, title: string) {
  return page.getByRole('button', { name: `${title}, ` }).first();
}

export async function openSong(page: Page, title: string) {
  await getSongRow(page, title).tap();
  await expect(
    page.getByRole('heading', { name: title, exact: true }),
  ).toBeVisible();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).tap();
}

export function getChords(page: Page) {
  return filterVisible(page.getByTestId('chord'));
}

export function setDatabaseFailures(
  page: Page,
  failures: { reads?: boolean; writes?: boolean },
) {
  return page.evaluate(value => {
    Object.assign(window.preview.services.database.failures, value);
  }, failures);
}
