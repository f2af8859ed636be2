import type { Page } from '@playwright/test';
import {
  BACKUP_URL,
  backUp,
  createEmail,
  getInput,
  openAccount,
  openImport,
  openNewAccount,
  openSubscribedAccount,
  reopenAccount,
  searchWeb,
  setBillingState,
  startRestore,
  submitCredentials,
} from '../e2e/support/account';
import {
  getButton,
  getVisibleText,
  openApp,
  setDatabaseFailures,
} from '../e2e/support/app';
import { LONG_TEXT_SONGS } from '../fixtures/longTextSongs';
import { captureState } from './captureState';

const SEARCH_URL = /\/api\/import\/search/;
const METADATA_URL = /\/api\/backup\/metadata/;

type Action = (page: Page) => Promise<unknown>;

/** Captures the state that `actions` lead to, once `text` is shown. */
function captureText(
  name: string,
  text: string | RegExp,
  ...actions: Action[]
) {
  captureState(name, async page => {
    for (const act of actions) {
      await act(page);
    }
    await getVisibleText(page, text).first().waitFor();
  });
}

const tap =
  (name: string | RegExp): Action =>
  page =>
    getButton(page, name).tap();
const stall =
  (url: RegExp): Action =>
  page =>
    page.route(url, () => {});
const respond =
  (url: RegExp, json: object, status = 200): Action =>
  page =>
    page.route(url, route =>
      route.fulfill({ status, json, headers: { 'Retry-After': '540' } }),
    );
const editResponse =
  (url: RegExp, edit: (body) => object): Action =>
  page =>
    page.route(url, async route =>
      route.fulfill({ json: edit(await (await route.fetch()).json()) }),
    );
const setBilling =
  (state): Action =>
  page =>
    setBillingState(page, state);
const goOffline: Action = page => page.context().setOffline(true);
const search: Action = page => searchWeb(page, 'Traditional');
const signIn: Action = page =>
  submitCredentials(page, 'Sign in', createEmail());
const openSignedOut: Action = async page => {
  await openApp(page);
  await openAccount(page);
};
const openSubscribed: Action = page => openSubscribedAccount(page, 'sample');
const openBackedUp: Action = async page => {
  await openSubscribed(page);
  await backUp(page);
};

captureText('import', 'Start from the lyrics', openImport);
captureText(
  'import-offline',
  'Import needs a connection',
  openImport,
  goOffline,
);
captureText('import-invalid', /^Enter an artist/, openImport, tap('Search'));
captureText(
  'import-loading',
  'Searching',
  openImport,
  stall(SEARCH_URL),
  search,
);
captureText('import-results', '3 tracks', openImport, search);
captureText('import-no-results', 'No tracks found', openImport, page =>
  searchWeb(page, 'Stephen Fostr'),
);
captureText(
  'import-error',
  'Retry',
  openImport,
  respond(SEARCH_URL, { code: 'lyrics_unavailable' }, 503),
  search,
);
captureText(
  'import-lyrics-error',
  'Retry',
  openImport,
  search,
  respond(/\/api\/import\/lyrics/, {}, 500),
  tap(/^Shenandoah/),
);
captureText(
  'import-long-text',
  '20 tracks',
  openImport,
  respond(SEARCH_URL, {
    tracks: LONG_TEXT_SONGS.slice(0, 20).map(({ title, author }, index) => ({
      id: String(index),
      title,
      artist: author,
      album: null,
      durationSeconds: 4000,
      hasLyrics: true,
    })),
  }),
  search,
);

captureText('account-sign-in', 'Keep your songs safe', openSignedOut);
captureText(
  'account-sign-in-refused',
  'Wrong e-mail or password',
  openSignedOut,
  signIn,
);
captureText(
  'account-rate-limited',
  'Too many attempts',
  openSignedOut,
  respond(/\/api\/auth/, {}, 429),
  signIn,
);
captureText('account-sign-up-invalid', /^Use at least/, openSignedOut, page =>
  submitCredentials(page, 'Create account', 'name', 'short'),
);
captureText(
  'account-reset',
  'Reset your password',
  openSignedOut,
  tap('Forgot your password?'),
);
captureText(
  'account-reset-code',
  'Check your e-mail',
  openSignedOut,
  tap('Forgot your password?'),
  page => getInput(page, 'E-mail').fill(createEmail()),
  tap('Send code'),
);
captureText(
  'account-signed-out',
  'You’re signed out',
  openNewAccount,
  tap('Sign out'),
);
captureText('account-no-subscription', 'Subscribe to back up', openNewAccount);
captureText(
  'account-purchase-failed',
  'Retry',
  openNewAccount,
  setBilling('failing'),
  tap('Subscribe'),
);
captureText(
  'account-no-purchases',
  /^No active subscription/,
  openNewAccount,
  tap('Restore purchases'),
);
captureText('account-no-backup', 'No backup yet', openSubscribed);
captureText('account-active', /^Today at/, openBackedUp);
captureText(
  'account-checking',
  'Checking…',
  stall(METADATA_URL),
  openSubscribed,
);
captureText(
  'account-check-failed',
  'Retry',
  respond(METADATA_URL, {}, 503),
  openSubscribed,
);
captureText('account-offline', 'You’re offline', openBackedUp, goOffline);
captureText(
  'account-lapsed',
  'Subscription expired',
  openBackedUp,
  setBilling('lapsed'),
  reopenAccount,
);
captureText(
  'account-ended',
  'Not available',
  respond(/\/api\/entitlement/, {
    backupActive: false,
    expiresAt: '2020-03-01T12:00:00Z',
  }),
  openNewAccount,
);
captureText('account-long-text', 'No backup yet', page =>
  openSubscribedAccount(
    page,
    undefined,
    `thenortherncountiesamateurmandolinorchestra.${createEmail()}`,
  ),
);
captureText(
  'account-delete',
  /^This isn’t the address/,
  openNewAccount,
  tap('Delete account'),
  tap('Delete'),
);
captureText(
  'account-settings-row',
  /^Last backup: /,
  openBackedUp,
  tap('Back'),
);

captureText(
  'backup-progress',
  'Uploading',
  openSubscribed,
  stall(BACKUP_URL),
  tap('Back up now'),
);
captureText(
  'backup-done',
  'Backup complete',
  openSubscribed,
  tap('Back up now'),
);
captureText(
  'backup-replace',
  'Replace backup',
  openBackedUp,
  editResponse(METADATA_URL, metadata => ({
    ...metadata,
    revision: crypto.randomUUID(),
    deviceName: 'iPad',
    songCount: 142,
  })),
  tap('Back up now'),
);
captureText(
  'backup-offline',
  'Backup needs a connection',
  openSubscribed,
  goOffline,
  tap('Back up now'),
);
captureText(
  'backup-too-large',
  'The backup is over 20 MB',
  page =>
    openSubscribedAccount(page, {
      songs: Array.from({ length: 110 }, (_, index) => ({
        title: `Songbook, part ${index + 1}`,
        body: ' '.repeat(135_000 + 600 * index) + '"'.repeat(1000),
        notes: '"'.repeat(10_000),
      })),
    }),
  tap('Back up now'),
);

captureText(
  'restore-confirm',
  'Restore from backup?',
  openBackedUp,
  tap('Restore from backup'),
);
captureText(
  'restore-progress',
  'Downloading',
  openBackedUp,
  stall(BACKUP_URL),
  startRestore,
);
captureText('restore-done', 'Restore complete', openBackedUp, startRestore);
captureText(
  'restore-no-backup',
  'Close',
  openSubscribed,
  tap('Restore from backup'),
);
captureText(
  'restore-corrupt',
  'The backup is damaged',
  openBackedUp,
  editResponse(BACKUP_URL, backup => ({ ...backup, payload: {} })),
  startRestore,
);
captureText(
  'restore-too-new',
  'Close',
  openBackedUp,
  respond(METADATA_URL, { code: 'schema_too_new' }, 409),
  tap('Restore from backup'),
);
captureText(
  'restore-write-failed',
  'Retry',
  openBackedUp,
  page => setDatabaseFailures(page, { writes: true }),
  startRestore,
);
