import type { SectionField } from '../../domain/plans/planView';

export const SECTION_PLACEHOLDERS: Record<SectionField, string> = {
  objectives: 'What will pupils be able to do by the end?',
  activities: 'What happens, step by step, and for how long?',
  assessment: 'How will you know that they have learned it?',
};
