import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { mountApp, pressButton } from '../../../test/renderApp';

it('opens the same archive on Retry after a failure', async () => {
  const { services } = await createTestServices({
    songs: [{ title: 'Alpha' }],
  });
  services.database.failures.reads = true;
  mountApp(services);
  await screen.findByText('Your songs couldn’t be opened');
  services.database.failures.reads = false;

  await pressButton('Retry');

  expect(await screen.findByText('Alpha')).toBeOnTheScreen();
});

it('asks for an update when the archive is from a newer app', async () => {
  const { services } = await createTestServices();
  await services.database.executeBatch([['PRAGMA user_version = 99']]);

  mountApp(services);

  expect(
    await screen.findByText(/Update the app to open them/),
  ).toBeOnTheScreen();
});
