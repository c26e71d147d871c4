import { expect, type Page } from '@playwright/test';
import type { TestUser } from '../../dev/api/accounts';
import { type MediaFields, uploadMedia } from '../../dev/api/media';
import { drawCoverPng } from '../../dev/services/isbnLookup/drawCover';
import { pickFile } from './systemDialogs';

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

/** Starts on the book's page. */
export async function chooseCover(page: Page, buffer = drawCoverPng(3)): Promise<void> {
  await page.getByRole('button', { name: 'More actions' }).click();
  await pickFile(page, { name: 'IMG_2041.png', mimeType: 'image/png', buffer }, () =>
    page.getByRole('button', { name: 'Choose a cover picture' }).click(),
  );
  await expect(page.getByText('Cover saved')).toBeVisible();
}
