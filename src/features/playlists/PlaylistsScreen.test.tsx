import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';
import {
  getPlaylistDetail,
  listPlaylists,
} from '../../database/playlistRepository';

const songs = [
  { title: 'Alpha', body: 'morning' },
  { title: 'Bravo', body: 'noon' },
  { title: 'Charlie', body: 'midnight' },
  { title: 'Delta', body: 'dawn' },
];

async function openPlaylists(
  playlists = [{ name: 'Friday', songTitles: ['Alpha', 'Bravo'] }],
) {
  const { database } = (await renderApp({ songs, playlists })).services;
  await userEvent.press(screen.getByRole('tab', { name: 'Playlists' }));
  const getNames = async () =>
    (await listPlaylists(database)).map(({ name }) => name);
  const getTitles = async () => {
    const [{ id }] = await listPlaylists(database);
    return (await getPlaylistDetail(database, id)).items.map(
      ({ title }) => title,
    );
  };
  return { database, getNames, getTitles };
}

async function openFriday() {
  const archive = await openPlaylists();
  await pressButton('Friday, 2 songs');
  await screen.findByTestId('entry-list');
  return archive;
}

async function submitNewName(name) {
  await pressButton('New playlist');
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await pressButton('Create');
}

async function runAction(buttonName, actionName) {
  fireEvent(
    await screen.findByRole('button', { name: buttonName }),
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
}

async function pickSong(title) {
  await userEvent.press(
    await screen.findByRole('checkbox', { name: `${title}, Traditional` }),
  );
}

const waitForValue = (getValue, expected) =>
  waitFor(async () => expect(await getValue()).toEqual(expected));

describe('playlists', () => {
  it('shows the empty state', async () => {
    await openPlaylists([]);

    expect(
      await screen.findByText('Create a playlist for your next set'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(81), 'The name can have at most 80 characters'],
  ])('rejects the name %j and keeps it in the field', async (name, message) => {
    const { getNames } = await openPlaylists([]);

    await submitNewName(name);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name').props.value).toBe(name);
    expect(await getNames()).toEqual([]);
  });

  it('trims a name of 80 characters and accepts it', async () => {
    const { getNames } = await openPlaylists([]);

    await submitNewName(` ${'x'.repeat(80)} `);

    await waitForValue(getNames, ['x'.repeat(80)]);
  });

  it('shows a failed save and saves on the next attempt', async () => {
    const { database, getNames } = await openPlaylists([]);
    database.failures.writes = true;
    await submitNewName('Encore');
    await screen.findByText(/The name couldn’t be saved/);

    database.failures.writes = false;
    await pressButton('Create');

    await waitForValue(getNames, ['Encore']);
  });

  it('renames a playlist', async () => {
    await openPlaylists();

    await pressButton('Rename Friday');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Saturday');
    await pressButton('Rename');

    expect(await screen.findByText('Saturday')).toBeOnTheScreen();
  });

  it('deletes a playlist only after confirmation', async () => {
    const { getNames } = await openPlaylists();
    await pressButton('Delete Friday');
    await screen.findByText('Delete “Friday”?');
    expect(await getNames()).toEqual(['Friday']);

    await pressButton('Delete playlist');

    await waitForValue(getNames, []);
  });
});

describe('playlist detail', () => {
  it('moves a song with an accessibility action', async () => {
    const { getTitles } = await openFriday();

    await runAction('Reorder Bravo', 'moveUp');

    await waitForValue(getTitles, ['Bravo', 'Alpha']);
  });

  it('offers no move past the start of the list', async () => {
    await openFriday();

    expect(
      screen.getByRole('button', { name: 'Reorder Alpha' }).props
        .accessibilityActions,
    ).toEqual([{ name: 'moveDown', label: 'Move down' }]);
  });

  it('stores a failed move on Retry', async () => {
    const { database, getTitles } = await openFriday();
    database.failures.writes = true;
    await runAction('Reorder Alpha', 'moveDown');
    await screen.findByText('Your change isn’t saved yet');

    database.failures.writes = false;
    await pressButton('Retry');

    await waitForValue(getTitles, ['Bravo', 'Alpha']);
  });

  it('opens the next song with an accessibility action', async () => {
    await openFriday();
    await userEvent.press(
      within(screen.getByTestId('entry-list')).getByText('Alpha'),
    );

    await runAction('Show playlist', 'nextSong');

    expect(
      await screen.findByRole('heading', { name: 'Bravo' }),
    ).toBeOnTheScreen();
  });
});

describe('Add songs', () => {
  it('marks the songs that are already in the playlist', async () => {
    await openFriday();

    await pressButton('Add songs');

    const row = await screen.findByRole('checkbox', {
      name: 'Alpha, Traditional, already added',
    });
    expect(row).toBeChecked();
    expect(row).toBeDisabled();
  });

  it('keeps the selection and its order across a search', async () => {
    const { getTitles } = await openFriday();
    await pressButton('Add songs');
    await pickSong('Delta');

    fireEvent.changeText(screen.getByLabelText('Search'), 'midnight');
    await screen.findByTestId('search-match');
    await pickSong('Charlie');
    await pressButton('Add 2 songs');

    await waitForValue(getTitles, ['Alpha', 'Bravo', 'Delta', 'Charlie']);
  });

  it('keeps the selection after a failed save and adds it on Retry', async () => {
    const { database, getTitles } = await openFriday();
    await pressButton('Add songs');
    await pickSong('Delta');
    database.failures.writes = true;
    await pressButton('Add 1 song');
    await screen.findByText('The songs weren’t added');

    database.failures.writes = false;
    await pressButton('Retry');

    await waitForValue(getTitles, ['Alpha', 'Bravo', 'Delta']);
  });
});
