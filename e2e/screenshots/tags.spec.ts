import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { PDF_ENDPOINT_PATH } from '../../dev/preview/protocol';
import { LONG_NAME } from '../../test/labelBuilders';
import { expect, test } from '../support/fixtures';
import { chooseOption, openMenuItem, pressButton } from '../support/navigation';
import { takeScreenshots } from '../support/screenshots';
import { capturePrintedPdf } from '../support/systemDialogs';
import { createClassWithBook, startBookLabel } from '../support/tags';

const NARROW_PHONE = { width: 320, height: 640 };

async function captureSheet(page: Page, openerName: string | RegExp, name: string): Promise<void> {
  await pressButton(page, openerName);
  await takeScreenshots(page, name);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
}

test('a class set from template to print', async ({ teacher, openDevice }) => {
  await createClassWithBook(teacher);
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Tags');
  await takeScreenshots(page, 'tags-empty');
  await pressButton(page, 'New tag');
  await takeScreenshots(page, 'tags-templates');
  await page.getByRole('button', { name: /^Mini label,/ }).scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'tags-templates-end');
  await pressButton(page, /^Book label,/);
  await pressButton(page, 'Save');
  await takeScreenshots(page, 'tags-editor-error');
  await chooseOption(page, 'Book', "Charlotte's Web");
  await takeScreenshots(page, 'tags-editor');
  await captureSheet(page, /^Student:/, 'tags-editor-student');
  await captureSheet(page, 'Change template', 'tags-editor-template');

  await pressButton(page, 'Print 28 tags');
  await page.getByRole('radio', { name: 'Start at label 5', exact: true }).click();
  await takeScreenshots(page, 'tags-print');
  await captureSheet(page, /^Avery 5160/, 'tags-print-sheets');
  await captureSheet(page, /^Printer alignment/, 'tags-print-alignment');
  await captureSheet(page, /^28 tags/, 'tags-print-picker');
  await pressButton(page, 'Print');
  await capturePrintedPdf(page, 'unknown');
  await takeScreenshots(page, 'tags-print-confirmation');
  await pressButton(page, 'Not yet');
  await page.route(`**${PDF_ENDPOINT_PATH}`, () => undefined);
  await pressButton(page, 'Print');
  await expect(page.getByText('Making the PDF')).toBeVisible();
  await takeScreenshots(page, 'tags-print-progress');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, /^Amara Brooks/);
  await pressButton(page, /^Charlotte's Web/);
  await takeScreenshots(page, 'tags-book-section');
});

test('the tags of a school', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.maya);
  await openMenuItem(page, 'Tags');
  await takeScreenshots(page, 'tags-list');
  await page
    .getByRole('button', { name: /Printed$/ })
    .first()
    .click();
  await takeScreenshots(page, 'tags-detail');
  await captureSheet(page, 'More actions', 'tags-detail-actions');
  await pressButton(page, 'Back');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await takeScreenshots(page, 'tags-selection');
  await pressButton(page, /^Print \d+ tags/);
  await takeScreenshots(page, 'tags-print-many');
  await pressButton(page, 'Back');
  await page.getByRole('textbox', { name: /^Search student/ }).fill('Zebedee');
  await takeScreenshots(page, 'tags-no-results');
});

test('a narrow phone with a long name', async ({ teacher, openDevice }) => {
  await createClassWithBook(teacher, null);
  const page = await openDevice(teacher, { viewport: NARROW_PHONE, locale: 'en-GB' });
  await startBookLabel(page);
  await page.getByRole('textbox', { name: 'Copies' }).fill('200');
  await takeScreenshots(page, 'tags-editor-narrow');
  await pressButton(page, /^Student:/);
  await page.getByRole('textbox', { name: 'Find or add a name' }).fill(LONG_NAME);
  await pressButton(page, /^Add “/);
  await page.getByRole('radio', { name: 'Barcode' }).click();
  await pressButton(page, 'Change template');
  await pressButton(page, /^Mini label,/);
  await page.getByRole('button', { name: 'Change template' }).scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'tags-editor-problem-narrow');
  await pressButton(page, 'Save');
  await takeScreenshots(page, 'tags-detail-narrow');
  await pressButton(page, 'Back');
  await pressButton(page, 'New tag');
  await takeScreenshots(page, 'tags-templates-narrow');
  await pressButton(page, /^Folder tab,/);
  await page.getByRole('textbox', { name: 'Folder name' }).fill('Science notes');
  await page.getByRole('textbox', { name: 'Copies' }).fill('20');
  await pressButton(page, 'Save');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await takeScreenshots(page, 'tags-selection-narrow');
  await pressButton(page, 'Print 29 tags');
  await takeScreenshots(page, 'tags-print-jobs-narrow');
});
