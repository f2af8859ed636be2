import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { BillingState } from '../../../dev/fakes/FakeBilling';
import type { ArchiveSeed } from '../../../dev/seedArchive';
import { expect, getButton, getVisibleText, openApp, openTab } from './app';

export const PASSWORD = 'correct horse battery';

/** Matches the backup's own route, and not that of its metadata. */
export const BACKUP_URL = /\/api\/backup\?/;

/** Every test has its own account, so runs can share a database. */
export function createEmail() {
  return `${randomUUID().slice(-12)}@example.com`;
}

export function getInput(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export async function openAccount(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Account & Backup' }).tap();
}

export async function openLibrary(page: Page) {
  await getButton(page, 'Back').tap();
  await openTab(page, 'Library');
}

export async function submitCredentials(
  page: Page,
  action: 'Sign in' | 'Create account',
  email: string,
  password = PASSWORD,
) {
  await page.getByRole('tab', { name: action }).tap();
  await getInput(page, 'E-mail').fill(email);
  await getInput(page, 'Password').fill(password);
  await getButton(page, action).tap();
}

export async function openNewAccount(
  page: Page,
  seed?: ArchiveSeed | 'sample',
  email = createEmail(),
) {
  await openApp(page, seed);
  await openAccount(page);
  await submitCredentials(page, 'Create account', email);
  await expect(getButton(page, 'Subscribe')).toBeVisible();
  return email;
}

export async function openSubscribedAccount(
  page: Page,
  seed?: ArchiveSeed | 'sample',
  email = createEmail(),
) {
  await openNewAccount(page, seed, email);
  await getButton(page, 'Subscribe').tap();
  await expect(getButton(page, 'Back up now')).toBeEnabled();
  return email;
}

export async function openExistingAccount(
  page: Page,
  email: string,
  seed?: ArchiveSeed,
) {
  await openApp(page, seed);
  await openAccount(page);
  await submitCredentials(page, 'Sign in', email);
  await expect(getButton(page, 'Restore from backup')).toBeVisible();
}

export async function closeDialog(page: Page, buttonName: string) {
  await getButton(page, buttonName).tap();
  await expect(getButton(page, buttonName)).toHaveCount(0);
}

export async function backUp(page: Page) {
  await getButton(page, 'Back up now').tap();
  await expect(getVisibleText(page, 'Backup complete')).toBeVisible();
  await closeDialog(page, 'Done');
}

export async function startRestore(page: Page) {
  await getButton(page, 'Restore from backup').tap();
  await getButton(page, 'Restore').tap();
}

export async function restore(page: Page) {
  await startRestore(page);
  await expect(getVisibleText(page, 'Restore complete')).toBeVisible();
  await closeDialog(page, 'Done');
}

export function setBillingState(page: Page, state: BillingState) {
  return page.evaluate(
    value => window.preview.services.billing.setState(value),
    state,
  );
}

export async function reopenAccount(page: Page) {
  await getButton(page, 'Back').tap();
  await openAccount(page);
}

export async function searchWeb(page: Page, artist: string, title = '') {
  await getInput(page, 'Artist').fill(artist);
  await getInput(page, 'Title').fill(title);
  await getButton(page, 'Search').tap();
}

export async function openImport(page: Page) {
  await openApp(page);
  await getButton(page, 'Import from web').tap();
}
