import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';
import { getSettings } from '../../database/settingsRepository';

async function openSettings(playableChords = []) {
  const { services } = await renderApp({ settings: { playableChords } });
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await screen.findByText('Chords you can play');
  return expected =>
    waitFor(async () =>
      expect(await getSettings(services.database)).toMatchObject(expected),
    );
}

it('offers 12 roots in 7 qualities', async () => {
  await openSettings();

  expect(screen.getAllByRole('checkbox')).toHaveLength(84);
});

it('stores a selected chord', async () => {
  const expectStored = await openSettings(['G']);

  await userEvent.press(screen.getByLabelText('F#m'));

  await expectStored({ playableChords: ['G', 'F#m'] });
});

it('removes a deselected chord', async () => {
  const expectStored = await openSettings(['G', 'C']);

  await userEvent.press(screen.getByLabelText('G'));

  await expectStored({ playableChords: ['C'] });
});

it('stores the default scroll speed', async () => {
  const expectStored = await openSettings();

  fireEvent(screen.getByLabelText('Scroll speed'), 'valueChange', 7);

  await expectStored({ defaultScrollSpeed: 7 });
});

it('shows the font licence', async () => {
  await openSettings();

  await pressButton(/Font licences/);

  expect(
    await screen.findByText(/SIL OPEN FONT LICENSE Version 1\.1/),
  ).toBeOnTheScreen();
});
