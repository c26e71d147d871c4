import { getSheet } from '../../../test/labelBuilders';
import { LABEL_SHEETS } from '../../constants/labelSheets';
import { getTagTemplate, TAG_TEMPLATES } from '../../constants/tagTemplates';
import { getDefaultPaperSize, getDefaultSheet, getLabelBox, listSheets } from './sheets';

const bookLabel = getTagTemplate('book-label');

describe('getLabelBox', () => {
  it.each([
    { sheetId: '5160', index: 29, offset: { xMm: 0, yMm: 0 }, x: 144.48, y: 241.3 },
    { sheetId: 'L7160', index: 0, offset: { xMm: 0, yMm: 0 }, x: 7.2, y: 15.15 },
    { sheetId: '5160', index: 7, offset: { xMm: 1.5, yMm: -0.5 }, x: 76.13, y: 63 },
  ])('puts index $index of $sheetId at $x mm, $y mm', ({ sheetId, index, offset, x, y }) => {
    const box = getLabelBox(getSheet(sheetId), index, offset);

    expect(box).toMatchObject({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });
});

describe('listSheets', () => {
  it('offers each of the 13 label sheets for some template', () => {
    const sheets = TAG_TEMPLATES.flatMap(template => listSheets([template]));

    expect(LABEL_SHEETS).toHaveLength(13);
    expect(sheets).toEqual(expect.arrayContaining([...LABEL_SHEETS]));
  });

  it('offers only the sheets that every template fits, and plain paper', () => {
    const sheets = listSheets([bookLabel, getTagTemplate('folder-tab')]);

    expect(sheets.map(sheet => sheet.id)).toEqual(['5161', 'L7163', 'plain-Letter', 'plain-A4']);
  });

  it("centres a grid of the template's size on plain paper", () => {
    const sheet = listSheets([bookLabel]).find(({ id }) => id === 'plain-Letter');

    expect(sheet).toMatchObject({
      columnCount: 3,
      rowCount: 10,
      marginLeftMm: expect.closeTo(7.93),
      marginTopMm: expect.closeTo(12.7),
      hasCutLines: true,
    });
  });
});

describe('getDefaultSheet', () => {
  it.each([
    ['en-US', '5160'],
    ['fr-CA', '5160'],
    ['en-GB', 'L7160'],
    ['zh-Hans-CN', 'L7160'],
    ['ca', 'L7160'],
  ])('chooses the book label sheet for locale %s', (locale, sheetId) => {
    expect(getDefaultSheet([bookLabel], getDefaultPaperSize(locale)).id).toBe(sheetId);
  });

  it('falls back to plain paper when the templates share no sheet', () => {
    const templates = [bookLabel, getTagTemplate('classic-bookplate')];

    expect(getDefaultSheet(templates, 'A4').id).toBe('plain-A4');
  });
});
