import { useCallback } from 'react';
import type { LocalFile } from '../platform/FileStorage';
import type { PdfRequest } from '../platform/PdfGenerator';
import { addMediaFile } from '../store/uploads/mediaActions';
import { useAppDispatch } from './useAppStore';
import { usePlatform } from './useServices';

export interface PdfFileRequest extends PdfRequest {
  /** The whole school can open a `label_sheet`; the other kinds are their owner's alone. */
  kind: 'label_sheet' | 'plan_export' | 'timetable' | 'progress_report';
}

interface PdfFiles {
  /**
   * Generates a PDF, keeps it under Recent files and queues its upload. Works offline.
   * If `signal` is aborted before that, it keeps nothing and rejects once the renderer has ended.
   */
  createPdf(request: PdfFileRequest, signal?: AbortSignal): Promise<LocalFile>;
}

export function usePdfFiles(): PdfFiles {
  const dispatch = useAppDispatch();
  const { pdf } = usePlatform();

  const createPdf = useCallback(
    async ({ kind, ...request }: PdfFileRequest, signal?: AbortSignal) => {
      const source = await pdf.generatePdf(request);
      const isLandscape = request.pageWidthMm > request.pageHeightMm;
      const { localFile } = await dispatch(addMediaFile(source, { kind, isLandscape }, signal));
      return localFile;
    },
    [dispatch, pdf],
  );
  return { createPdf };
}
