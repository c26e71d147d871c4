import type { Page } from '@playwright/test';
import { addCalendarDays, getWeekStart, toCalendarDate } from '../src/domain/calendar';
import { goOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { pressButton } from './support/navigation';
import { readPdfText } from './support/pdf';
import { chooseLessonOption, createScienceLesson, fillAiPlan, openPlans } from './support/plans';
import { captureSharedFile } from './support/systemDialogs';

async function exportDefaultRange(page: Page): Promise<string> {
  await pressButton(page, 'Export plans');
  const exportButton = page.getByRole('button', { name: /^Export \d+ plan/ });
  const { content } = await captureSharedFile(page, () => exportButton.click());
  return readPdfText(content);
}

test('AI Plan opens a 45-minute draft with the AI flag and a library book', async ({
  teacher,
  openDevice,
}) => {
  await createScienceLesson(teacher);
  await teacher.api.saveRecord('books', { title: 'A Drop of Water' });
  const page = await openDevice(teacher);
  await openPlans(page);
  await fillAiPlan(page, '#unsafe');

  await pressButton(page, 'Generate plan');

  await expect(page.getByText('Drafted with AI')).toBeVisible();
  await expect(page.getByLabel('Minutes', { exact: true })).toHaveValue('45');
  await expect(page.getByRole('button', { name: 'Remove A Drop of Water' })).toBeVisible();
  await expect(page.getByText('alert(1)')).toHaveCount(0);
  expect(await teacher.api.listRecords('plans')).toMatchObject([
    { state: 'draft', aiGenerated: true, durationMin: 45 },
  ]);
});

test('a double tap on Generate plan drafts one plan', async ({ teacher, openDevice }) => {
  await createScienceLesson(teacher);
  const page = await openDevice(teacher);
  await openPlans(page);
  await fillAiPlan(page);

  await page.getByRole('button', { name: 'Generate plan' }).dblclick();

  await expect(page.getByText('Drafted with AI')).toBeVisible();
  expect(await teacher.api.listRecords('plans')).toHaveLength(1);
});

test("the default export holds this week's plans by subject, then class, offline too", async ({
  teacher,
  openDevice,
}) => {
  const { api } = teacher;
  const science = await createScienceLesson(teacher);
  const art = await api.saveRecord('subjects', { name: 'Art', colour: '#BE185D' });
  const class3A = await api.saveRecord('classes', { name: '3A' });
  const monday = getWeekStart(toCalendarDate(new Date()));
  for (const [title, dayOffset, changes] of [
    ['Magnets', 0, {}],
    ['Shadows', 1, { classId: class3A.id }],
    ['Collage', 2, { subjectId: art.id }],
    ['Fossils', -7, {}],
  ] as const) {
    await api.saveRecord('plans', {
      ...science,
      ...changes,
      title,
      date: addCalendarDays(monday, dayOffset),
    });
  }
  const page = await openDevice(teacher);
  await openPlans(page);
  await goOffline(page);

  const text = await exportDefaultRange(page);

  expect(text).toMatch(/Art.*4B.*Collage.*Science.*3A.*Shadows.*4B.*Magnets/s);
  expect(text.match(/Collage|Shadows|Magnets|Fossils/g)).toHaveLength(3);
});

test('formatted text survives a restart and is saved', async ({ teacher, openDevice }) => {
  await createScienceLesson(teacher);
  const page = await openDevice(teacher);
  await openPlans(page);
  await pressButton(page, 'Write a plan');
  await page.getByLabel('Title').fill('Magnets');
  await chooseLessonOption(page, 'Class', '4B');
  await chooseLessonOption(page, 'Subject', 'Science');
  await pressButton(page, /^Objectives: /);
  await pressButton(page, 'Bold');
  await page.getByRole('textbox', { name: 'Objectives' }).pressSequentially('Poles');

  await page.reload();
  await openPlans(page);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Save as ready');

  await expect
    .poll(() => teacher.api.listRecords('plans'))
    .toMatchObject([
      { title: 'Magnets', objectives: '<p><strong>Poles</strong></p>', state: 'ready' },
    ]);
});
