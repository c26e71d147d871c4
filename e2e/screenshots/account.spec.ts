import type { Route } from '@playwright/test';
import { signUpUser } from '../../dev/api/accounts';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { goOffline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openMenuItem, pressButton } from '../support/navigation';
import { takeScreenshots } from '../support/screenshots';

const NARROW_VIEWPORT = { width: 320, height: 640 };

test('sign in and sign up', async ({ admin, openDevice }) => {
  const page = await openDevice();
  await page.getByLabel('Email', { exact: true }).fill(admin.email);
  await page.getByLabel('Password', { exact: true }).fill('mistyped');
  await pressButton(page, 'Sign in');
  await expect(page.getByText(/don't match/)).toBeVisible();
  await takeScreenshots(page, 'account-sign-in');

  await pressButton(page, 'Create an account');
  await takeScreenshots(page, 'account-sign-up');

  await pressButton(page, 'Sign in');
  await page.setViewportSize(NARROW_VIEWPORT);
  await goOffline(page);
  await pressButton(page, 'Sign in');
  await expect(page.getByText(/Check your connection/)).toBeVisible();
  await takeScreenshots(page, 'account-sign-in-offline-narrow');
});

test('a new school', async ({ apiUrl, openDevice }) => {
  const page = await openDevice();
  await signIn(page, await signUpUser(apiUrl, { displayName: 'Maya Hart' }));
  await page.getByLabel('School name').fill('Riverside Primary');
  await takeScreenshots(page, 'account-create-school');

  await page.getByRole('radio', { name: 'Join a school' }).click();
  await page.getByLabel('Invite code').fill('2222-2222');
  await pressButton(page, 'Join school');
  await expect(page.getByText(/We don't know that code/)).toBeVisible();
  await takeScreenshots(page, 'account-join-school');

  const feedRequest = new Promise<Route>(resolve => void page.route('**/sync?*', resolve));
  await page.getByRole('radio', { name: 'Create a school' }).click();
  await pressButton(page, 'Create school');
  await expect(page.getByRole('progressbar', { name: /Downloading/ })).toBeVisible();
  await takeScreenshots(page, 'account-first-sync');

  await (await feedRequest).abort();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await takeScreenshots(page, 'account-first-sync-offline');

  await page.unroute('**/sync?*');
  await page.reload();
  await expect(page.getByText('Next steps')).toBeVisible();
  await takeScreenshots(page, 'home-new-school');

  await pressButton(page, /^Invite your teachers/);
  await takeScreenshots(page, 'settings-invites-empty');
});

test('Home of a teacher', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.maya);
  await expect(page.getByRole('button', { name: /^Books: / })).toBeVisible();
  await takeScreenshots(page, 'home');

  await page.setViewportSize(NARROW_VIEWPORT);
  await goOffline(page);
  await takeScreenshots(page, 'home-offline-narrow');
});

test('Settings of an administrator', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.admin);
  await openMenuItem(page, 'Settings');
  await takeScreenshots(page, 'settings');

  await pressButton(page, /^Invite codes/);
  await takeScreenshots(page, 'settings-invites');

  await page.setViewportSize(NARROW_VIEWPORT);
  await goOffline(page);
  await takeScreenshots(page, 'settings-invites-offline-narrow');
});
