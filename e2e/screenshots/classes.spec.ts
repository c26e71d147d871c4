import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { test } from '../support/fixtures';
import { openMenuItem, pressButton } from '../support/navigation';
import { takeScreenshots } from '../support/screenshots';

test('classes and subjects', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.admin);
  await openMenuItem(page, 'Classes & Subjects');
  await takeScreenshots(page, 'classes');

  await pressButton(page, 'Open menu');
  await takeScreenshots(page, 'side-menu');
  await page.getByRole('link', { name: 'Classes & Subjects' }).click();

  await pressButton(page, /^4B,/);
  await takeScreenshots(page, 'class-detail');

  await pressButton(page, 'Delete class');
  await page.getByRole('radio', { name: '3A' }).click();
  await takeScreenshots(page, 'class-reassign');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Subjects' }).click();
  await takeScreenshots(page, 'subjects');

  await pressButton(page, /^Science,/);
  await takeScreenshots(page, 'subject-form');
});

test('first class', async ({ teacher, openDevice }) => {
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Classes & Subjects');
  await takeScreenshots(page, 'classes-empty');

  await pressButton(page, 'Add class');
  await page.getByLabel('Class name').fill('4B');
  await takeScreenshots(page, 'class-form');

  await pressButton(page, 'Save class');
  await pressButton(page, /^4B,/);
  await pressButton(page, 'Add students');
  await page.getByLabel('Names').fill('Amara Okafor\nLeo Marchetti\nMei Tanaka');
  await takeScreenshots(page, 'class-add-students');

  await pressButton(page, 'Add 3 students');
  await pressButton(page, 'Delete class');
  await takeScreenshots(page, 'class-delete');
});
