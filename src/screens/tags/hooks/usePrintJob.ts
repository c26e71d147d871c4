import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useRef } from 'react';
import { listCompletedTagIds } from '../../../domain/tags/printGroups';
import type { TagLabel } from '../../../domain/tags/tagLabel';
import { formatCount, formatNumber } from '../../../domain/text';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { usePlatform } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { LocalFile } from '../../../platform/FileStorage';
import type { PrintOutcome } from '../../../platform/Printer';
import { recordTagPrint } from '../../../store/tags/tagActions';
import { useLabelPdf, type PdfProgress } from './useLabelPdf';
import type { PrintQueue } from './usePrintQueue';

export interface PrintJobControls {
  progress: PdfProgress | null;
  printJob(): void;
  shareJob(): void;
  cancelJob(): void;
}

/** Sends the next job of `queue`, and closes the screen once every label has printed. */
export function usePrintJob(queue: PrintQueue): PrintJobControls {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { printer, shareSheet, crashReporter } = usePlatform();
  const confirm = useConfirm();
  const toast = useToast();
  const { progress, createLabelPdf, cancelPdf } = useLabelPdf();
  const isSending = useRef(false);
  const { group, groups, jobs } = queue;
  const [job] = jobs;

  const confirmPrinting = (): Promise<boolean> =>
    confirm({
      title: 'Did the labels print?',
      message: "If they did, we'll mark these tags as printed. If not, nothing changes.",
      confirmLabel: 'Yes, they printed',
      cancelLabel: 'Not yet',
    });

  const completeJob = (labels: TagLabel[]): void => {
    const remainingCount = sumBy(groups, 'labelCount') - labels.length;
    const summary = `${formatCount(labels.length, 'label')} printed`;
    dispatch(recordTagPrint(listCompletedTagIds(labels), labels.length));
    toast.showSuccess(
      remainingCount > 0 ? `${summary}, ${formatNumber(remainingCount)} to go` : summary,
    );
    if (remainingCount > 0) {
      queue.removePrintedLabels(labels);
    } else if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  const sendJob = async (sendFile: (file: LocalFile) => Promise<PrintOutcome>): Promise<void> => {
    if (!group || !job || isSending.current) {
      return;
    }
    isSending.current = true;
    try {
      const file = await createLabelPdf(job, group.sheet);
      const outcome = file ? await sendFile(file) : 'cancelled';
      if (outcome === 'printed' || (outcome === 'unknown' && (await confirmPrinting()))) {
        completeJob(job.pages.flatMap(({ labels }) => labels));
      }
    } catch (error) {
      crashReporter.recordError(error, 'printLabels');
      toast.showError("The labels couldn't be sent. Your tags are saved, so try again.");
    } finally {
      isSending.current = false;
    }
  };

  return {
    progress,
    printJob: () => void sendJob(file => printer.printPdf(file, { isLandscape: false })),
    shareJob: () => void sendJob(file => shareSheet.shareFile(file).then(() => 'unknown')),
    cancelJob: cancelPdf,
  };
}
