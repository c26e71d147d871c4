import type { Page } from '@playwright/test';
import { createSchool, signUpUser } from '../dev/api/accounts';
import { goOffline, goOnline, signIn } from './support/device';
import { expect, test } from './support/fixtures';
import { openMenuItem, pressButton } from './support/navigation';

async function renameBook(page: Page, title: string, newTitle: string): Promise<void> {
  await openMenuItem(page, 'Library');
  await pressButton(page, new RegExp(`^${title}`));
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill(newTitle);
  await pressButton(page, 'Save book');
}

test('a book edited offline appears on a second device after reconnecting', async ({
  admin,
  teacher,
  openDevice,
}) => {
  await admin.api.saveRecord('books', { title: 'Holes' });
  const [page, secondPage] = await Promise.all([openDevice(teacher), openDevice(admin)]);
  await openMenuItem(secondPage, 'Library');
  await expect(page.getByRole('button', { name: 'Books: 1' })).toBeVisible();
  await goOffline(page);
  await renameBook(page, 'Holes', 'Small Steps');
  await expect(page.getByRole('button', { name: /1 change will sync later/ })).toBeVisible();
  await expect(secondPage.getByRole('button', { name: /^Holes/ })).toBeVisible();

  await goOnline(page);

  await expect(secondPage.getByRole('button', { name: /^Small Steps/ })).toBeVisible();
});

test('signing out warns about unsent changes and leaves nothing for the next user', async ({
  apiUrl,
  admin,
  openDevice,
}) => {
  await admin.api.saveRecord('books', { title: 'Holes' });
  const nextUser = await signUpUser(apiUrl, { displayName: 'Sam Reed' });
  await createSchool(nextUser, { name: 'Hillview Primary' });
  const page = await openDevice(admin);
  await expect(page.getByRole('button', { name: 'Books: 1' })).toBeVisible();
  await goOffline(page);
  await renameBook(page, 'Holes', 'Small Steps');
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
  await pressButton(page, 'Back');

  await pressButton(page, 'Your settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByText(/1 change hasn't been sent/)).toBeVisible();
  await pressButton(page, 'Sign out anyway');
  await expect(page.getByLabel('Email', { exact: true })).toBeEmpty();
  await goOnline(page);
  await signIn(page, nextUser);

  await expect(page.getByRole('button', { name: 'Books: 0' })).toBeVisible();
  await pressButton(page, 'Open menu');
  await expect(page.getByRole('button', { name: 'All changes saved' })).toBeVisible();
  expect(await nextUser.api.listRecords('books')).toEqual([]);
  expect(await admin.api.listRecords('books')).toMatchObject([{ title: 'Holes' }]);
});
