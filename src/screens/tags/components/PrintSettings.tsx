import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import type { LabelSheet } from '../../../constants/labelSheets';
import type { PrintGroup } from '../../../domain/tags/printGroups';
import { formatCount } from '../../../domain/text';
import type { PrintQueue } from '../hooks/usePrintQueue';
import { AlignmentRow } from './AlignmentRow';
import { FirstLabelRow } from './FirstLabelRow';
import { SheetRow } from './SheetRow';

interface PrintSettingsProps {
  queue: PrintQueue;
  group: PrintGroup;
  onOpenTagPicker(): void;
  onChooseSheet(sheet: LabelSheet): void;
}

export function PrintSettings({
  queue,
  group,
  onOpenTagPicker,
  onChooseSheet,
}: PrintSettingsProps): ReactElement {
  const { sheet, labels, labelCount } = group;
  const pageCount = sumBy(queue.jobs, ({ pages }) => pages.length);
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="pricetags" />}
        title={formatCount(labels.length, 'tag')}
        subtitle={`${formatCount(labelCount, 'label')} on ${formatCount(pageCount, 'sheet')}`}
        onPress={onOpenTagPicker}
      />
      <SheetRow group={group} onChooseSheet={onChooseSheet} />
      {!sheet.hasCutLines && <AlignmentRow sheet={sheet} />}
      {!sheet.hasCutLines && (
        <FirstLabelRow
          sheet={sheet}
          firstLabelIndex={queue.jobs[0]?.pages[0]?.firstLabelIndex ?? 0}
          onChange={queue.setFirstLabelIndex}
        />
      )}
    </RowGroup>
  );
}
