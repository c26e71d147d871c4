import type { Page } from '@playwright/test';
import { openMenuItem } from './navigation';
import { pickFile } from './systemDialogs';

/** "Chłopi,Władysław Reymont" below a header, in Windows-1250, where ł is 0xB3. */
export const POLISH_CSV = Buffer.from('title,author\nCh\xB3opi,W\xB3adys\xB3aw Reymont', 'latin1');

/** The library must be empty. */
export async function openImportScreen(page: Page): Promise<void> {
  await openMenuItem(page, 'Library');
  await page.getByRole('button', { name: 'Import a list' }).click();
}

export function chooseImportFile(
  page: Page,
  content: string | Buffer,
  name = 'Class library.csv',
): Promise<void> {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  const button = page.getByRole('button', {
    name: /^(Choose a file|Choose another file|Other file)$/,
  });
  return pickFile(page, file, () => button.click());
}
