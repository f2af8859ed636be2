import type { Page } from '@playwright/test';
import { getVisibleText, openApp, openTab } from '../e2e/support/app';
import { captureState } from './captureState';

async function openSettings(page: Page) {
  await openApp(page, {
    settings: { playableChords: ['G', 'C', 'D', 'Em', 'Am', 'D7', 'G7'] },
  });
  await openTab(page, 'Settings');
}

captureState('settings', openSettings);

captureState('settings-about', async page => {
  await openSettings(page);
  await getVisibleText(page, 'Font licences').scrollIntoViewIfNeeded();
});

captureState('font-licenses', async page => {
  await openSettings(page);
  await getVisibleText(page, 'Font licences').tap();
  await getVisibleText(page, 'The licence of all three').waitFor();
});
