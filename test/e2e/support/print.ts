import type { Page } from '@playwright/test';
import type { SongSeed } from '../../../dev/seedArchive';
import { getButton, openApp, openSong } from './app';

/** Prints `song` in the app and returns a new page with the HTML that the print dialog received. */
export async function openPrintedPage(page: Page, song: SongSeed) {
  await openApp(page, { songs: [song] });
  await openSong(page, song.title);
  await getButton(page, 'Print song').tap();
  const html = await page.getByTitle('Printed page').getAttribute('srcdoc');
  const printedPage = await page.context().newPage();
  await printedPage.setContent(html!);
  return printedPage;
}
