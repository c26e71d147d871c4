import range from 'lodash/range';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { PickerSheet } from '../../../components/overlays/PickerSheet';
import type { LabelSheet } from '../../../constants/labelSheets';
import { accents } from '../../../constants/theme';
import { getLabelsPerPage } from '../../../domain/labels/sheets';
import { useDisclosure } from '../../../hooks/useDisclosure';

function describePosition({ columnCount }: LabelSheet, index: number): string {
  return `Row ${Math.floor(index / columnCount) + 1}, column ${(index % columnCount) + 1}`;
}

interface FirstLabelRowProps {
  sheet: LabelSheet;
  firstLabelIndex: number;
  onChange(index: number): void;
}

/** Offers the choice of the page preview with full-size touch targets. */
export function FirstLabelRow({
  sheet,
  firstLabelIndex,
  onChange,
}: FirstLabelRowProps): ReactElement {
  const picker = useDisclosure();
  const options = range(getLabelsPerPage(sheet)).map(index => ({
    value: index,
    label: `Label ${index + 1}`,
    description: describePosition(sheet, index),
  }));

  return (
    <>
      <ListRow
        leading={<IconTile icon="play-forward" accent={accents.info} />}
        title={`Start at label ${firstLabelIndex + 1}`}
        subtitle={firstLabelIndex === 0 ? 'A new sheet' : describePosition(sheet, firstLabelIndex)}
        onPress={picker.open}
      />
      <PickerSheet
        title="First unused label"
        options={options}
        selectedValues={[firstLabelIndex]}
        onSelect={onChange}
        isOpen={picker.isOpen}
        onClose={picker.close}
      />
    </>
  );
}
