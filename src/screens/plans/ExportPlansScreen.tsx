import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Footer } from '../../components/layout/Footer';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { MAX_EXPORT_PLAN_COUNT } from '../../domain/plans/planExport';
import { formatCount } from '../../domain/text';
import { ExportFields } from './components/ExportFields';
import { ExportSummary } from './components/ExportSummary';
import { usePlanExportSelection } from './hooks/usePlanExportSelection';
import { usePlanPdfSharing } from './hooks/usePlanPdfSharing';

export function ExportPlansScreen(): ReactElement {
  const selection = usePlanExportSelection();
  const { views, range, paperSize } = selection;
  const { status, sharePdf, cancelSharing } = usePlanPdfSharing();
  const isWorking = status === 'working';

  const footer = (
    <Footer>
      {isWorking && <Button variant="secondary" label="Cancel" onPress={cancelSharing} />}
      <Button
        icon="share-outline"
        label={isWorking ? 'Making the PDF' : `Export ${formatCount(views.length, 'plan')}`}
        isLoading={isWorking}
        isDisabled={views.length === 0 || views.length > MAX_EXPORT_PLAN_COUNT}
        onPress={() => void sharePdf({ views, range, paperSize })}
      />
    </Footer>
  );

  return (
    <Screen title="Export Plans" footer={footer}>
      <ScrollContent>
        {status === 'failed' && (
          <Notice
            tone="danger"
            message="The PDF couldn't be made. Check that your phone has free space, then try again."
          />
        )}
        <ExportFields selection={selection} />
        <ExportSummary range={range} views={views} />
      </ScrollContent>
    </Screen>
  );
}
