import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { expect, test } from '@playwright/test';

import type { LabelSheet } from '../src/constants/labelSheets';
import { LABEL_SHEETS, PAPER_SIZES } from '../src/constants/labelSheets';
import { TAG_TEMPLATES } from '../src/constants/tagTemplates';
import type { Point } from '../src/domain/labels/geometry';
import { getCenter } from '../src/domain/labels/geometry';
import { layoutLabel } from '../src/domain/labels/layoutLabel';
import { planPrintJobs } from '../src/domain/labels/pagination';
import {
  getDefaultSheet,
  getLabelSize,
  getLabelsPerPage,
  listSheets,
  NO_PRINTER_OFFSET,
} from '../src/domain/labels/sheets';
import { buildAlignmentPageHtml } from '../src/printing/alignmentPageHtml';
import { buildLabelSheetHtml } from '../src/printing/labelSheetHtml';
import type { PrintFonts } from '../src/printing/printFonts';
import { loadPrintFonts } from '../src/printing/printFonts';
import { buildLabel, CODES, getSheet, LONG_NAME, LONG_TITLE } from '../test/labelBuilders';
import type { PdfCode } from './support/pdf';
import { decodePdfCodes, readPdfPages, readPdfText } from './support/pdf';

type TestLabel = ReturnType<typeof buildLabel>;

const OUTPUT_DIRECTORY = path.join(__dirname, 'output/labels');
const FONT_DIRECTORY = path.join(__dirname, '../src/assets/fonts');
const POSITION_TOLERANCE_MM = 0.2;

function loadFonts(): Promise<PrintFonts> {
  return loadPrintFonts({
    readFontAsBase64: fontName => readFile(path.join(FONT_DIRECTORY, `${fontName}.ttf`), 'base64'),
  });
}

async function printHtml(page: Page, html: string, fileName?: string): Promise<Buffer> {
  await page.setContent(html);
  return page.pdf({
    preferCSSPageSize: true,
    path: fileName && path.join(OUTPUT_DIRECTORY, fileName),
  });
}

async function printLabels(
  page: Page,
  labels: TestLabel[],
  sheet: LabelSheet,
  { firstLabelIndex = 0, offset = NO_PRINTER_OFFSET, fileName = '' } = {},
): Promise<Buffer> {
  const pages = planPrintJobs(labels, sheet, firstLabelIndex).flatMap(job => job.pages);
  const html = await buildLabelSheetHtml({ pages, sheet, offset, fonts: await loadFonts() });
  return printHtml(page, html, fileName || undefined);
}

/** Every label has its own QR code; they alternate between books with and without an ISBN. */
function buildDistinctLabels(templateId: string | undefined, labelCount: number): TestLabel[] {
  return Array.from({ length: labelCount }, (_, index) => {
    const shortCode = `T-${(0x1a2b3c4d + index * 7_654_321).toString(16)}`;
    const payload = index % 2 === 0 ? `9780064400558#${shortCode}` : shortCode;
    return buildLabel(templateId, { code: { symbology: 'qr', payload } });
  });
}

/** Returns the distance from `expected` to the label's corner, as located by its decoded code. */
function measurePositionError(
  codes: PdfCode[],
  label: TestLabel,
  sheet: LabelSheet,
  expected: Point,
): number {
  const { elements } = layoutLabel(label.template, label.content, getLabelSize(sheet));
  const element = elements?.find(candidate => candidate.type === 'code');
  const decoded = codes.find(code => code.text === label.content.code?.payload);
  if (!element || !decoded) {
    throw new Error(`code ${label.content.code?.payload} did not decode on sheet ${sheet.id}`);
  }
  const center = getCenter(element.box);
  return Math.hypot(
    decoded.centerXMm - center.x - expected.x,
    decoded.centerYMm - center.y - expected.y,
  );
}

for (const sheet of LABEL_SHEETS) {
  test(`a full ${sheet.id} sheet is one page with every label decodable and in position`, async ({
    page,
  }) => {
    const template = TAG_TEMPLATES.find(({ sheetIds }) => sheetIds.some(id => id === sheet.id));
    const labels = buildDistinctLabels(template?.id, getLabelsPerPage(sheet));

    const pdf = await printLabels(page, labels, sheet, { fileName: `${sheet.id}.pdf` });

    const codes = await decodePdfCodes(pdf);
    const errors = labels.map((label, index) =>
      measurePositionError(codes, label, sheet, {
        x: sheet.marginLeftMm + (index % sheet.columnCount) * sheet.pitchXMm,
        y: sheet.marginTopMm + Math.floor(index / sheet.columnCount) * sheet.pitchYMm,
      }),
    );
    const { widthMm, heightMm } = PAPER_SIZES[sheet.paperSize];
    expect(Math.max(...errors)).toBeLessThan(POSITION_TOLERANCE_MM);
    expect(await readPdfPages(pdf)).toMatchObject([
      { widthMm: expect.closeTo(widthMm, 0), heightMm: expect.closeTo(heightMm, 0) },
    ]);
  });
}

for (const template of TAG_TEMPLATES) {
  test(`${template.id} prints a decodable code of each symbology`, async ({ page }) => {
    const labels = Object.values(CODES).map(code => buildLabel(template.id, { code }));

    const pdf = await printLabels(page, labels, getDefaultSheet([template], 'Letter'), {
      fileName: `templates/${template.id}.pdf`,
    });

    const codes = await decodePdfCodes(pdf);
    expect(codes.map(({ format, text }) => `${format} ${text}`).sort()).toEqual([
      'Code128 T-1a2b3c4d',
      'EAN13 9780064400558',
      'QRCode 9780064400558#T-1a2b3c4d',
      'QRCode T-1a2b3c4d',
    ]);
  });
}

const POSITION_CASES = [
  {
    sheetId: '5160',
    labelCount: 61,
    pageCount: 3,
    indexes: [29, 59],
    expected: { x: 144.5, y: 241.3 },
  },
  { sheetId: 'L7160', labelCount: 21, pageCount: 1, indexes: [0], expected: { x: 7.2, y: 15.15 } },
  { sheetId: 'L7160', labelCount: 42, pageCount: 2, indexes: [21], expected: { x: 7.2, y: 15.15 } },
  {
    sheetId: '5160',
    labelCount: 2,
    pageCount: 1,
    indexes: [0],
    expected: { x: 76.1, y: 63 },
    options: { firstLabelIndex: 7, offset: { xMm: 1.5, yMm: -0.5 } },
  },
];

for (const { sheetId, labelCount, pageCount, indexes, expected, options } of POSITION_CASES) {
  test(`${labelCount} labels on ${sheetId} put index ${indexes} at ${expected.x} mm, ${expected.y} mm`, async ({
    page,
  }) => {
    const sheet = getSheet(sheetId);
    const labels = buildDistinctLabels('book-label', labelCount);

    const pdf = await printLabels(page, labels, sheet, options);

    const codes = await decodePdfCodes(pdf);
    const errors = labels
      .filter((_, index) => indexes.includes(index))
      .map(label => measurePositionError(codes, label, sheet, expected));
    expect(Math.max(...errors)).toBeLessThan(POSITION_TOLERANCE_MM);
    expect(await readPdfPages(pdf)).toHaveLength(pageCount);
  });
}

test('plain paper holds a full grid on one page', async ({ page }) => {
  const sheets = listSheets([buildLabel().template]).filter(sheet => sheet.hasCutLines);

  for (const sheet of sheets) {
    const labels = buildDistinctLabels('book-label', getLabelsPerPage(sheet));
    const pdf = await printLabels(page, labels, sheet, { fileName: `${sheet.id}.pdf` });

    expect(await readPdfPages(pdf)).toHaveLength(1);
    expect(await decodePdfCodes(pdf)).toHaveLength(labels.length);
  }
});

test('two ISBNs that differ in their prefix each decode to their own value', async ({ page }) => {
  const isbns = ['9788123456782', '9798123456781'];
  const labels = isbns.map(payload =>
    buildLabel('mini-label', { code: { symbology: 'ean13', payload } }),
  );

  const codes = await decodePdfCodes(await printLabels(page, labels, getSheet('L7651')));

  expect(codes.map(code => code.text).sort()).toEqual(isbns);
});

test('overlong text on 5167 ends in an ellipsis and the code still decodes', async ({ page }) => {
  const label = buildLabel('mini-label', { studentName: LONG_NAME, targetLabel: LONG_TITLE });

  const pdf = await printLabels(page, [label], getSheet('5167'));

  expect((await readPdfText(pdf)).match(/…/g)).toHaveLength(2);
  expect(await decodePdfCodes(pdf)).toMatchObject([{ text: CODES.isbnQr.payload }]);
});

test('names in other scripts print with no missing glyph', async ({ page }) => {
  const names = ['王小明', 'Zoë Łukasz', 'Олена', 'अनन्या', 'ليلى حسن'];
  const labels = names.map(studentName =>
    buildLabel('book-label', { studentName, className: '3B' }),
  );

  const pdf = await printLabels(page, labels, getSheet('5160'), { fileName: 'scripts.pdf' });

  // NFKC maps the radicals and Arabic presentation forms in extracted text back to letters.
  const text = (await readPdfText(pdf)).normalize('NFKC');
  expect(Array.from(names.join('')).filter(character => !text.includes(character))).toEqual([]);
});

test('a right-to-left name runs from the right and stays before its class', async ({ page }) => {
  const label = buildLabel('page-sticker', { studentName: 'ليلى حسن', className: '3B' });

  await printLabels(page, [label], getSheet('5160'));

  const visualOrder = await page
    .locator('text', { hasText: '3B' })
    .evaluate((line: SVGTextElement) => {
      const getLeft = (character: string): number =>
        line.getExtentOfChar(line.textContent.indexOf(character)).x;
      return ['B', '3', 'ل', 'ن'].sort((first, second) => getLeft(first) - getLeft(second));
    });
  expect(visualOrder).toEqual(['ن', 'ل', '3', 'B']);
});

test('markup in a name prints as typed', async ({ page }) => {
  const studentName = '<b>Tom & "Jo"</b>';

  const pdf = await printLabels(
    page,
    [buildLabel('book-label', { studentName })],
    getSheet('5160'),
  );

  expect(await readPdfText(pdf)).toContain(studentName);
});

test('the alignment page is one page that states the saved offset', async ({ page }) => {
  const html = buildAlignmentPageHtml({
    sheet: getSheet('L7160'),
    offset: { xMm: 1.5, yMm: -0.5 },
    fonts: await loadFonts(),
  });

  const pdf = await printHtml(page, html, 'alignment.pdf');

  expect(await readPdfPages(pdf)).toMatchObject([
    { text: expect.stringContaining('Across +1.5 mm, down −0.5 mm') },
  ]);
});
