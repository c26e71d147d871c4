import countBy from 'lodash/countBy';
import mergeWith from 'lodash/mergeWith';
import { useMemo, useState } from 'react';
import { planPrintJobs, type PrintJob } from '../../../domain/labels/pagination';
import {
  groupLabelsBySheet,
  subtractPrintedCopies,
  type PrintedCopyCounts,
  type PrintGroup,
} from '../../../domain/tags/printGroups';
import type { TagLabel } from '../../../domain/tags/tagLabel';
import { useAppSelector } from '../../../hooks/useAppStore';
import { selectPrintableLabels } from '../../../store/selectors/tags';
import { useSheetPreferences } from './useSheetPreferences';

export interface PrintQueue {
  /** The labels that remain to be printed, by kind of sheet. */
  groups: PrintGroup[];
  group: PrintGroup | undefined;
  /** The jobs of `group`. The first one prints next. */
  jobs: PrintJob<TagLabel>[];
  selectGroup(group: PrintGroup): void;
  setFirstLabelIndex(index: number): void;
  removePrintedLabels(labels: readonly TagLabel[]): void;
}

export function usePrintQueue(tagIds: readonly string[]): PrintQueue {
  const labels = useAppSelector(state => selectPrintableLabels(state, tagIds));
  const { preferences } = useSheetPreferences();
  const [printedCounts, setPrintedCounts] = useState<PrintedCopyCounts>({});
  // A template identifies the group, because the group's key changes with its sheet.
  const [templateId, setTemplateId] = useState<string>();
  const [firstLabelIndexes, setFirstLabelIndexes] = useState<Record<string, number>>({});

  const groups = useMemo(
    () => groupLabelsBySheet(subtractPrintedCopies(labels, printedCounts), preferences),
    [labels, printedCounts, preferences],
  );
  const group =
    groups.find(({ templates }) => templates.some(({ id }) => id === templateId)) ?? groups[0];
  const jobs = useMemo(
    () => (group ? planPrintJobs(group.labels, group.sheet, firstLabelIndexes[group.key]) : []),
    [group, firstLabelIndexes],
  );

  const setFirstLabelIndex = (index: number): void => {
    if (group) {
      setFirstLabelIndexes(indexes => ({ ...indexes, [group.key]: index }));
    }
  };

  return {
    groups,
    group,
    jobs,
    selectGroup: ({ templates }) => setTemplateId(templates[0]?.id),
    setFirstLabelIndex,
    removePrintedLabels: printedLabels => {
      setFirstLabelIndex(0);
      setPrintedCounts(counts =>
        mergeWith(
          countBy(printedLabels, 'tagId'),
          counts,
          (added = 0, earlier = 0) => added + earlier,
        ),
      );
    },
  };
}
