import { buildLabel, CODES, getSheet } from '../../test/labelBuilders';
import { NO_PRINTER_OFFSET } from '../domain/labels/sheets';
import type { Label } from '../domain/labels/types';
import { buildLabelSheetHtml } from './labelSheetHtml';
import { loadPrintFonts } from './printFonts';

function buildHtml(
  labels: Label[],
  sheetId = '5160',
  fonts = { fontFaceCss: '' },
): Promise<string> {
  const pages = [{ firstLabelIndex: 0, labels }];
  return buildLabelSheetHtml({ pages, sheet: getSheet(sheetId), offset: NO_PRINTER_OFFSET, fonts });
}

describe('buildLabelSheetHtml', () => {
  it('escapes markup in a name', async () => {
    const html = await buildHtml([
      buildLabel('book-label', { studentName: '<b>Tom & "Jo"</b>', code: null }),
    ]);

    expect(html).toContain('&lt;b&gt;Tom &amp; &quot;Jo&quot;&lt;/b&gt;');
  });

  it('embeds the fonts that the device reads', async () => {
    const fonts = await loadPrintFonts({ readFontAsBase64: async fontName => `${fontName}==` });

    const html = await buildHtml([buildLabel()], '5160', fonts);

    expect(html).toMatch(/font-weight: 800;[^}]*base64,Inter-ExtraBold==/);
  });

  it('refuses a barcode that would not scan', async () => {
    const label = buildLabel('page-sticker', { code: CODES.code128 });

    await expect(buildHtml([label], 'L7651')).rejects.toThrow('sheet L7651: codeDoesNotFit');
  });

  it.each([0, 501])('refuses a job of %d labels', async labelCount => {
    const labels = Array(labelCount).fill(buildLabel());

    await expect(buildHtml(labels)).rejects.toThrow(`between 1 and 500, got ${labelCount}`);
  });
});
