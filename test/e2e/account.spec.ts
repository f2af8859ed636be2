import {
  createEmail,
  getInput,
  openAccount,
  openLibrary,
  openNewAccount,
  openSubscribedAccount,
  submitCredentials,
} from './support/account';
import {
  expect,
  getButton,
  getSongRow,
  getVisibleText,
  restartApp,
  test,
} from './support/app';
import { VIEWPORTS } from './support/viewports';

const seed = { songs: [{ title: 'Alpha' }] };

test('acceptance 10: without a subscription, Back up now is disabled', async ({
  page,
}) => {
  await openNewAccount(page);

  await expect(getButton(page, 'Back up now')).toBeDisabled();
  await expect(getVisibleText(page, 'Subscribe to back up')).toBeVisible();
  await expect(getVisibleText(page, /yearly and renews/)).toBeVisible();
});

test('the account and subscription are shown offline after a restart', async ({
  page,
  context,
}) => {
  const email = await openSubscribedAccount(page);
  await restartApp(page);
  await context.setOffline(true);

  await openAccount(page);

  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await expect(getVisibleText(page, email)).toBeVisible();
  await expect(getVisibleText(page, /^Active until/)).toBeVisible();
});

test('a mailed code sets a new password and signs in', async ({
  page,
  request,
}) => {
  const email = await openNewAccount(page);
  await getButton(page, 'Sign out').tap();
  await getButton(page, 'Forgot your password?').tap();
  await getInput(page, 'E-mail').fill(email);
  await getButton(page, 'Send code').tap();
  const getMail = async () =>
    (await request.get('/api/dev/mail', { params: { to: email } })).json();
  await expect.poll(getMail).not.toBeNull();

  await getInput(page, 'Code').fill((await getMail()).body.match(/\d{8}/)[0]);
  await getInput(page, 'New password').fill('another password');
  await getButton(page, 'Save and sign in').tap();

  await getButton(page, 'Sign out').tap();
  await submitCredentials(page, 'Sign in', email, 'another password');
  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('a revoked token signs out and keeps the songs', async ({
  page,
  request,
}) => {
  await openSubscribedAccount(page, seed);
  const token = await page.evaluate(() =>
    window.preview.services.tokenStore.getToken(),
  );
  await openLibrary(page);
  await request.post('/api/auth/sign-out', {
    headers: { Authorization: `Bearer ${token}` },
  });

  await openAccount(page);

  await expect(getVisibleText(page, 'Please sign in again')).toBeVisible();
  await openLibrary(page);
  await expect(getSongRow(page, 'Alpha')).toBeVisible();
});

test('a deleted account cannot sign in, and its songs stay', async ({
  page,
}) => {
  const email = await openNewAccount(page, seed, `o'${createEmail()}`);

  await getButton(page, 'Delete account').tap();
  await getInput(page, 'E-mail').fill(` ${email.toUpperCase()} `);
  await getButton(page, 'Delete').tap();

  await submitCredentials(page, 'Sign in', email);
  await expect(getVisibleText(page, 'Wrong e-mail or password')).toBeVisible();
  await openLibrary(page);
  await expect(getSongRow(page, 'Alpha')).toBeVisible();
});

test('rotating a phone keeps the Delete account dialog and its text', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.phone);
  const email = await openNewAccount(page, seed);
  await getButton(page, 'Delete account').tap();
  await getInput(page, 'E-mail').fill(email);

  await page.setViewportSize(VIEWPORTS.phoneLandscape);

  // Only the landscape layout has this heading.
  await expect(
    page.locator('[role=heading]', { hasText: /^Account$/ }),
  ).toBeAttached();
  await expect(getInput(page, 'E-mail')).toHaveValue(email);
});

test('a tap on the backdrop closes a dialog', async ({ page }) => {
  await openNewAccount(page, seed);
  await getButton(page, 'Delete account').tap();
  await getButton(page, 'Cancel').tap({ trial: true });

  await page.touchscreen.tap(20, 400);

  await expect(getButton(page, 'Cancel')).toBeHidden();
});
