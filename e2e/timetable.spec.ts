import type { Page } from '@playwright/test';
import { PAPER_SIZES } from '../src/constants/labelSheets';
import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { chooseOption, openMenuItem, pressButton } from './support/navigation';
import { readPdfPages } from './support/pdf';
import { captureSharedFile, pickDateOrTime } from './support/systemDialogs';
import { createSmallTimetable, getButton } from './support/timetable';

async function addLesson(page: Page, className: string, time: string): Promise<void> {
  await page.getByRole('radio', { name: className, exact: true }).click();
  await pressButton(page, new RegExp(`^Monday at ${time} .*Free$`));
  await chooseOption(page, 'Subject', 'Art');
  await chooseOption(page, 'Teacher', 'Maya Hart');
  await pressButton(page, 'Save lesson');
}

test('an administrator previews and generates a morning with a break', async ({
  admin,
  openDevice,
}) => {
  const page = await openDevice(admin);
  await openMenuItem(page, 'Timetable');
  await pressButton(page, 'Set up the school day');

  await pressButton(page, 'Remove break 2');
  await pressButton(page, /^Day ends/);
  await pickDateOrTime(page, '12:00');

  await expect(page.getByText(/^\d\d:\d\d to \d\d:\d\d$/)).toHaveText([
    '08:00 to 08:45',
    '08:45 to 09:30',
    '09:30 to 10:15',
    '10:15 to 10:30',
    '10:30 to 11:15',
    '11:15 to 12:00',
  ]);
  await expect(page.getByText('Break · 15 min')).toBeVisible();
  await pressButton(page, 'Create 5 periods a day');
  await expect(getButton(page, /^\w+day at \d\d:\d\d/)).toHaveCount(25);
  expect(await admin.api.listRecords('slots')).toHaveLength(30);
});

test('booking a teacher twice in one slot is rejected and names the clash', async ({
  admin,
  teacher,
  openDevice,
}) => {
  await createSmallTimetable(admin, teacher);
  const page = await openDevice(admin);
  await openMenuItem(page, 'Timetable');

  await addLesson(page, '3A', '08:00');

  await expect(
    page.getByText('Not saved. Maya Hart already teaches Maths with 4B on Monday at 08:00.'),
  ).toBeVisible();
  expect(await admin.api.listRecords('entries')).toHaveLength(1);
});

test('a teacher sees only their own entries and cannot edit them', async ({
  admin,
  teacher,
  openDevice,
}) => {
  const { createArtEntry } = await createSmallTimetable(admin, teacher);
  await createArtEntry(admin.userId);
  const page = await openDevice(teacher);

  await openMenuItem(page, 'Timetable');

  await expect(getButton(page, /^Monday at/)).toHaveText([/Maths.*4B/]);
  await expect(page.getByRole('img', { name: /^Monday at 08:45 .*Free$/ })).toBeVisible();
  await expect(getButton(page, 'Quick fill')).toBeHidden();
  await pressButton(page, /^Monday at/);
  await expect(page.getByRole('heading', { name: 'New plan' })).toBeVisible();
});

test("an entry moved to another teacher leaves the first teacher's phone", async ({
  admin,
  teacher,
  openDevice,
}) => {
  const { mathsEntry, createArtEntry } = await createSmallTimetable(admin, teacher);
  await createArtEntry(teacher.userId);
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Timetable');
  await expect(getButton(page, /^Monday at/)).toHaveCount(2);

  await admin.api.saveRecord('entries', {
    ...mathsEntry,
    teacherId: admin.userId,
    updatedAt: null,
  });

  await expect(getButton(page, /^Monday at/)).toHaveText([/Art.*3A/]);
});

test('an offline entry that the server refuses names the clash on the sync screen', async ({
  admin,
  teacher,
  openDevice,
}) => {
  const { createArtEntry } = await createSmallTimetable(admin, teacher);
  const page = await openDevice(admin);
  await openMenuItem(page, 'Timetable');
  await goOffline(page);
  await addLesson(page, '4B', '08:45');
  await createArtEntry(teacher.userId);

  await goOnline(page);
  await pressButton(page, 'Review');

  await expect(
    page.getByText('Maya Hart already teaches Art with 3A on Monday at 08:45.', { exact: true }),
  ).toBeVisible();
});

test("a teacher's week is shared as a PDF on the region's paper", async ({
  admin,
  teacher,
  openDevice,
}) => {
  await createSmallTimetable(admin, teacher);
  const page = await openDevice(teacher, { locale: 'en-US' });
  await openMenuItem(page, 'Timetable');

  const pdf = await captureSharedFile(page, () => pressButton(page, 'Share as PDF'));

  const [{ text, widthMm }] = await readPdfPages(pdf.content);
  expect(text).toMatch(/Maya Hart.*Monday.*08:00–08:45.*Maths.*4B/s);
  expect(widthMm).toBeCloseTo(PAPER_SIZES.Letter.heightMm, 0);
});
