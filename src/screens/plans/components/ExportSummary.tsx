import type { ReactElement } from 'react';
import { AppText } from '../../../components/common/AppText';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { RowGroup } from '../../../components/common/RowGroup';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { type DateRange, formatDateRange } from '../../../domain/calendar';
import { groupPlansForExport, MAX_EXPORT_PLAN_COUNT } from '../../../domain/plans/planExport';
import type { PlanView } from '../../../domain/plans/planView';
import { formatCount } from '../../../domain/text';

interface ExportSummaryProps {
  range: DateRange;
  views: readonly PlanView[];
}

/** The PDF's contents, in its order. */
export function ExportSummary({ range, views }: ExportSummaryProps): ReactElement {
  const draftCount = views.filter(({ plan }) => plan.state === 'draft').length;
  return (
    <>
      <SectionHeader title="In the PDF" detail={formatDateRange(range)} />
      {views.length > MAX_EXPORT_PLAN_COUNT && (
        <Notice
          tone="danger"
          message={`One PDF holds up to ${MAX_EXPORT_PLAN_COUNT} plans. Choose fewer dates, classes or subjects.`}
        />
      )}
      {views.length === 0 ? (
        <Notice message="There are no plans to export. Try other dates, classes or subjects." />
      ) : (
        <RowGroup>
          {groupPlansForExport(views).map(group => (
            <ListRow
              key={group.subjectId}
              title={group.subjectName}
              subtitle={group.classGroups.map(({ className }) => className).join(', ')}
              leading={<IconTile icon="document-text" accent={group.subjectColor} />}
              trailing={
                <AppText variant="smallStrong">{formatCount(group.planCount, 'plan')}</AppText>
              }
            />
          ))}
        </RowGroup>
      )}
      {draftCount > 0 && (
        <Notice
          tone="warning"
          icon="create"
          message={`${formatCount(draftCount, 'plan is still a draft', 'plans are still drafts')}, and the PDF will say so.`}
        />
      )}
    </>
  );
}
