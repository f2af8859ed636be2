import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addDays, format } from 'date-fns';
import { refuse, RESET_CODE } from '../../../test/FakeServer';
import {
  EMAIL,
  expectText,
  fillField,
  openAccountScreen,
  PASSWORD,
  renderAccount,
} from '../../../test/renderAccount';
import { pressButton } from '../../../test/renderApp';
import { createServerBilling } from '../../api/serverBilling';
import { SESSION_CACHE_KEY } from './session/sessionStore';

async function submitCredentials(
  action: string,
  email: string,
  password: string,
) {
  await userEvent.press(screen.getByRole('tab', { name: action }));
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton(action);
}

describe('signed out', () => {
  const renderSignedOut = () => renderAccount({ isSignedIn: false });

  it('signs in with an address typed with capitals and spaces', async () => {
    await renderSignedOut();

    await submitCredentials('Sign in', ' Ada@Example.com ', PASSWORD);

    await expectText('Active until 15 Jan 2999');
  });

  it('keeps the token out of the cached session', async () => {
    const { services } = await renderSignedOut();

    await submitCredentials('Sign in', EMAIL, PASSWORD);
    await expectText(EMAIL);

    const cache = await services.keyValueStore.getItem(SESSION_CACHE_KEY);
    expect(cache).toContain(EMAIL);
    expect(cache).not.toContain(await services.tokenStore.getToken());
  });

  it('keeps the typed address after a wrong password', async () => {
    await renderSignedOut();

    await submitCredentials('Sign in', EMAIL, 'wrong');

    await expectText('Wrong e-mail or password');
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
  });

  it.each([
    ['new@example.com', 'short', 'Use at least 8 characters'],
    ['new@example.com', 'a'.repeat(129), 'Use at most 128 characters'],
    ['new.example.com', PASSWORD, 'Enter an address like name@example.com'],
    [EMAIL, PASSWORD, /already has an account/],
  ])(
    'refuses to create the account %s (case %#)',
    async (email, password, message) => {
      await renderSignedOut();

      await submitCredentials('Create account', email, password);

      await expectText(message);
    },
  );

  it('names the delay after too many attempts', async () => {
    const { server } = await renderSignedOut();
    server.overrides.set('post /auth/sign-in', () => ({
      ...refuse(429, 'rate_limited'),
      headers: { 'retry-after': '530' },
    }));

    await submitCredentials('Sign in', EMAIL, PASSWORD);

    await expectText('Please try again in 9 minutes.');
  });

  it.each([
    [` ${RESET_CODE.replace('4', '4 ')}\n`, 'Sign out'],
    ['00000000', 'This code is wrong or has expired'],
  ])('answers the reset code %j with "%s"', async (code, text) => {
    await renderSignedOut();
    await fillField('E-mail', EMAIL);
    await pressButton('Forgot your password?');
    await pressButton('Send code');

    await fillField('Code', code);
    await fillField('New password', 'another password');
    await pressButton('Save and sign in');

    await expectText(text);
  });

  it('starts signed out when the cached session is unreadable', async () => {
    const { services } = await renderAccount();
    screen.unmount();
    await services.keyValueStore.setItem(SESSION_CACHE_KEY, '{"account":');

    await openAccountScreen(services);

    await expectText('Keep your songs safe');
  });
});

describe('subscription', () => {
  const getBackupButton = () =>
    screen.getByRole('button', { name: 'Back up now' });

  it('enables backup after a purchase', async () => {
    await renderAccount({ expiresAt: null });
    expect(getBackupButton()).toBeDisabled();

    await pressButton('Subscribe');

    await waitFor(() => expect(getBackupButton()).toBeEnabled());
  });

  it('offers Retry after a failed purchase', async () => {
    const { services } = await renderAccount({ expiresAt: null });
    await services.billing.setState('failing');

    await pressButton('Subscribe');

    await expectText('Subscribing failed');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('withdraws the error when the next purchase is cancelled', async () => {
    const { services } = await renderAccount({ expiresAt: null });
    await services.billing.setState('failing');
    await pressButton('Subscribe');
    await expectText('Subscribing failed');
    await services.billing.setState('cancelling');

    await pressButton('Retry');

    await screen.findByRole('button', { name: 'Subscribe', busy: false });
    await waitFor(() =>
      expect(screen.queryByText('Subscribing failed')).toBeNull(),
    );
    expect(getBackupButton()).toBeDisabled();
  });

  it('says that a purchase needs a connection', async () => {
    const { services } = await renderAccount({ expiresAt: null });
    services.connectivity.isOnline = false;

    await pressButton('Subscribe');

    await expectText('Subscribing needs a connection');
  });

  it('says that the release Billing cannot sell a subscription', async () => {
    await renderAccount({
      expiresAt: null,
      services: ({ api }) => ({ billing: createServerBilling(api) }),
    });

    await pressButton('Subscribe');

    await expectText('Subscriptions can’t be bought in this version yet');
  });

  it('finds a subscription through Restore purchases', async () => {
    const { user } = await renderAccount({ expiresAt: null });
    user.expiresAt = '2999-03-15T12:00:00Z';

    await pressButton('Restore purchases');

    await expectText('Active until 15 Mar 2999');
  });

  it('names the last day for a restore after the expiry', async () => {
    const expiry = addDays(new Date(), -10);
    await renderAccount({ expiresAt: expiry.toISOString() });

    await expectText(
      new RegExp(`until ${format(addDays(expiry, 30), 'd MMM yyyy')}`),
    );
    expect(getBackupButton()).toBeDisabled();
  });

  it('offers no restore more than 30 days after the expiry', async () => {
    await renderAccount({ expiresAt: addDays(new Date(), -31).toISOString() });

    expect(screen.queryByText('Restore from backup')).toBeNull();
  });
});

describe('leaving', () => {
  it('revokes the token on sign-out', async () => {
    const { server } = await renderAccount();

    await pressButton('Sign out');

    await expectText('You’re signed out');
    expect(server.usersByToken.size).toBe(0);
  });

  it('signs out while offline', async () => {
    const { services } = await renderAccount();
    services.connectivity.isOnline = false;

    await pressButton('Sign out');

    await expectText('You’re signed out');
    expect(await services.tokenStore.getToken()).toBeNull();
  });

  it('signs out when the server refuses the token during a backup', async () => {
    const { server } = await renderAccount();
    server.usersByToken.clear();

    await pressButton('Back up now');

    await expectText('Please sign in again');
  });

  it.each([
    ['bob@example.com', 'This isn’t the address of your account', 1],
    [EMAIL, 'Your account has been deleted', 0],
  ])(
    'answers a deletion confirmed by %s with "%s"',
    async (email, text, userCount) => {
      const { server } = await renderAccount();
      await pressButton('Delete account');

      await fillField('E-mail', email);
      await pressButton('Delete');

      await expectText(text);
      expect(server.users.size).toBe(userCount);
    },
  );
});
