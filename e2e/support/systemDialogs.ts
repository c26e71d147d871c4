import { readFile } from 'node:fs/promises';
import type { FileChooser, Page } from '@playwright/test';
import type { PrintOutcome } from '../../src/platform/Printer';

const PRINT_BUTTON_NAMES: Record<PrintOutcome, string> = {
  printed: 'Print',
  cancelled: 'Cancel',
  unknown: 'Close without result',
};

export interface CapturedFile {
  name: string;
  content: Buffer;
}

/** Runs `shareAction` and returns the file that it passes to the share sheet. */
export async function captureSharedFile(
  page: Page,
  shareAction: () => Promise<void>,
): Promise<CapturedFile> {
  const [download] = await Promise.all([page.waitForEvent('download'), shareAction()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Waits for the print dialog, closes it with `outcome` and returns its PDF. */
export async function capturePrintedPdf(
  page: Page,
  outcome: PrintOutcome = 'printed',
): Promise<CapturedFile> {
  const dialog = page.getByRole('dialog', { name: 'System print dialog' });
  const pdf = await captureSharedFile(page, () => dialog.getByRole('link').click());
  await dialog.getByRole('button', { name: PRINT_BUTTON_NAMES[outcome], exact: true }).click();
  return pdf;
}

/** Runs `openAction` and answers the document picker that it opens with `file`. */
export async function pickFile(
  page: Page,
  file: Parameters<FileChooser['setFiles']>[0],
  openAction: () => Promise<void>,
): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openAction()]);
  await chooser.setFiles(file);
}

/** Answers the open date or time picker with `value`, as `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateOrTime(page: Page, value: string): Promise<void> {
  const dialog = page.locator('dialog[open]');
  await dialog.locator('input').fill(value);
  await dialog.getByRole('button', { name: 'OK' }).click();
}
