import type { ReactElement } from 'react';
import { ScrollContent } from '../../../../components/layout/ScrollContent';
import { EmptyState } from '../../../../components/states/EmptyState';
import { accents } from '../../../../constants/theme';
import { describeImportError } from '../importMessages';
import type { FailedUpload } from '../useBookImport';

export function ImportFailure({ upload }: { upload: FailedUpload }): ReactElement {
  return (
    <ScrollContent>
      <EmptyState
        icon="alert-circle"
        accent={accents.danger}
        title={`We couldn't read “${upload.file.name}”`}
        message={describeImportError(upload.error)}
      />
    </ScrollContent>
  );
}
