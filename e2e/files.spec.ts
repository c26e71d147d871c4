import type { Page } from '@playwright/test';
import { goOffline, goOnline } from './support/device';
import { chooseCover, uploadPdf } from './support/files';
import { expect, test } from './support/fixtures';
import { openMenuItem } from './support/navigation';
import { capturePrintedPdf, captureSharedFile } from './support/systemDialogs';

async function expectCoverImage(page: Page): Promise<void> {
  const image = page.getByTestId('cover-image').locator('img').first();
  await expect(image).toHaveJSProperty('naturalWidth', 320);
}

test('a file from another device prints, and then opens offline after a restart', async ({
  teacher,
  openDevice,
}) => {
  const content = await uploadPdf(teacher, { kind: 'plan_export', fileName: 'Week 2.pdf' });
  const page = await openDevice(teacher);
  const file = page.getByRole('button', { name: /^Week 2\.pdf/ });
  await openMenuItem(page, 'Recent files');
  await file.click();
  await page.getByRole('button', { name: 'Print', exact: true }).click();
  expect(String((await capturePrintedPdf(page)).content)).toBe(content);

  await goOffline(page);
  await page.reload();
  await openMenuItem(page, 'Recent files');
  await file.click();
  const shared = await captureSharedFile(page, () =>
    page.getByRole('button', { name: 'Share', exact: true }).click(),
  );

  expect([shared.name, String(shared.content)]).toEqual(['Week 2.pdf', content]);
});

test('a book saved with only its ISBN gets its title and cover', async ({
  teacher,
  openDevice,
}) => {
  const isbn = '9780142501122';
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Library');

  await teacher.api.saveRecord('books', { title: isbn, isbn, isLookupPending: true });

  await expect(page.getByRole('button', { name: /^Room on the Broom, Julia/ })).toBeVisible();
  await expectCoverImage(page);
});

test('a cover chosen offline survives a restart and reaches a colleague', async ({
  teacher,
  librarian,
  openDevice,
}) => {
  await teacher.api.saveRecord('books', { title: 'Our class stories' });
  const [page, colleaguePage] = await Promise.all([openDevice(teacher), openDevice(librarian)]);
  await Promise.all([openMenuItem(page, 'Library'), openMenuItem(colleaguePage, 'Library')]);
  await goOffline(page);
  await page.getByRole('button', { name: /^Our class stories/ }).click();

  await chooseCover(page);
  await expectCoverImage(page);
  await page.reload();
  await goOnline(page);

  await expectCoverImage(colleaguePage);
});
