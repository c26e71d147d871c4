import type { Page } from '@playwright/test';
import type { TestUser } from '../../dev/api/accounts';
import { subjectColors } from '../../src/constants/theme';
import { openMenuItem, pressButton } from './navigation';

export function openPlans(page: Page): Promise<void> {
  return openMenuItem(page, 'Lesson Plans');
}

export async function chooseLessonOption(
  page: Page,
  field: 'Class' | 'Subject',
  option: string,
): Promise<void> {
  await pressButton(page, `${field}: Choose`);
  await page.getByRole('radio', { name: option }).click();
}

/** Fills AI Plan for Science in 4B, from Lesson Plans. */
export async function fillAiPlan(page: Page, notes = ''): Promise<void> {
  await pressButton(page, /^Draft a plan with AI/);
  await page.getByLabel('Topic').fill('The water cycle');
  await chooseLessonOption(page, 'Class', '4B');
  await chooseLessonOption(page, 'Subject', 'Science');
  await page.getByLabel('Notes').fill(notes);
}

/** Creates class 4B and the subject Science. */
export async function createScienceLesson({ api }: TestUser) {
  const classGroup = await api.saveRecord('classes', { name: '4B', gradeLevel: 'Grade 4' });
  const subject = await api.saveRecord('subjects', { name: 'Science', colour: subjectColors[2] });
  return { classId: classGroup.id, subjectId: subject.id, durationMin: 45 };
}
