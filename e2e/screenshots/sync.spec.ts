import { goOffline, goOnline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { openMenuItem, pressButton } from '../support/navigation';
import { takeScreenshots } from '../support/screenshots';

const ISBN = '9780064400558';

test('the sync screen', async ({ admin, teacher, openDevice }) => {
  const book = await admin.api.saveRecord('books', { title: 'Holes' });
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Settings');
  await pressButton(page, /^Sync/);
  await takeScreenshots(page, 'sync-saved');

  await goOffline(page);
  await pressButton(page, 'Back');
  await openMenuItem(page, 'Library');
  await pressButton(page, /^Holes/);
  await pressButton(page, 'Edit');
  await page.getByRole('textbox', { name: 'Notes' }).fill('The back cover is torn. Ask Grace.');
  await pressButton(page, 'Save book');
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Add book');
  await page.getByRole('textbox', { name: 'ISBN', exact: true }).fill(ISBN);
  await page.getByRole('textbox', { name: 'Title', exact: true }).fill("Charlotte's Web");
  await pressButton(page, 'Save book');
  await pressButton(page, /2 changes will sync later/);
  await takeScreenshots(page, 'sync-waiting');

  await admin.api.saveRecord('books', { id: book.id, title: 'Holes', notes: 'Repaired' });
  await admin.api.saveRecord('books', { title: "Charlotte's Web", isbn: ISBN });
  await goOnline(page);
  await expect(page.getByRole('button', { name: 'Add the copies' })).toBeVisible();
  await takeScreenshots(page, 'sync-failures');

  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByRole('button', { name: 'Add the copies' }).scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'sync-failures-narrow');

  await page.reload();
  await pressButton(page, 'Your settings');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign out anyway' })).toBeVisible();
  await takeScreenshots(page, 'settings-sign-out-narrow');
});
