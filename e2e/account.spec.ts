import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { signUpUser } from '../dev/api/accounts';
import { TEST_PASSWORD } from '../dev/seed/testLogins';
import { expect, test } from './support/fixtures';
import { openMenuItem, pressButton } from './support/navigation';

async function signUp(page: Page, displayName: string): Promise<void> {
  await pressButton(page, 'Create an account');
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await page.getByRole('textbox', { name: 'Email' }).fill(`${randomUUID()}@school.example`);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await pressButton(page, 'Create account');
}

test('a new user who creates a school is its administrator and sees zero counts with setup hints', async ({
  apiUrl,
  openDevice,
}) => {
  const page = await openDevice(await signUpUser(apiUrl, { displayName: 'Helen Brooks' }));

  await page.getByLabel('School name').fill('Hillview Primary');
  await pressButton(page, 'Create school');

  for (const name of ['Books: 0', 'Tagged: 0', 'Plans this week: 0']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expect(page.getByRole('button', { name: /^Add your first book/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Create your classes/ })).toBeVisible();
  await pressButton(page, 'Open menu');
  await expect(page.getByText('Administrator · Hillview Primary')).toBeVisible();
});

test('a colleague signs up and joins with the code that the administrator created', async ({
  admin,
  openDevice,
}) => {
  const [adminPage, page] = await Promise.all([openDevice(admin), openDevice()]);
  await openMenuItem(adminPage, 'Settings');
  await pressButton(adminPage, /^Invite codes/);
  await pressButton(adminPage, 'Create invite code');
  const code = await adminPage.getByText(/^\w{4}-\w{4}$/).innerText();

  await signUp(page, 'Sam Reed');
  await page.getByRole('radio', { name: 'Join a school' }).click();
  await page.getByLabel('Invite code').fill(code.toLowerCase());
  await pressButton(page, 'Join school');

  await expect(page.getByText('Welcome, Sam')).toBeVisible();
  await expect(adminPage.getByText('Teacher · Sam Reed')).toBeVisible();
});
