import { useEffect, useRef, useState } from 'react';
import { useAppDispatch } from '../../../hooks/useAppStore';
import { useApi, usePlatform } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import type { LocalFile } from '../../../platform/FileStorage';
import { ApiError } from '../../../services/ApiError';
import { requestBookImport } from '../../../services/catalogueRequests';
import { synchronize } from '../../../store/sync/syncActions';
import type { ImportOptions, ImportReport } from '../../../types/catalogue';
import { describeImportError } from './importMessages';

const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;

interface Upload {
  file: LocalFile;
  options: ImportOptions;
  isDryRun: boolean;
}

export interface ActiveUpload extends Upload {
  /** From 0 to 1. At 1 the server is processing the file. */
  progress: number;
}

export interface CompletedUpload extends Upload {
  report: ImportReport;
}

export interface FailedUpload extends Upload {
  error: unknown;
}

export interface BookImport {
  activeUpload: ActiveUpload | null;
  /** The latest preview, or the result of the import. */
  completedUpload: CompletedUpload | null;
  failedUpload: FailedUpload | null;
  pickFile(): Promise<void>;
  /** Replaces the active upload, if there is one. */
  startUpload(upload: Upload): Promise<void>;
  cancelUpload(): void;
}

export function useBookImport(): BookImport {
  const api = useApi();
  const { documentPicker, files, haptics } = usePlatform();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [activeUpload, setActiveUpload] = useState<ActiveUpload | null>(null);
  const [completedUpload, setCompletedUpload] = useState<CompletedUpload | null>(null);
  const [failedUpload, setFailedUpload] = useState<FailedUpload | null>(null);
  const abortController = useRef<AbortController | null>(null);

  useEffect(() => () => abortController.current?.abort(), []);

  const cancelUpload = (): void => {
    abortController.current?.abort();
    abortController.current = null;
    setActiveUpload(null);
  };

  const reportFailure = (upload: Upload, error: unknown): void => {
    if (upload.isDryRun && upload.file === completedUpload?.file) {
      // The previous preview stays, and may be scrolled past any notice.
      toast.showError(describeImportError(error));
    } else {
      haptics.trigger('error');
      setFailedUpload({ ...upload, error });
    }
  };

  const startUpload = async ({ file, options, isDryRun }: Upload): Promise<void> => {
    const upload = { file, options, isDryRun };
    cancelUpload();
    const controller = new AbortController();
    const { signal } = controller;
    abortController.current = controller;
    const onUploadProgress = (progress: number): void => {
      // axios throttles progress events, so one can arrive after the request has ended.
      if (abortController.current === controller) {
        setActiveUpload({ ...upload, progress });
      }
    };
    setFailedUpload(null);
    onUploadProgress(0);
    try {
      const report = await requestBookImport(api, files, { ...upload, signal, onUploadProgress });
      setCompletedUpload({ ...upload, report });
      if (!isDryRun) {
        haptics.trigger('success');
        void dispatch(synchronize());
      }
    } catch (error) {
      if (!signal.aborted) {
        reportFailure(upload, error);
      }
    }
    if (!signal.aborted) {
      cancelUpload();
    }
  };

  const pickFile = async (): Promise<void> => {
    const file = await documentPicker.pickFile('document').catch(() => {
      toast.showError("That file couldn't be opened. Save it to this device, then try again.");
      return null;
    });
    if (!file) {
      return;
    }
    const upload = { file, options: {}, isDryRun: true };
    setCompletedUpload(null);
    if (file.sizeBytes > MAX_FILE_SIZE_BYTES) {
      const message = `sizeBytes must be at most ${MAX_FILE_SIZE_BYTES}, got ${file.sizeBytes}`;
      reportFailure(upload, new ApiError(413, { code: 'too_large', message }));
    } else {
      await startUpload(upload);
    }
  };

  return { activeUpload, completedUpload, failedUpload, pickFile, startUpload, cancelUpload };
}
