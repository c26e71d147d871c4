import type { Route } from '@playwright/test';
import { KNOWN_BOOKS } from '../../dev/services/isbnLookup/knownBooks';
import { goOffline } from '../support/device';
import { chooseCover, uploadPdf } from '../support/files';
import { expect, test } from '../support/fixtures';
import { openMenuItem } from '../support/navigation';
import { takeScreenshots } from '../support/screenshots';

test('recent files', async ({ teacher, librarian, openDevice }) => {
  const longName = 'Lesson plans for English, Mathematics and Science, 11 to 15 January.pdf';
  await uploadPdf(teacher, { kind: 'timetable', fileName: 'Timetable, Maya Hart.pdf' }, 31_000);
  await uploadPdf(teacher, { kind: 'plan_export', fileName: longName }, 1_400_000);
  await uploadPdf(librarian, { kind: 'label_sheet', fileName: 'New arrivals.pdf' }, 212_000);
  await uploadPdf(teacher, { kind: 'label_sheet', fileName: '4B name labels.pdf' }, 86_000);
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Recent files');
  const file = page.getByRole('button', { name: /^Lesson plans for/ });
  await expect(file).toBeVisible();
  await takeScreenshots(page, 'files-list');

  await page.setViewportSize({ width: 320, height: 640 });
  await goOffline(page);
  await takeScreenshots(page, 'files-offline-narrow');

  await file.click();
  await expect(page.getByRole('button', { name: 'Share', exact: true })).toBeVisible();
  await takeScreenshots(page, 'files-actions-narrow');
});

test('recent files without content', async ({ teacher, openDevice }) => {
  const page = await openDevice(teacher);
  const listRequest = new Promise<Route>(resolve => void page.route('**/media?*', resolve));
  await openMenuItem(page, 'Recent files');
  await takeScreenshots(page, 'files-loading');

  await (await listRequest).abort();
  await expect(page.getByText("Your files didn't load")).toBeVisible();
  await takeScreenshots(page, 'files-error');

  await page.unroute('**/media?*');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No files yet')).toBeVisible();
  await takeScreenshots(page, 'files-empty');
});

test('covers and their uploads', async ({ teacher, openDevice }) => {
  const books = KNOWN_BOOKS.slice(0, 4).map(({ isbn }) => ({
    title: isbn,
    isbn,
    isLookupPending: true,
  }));
  await teacher.api.saveRecords('books', [...books, { title: 'Our class stories' }]);
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Library');
  await expect(page.getByTestId('cover-image')).toHaveCount(books.length);
  await takeScreenshots(page, 'files-covers');

  await page.getByRole('button', { name: /^Our class stories/ }).click();
  await Promise.all([
    page.waitForResponse('**/media'),
    chooseCover(page, Buffer.from('not an image')),
  ]);
  await page.route('**/media', route => route.abort());
  await chooseCover(page);
  await takeScreenshots(page, 'files-cover-chosen');

  await page.reload();
  await openMenuItem(page, 'Recent files');
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await takeScreenshots(page, 'files-upload-states');
});
