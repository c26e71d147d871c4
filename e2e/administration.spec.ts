import type { Page } from '@playwright/test';
import { createPlan } from '../test/integration/contract/records';
import { signIn } from './support/device';
import { expect, test } from './support/fixtures';
import { openMenuItem, openSetting, pressButton } from './support/navigation';
import { captureSharedFile } from './support/systemDialogs';

/** Returns the text of everything that the preview keeps in IndexedDB. */
async function readDeviceStorage(page: Page): Promise<string> {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

async function confirmDeletion(page: Page): Promise<void> {
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete for good');
}

test("removing a member clears the school's data from their phone", async ({
  admin,
  teacher,
  openDevice,
}) => {
  await admin.api.saveRecord('books', { title: 'The Iron Man' });
  const teacherPage = await openDevice(teacher);
  await expect.poll(() => readDeviceStorage(teacherPage)).toContain('The Iron Man');
  const adminPage = await openDevice(admin);
  await openSetting(adminPage, /^Members/);
  await pressButton(adminPage, /^Maya Hart/);

  await pressButton(adminPage, 'Remove from school');
  await pressButton(adminPage, 'Remove member');

  await expect(teacherPage.getByText('Set up your school')).toBeVisible();
  await expect.poll(() => readDeviceStorage(teacherPage)).not.toMatch(/The Iron Man|Riverside/);
});

test("an administrator's reset code replaces a forgotten password", async ({
  admin,
  teacher,
  openDevice,
}) => {
  const page = await openDevice(admin);
  await openSetting(page, /^Members/);
  await pressButton(page, /^Maya Hart/);
  await pressButton(page, 'Create reset code');
  const code = await page.getByText(/^\w{4}-\w{4}$/).innerText();
  const teacherPage = await openDevice();

  await teacherPage.getByLabel('Email').fill(teacher.email);
  await pressButton(teacherPage, 'Forgot your password?');
  await teacherPage.getByLabel('Reset code').fill(code);
  await teacherPage.getByLabel('New password').fill('a-new-password');
  await pressButton(teacherPage, 'Save and sign in');

  await expect(teacherPage.getByRole('button', { name: 'Open menu' })).toBeVisible();
});

test('changing the password signs the other device out until it has the new one', async ({
  admin,
  openDevice,
}) => {
  const [page, otherPage] = [await openDevice(admin), await openDevice(admin)];
  await openSetting(page, /^Change password/);

  await page.getByLabel('Current password').fill(admin.password);
  await page.getByLabel('New password').fill('a-new-password');
  await pressButton(page, 'Save password');

  await expect(otherPage.getByText('Welcome back')).toBeVisible();
  await signIn(otherPage, { email: admin.email, password: 'a-new-password' });
});

test("Delete my data offers a download and clears every phone of the user's data", async ({
  admin,
  teacher,
  openDevice,
}) => {
  await createPlan(teacher, { title: 'Story openings' });
  const adminPage = await openDevice(admin);
  await expect.poll(() => readDeviceStorage(adminPage)).toContain('Story openings');
  const page = await openDevice(teacher);
  await openSetting(page, /^Delete my data/);

  const download = await captureSharedFile(page, () => pressButton(page, 'Download my data'));
  await confirmDeletion(page);

  expect(JSON.parse(download.content.toString()).plans).toMatchObject([
    { title: 'Story openings' },
  ]);
  await expect(page.getByText('Welcome back')).toBeVisible();
  const personalData = new RegExp(`Story openings|Maya Hart|${teacher.email}`);
  await expect.poll(() => readDeviceStorage(page)).not.toMatch(personalData);
  await expect.poll(() => readDeviceStorage(adminPage)).not.toMatch(personalData);
});

test("the last administrator's deletion sends the other members to Workspace Setup", async ({
  admin,
  teacher,
  openDevice,
}) => {
  const teacherPage = await openDevice(teacher);
  await openMenuItem(teacherPage, 'Library');
  const page = await openDevice(admin);
  await openSetting(page, /^Delete my data/);

  await confirmDeletion(page);
  await pressButton(page, 'Delete the school');

  await expect(page.getByText('Welcome back')).toBeVisible();
  await expect(teacherPage.getByText('Set up your school')).toBeVisible();
});
