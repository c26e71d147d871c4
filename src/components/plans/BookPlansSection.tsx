import { type ReactElement, useMemo, useState } from 'react';
import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectPlanViews } from '../../store/selectors/plans';
import { Button } from '../common/Button';
import { SectionHeader } from '../common/SectionHeader';
import { PlanRow } from './PlanRow';

const INITIAL_ROW_COUNT = 3;
const ADDED_ROW_COUNT = 20;

/** The plans that link a book, latest first. */
export function BookPlansSection({ bookId }: { bookId: string }): ReactElement | null {
  const allViews = useAppSelector(selectPlanViews);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const views = useMemo(
    () => allViews.filter(({ plan }) => plan.bookIds.includes(bookId)).reverse(),
    [allViews, bookId],
  );
  if (views.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title="Used in plans" detail={formatCount(views.length, 'plan')} />
      {views.slice(0, rowCount).map(view => (
        <PlanRow key={view.plan.id} view={view} dateCaption="month" />
      ))}
      {views.length > rowCount && (
        <Button
          isCompact
          variant="secondary"
          label="Show more plans"
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </>
  );
}
