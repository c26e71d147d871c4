import { accents } from '../../constants/theme';
import type { LessonPlan } from '../../types/records';
import type { IconName } from '../common/Icon';

export const PLAN_STATUSES: Record<
  LessonPlan['state'],
  { label: string; accent: string; icon: IconName }
> = {
  draft: { label: 'Draft', accent: accents.warning, icon: 'pencil' },
  ready: { label: 'Plan ready', accent: accents.success, icon: 'checkmark-circle' },
  taught: { label: 'Taught', accent: accents.neutral, icon: 'checkmark-done' },
};
