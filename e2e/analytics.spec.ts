import type { Page } from '@playwright/test';
import { subSeconds } from 'date-fns';
import { addMember, type TestUser } from '../dev/api/accounts';
import type { Schemas } from '../dev/api/ApiClient';
import { formatDayFromMonday, getChart, getDayFromMonday } from './support/analytics';
import { goOffline } from './support/device';
import { expect, test } from './support/fixtures';
import { openMenuItem, pressButton } from './support/navigation';
import { readPdfText } from './support/pdf';
import { captureSharedFile } from './support/systemDialogs';

/**
 * Maya has one period a week and two completed plans this week, Daniel has two periods a week and
 * one completed plan in each of two weeks, and Priya has a plan but no periods. Daniel's plan
 * for Sunday does not count, because Sunday is not a school day.
 */
async function createFixture(admin: TestUser, maya: TestUser): Promise<{ priya: TestUser }> {
  const daniel = await addMember(admin, { role: 'teacher', displayName: 'Daniel Osei' });
  const priya = await addMember(admin, { role: 'teacher', displayName: 'Priya Nair' });
  const { id: classId } = await admin.api.saveRecord('classes', { name: '4B' });
  const { id: subjectId } = await admin.api.saveRecord('subjects', {
    name: 'Maths',
    colour: '#0369A1',
  });
  for (const [index, { userId: teacherId }] of [maya, daniel, daniel].entries()) {
    const slot = await admin.api.saveRecord('slots', {
      day: index + 1,
      start: '09:00',
      end: '09:45',
      kind: 'period',
    });
    await admin.api.saveRecord('entries', { slotId: slot.id, classId, subjectId, teacherId });
  }
  const plans: [TestUser, number, Schemas['PlanEdit']['state']][] = [
    [maya, 0, 'taught'],
    [maya, 4, 'ready'],
    [daniel, -3, 'taught'],
    [daniel, 1, 'ready'],
    [daniel, 2, 'draft'],
    [daniel, 6, 'ready'],
    [daniel, 7, 'ready'],
    [priya, 0, 'ready'],
  ];
  for (const [owner, dayCount, state] of plans) {
    const date = formatDayFromMonday(dayCount);
    await owner.api.saveRecord('plans', {
      title: 'Fractions',
      classId,
      subjectId,
      date,
      durationMin: 45,
      state,
    });
  }
  const mondayMidnight = getDayFromMonday(0).toISOString();
  const sundayNight = subSeconds(mondayMidnight, 1).toISOString();
  await maya.api.saveRecords('events', [
    { type: 'scan', at: sundayNight },
    { type: 'scan', at: mondayMidnight },
    { type: 'tag_print', at: sundayNight, labelCount: 30 },
  ]);
  await daniel.api.saveRecords('events', [
    { type: 'scan', at: mondayMidnight },
    { type: 'tag_print', at: mondayMidnight, labelCount: 12 },
  ]);
  await admin.api.saveRecords('books', [{ title: 'Holes' }, { title: 'Matilda' }]);
  return { priya };
}

async function expectCharts(page: Page, names: string[]): Promise<void> {
  for (const name of names) {
    await expect(getChart(page, name)).toBeVisible();
  }
}

test('an administrator’s figures equal the expected ones across a week boundary', async ({
  admin,
  teacher,
  openDevice,
}) => {
  await createFixture(admin, teacher);
  const [lastWeek, thisWeek] = [-7, 0].map(days => `Week of ${formatDayFromMonday(days, 'd MMM')}`);
  const page = await openDevice(admin);
  await expect(page.getByRole('button', { name: 'Plans this week: 5' })).toBeVisible();

  await openMenuItem(page, 'Analytics');
  await expectCharts(page, [
    'Books tagged: 0%, 0 tagged, 2 untagged',
    'Plan completion: 22%, 4 of 18 periods',
    `${lastWeek}: 30. ${thisWeek}: 12`,
    `${lastWeek}: 1. ${thisWeek}: 2`,
    'Maths: 6',
  ]);

  await page.getByRole('radio', { name: 'This week' }).click();
  await expectCharts(page, [
    'Plan completion: 67%, 2 of 3 periods',
    'Maya Hart: 100%, 1 of 1 period',
    'Daniel Osei: 50%, 1 of 2 periods',
    'Priya Nair: –, No periods on the timetable',
    '4B: 100%, 3 of 3 periods',
    'Maths: 5',
  ]);
});

test('a teacher without periods sees a dash and nobody else’s figures', async ({
  admin,
  teacher,
  openDevice,
}) => {
  const { priya } = await createFixture(admin, teacher);
  const page = await openDevice(priya);

  await openMenuItem(page, 'Analytics');

  await expectCharts(page, ['Plan completion: No periods on the timetable', 'Maths: 1']);
  await expect(page.getByText('None in these 6 weeks.')).toHaveCount(2);
  await expect(page.getByText('Progress by teacher')).toBeHidden();
});

test('the charts and the progress report work offline after a restart', async ({
  admin,
  teacher,
  openDevice,
}) => {
  await createFixture(admin, teacher);
  const page = await openDevice(admin);
  await openMenuItem(page, 'Analytics');
  await expectCharts(page, ['Scans per week']);
  await goOffline(page);
  await page.reload();

  await openMenuItem(page, 'Analytics');
  const pdf = await captureSharedFile(page, () => pressButton(page, 'Share progress report'));

  await expectCharts(page, ['Scans per week']);
  const text = await readPdfText(pdf.content);
  expect(text).toMatch(/Tags printed per week\s+42 in all/);
  expect(text).toMatch(/Daniel Osei\s+2 of 12 periods\s+17%/);
});
