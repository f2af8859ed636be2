import type { Page } from '@playwright/test';
import type { ArchiveSeed } from '../../../dev/seedArchive';
import { getButton, openApp, openSong } from './app';

type FieldLabel =
  'Title' | 'Author' | 'Video link' | 'Notes' | 'Lyrics and chords';

export function getField(page: Page, label: FieldLabel) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getBodyField(page: Page) {
  return getField(page, 'Lyrics and chords');
}

export async function openNewSongEditor(
  page: Page,
  seed?: ArchiveSeed | 'sample',
) {
  await openApp(page, seed);
  await getButton(page, 'New song').first().tap();
}

export async function openSongEditor(
  page: Page,
  song: NonNullable<ArchiveSeed['songs']>[number],
) {
  await openApp(page, { songs: [song] });
  await openSong(page, song.title);
  await getButton(page, 'Edit song').tap();
}

export async function fillSong(
  page: Page,
  { title = 'Paper Boat', author = 'Abe', body = '' },
) {
  await getField(page, 'Title').fill(title);
  await getField(page, 'Author').fill(author);
  await getBodyField(page).fill(body);
}

/** Reloads without leaving the editor, once its draft contains `text`. */
export async function killApp(page: Page, text: string) {
  await page.waitForFunction(
    value => Object.values(localStorage).some(item => item.includes(value)),
    text,
  );
  await page.evaluate(() => window.preview.flushDatabase());
  await page.reload();
}
