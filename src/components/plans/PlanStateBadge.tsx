import type { ReactElement } from 'react';
import { accents } from '../../constants/theme';
import { PLAN_STATE_LABELS } from '../../domain/plans/planView';
import type { LessonPlan } from '../../types/records';
import { Badge } from '../common/Badge';

const STATE_ACCENTS = { draft: accents.warning, ready: accents.success, taught: accents.neutral };

export function PlanStateBadge({ state }: Pick<LessonPlan, 'state'>): ReactElement {
  return (
    <Badge
      label={PLAN_STATE_LABELS[state]}
      accent={STATE_ACCENTS[state]}
      icon={state === 'taught' ? 'checkmark-done' : undefined}
    />
  );
}
