import type { Page } from '@playwright/test';
import { sortBy } from 'lodash';
import type { TestUser } from '../dev/api/accounts';
import { scanCode } from './support/camera';
import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { chooseOption, openMenuItem, pressButton } from './support/navigation';
import { decodePdfCodes, type PdfCode, readPdfText } from './support/pdf';
import { capturePrintedPdf } from './support/systemDialogs';
import { createClassWithBook, startBookLabel, STUDENT_NAMES } from './support/tags';

const ISBN = '9780064400558';
const STUDENT_NAME = 'Leo Marchetti';

/** From the editor, prints one tag for `STUDENT_NAME` and returns the PDF. */
async function printStudentTag(page: Page): Promise<Buffer> {
  await chooseOption(page, 'Student', STUDENT_NAME);
  await pressButton(page, 'Print tag');
  await pressButton(page, 'Print');
  return (await capturePrintedPdf(page)).content;
}

async function sendClassSetToPrinter(page: Page): Promise<void> {
  await pressButton(page, 'Print 28 tags');
  await pressButton(page, 'Print');
}

async function scanPrintedCode(page: Page, code: PdfCode | undefined): Promise<void> {
  await openMenuItem(page, 'Scan');
  await scanCode(page, code?.text ?? '');
}

async function listTagStates({ api }: TestUser): Promise<string[]> {
  return (await api.listRecords('tags')).map(({ state }) => state);
}

async function listPrintedLabelCounts({ api }: TestUser): Promise<(number | null)[]> {
  const events = await api.listRecords('events');
  return events.filter(({ type }) => type === 'tag_print').map(({ labelCount }) => labelCount);
}

test("acceptance check 5: printing a student's tag makes it printed and its book tagged", async ({
  teacher,
  openDevice,
}) => {
  await createClassWithBook(teacher);
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Library');
  await pressButton(page, /^Charlotte's Web/);
  await pressButton(page, 'New tag');

  await printStudentTag(page);

  await expect(page.getByRole('button', { name: /^Leo Marchetti.*Printed$/ })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Charlotte's Web/ })).toContainText('Tagged');
  await expect.poll(() => listTagStates(teacher)).toEqual(['printed']);
});

for (const [description, isbn] of [
  ['with', ISBN],
  ['without', null],
] as const) {
  test(`acceptance check 6: the printed QR code of a book ${description} an ISBN opens its tag`, async ({
    teacher,
    openDevice,
  }) => {
    await createClassWithBook(teacher, isbn);
    const page = await openDevice(teacher);
    await startBookLabel(page);
    const [code] = await decodePdfCodes(await printStudentTag(page));

    await scanPrintedCode(page, code);

    await expect(page.getByRole('heading', { name: STUDENT_NAME })).toBeVisible();
  });
}

test("acceptance check 6: one QR code of a class set opens that student's tag", async ({
  teacher,
  openDevice,
}) => {
  await createClassWithBook(teacher);
  const page = await openDevice(teacher);
  await startBookLabel(page);
  await sendClassSetToPrinter(page);
  const codes = await decodePdfCodes((await capturePrintedPdf(page)).content);
  const codesInSheetOrder = sortBy(
    codes,
    ({ centerYMm }) => Math.round(centerYMm / 25.4),
    'centerXMm',
  );

  await scanPrintedCode(page, codesInSheetOrder[STUDENT_NAMES.indexOf(STUDENT_NAME)]);

  await expect(page.getByRole('heading', { name: STUDENT_NAME })).toBeVisible();
});

test('from Home, 28 named labels reach the print dialog in 8 taps or fewer', async ({
  teacher,
  openDevice,
}) => {
  await createClassWithBook(teacher);
  const page = await openDevice(teacher);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate('document.addEventListener("pointerdown", () => countTap(), true)');

  await pressButton(page, 'New Tag');
  await pressButton(page, /^Book label,/);
  await chooseOption(page, 'Book', "Charlotte's Web");
  await sendClassSetToPrinter(page);

  await expect(page.getByRole('dialog', { name: 'System print dialog' })).toBeVisible();
  expect(tapCount).toBe(6);
  const text = await readPdfText((await capturePrintedPdf(page)).content);
  expect(STUDENT_NAMES.filter(name => text.includes(name))).toHaveLength(28);
});

test('cancelling the print of 28 drafts keeps them drafts', async ({ teacher, openDevice }) => {
  await createClassWithBook(teacher);
  const page = await openDevice(teacher);
  await startBookLabel(page);
  await sendClassSetToPrinter(page);

  await capturePrintedPdf(page, 'cancelled');

  await pressButton(page, 'Back');
  await chooseOption(page, 'Status', 'Draft');
  await expect(page.getByText('28 tags · Newest first')).toBeVisible();
  await expect.poll(() => listTagStates(teacher)).toEqual(Array(28).fill('draft'));
  expect(await listPrintedLabelCounts(teacher)).toEqual([]);
});

test('a remembered offset and the first unused label move the printed label', async ({
  teacher,
  openDevice,
}) => {
  await createClassWithBook(teacher);
  const page = await openDevice(teacher);
  await startBookLabel(page);
  const [unshiftedCode] = await decodePdfCodes(await printStudentTag(page));
  await pressButton(page, /^Leo Marchetti/);
  await pressButton(page, 'Print again');
  await pressButton(page, /^Printer alignment/);
  for (const name of ['Move right', 'Move right', 'Move right', 'Move up', 'Done']) {
    await pressButton(page, name);
  }

  await page.reload();
  await openMenuItem(page, 'Tags');
  await pressButton(page, /^Leo Marchetti/);
  await pressButton(page, 'Print again');
  await page.getByRole('radio', { name: 'Start at label 8', exact: true }).click();
  await pressButton(page, 'Print');

  const [code] = await decodePdfCodes((await capturePrintedPdf(page)).content);
  // On Avery 5160, label 1 starts at 4.78 mm, 12.7 mm.
  const labelXMm = 4.78 + Number(code?.centerXMm) - Number(unshiftedCode?.centerXMm);
  const labelYMm = 12.7 + Number(code?.centerYMm) - Number(unshiftedCode?.centerYMm);
  expect(Math.abs(labelXMm - 76.1)).toBeLessThan(0.2);
  expect(Math.abs(labelYMm - 63.0)).toBeLessThan(0.2);
});

test('a tag created, printed and archived offline reaches the server with its event', async ({
  teacher,
  openDevice,
}) => {
  await createClassWithBook(teacher);
  const page = await openDevice(teacher);
  await page.getByRole('button', { name: 'Open menu' }).waitFor();
  await goOffline(page);
  await startBookLabel(page);
  await printStudentTag(page);
  await pressButton(page, /^Leo Marchetti.*Printed$/);
  await pressButton(page, 'More actions');
  await pressButton(page, /^Archive tag/);
  await expect(page.getByRole('button', { name: 'Restore', exact: true })).toBeVisible();

  await goOnline(page);

  await expect.poll(() => listPrintedLabelCounts(teacher)).toEqual([1]);
  expect(await teacher.api.listRecords('tags')).toMatchObject([
    { state: 'archived', printedAt: expect.any(String) },
  ]);
});

for (const [codeName, expectedHeading] of [
  ['QR', STUDENT_NAME],
  ['Barcode', "Charlotte's Web"],
] as const) {
  test(`a ${codeName} label printed offline for a duplicate book opens ${expectedHeading} after the merge`, async ({
    teacher,
    openDevice,
  }) => {
    const page = await openDevice(teacher);
    await openMenuItem(page, 'Library');
    await goOffline(page);
    const existingBook = await createClassWithBook(teacher);
    await pressButton(page, 'Add book');
    await page.getByRole('textbox', { name: 'ISBN', exact: true }).fill(ISBN);
    await page.getByRole('textbox', { name: 'Title' }).fill('Second copy');
    await pressButton(page, 'Save book');
    await pressButton(page, 'New tag');
    await pressButton(page, /^Student:/);
    await page.getByRole('textbox', { name: 'Find or add a name' }).fill(STUDENT_NAME);
    await pressButton(page, /^Add “/);
    await page.getByRole('radio', { name: codeName, exact: true }).click();
    await pressButton(page, 'Print tag');
    await pressButton(page, 'Print');
    const [code] = await decodePdfCodes((await capturePrintedPdf(page)).content);
    await goOnline(page);
    await expect
      .poll(() => teacher.api.listRecords('tags'))
      .toMatchObject([{ targetId: existingBook.id, codeValue: ISBN, state: 'printed' }]);
    await page.getByRole('heading', { name: "Charlotte's Web" }).waitFor();
    await pressButton(page, 'Back');

    await scanPrintedCode(page, code);

    await expect(page.getByRole('heading', { name: expectedHeading })).toBeVisible();
  });
}
