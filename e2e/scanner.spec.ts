import { scanCode, setCameraPermission } from './support/camera';
import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { openMenuItem } from './support/navigation';

const KNOWN_ISBN = '9780142501122';
const UNKNOWN_ISBN = '9781234567897';

test('acceptance 2: a denied camera shows manual ISBN entry and a settings link', async ({
  teacher,
  openDevice,
}) => {
  const page = await openDevice(teacher);
  await setCameraPermission(page, 'blocked');

  await openMenuItem(page, 'Scan');

  await expect(page.getByLabel('ISBN or tag code')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
});

test('acceptance 3: an unknown ISBN opens Add Book with the ISBN and its looked-up title', async ({
  teacher,
  openDevice,
}) => {
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Scan');

  await scanCode(page, KNOWN_ISBN);

  await expect(page.getByRole('textbox', { name: 'ISBN', exact: true })).toHaveValue(KNOWN_ISBN);
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Room on the Broom');
});

test('a shelf scanned offline gets its titles on reconnect, and lists the rest for naming', async ({
  teacher,
  openDevice,
}) => {
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Scan');
  await page.getByRole('radio', { name: 'Whole shelf' }).click();
  await goOffline(page);
  await scanCode(page, KNOWN_ISBN);
  await scanCode(page, UNKNOWN_ISBN);
  await expect(page.getByText('2 books added')).toBeVisible();

  await goOnline(page);

  await expect(page.getByText('Room on the Broom')).toBeVisible();
  await expect(page.getByRole('button', { name: `Name ${UNKNOWN_ISBN}` })).toBeVisible();
});
