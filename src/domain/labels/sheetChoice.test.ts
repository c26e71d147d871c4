import { getSheet } from '../../../test/labelBuilders';
import { getTagTemplate } from '../../constants/tagTemplates';
import {
  addSheetPreference,
  getPreferredSheet,
  listSheetChoices,
  type SheetPreferences,
} from './sheetChoice';

const LETTER_DEFAULTS: SheetPreferences = { paperSize: 'Letter', sheetIdsByTemplateId: {} };
const bookLabel = getTagTemplate('book-label');
const bookplate = getTagTemplate('classic-bookplate');

describe('getPreferredSheet', () => {
  it('returns the sheet that was chosen for the template', () => {
    const preferences = addSheetPreference(LETTER_DEFAULTS, [bookLabel], getSheet('5163'));

    expect(getPreferredSheet(bookLabel, preferences).id).toBe('5163');
  });

  it('gives other templates the paper size of the last choice', () => {
    const preferences = addSheetPreference(LETTER_DEFAULTS, [bookLabel], getSheet('L7160'));

    expect(getPreferredSheet(bookplate, preferences).id).toBe('L7166');
  });
});

describe('listSheetChoices', () => {
  it('lists the 13 label sheets and both plain papers', () => {
    expect(listSheetChoices([bookLabel], 'A4')).toHaveLength(15);
  });

  it('starts with the default of the paper size and ends with sheets that are too small', () => {
    const choices = listSheetChoices([bookplate], 'A4');

    expect(choices[0]).toMatchObject({ sheet: { id: 'L7166' }, suitability: 'recommended' });
    expect(choices.at(-1)?.suitability).toBe('tooSmall');
  });
});
