import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../../components/common/Chip';
import { Notice } from '../../../components/common/Notice';
import { MAX_LABELS_PER_JOB } from '../../../domain/labels/pagination';
import { formatCount, joinDetails } from '../../../domain/text';
import type { PrintQueue } from '../hooks/usePrintQueue';

/** Explains why the selection takes more than one print job, if it does. */
export function PrintQueueSummary({ queue }: { queue: PrintQueue }): ReactElement {
  const { groups, group, jobs, selectGroup } = queue;
  return (
    <>
      {groups.length > 1 && (
        <>
          <Notice
            message={`These tags need ${groups.length} kinds of sheet. Print one kind, then load the next.`}
          />
          <ChipRow>
            {groups.map(item => (
              <Chip
                key={item.key}
                label={joinDetails([item.sheet.name, formatCount(item.labelCount, 'label')])}
                isSelected={item === group}
                onPress={() => selectGroup(item)}
              />
            ))}
          </ChipRow>
        </>
      )}
      {group && jobs.length > 1 && (
        <Notice
          message={`A print job holds up to ${MAX_LABELS_PER_JOB} labels, so these ${formatCount(group.labelCount, 'label')} print as ${formatCount(jobs.length, 'job')} of whole sheets.`}
        />
      )}
    </>
  );
}
