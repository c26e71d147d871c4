import { useEffect, useRef, useState } from 'react';
import { loadPrintFonts, type PrintFonts } from '../printing/printFonts';
import { usePdfFiles, type PdfFileRequest } from './usePdfFiles';
import { usePlatform } from './useServices';
import { useToast } from './useToast';

export interface PdfSharing {
  isGenerating: boolean;
  /** Makes the PDF and opens the share sheet, or offers a retry. */
  sharePdf(): Promise<void>;
  cancelSharing(): void;
}

/**
 * `errorSource` identifies a failure in the crash report. `onGenerated` is called before the share
 * sheet opens. The renderer cannot be stopped, so cancelling or unmounting only ignores its result.
 */
export function usePdfSharing(
  errorSource: string,
  buildRequest: (fonts: PrintFonts) => PdfFileRequest,
  onGenerated?: () => void,
): PdfSharing {
  const { files, shareSheet, crashReporter } = usePlatform();
  const { createPdf } = usePdfFiles();
  const toast = useToast();
  const [isGenerating, setIsGenerating] = useState(false);
  const abortController = useRef<AbortController | null>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  const cancelSharing = (): void => {
    abortController.current?.abort();
    setIsGenerating(false);
  };
  const sharePdf = async (): Promise<void> => {
    cancelSharing();
    const controller = new AbortController();
    abortController.current = controller;
    setIsGenerating(true);
    try {
      const file = await createPdf(buildRequest(await loadPrintFonts(files)), controller.signal);
      if (!controller.signal.aborted) {
        setIsGenerating(false);
        onGenerated?.();
        await shareSheet.shareFile(file);
      }
    } catch (error) {
      if (controller.signal.aborted) {
        return;
      }
      crashReporter.recordError(error, errorSource);
      setIsGenerating(false);
      toast.showError("The PDF couldn't be made.", { label: 'Retry', onPress: sharePdf });
    }
  };
  return { isGenerating, sharePdf, cancelSharing };
}
