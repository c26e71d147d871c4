import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { toCalendarDate } from '../../src/domain/calendar';
import { goOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { pressButton } from '../support/navigation';
import { createScienceLesson, fillAiPlan, openPlans } from '../support/plans';
import { takeScreenshots } from '../support/screenshots';

test("a teacher's plans", async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.maya);
  await openPlans(page);
  await expect(page.getByText(/left today/)).toBeVisible();
  await takeScreenshots(page, 'plans-list');

  await page.getByText('Friendship in chapter 5').first().click();
  await takeScreenshots(page, 'plans-editor');
  await page.getByRole('button', { name: /^Assessment: / }).scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'plans-editor-sections');
  await pressButton(page, /^Activities: /);
  await takeScreenshots(page, 'plans-rich-text');
  await pressButton(page, 'Done');
  await pressButton(page, 'More actions');
  await takeScreenshots(page, 'plans-actions');
  await pressButton(page, /^Duplicate/);
  await expect(page.getByText('Create copy')).toBeVisible();
  await takeScreenshots(page, 'plans-duplicate');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await page.getByLabel('Search plans').fill('volcano');
  await takeScreenshots(page, 'plans-no-results');
  await pressButton(page, 'Export plans');
  await takeScreenshots(page, 'plans-export');
});

test("an administrator reading a teacher's plan", async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.admin);
  await openPlans(page);
  await takeScreenshots(page, 'plans-list-admin');
  await page
    .getByRole('button', { name: /Maya Hart/ })
    .first()
    .click();
  await takeScreenshots(page, 'plans-read-only');
});

test('the first plan, with AI', async ({ teacher, openDevice }) => {
  await createScienceLesson(teacher);
  const page = await openDevice(teacher);
  const generatePlan = async (notes: string) => {
    await page.getByLabel('Notes').fill(notes);
    await pressButton(page, 'Generate plan');
  };
  await openPlans(page);
  await takeScreenshots(page, 'plans-empty');
  await fillAiPlan(page);
  await takeScreenshots(page, 'plans-ai');

  await generatePlan('#refuse');
  await expect(page.getByText(/wouldn't write/)).toBeVisible();
  await takeScreenshots(page, 'plans-ai-refused');
  await generatePlan('#timeout');
  await takeScreenshots(page, 'plans-ai-progress');
  await pressButton(page, 'Cancel');
  await generatePlan('#truncate');
  await expect(page.getByText(/was cut off/)).toBeVisible();
  await takeScreenshots(page, 'plans-ai-truncated');

  await pressButton(page, 'Back');
  await goOffline(page);
  await pressButton(page, /^Draft a plan with AI/);
  await takeScreenshots(page, 'plans-ai-offline');
});

test('a narrow phone with long names', async ({ teacher, openDevice }) => {
  const lesson = await createScienceLesson(teacher);
  const subject = await teacher.api.saveRecord('subjects', {
    name: 'Personal, Social, Health and Economic Education',
    colour: '#7C3AED',
  });
  await teacher.api.saveRecord('plans', {
    ...lesson,
    subjectId: subject.id,
    title: 'Understanding how our choices affect other people in the playground and at home',
    date: toCalendarDate(new Date()),
    state: 'ready',
  });
  const page = await openDevice(teacher, { viewport: { width: 320, height: 640 } });
  await openPlans(page);
  await pressButton(page, 'New plan');
  await page.getByLabel('Title').fill('Magnets');
  await pressButton(page, 'Save draft');
  await takeScreenshots(page, 'plans-narrow-editor-errors');

  await page.reload();
  await openPlans(page);
  await takeScreenshots(page, 'plans-narrow-unsaved');
  await pressButton(page, 'Export plans');
  await page.getByRole('radio', { name: 'Other dates' }).click();
  await takeScreenshots(page, 'plans-narrow-export');
});
