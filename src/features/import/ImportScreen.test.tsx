import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { FakeServer, refuse } from '../../../test/FakeServer';
import { expectText, fillField } from '../../../test/renderAccount';
import { mountApp, pressButton } from '../../../test/renderApp';
import { createApiClient } from '../../api/createApiClient';

async function renderImport(getOverrides = _services => ({})) {
  const server = new FakeServer();
  const { services } = await createTestServices({}, server);
  mountApp({ ...services, ...getOverrides(services) });
  await pressButton('Import from web');
  return { services, server };
}

async function searchArtist(artist: string) {
  await fillField('Artist', artist);
  await pressButton('Search');
}

it('finds a pasted artist despite control characters', async () => {
  await renderImport();

  await searchArtist('\u00a0Coldplay\u0007\r\n');

  await expectText('1 track');
});

it.each([
  [' ', 'Enter an artist, a title or both'],
  ['a'.repeat(201), 'The artist can have at most 200 characters'],
])('sends no search for invalid terms (case %#)', async (artist, message) => {
  const { server } = await renderImport();

  await searchArtist(artist);

  await expectText(message);
  expect(server.requestedRoutes).toEqual([]);
});

it('repeats a failed search on Retry', async () => {
  const { server } = await renderImport();
  server.overrides.set('get /import/search', () =>
    refuse(503, 'lyrics_unavailable'),
  );
  await searchArtist('Coldplay');
  await expectText('The lyrics catalogue isn’t answering');
  server.overrides.clear();

  await pressButton('Retry');

  await expectText('Yellow');
});

it('repeats a failed lyrics request on Retry', async () => {
  const { server } = await renderImport();
  server.overrides.set('get /import/lyrics', () => refuse(500, 'internal'));
  await searchArtist('Coldplay');
  await pressButton('Yellow, Coldplay');
  await expectText('The server has a problem');
  server.overrides.clear();

  await pressButton('Retry');

  expect(await screen.findByDisplayValue('Placeholder line')).toBeOnTheScreen();
});

it('opens the editor without lyrics when the track has left the catalogue', async () => {
  const { server } = await renderImport();
  server.overrides.set('get /import/lyrics', () =>
    refuse(404, 'track_not_found'),
  );
  await searchArtist('Coldplay');

  await pressButton('Yellow, Coldplay');

  expect(await screen.findByLabelText('Lyrics and chords')).toHaveDisplayValue(
    '',
  );
});

it('keeps the typed artist while the connection is lost', async () => {
  const { services } = await renderImport();
  await fillField('Artist', 'Coldplay');

  act(() => services.connectivity.setIsOnline(false));
  await expectText('Import needs a connection');
  act(() => services.connectivity.setIsOnline(true));
  await pressButton('Search');

  await expectText('Yellow');
});

it('says so when the build has no server address', async () => {
  await renderImport(services => ({
    api: createApiClient({ ...services, baseUrl: null }),
  }));

  await searchArtist('Coldplay');

  await expectText('Not available in this version');
  expect(screen.queryByText('Retry')).toBeNull();
});
