import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';
import { listSongSummaries } from '../../database/songRepository';

const songs = [
  { title: 'Wonderwall Test', author: 'Zed', body: '[C]after mid[G]night' },
  { title: 'Alpha', author: 'Abe', body: '[C]hello [G/B]world', transpose: 2 },
];

async function requestDeletion(name) {
  fireEvent(
    await screen.findByRole('button', { name }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'swipeAction' },
    },
  );
}

it('shows the empty state for an empty archive', async () => {
  await renderApp();

  expect(screen.getByText('No songs yet')).toBeOnTheScreen();
});

it('shows the chords of a row at the offset of its song', async () => {
  await renderApp({ songs });

  expect(await screen.findByText('D A/C#')).toBeOnTheScreen();
});

it('highlights a match in the lyrics', async () => {
  await renderApp({ songs });

  await userEvent.paste(screen.getByLabelText('Search'), 'midn');

  expect(await screen.findByTestId('search-match')).toHaveTextContent(
    'midnight',
  );
});

it('shows "No matches" when nothing matches', async () => {
  await renderApp({ songs });

  await userEvent.paste(screen.getByLabelText('Search'), 'xylophone');

  expect(await screen.findByText('No matches')).toBeOnTheScreen();
});

it('keeps the song until its deletion is confirmed', async () => {
  const { services } = await renderApp({ songs });

  await requestDeletion('Alpha, Abe');

  expect(await screen.findByText('Delete “Alpha”?')).toBeOnTheScreen();
  expect(await listSongSummaries(services.database)).toHaveLength(2);
});

it('deletes the song after confirmation', async () => {
  await renderApp({ songs });

  await requestDeletion('Alpha, Abe');
  await pressButton('Delete song');

  await waitFor(() =>
    expect(screen.queryByText('Alpha')).not.toBeOnTheScreen(),
  );
});
