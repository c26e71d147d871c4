import { buildLabel, CODES, getSheet, LONG_NAME, LONG_TITLE } from '../../../test/labelBuilders';
import { layoutLabel } from './layoutLabel';
import type { LabelLayout } from './layoutLabel';
import { getLabelSize } from './sheets';
import { MIN_FONT_SIZE_MM } from './textStack';
import type { LabelContent, TextElement } from './types';

function layoutOnSheet(
  templateId: string,
  sheetId: string,
  overrides: Partial<LabelContent> = {},
): LabelLayout {
  const { template, content } = buildLabel(templateId, overrides);
  return layoutLabel(template, content, getLabelSize(getSheet(sheetId)));
}

function listTexts(layout: LabelLayout): TextElement[] {
  return (layout.elements ?? []).filter(element => element.type === 'text');
}

function listBookLabelLines(overrides: Partial<LabelContent>): string[] {
  return listTexts(layoutOnSheet('book-label', '5160', overrides)).map(({ text }) => text);
}

describe('layoutLabel', () => {
  it('sets the name, the title, and the class with the school', () => {
    expect(listBookLabelLines({})).toEqual([
      'Amara Okafor',
      "Charlotte's Web",
      '4B · Riverside Primary',
    ]);
  });

  it('leaves no line or separator for a blank field', () => {
    const lines = listBookLabelLines({ studentName: '  ', className: null });

    expect(lines).toEqual(["Charlotte's Web", 'Riverside Primary']);
  });

  it('shrinks a longer name without truncating it', () => {
    const [shortName] = listTexts(layoutOnSheet('book-label', '5160', { studentName: 'Mei' }));
    const [longName] = listTexts(
      layoutOnSheet('book-label', '5160', { studentName: 'Christopher Brooks' }),
    );

    expect(longName?.text).toBe('Christopher Brooks');
    expect(longName?.fontSize).toBeLessThan(shortName?.fontSize ?? 0);
  });

  it('wraps a long title into two balanced lines', () => {
    const lines = listBookLabelLines({
      studentName: null,
      targetLabel: 'The Lion, the Witch and the Wardrobe',
    });

    expect(lines.slice(0, 2)).toEqual(['The Lion, the Witch', 'and the Wardrobe']);
  });

  it('ends a 46-character name and a 186-character title in an ellipsis at the floor on 5167', () => {
    const layout = layoutOnSheet('mini-label', '5167', {
      studentName: LONG_NAME,
      targetLabel: LONG_TITLE,
    });

    const truncatedTexts = listTexts(layout).filter(({ text }) => text.endsWith('…'));
    expect(truncatedTexts.map(({ fontSize }) => fontSize)).toEqual([
      MIN_FONT_SIZE_MM,
      MIN_FONT_SIZE_MM,
    ]);
  });

  it('keeps the school visible beside a long class name', () => {
    const lines = listBookLabelLines({ className: LONG_NAME });

    expect(lines.at(-1)).toMatch(/^Maxi.*… · Riverside/);
  });

  it('isolates a right-to-left name from the class on its line', () => {
    const layout = layoutOnSheet('page-sticker', '5160', {
      studentName: 'ليلى حسن',
      className: '3B',
    });

    expect(listTexts(layout).at(-1)?.text).toBe('\u200E\u2067ليلى حسن\u2069 · 3B');
  });

  it('replaces line breaks and direction overrides with a space', () => {
    expect(listBookLabelLines({ studentName: 'Amara\n\u202EOkafor' })[0]).toBe('Amara Okafor');
  });

  it('refuses a short-code barcode on L7651', () => {
    const { problem } = layoutOnSheet('page-sticker', 'L7651', { code: CODES.code128 });

    expect(problem).toBe('codeDoesNotFit');
  });

  it('refuses a bookplate on a small label', () => {
    const { problem } = layoutOnSheet('classic-bookplate', '5167', { code: null });

    expect(problem).toBe('labelTooSmall');
  });
});
