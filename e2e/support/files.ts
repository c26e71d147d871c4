import type { Page } from '@playwright/test';
import type { TestUser } from '../../dev/api/accounts';
import { type MediaFields, uploadMedia } from '../../dev/api/media';

/** Uploads a file as another device would, and returns its content. */
export async function uploadPdf(
  owner: TestUser,
  fields: MediaFields,
  sizeBytes = 48_000,
): Promise<string> {
  const content = `%PDF-1.7 ${fields.fileName}`.padEnd(sizeBytes);
  await uploadMedia(owner.api, new Blob([content]), fields);
  return content;
}

export async function openRecentFiles(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByLabel('Recent files', { exact: true }).click();
}
