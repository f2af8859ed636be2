import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../test/renderApp';

async function openSong() {
  const { services } = await renderApp({
    songs: [{ title: 'Alpha', body: '[C]hello [G/B]world', transpose: 1 }],
  });
  await pressButton('Alpha, Traditional');
  return services;
}

it('prints the song at its current offset', async () => {
  const { printService } = await openSong();

  await pressButton('Transpose up');
  await screen.findByLabelText('Transposition +2');
  await pressButton('Print song');

  expect(printService.lastRequest.getState().html).toContain('>A/C#<');
});

it('shares the song at its current offset', async () => {
  const { shareService } = await openSong();

  await pressButton('Transpose up');
  await screen.findByLabelText('Transposition +2');
  await pressButton('Share by e-mail');

  expect(shareService.lastRequest.getState().body).toContain(
    'D     A/C#\nhello world',
  );
});

it('opens no second system sheet while one is open', async () => {
  const { printService, shareService } = await openSong();
  jest.spyOn(printService, 'printHtml').mockReturnValue(new Promise(() => {}));

  await pressButton('Print song');
  await pressButton('Share by e-mail');

  expect(screen.getByRole('button', { name: 'Print song' })).toBeBusy();
  expect(shareService.lastRequest.getState()).toBeNull();
});

it.each([
  ['printService', 'Print song', 'Couldn’t print “Alpha”'],
  ['shareService', 'Share by e-mail', 'Couldn’t share “Alpha”'],
])('shows a failure of %s with Retry', async (serviceName, label, message) => {
  const service = (await openSong())[serviceName];
  service.isFailing = true;
  await pressButton(label);
  await screen.findByText(message);

  service.isFailing = false;
  await pressButton('Retry');

  await waitFor(() => expect(service.lastRequest.getState()).not.toBeNull());
});
