import type { ReactElement } from 'react';
import { IconTile } from '../../../../components/common/IconTile';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { RowGroup } from '../../../../components/common/RowGroup';
import { SectionHeader } from '../../../../components/common/SectionHeader';
import { ScrollContent } from '../../../../components/layout/ScrollContent';
import { formatCount } from '../../../../domain/text';
import type { ImportOptions } from '../../../../types/catalogue';
import { describeImportError, describeImportErrorCode, describeNewGroups } from '../importMessages';
import type { CompletedUpload, FailedUpload } from '../useBookImport';
import { ColumnSection } from './ColumnSection';
import { ImportCounts } from './ImportCounts';
import { OfflineNotice } from './OfflineNotice';
import { RowErrorSection } from './RowErrorSection';
import { SampleBookCard } from './SampleBookCard';
import { SourceFields } from './SourceFields';

const VISIBLE_ERROR_COUNT = 3;

interface ImportPreviewProps {
  upload: CompletedUpload;
  /** Ahead of `upload.options` while a new preview loads. */
  options: ImportOptions;
  failedUpload: FailedUpload | null;
  onChangeOptions(options: ImportOptions): void;
}

export function ImportPreview({
  upload: { file, report },
  options,
  failedUpload,
  onChangeOptions,
}: ImportPreviewProps): ReactElement {
  const { blockingCode, source, sampleBooks } = report;
  const isMarc = source.format === 'marc';
  const newGroups = describeNewGroups(report);
  const optionProps = { report, options, onChangeOptions };

  return (
    <ScrollContent>
      <OfflineNotice />
      {failedUpload && (
        <Notice
          tone="danger"
          message={`${describeImportError(failedUpload.error)} No book will be added twice.`}
        />
      )}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="document-text" />}
          title={file.name}
          subtitle={`${formatCount(report.rowCount, isMarc ? 'record' : 'row')} · nothing added yet`}
        />
      </RowGroup>
      {blockingCode ? (
        <Notice tone="warning" message={describeImportErrorCode(blockingCode)} />
      ) : (
        <>
          <ImportCounts report={report} />
          {report.addedCount === 0 && report.mergedCount > 0 && (
            <Notice tone="success" message="These books are all in your library already." />
          )}
          {newGroups !== '' && <Notice message={`This also creates ${newGroups}.`} />}
        </>
      )}
      <SourceFields {...optionProps} />
      {!blockingCode && sampleBooks.length > 0 && (
        <>
          <SectionHeader title="Preview" />
          {sampleBooks.map(book => (
            <SampleBookCard key={book.rowNumber} book={book} />
          ))}
        </>
      )}
      {!isMarc && <ColumnSection {...optionProps} />}
      {!blockingCode && <RowErrorSection report={report} visibleCount={VISIBLE_ERROR_COUNT} />}
    </ScrollContent>
  );
}
