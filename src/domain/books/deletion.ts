import type { LessonPlan, Tag } from '../../types/records';
import { formatCount } from '../text';

const MAX_NAMED_COUNT = 3;

/** The records that refer to the books being deleted. */
export interface BookDependents {
  draftTags: Tag[];
  printedTags: Tag[];
  plans: LessonPlan[];
}

function formatNames(names: readonly (string | null)[], totalCount: number): string {
  const shownNames = names.filter(Boolean).slice(0, MAX_NAMED_COUNT);
  const otherCount = totalCount - shownNames.length;
  const others = otherCount > 0 ? ` and ${formatCount(otherCount, 'more', 'more')}` : '';
  return shownNames.length > 0 ? ` (${shownNames.join(', ')}${others})` : '';
}

function describeTags(tags: readonly Tag[], noun: string): string {
  const studentNames = tags.map(tag => tag.studentName);
  return `${formatCount(tags.length, noun)}${formatNames(studentNames, tags.length)}`;
}

export function describeBookDeletion({ draftTags, printedTags, plans }: BookDependents): string {
  const planTitles = plans.map(plan => `“${plan.title}”`);
  const planNames = formatNames(planTitles, plans.length);
  return [
    draftTags.length > 0 && `${describeTags(draftTags, 'draft tag')} will be deleted.`,
    printedTags.length > 0 && `${describeTags(printedTags, 'printed tag')} will be archived.`,
    plans.length > 0 && `${formatCount(plans.length, 'plan')}${planNames} will be unlinked.`,
    "This affects the whole school and can't be undone.",
  ]
    .filter(Boolean)
    .join('\n\n');
}
