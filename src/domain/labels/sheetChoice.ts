import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { LABEL_SHEETS, PAPER_SIZES, type LabelSheet } from '../../constants/labelSheets';
import type { TagTemplate } from '../../constants/tagTemplates';
import type { Size } from './geometry';
import { isLargeEnough } from './layoutLabel';
import { getDefaultSheet, getLabelSize, getLabelsPerPage, listSheets } from './sheets';

export const sheetPreferencesSchema = z.object({
  /** The paper of the last chosen sheet. It selects the default of every other template. */
  paperSize: z.enum(['Letter', 'A4']),
  sheetIdsByTemplateId: z.record(z.string(), z.string()),
});

export type SheetPreferences = z.infer<typeof sheetPreferencesSchema>;

export interface SheetChoice {
  sheet: LabelSheet;
  suitability: 'recommended' | 'possible' | 'tooSmall';
}

export function getPreferredSheet(
  template: TagTemplate,
  preferences: SheetPreferences,
): LabelSheet {
  const sheetId = preferences.sheetIdsByTemplateId[template.id];
  return (
    [...listSheets([template]), ...LABEL_SHEETS].find(({ id }) => id === sheetId) ??
    getDefaultSheet([template], preferences.paperSize)
  );
}

export function addSheetPreference(
  { sheetIdsByTemplateId }: SheetPreferences,
  templates: readonly TagTemplate[],
  sheet: LabelSheet,
): SheetPreferences {
  const newSheetIds = Object.fromEntries(templates.map(({ id }) => [id, sheet.id]));
  return {
    paperSize: sheet.paperSize,
    sheetIdsByTemplateId: { ...sheetIdsByTemplateId, ...newSheetIds },
  };
}

/** Lists every sheet: usable ones first, and among those the ones of `paperSize`. */
export function listSheetChoices(
  templates: readonly TagTemplate[],
  paperSize: LabelSheet['paperSize'],
): SheetChoice[] {
  const recommendedSheets = listSheets(templates);
  const choices = uniqBy([...recommendedSheets, ...LABEL_SHEETS], 'id').map(
    (sheet): SheetChoice => {
      if (recommendedSheets.includes(sheet)) {
        return { sheet, suitability: 'recommended' };
      }
      const fitsAll = templates.every(template => isLargeEnough(template, getLabelSize(sheet)));
      return { sheet, suitability: fitsAll ? 'possible' : 'tooSmall' };
    },
  );
  return sortBy(
    choices,
    ({ suitability }) => suitability === 'tooSmall',
    ({ sheet }) => sheet.paperSize !== paperSize,
  );
}

export function formatLabelSize({ width, height }: Size): string {
  return `${Math.round(width)} × ${Math.round(height)} mm`;
}

export function describeSheet(sheet: LabelSheet): string {
  const paper = sheet.hasCutLines ? 'with cut lines' : PAPER_SIZES[sheet.paperSize].name;
  return `${getLabelsPerPage(sheet)} per page · ${paper}`;
}
