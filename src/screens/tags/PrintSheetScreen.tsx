import uniq from 'lodash/uniq';
import { useMemo, useState, type ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { EmptyState } from '../../components/states/EmptyState';
import type { LabelSheet } from '../../constants/labelSheets';
import { findFitProblem, findProblemType, isPrintBlocked } from '../../domain/labels/labelFit';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useDisclosure } from '../../hooks/useDisclosure';
import { switchTagsToQrCode } from '../../store/tags/tagActions';
import type { ScreenProps } from '../../types/navigation';
import { FitProblemNotice } from './components/FitProblemNotice';
import { JobPreview } from './components/JobPreview';
import { PrintFooter } from './components/PrintFooter';
import { PrintQueueSummary } from './components/PrintQueueSummary';
import { PrintSettings } from './components/PrintSettings';
import { TagPickerSheet } from './components/TagPickerSheet';
import { usePrintJob } from './hooks/usePrintJob';
import { usePrintQueue } from './hooks/usePrintQueue';
import { useSheetPreferences } from './hooks/useSheetPreferences';

export function PrintSheetScreen({ route }: ScreenProps<'PrintSheet'>): ReactElement {
  const dispatch = useAppDispatch();
  const [tagIds, setTagIds] = useState(route.params.tagIds);
  const { chooseSheet } = useSheetPreferences();
  const queue = usePrintQueue(tagIds);
  const jobControls = usePrintJob(queue);
  const tagPicker = useDisclosure();
  const { group, groups, jobs } = queue;
  const [job] = jobs;
  const jobLabels = useMemo(() => uniq(job?.pages.flatMap(({ labels }) => labels)), [job]);
  const problem = useMemo(
    () => (group ? findFitProblem(jobLabels, group.sheet) : null),
    [jobLabels, group],
  );

  const changeSheet = (sheet: LabelSheet): void => chooseSheet(group?.templates ?? [], sheet);
  const replaceBarcodes = (sheet: LabelSheet): void => {
    const affectedLabels = jobLabels.filter(
      label => findProblemType(label, sheet) === problem?.type,
    );
    dispatch(switchTagsToQrCode(affectedLabels.map(({ tagId }) => tagId)));
  };

  const isLastJob = groups.length === 1 && jobs.length === 1;
  const footer = job && (
    <PrintFooter
      {...jobControls}
      partialLabelCount={isLastJob ? undefined : job.labelCount}
      isDisabled={isPrintBlocked(problem)}
    />
  );

  return (
    <Screen title="Print" footer={footer}>
      {group && job ? (
        <ScrollContent>
          <PrintQueueSummary queue={queue} />
          {problem && (
            <FitProblemNotice
              problem={problem}
              sheet={group.sheet}
              onUseQrCode={() => replaceBarcodes(group.sheet)}
              onChooseSheet={changeSheet}
            />
          )}
          <JobPreview
            key={`${group.key}:${group.labelCount}`}
            sheet={group.sheet}
            pages={job.pages}
            onSelectFirstLabel={queue.setFirstLabelIndex}
          />
          <PrintSettings
            queue={queue}
            group={group}
            onOpenTagPicker={tagPicker.open}
            onChooseSheet={changeSheet}
          />
        </ScrollContent>
      ) : (
        <EmptyState
          icon="print"
          title="Nothing to print"
          message="Choose the tags that you want on the sheet."
          action={{ label: 'Choose tags', onPress: tagPicker.open }}
        />
      )}
      <TagPickerSheet
        tagIds={tagIds}
        onChange={setTagIds}
        isOpen={tagPicker.isOpen}
        onClose={tagPicker.close}
      />
    </Screen>
  );
}
