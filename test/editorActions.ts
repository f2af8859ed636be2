import { screen, userEvent } from '@testing-library/react-native';
import type { SongSeed } from '../dev/seedArchive';
import { getSong, listSongSummaries } from '../src/database/songRepository';
import type { Database } from '../src/services/Database';
import { pressButton, renderApp } from './renderApp';

export const BODY_LABEL = 'Lyrics and chords';

export async function renderNewSongEditor(songs: SongSeed[] = []) {
  const { services } = await renderApp({ songs });
  await pressButton('New song');
  await screen.findByLabelText('Title');
  return services;
}

export async function openSongEditor(title: string) {
  await pressButton(new RegExp(`^${title}, `));
  await pressButton('Edit song');
  await screen.findByLabelText('Title');
}

export async function renderSongEditor(song: SongSeed) {
  const { services } = await renderApp({ songs: [song] });
  await openSongEditor(song.title);
  return services;
}

/** Replaces the text of each field, given by its label. */
export async function fillFields(textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await userEvent.paste(screen.getByLabelText(label), text);
  }
}

export function waitForSongScreen() {
  return screen.findByRole('button', { name: 'Edit song' });
}

export async function getStoredSongs(database: Database) {
  const summaries = await listSongSummaries(database);
  return Promise.all(summaries.map(({ id }) => getSong(database, id)));
}
