import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';

it('returns to the library after a screen has thrown', async () => {
  const { services } = await renderApp({ songs: [{ title: 'Alpha' }] });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(services.wakeLock, 'acquire').mockImplementation(() => {
    throw new Error('Native module is missing');
  });
  await pressButton('Alpha, Traditional');
  await screen.findByText('Something went wrong');

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', { name: 'New song' }),
  ).toBeOnTheScreen();
});
