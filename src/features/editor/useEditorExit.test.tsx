import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import {
  BODY_LABEL,
  fillFields,
  getStoredSongs,
  openSongEditor,
  renderNewSongEditor,
  renderSongEditor,
  waitForSongScreen,
} from '../../../test/editorActions';
import { createTestServices } from '../../../test/createTestServices';
import { mountApp, pressButton } from '../../../test/renderApp';
import type { Services } from '../../services/Services';
import {
  getDraftKey,
  readDraft,
  readInterruptedTarget,
  writeDraft,
} from './drafts';
import { createFields } from './editorFields';

/** Unmounts the app without leaving the editor, once the draft has `body`. */
async function killAndRestartApp(services: Services, body: string) {
  const store = services.keyValueStore;
  await waitFor(async () => {
    const target = await readInterruptedTarget(store);
    expect(await readDraft(store, target!)).toMatchObject({ body });
  });
  screen.unmount();
  mountApp(services);
}

describe('discard prompt', () => {
  it('is skipped without changes', async () => {
    await renderSongEditor({ title: 'Alpha' });

    await pressButton('Cancel');

    expect(await waitForSongScreen()).toBeOnTheScreen();
  });

  it('leaves the song and no draft behind when confirmed', async () => {
    const { database, keyValueStore } = await renderSongEditor({
      title: 'Alpha',
    });
    await fillFields({ Title: 'Beta' });

    await pressButton('Cancel');
    await pressButton('Discard changes');

    await waitForSongScreen();
    const [song] = await getStoredSongs(database);
    expect(song?.title).toBe('Alpha');
    expect(await readDraft(keyValueStore, { songId: song?.id })).toBeNull();
  });

  it('opens on the hardware back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderNewSongEditor();
    await fillFields({ Title: 'Beta' });
    const handlers = addListener.mock.calls.map(([, handler]) => handler);
    addListener.mockRestore();

    // Android calls the newest handler first, until one handles the event.
    act(() => {
      handlers.reverse().some(handler => handler());
    });

    expect(await screen.findByText('Discard this song?')).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('is offered at the next launch', async () => {
    const services = await renderNewSongEditor();
    await fillFields({ Title: 'Paper Boat', [BODY_LABEL]: '[C]sail' });
    await killAndRestartApp(services, '[C]sail');

    await screen.findByText('Continue editing “Paper Boat”?');
    await pressButton('Continue');

    expect(await screen.findByLabelText(BODY_LABEL)).toHaveDisplayValue(
      '[C]sail',
    );
  });

  it('waits in the editor of its song after "Not now"', async () => {
    const services = await renderSongEditor({ title: 'Alpha', body: 'old' });
    await fillFields({ [BODY_LABEL]: 'new' });
    await killAndRestartApp(services, 'new');
    await pressButton('Not now');
    await waitFor(() => expect(screen.queryByText('Not now')).toBeNull());

    await openSongEditor('Alpha');

    expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue('new');
  });

  it('gives way to the stored song when discarded', async () => {
    const services = await renderSongEditor({ title: 'Alpha', body: 'old' });
    await fillFields({ [BODY_LABEL]: 'new' });
    await killAndRestartApp(services, 'new');
    await pressButton('Continue');

    await pressButton('Discard');
    await pressButton('Discard changes');

    expect(await screen.findByDisplayValue('old')).toBeOnTheScreen();
  });

  it('is deleted by Save', async () => {
    const { keyValueStore } = await renderNewSongEditor();
    await fillFields({ Title: 'Paper Boat', Author: 'Abe' });

    await pressButton('Save');

    await waitForSongScreen();
    expect(await readDraft(keyValueStore, {})).toBeNull();
  });

  it('of an import is saved with the web as its source', async () => {
    const { services } = await createTestServices();
    const importedSong = { title: 'Yellow', author: 'Abe', body: 'look' };
    await writeDraft(
      services.keyValueStore,
      { importedSong },
      createFields({ ...importedSong, body: '[G]look' }),
    );
    mountApp(services);
    await pressButton('Continue');

    await pressButton('Save');

    await waitForSongScreen();
    expect(await getStoredSongs(services.database)).toMatchObject([
      { body: '[G]look', source: 'web' },
    ]);
  });

  it('is ignored when it is unreadable', async () => {
    const { services } = await createTestServices();
    await services.keyValueStore.setItem(getDraftKey({}), '{"title":');
    mountApp(services);

    await pressButton('New song');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('');
  });

  it('is kept when the editor fails to read it', async () => {
    const { services } = await createTestServices();
    const { keyValueStore } = services;
    const draft = createFields({ title: 'Paper Boat', author: '', body: '' });
    await keyValueStore.setItem(getDraftKey({}), JSON.stringify(draft));
    const getItem = jest
      .spyOn(keyValueStore, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    mountApp(services);

    await pressButton('New song');
    await screen.findByLabelText('Title');

    getItem.mockRestore();
    expect(await readDraft(keyValueStore, {})).toEqual(draft);
  });
});
