import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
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
  const { isGenerating, sharePdf, cancelSharing } = usePlanPdfSharing({ views, range, paperSize });

  const footer = (
    <Footer>
      {isGenerating && <Button variant="secondary" label="Cancel" onPress={cancelSharing} />}
      <Button
        icon="share-outline"
        label={isGenerating ? 'Making the PDF' : `Export ${formatCount(views.length, 'plan')}`}
        isLoading={isGenerating}
        isDisabled={views.length === 0 || views.length > MAX_EXPORT_PLAN_COUNT}
        onPress={sharePdf}
      />
    </Footer>
  );

  return (
    <Screen title="Export Plans" footer={footer}>
      <ScrollContent>
        <ExportFields selection={selection} />
        <ExportSummary range={range} views={views} />
      </ScrollContent>
    </Screen>
  );
}
