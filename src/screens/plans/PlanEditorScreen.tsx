import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRecord } from '../../hooks/useRecord';
import { selectPlanViews } from '../../store/selectors/plans';
import { selectCurrentMember } from '../../store/selectors/session';
import type { ScreenProps } from '../../types/navigation';
import { EditablePlan } from './components/EditablePlan';
import { ReadOnlyPlan } from './components/ReadOnlyPlan';

export function PlanEditorScreen({ route }: ScreenProps<'PlanEditor'>): ReactElement {
  const target = route.params ?? {};
  const member = useAppSelector(selectCurrentMember);
  const plan = useRecord('plans', target.planId);
  const readOnlyView = useAppSelector(state =>
    plan && plan.ownerId !== member.id
      ? selectPlanViews(state).find(view => view.plan.id === plan.id)
      : undefined,
  );
  return readOnlyView ? <ReadOnlyPlan view={readOnlyView} /> : <EditablePlan target={target} />;
}
