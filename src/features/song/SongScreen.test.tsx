import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';
import { getSong } from '../../database/songRepository';

async function openSong(song = {}, playableChords = []) {
  const { services, songs } = await renderApp({
    songs: [{ title: 'Alpha', body: '[A]one [D]two', ...song }],
    settings: { playableChords },
  });
  await pressButton('Alpha, Traditional');
  await screen.findByTestId('offset');
  const expectStored = expected =>
    waitFor(async () =>
      expect(await getSong(services.database, songs[0].id)).toMatchObject(
        expected,
      ),
    );
  return { services, expectStored };
}

it('exposes a lyric line as one accessibility element', async () => {
  await openSong({ body: 'lan[G]tern [C]light' });

  expect(
    await screen.findByLabelText('lantern light. Chords: G, C'),
  ).toBeOnTheScreen();
});

it('stores the offset and leaves the body unchanged', async () => {
  const { expectStored } = await openSong();

  await pressButton('Transpose down');

  await expectStored({ transpose: -1, body: '[A]one [D]two' });
});

it('stores the font size', async () => {
  const { expectStored } = await openSong();

  fireEvent(screen.getByLabelText('Font size'), 'valueChange', 30);

  await expectStored({ fontSize: 30 });
});

it('stores a failed change on Retry', async () => {
  const { services, expectStored } = await openSong();
  services.database.failures.writes = true;
  await pressButton('Transpose up');
  await screen.findByText('Your change isn’t saved yet');
  services.database.failures.writes = false;

  await pressButton('Retry');

  await expectStored({ transpose: 1 });
});

it('keeps the display on while the song is open', async () => {
  const { services } = await openSong();

  expect(services.wakeLock.isHeld).toBe(true);
});

it('releases the display when the song is left', async () => {
  const { services } = await openSong();

  await pressButton('Back');

  expect(services.wakeLock.isHeld).toBe(false);
});

describe('the lightbulb', () => {
  it('links to Settings when no chords are playable', async () => {
    await openSong();

    await pressButton('Suggest a key');
    await screen.findByText('Choose your chords in Settings');
    await pressButton('Open Settings');

    expect(await screen.findByText('Chords you can play')).toBeOnTheScreen();
  });

  it('says when the song has no chords', async () => {
    await openSong({ body: 'only words' }, ['G']);

    await pressButton('Suggest a key');

    expect(
      await screen.findByText('This song has no chords'),
    ).toBeOnTheScreen();
  });

  it('names the chords that remain unplayable', async () => {
    await openSong({ body: '[A]one [D7]two' }, ['G']);

    await pressButton('Suggest a key');

    expect(
      await screen.findByText(/1 of 2 chords\. Still to learn: C7\./),
    ).toBeOnTheScreen();
  });

  it('applies an offset relative to the stored body', async () => {
    const { expectStored } = await openSong({ transpose: 5 }, ['G', 'C']);

    await pressButton('Suggest a key');
    await pressButton('Apply');

    await expectStored({ transpose: -2 });
  });
});
