import type { ReactElement } from 'react';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import type { PickerOption } from '../../../components/overlays/OptionRow';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import type { LabelSheet } from '../../../constants/labelSheets';
import { accents } from '../../../constants/theme';
import {
  describeSheet,
  formatLabelSize,
  listSheetChoices,
  type SheetChoice,
} from '../../../domain/labels/sheetChoice';
import { getLabelSize } from '../../../domain/labels/sheets';
import type { PrintGroup } from '../../../domain/tags/printGroups';
import { joinDetails } from '../../../domain/text';
import { useDisclosure } from '../../../hooks/useDisclosure';

function buildOption({ sheet, suitability }: SheetChoice): PickerOption<string> {
  const isTooSmall = suitability === 'tooSmall';
  return {
    value: sheet.id,
    label: joinDetails([
      sheet.name,
      suitability === 'recommended' && !sheet.hasCutLines && 'Recommended',
      isTooSmall && 'Too small',
    ]),
    description: joinDetails([describeSheet(sheet), formatLabelSize(getLabelSize(sheet))]),
    isDisabled: isTooSmall,
  };
}

interface SheetRowProps {
  group: PrintGroup;
  onChooseSheet(sheet: LabelSheet): void;
}

export function SheetRow({
  group: { sheet, templates },
  onChooseSheet,
}: SheetRowProps): ReactElement {
  const picker = useDisclosure();
  const choices = listSheetChoices(templates, sheet.paperSize);

  const selectSheet = (sheetId: string): void => {
    const choice = choices.find(candidate => candidate.sheet.id === sheetId);
    if (choice) {
      onChooseSheet(choice.sheet);
    }
  };

  return (
    <>
      <ListRow
        leading={<IconTile icon="grid" accent={accents.success} />}
        title={sheet.name}
        subtitle={describeSheet(sheet)}
        onPress={picker.open}
      />
      <PickerSheet
        title="Label sheet"
        options={choices.map(buildOption)}
        selectedValues={[sheet.id]}
        onSelect={selectSheet}
        isOpen={picker.isOpen}
        onClose={picker.close}
      />
    </>
  );
}
