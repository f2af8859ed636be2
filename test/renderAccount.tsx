import { screen, userEvent } from '@testing-library/react-native';
import type { ArchiveSeed } from '../dev/seedArchive';
import { SESSION_CACHE_KEY } from '../src/features/account/session/sessionStore';
import type { Services } from '../src/services/Services';
import { createTestServices } from './createTestServices';
import { FakeServer } from './FakeServer';
import { mountApp, pressButton } from './renderApp';

export const EMAIL = 'ada@example.com';
export const PASSWORD = 'correct horse';
export const ACTIVE_EXPIRY = '2999-01-15T12:00:00Z';

interface AccountOptions {
  seed?: ArchiveSeed;
  expiresAt?: string | null;
  isSignedIn?: boolean;
  /** The payload of a backup that another device has written. */
  backup?: object;
  services?: (services: Services) => Partial<Services>;
}

export async function openAccountScreen(services: Services) {
  mountApp(services);
  await userEvent.press(await screen.findByRole('tab', { name: 'Settings' }));
  await pressButton(/^Account & Backup/);
}

/** Renders the app at Account & Backup, against a server that has one account. */
export async function renderAccount({
  seed,
  expiresAt = ACTIVE_EXPIRY,
  isSignedIn = true,
  backup,
  services: getOverrides,
}: AccountOptions = {}) {
  const server = new FakeServer();
  const user = server.addUser(EMAIL, PASSWORD, expiresAt);
  const { services } = await createTestServices(seed, server);
  Object.assign(services, getOverrides?.(services));
  if (backup) {
    server.storeBackup(user, JSON.stringify(backup), 'iPad');
  }
  if (isSignedIn) {
    const { token, account } = server.createSession(user);
    await services.tokenStore.setToken(token);
    await services.keyValueStore.setItem(
      SESSION_CACHE_KEY,
      JSON.stringify({ account, entitlement: null, syncedRevision: null }),
    );
  }
  await openAccountScreen(services);
  await screen.findByText(
    isSignedIn
      ? /^(None|Active until .*|Expired on .*)$/
      : 'Keep your songs safe',
  );
  return { services, server, user };
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function expectText(text: string | RegExp) {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
