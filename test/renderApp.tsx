import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import type { ArchiveSeed } from '../dev/seedArchive';
import { App } from '../src/App';
import type { Services } from '../src/services/Services';
import { createTestServices } from './createTestServices';

export function mountApp(services: Services) {
  render(<App services={services} />);
  // The provider renders its children once the platform has reported the insets.
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider'), 'insetsChange', {
    nativeEvent: {
      insets: { top: 24, right: 0, bottom: 20, left: 0 },
      frame: { x: 0, y: 0, width: 750, height: 1334 },
    },
  });
}

/** Renders the whole app on an in-memory database and waits for the library. */
export async function renderApp(seed: ArchiveSeed = {}) {
  const { services, songs } = await createTestServices(seed);
  mountApp(services);
  await screen.findByRole('button', { name: 'New song' });
  return { services, songs };
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}
