import { scanCode, setCameraPermission } from '../support/camera';
import { expect, test } from '../support/fixtures';
import { openMenuItem, pressButton } from '../support/navigation';
import { takeScreenshots } from '../support/screenshots';

test('scanner', async ({ teacher, openDevice }) => {
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Scan');
  await takeScreenshots(page, 'scanner');

  await scanCode(page, '078073004508');
  await takeScreenshots(page, 'scanner-unrecognised');

  await pressButton(page, 'Type the ISBN');
  await page.getByLabel('ISBN or tag code').fill('9780000000001');
  await pressButton(page, 'Find book');
  await takeScreenshots(page, 'scanner-typing');
});

test('whole shelf', async ({ teacher, openDevice }) => {
  await teacher.api.saveRecord('books', { title: 'Matilda', isbn: '9780142410370', copies: 2 });
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Scan');
  await page.getByRole('radio', { name: 'Whole shelf' }).click();
  await takeScreenshots(page, 'scanner-shelf-start');

  await pressButton(page, 'Class: No class');
  await page.getByLabel('Find or add a class').fill('4B');
  await takeScreenshots(page, 'picker-add-new');
  await pressButton(page, 'Add “4B”');
  for (const isbn of ['9781234567897', '9780142410370', '9780142501122']) {
    await scanCode(page, isbn);
  }
  await expect(page.getByText('Room on the Broom')).toBeVisible();
  await takeScreenshots(page, 'scanner-shelf');
});

for (const permission of ['blocked', 'unavailable'] as const) {
  test(`scanner with camera ${permission}`, async ({ teacher, openDevice }) => {
    const page = await openDevice(teacher);
    await setCameraPermission(page, permission);
    await openMenuItem(page, 'Scan');
    await takeScreenshots(page, `scanner-${permission}`);
  });
}
