import type { LabelSheet } from '../../../constants/labelSheets';
import type { TagTemplate } from '../../../constants/tagTemplates';
import {
  addSheetPreference,
  sheetPreferencesSchema,
  type SheetPreferences,
} from '../../../domain/labels/sheetChoice';
import { getDefaultPaperSize } from '../../../domain/labels/sheets';
import { useLocalValue } from '../../../hooks/useLocalValue';

const REGIONAL_PREFERENCES: SheetPreferences = {
  paperSize: getDefaultPaperSize(),
  sheetIdsByTemplateId: {},
};

interface SheetPreferenceControls {
  preferences: SheetPreferences;
  chooseSheet(templates: readonly TagTemplate[], sheet: LabelSheet): void;
}

/** The sheet that each template prints on, remembered on this device. */
export function useSheetPreferences(): SheetPreferenceControls {
  const [preferences = REGIONAL_PREFERENCES, setPreferences] = useLocalValue(
    'sheetPreferences',
    sheetPreferencesSchema,
  );
  return {
    preferences,
    chooseSheet: (templates, sheet) =>
      setPreferences(addSheetPreference(preferences, templates, sheet)),
  };
}
