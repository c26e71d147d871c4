import type { ReactElement } from 'react';
import { Button } from '../../../../components/common/Button';
import { Footer } from '../../../../components/layout/Footer';
import { formatCount } from '../../../../domain/text';
import { useAppSelector } from '../../../../hooks/useAppStore';
import { ApiError } from '../../../../services/ApiError';
import { selectIsOnline } from '../../../../store/selectors/sync';
import type { BookImport } from '../useBookImport';

interface ImportFooterProps extends BookImport {
  onOpenLibrary(): void;
}

export function ImportFooter({
  activeUpload,
  completedUpload,
  failedUpload,
  pickFile,
  startUpload,
  cancelUpload,
  onOpenLibrary,
}: ImportFooterProps): ReactElement {
  const isOffline = !useAppSelector(selectIsOnline);
  const pickButton = { onPress: pickFile, isDisabled: isOffline };
  const otherFileButton = <Button variant="secondary" label="Other file" {...pickButton} />;

  if (activeUpload) {
    // Once the server has the whole file, aborting the request no longer stops an import.
    const canCancel = activeUpload.isDryRun || activeUpload.progress < 1;
    return (
      <Footer>
        <Button variant="secondary" label="Cancel" isDisabled={!canCancel} onPress={cancelUpload} />
        {activeUpload.isDryRun && completedUpload && (
          <Button isLoading label="Updating…" onPress={cancelUpload} />
        )}
      </Footer>
    );
  }

  if (completedUpload) {
    const { addedCount, blockingCode } = completedUpload.report;
    const isFinished = !completedUpload.isDryRun || (addedCount === 0 && !blockingCode);
    return (
      <Footer>
        {otherFileButton}
        {isFinished ? (
          <Button label="Open Library" onPress={onOpenLibrary} />
        ) : (
          <Button
            label={blockingCode ? 'Add books' : `Add ${formatCount(addedCount, 'book')}`}
            isDisabled={isOffline || blockingCode !== null}
            onPress={() => startUpload({ ...completedUpload, isDryRun: false })}
          />
        )}
      </Footer>
    );
  }

  if (failedUpload?.error instanceof ApiError && failedUpload.error.isRetryable) {
    return (
      <Footer>
        {otherFileButton}
        <Button icon="refresh" label="Retry" onPress={() => startUpload(failedUpload)} />
      </Footer>
    );
  }

  const label = failedUpload ? 'Choose another file' : 'Choose a file';
  return (
    <Footer>
      <Button icon="folder-open-outline" label={label} {...pickButton} />
    </Footer>
  );
}
