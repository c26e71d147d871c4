import type { Page } from '@playwright/test';
import { addDays, set, startOfISOWeek } from 'date-fns';
import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { goOffline, signIn } from '../support/device';
import { expect, test } from '../support/fixtures';
import { chooseOption, openMenuItem, pressButton } from '../support/navigation';
import { createLargeTimetable } from '../support/largeTimetable';
import { takeScreenshots } from '../support/screenshots';
import { getButton } from '../support/timetable';

const TUESDAY_MORNING = set(addDays(startOfISOWeek(new Date()), 1), { hours: 9, minutes: 41 });

async function chooseRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
}

async function openTool(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Tools');
  await pressButton(page, new RegExp(`^${name}`));
}

test("a teacher's timetable", async ({ openDevice }) => {
  const page = await openDevice();
  await page.clock.setSystemTime(TUESDAY_MORNING);
  await signIn(page, TEST_LOGINS.maya);
  await expect(page.getByText(/^Now · /)).toBeVisible();
  await takeScreenshots(page, 'timetable-home');
  await openMenuItem(page, 'Timetable');
  await takeScreenshots(page, 'timetable-week');
  await chooseRadio(page, 'Day');
  await takeScreenshots(page, 'timetable-day');
});

test("an administrator's views and tools", async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.admin);
  await openMenuItem(page, 'Timetable');
  await takeScreenshots(page, 'timetable-school-week');
  await pressButton(page, /^Monday at 08:00/);
  await takeScreenshots(page, 'timetable-period-sheet');
  await pressButton(page, '3A, Free');
  await chooseOption(page, 'Subject', 'Art');
  await pressButton(page, /^Teacher: /);
  await takeScreenshots(page, 'timetable-teacher-picker');
  await page.getByRole('radio', { name: /^Maya Hart/ }).click();
  await takeScreenshots(page, 'timetable-entry-clash');
  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await chooseRadio(page, '4B');
  await takeScreenshots(page, 'timetable-class-week');
  await openTool(page, 'Copy a day');
  await chooseRadio(page, 'To: Friday');
  await takeScreenshots(page, 'timetable-copy-day');
  await pressButton(page, 'Close');
  await openTool(page, 'Change period times');
  await pressButton(page, /^08:45 to 09:30/);
  await takeScreenshots(page, 'timetable-period-times');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openTool(page, 'Slot Generator');
  await pressButton(page, /^Create/);
  await expect(getButton(page, /^Clear \d+ lessons/)).toBeVisible();
  await takeScreenshots(page, 'slot-generator-confirmation');
});

test('a school without a timetable', async ({ admin, teacher, openDevice }) => {
  const teacherPage = await openDevice(teacher);
  await openMenuItem(teacherPage, 'Timetable');
  await takeScreenshots(teacherPage, 'timetable-empty-teacher');

  const page = await openDevice(admin);
  await openMenuItem(page, 'Timetable');
  await takeScreenshots(page, 'timetable-empty-admin');
  await pressButton(page, 'Set up the school day');
  await takeScreenshots(page, 'slot-generator');
  await page.getByLabel('Period length in minutes').fill('50');
  await page.getByText('Period 6').scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'slot-generator-preview');
  await page.setViewportSize({ width: 320, height: 700 });
  await page.getByLabel('Period length in minutes').fill('20');
  await goOffline(page);
  await takeScreenshots(page, 'slot-generator-error-offline');
});

test('a large school', async ({ apiUrl, openDevice }) => {
  const { admin } = await createLargeTimetable(apiUrl);
  const page = await openDevice(admin);
  await openMenuItem(page, 'Timetable');
  const takeAtEachWidth = async (name: string): Promise<void> => {
    for (const [width, height] of [
      [320, 640],
      [820, 1180],
      [390, 844],
    ]) {
      await page.setViewportSize({ width, height });
      await takeScreenshots(page, `${name}-${width}`);
    }
  };
  await takeAtEachWidth('timetable-large-week');
  await chooseRadio(page, 'Day');
  await takeAtEachWidth('timetable-large-day');
  await page.mouse.move(200, 500);
  await page.mouse.wheel(900, 0);
  await page.mouse.wheel(0, 300);
  await takeScreenshots(page, 'timetable-large-day-scrolled');

  await chooseRadio(page, '7B');
  await pressButton(page, 'Quick fill');
  await chooseOption(page, 'Subject', 'Science');
  await chooseOption(page, 'Teacher', 'Amelia Adams');
  await getButton(page, /^Tuesday at .* Free$/)
    .first()
    .click();
  await takeAtEachWidth('timetable-quick-fill');
});
