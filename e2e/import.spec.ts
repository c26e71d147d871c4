import { chooseImportFile, openImportScreen, POLISH_CSV } from './support/bookImport';
import { expect, test } from './support/fixtures';
import { openMenuItem } from './support/navigation';
import { captureSharedFile } from './support/systemDialogs';

test('a list with unknown headers is mapped, imported and shown in the Library', async ({
  openDevice,
  teacher,
}) => {
  const page = await openDevice(teacher);
  await openImportScreen(page);
  await chooseImportFile(page, 'Titel;Autor;EAN\nMomo;Michael Ende;9781234567897\n;Ann Lee;');

  await page.getByRole('button', { name: 'Titel is read as: Left out' }).click();
  await page.getByRole('radio', { name: 'Title' }).click();
  await page.getByRole('button', { name: 'Add 1 book' }).click();

  await expect(page.getByText('1 book added')).toBeVisible();
  await expect(page.getByText('Row 2 · line 3 of the file')).toBeVisible();
  await page.getByRole('button', { name: 'Open Library' }).click();
  await expect(page.getByRole('button', { name: /Momo/ })).toBeVisible();
});

test('choosing Central European imports a Windows-1250 list as typed', async ({
  openDevice,
  admin,
}) => {
  const page = await openDevice(admin);
  await openImportScreen(page);
  await chooseImportFile(page, POLISH_CSV);

  await page.getByRole('button', { name: /Text read as/ }).click();
  await page.getByRole('radio', { name: /Central European/ }).click();
  await expect(page.getByText('Władysław Reymont · No ISBN')).toBeVisible();
  await page.getByRole('button', { name: 'Add 1 book' }).click();

  await expect(page.getByText('1 book added')).toBeVisible();
  expect(await admin.api.listRecords('books')).toMatchObject([{ title: 'Chłopi' }]);
});

test('an export keeps a formula as text, and importing it adds nothing', async ({
  openDevice,
  admin,
}) => {
  await admin.api.saveRecord('books', { title: '=1+1' });
  const page = await openDevice(admin);
  await openMenuItem(page, 'Library');
  await page.getByRole('button', { name: 'Import or export' }).click();

  const { name, content } = await captureSharedFile(page, () =>
    page.getByRole('button', { name: /Export the library/ }).click(),
  );
  await page.getByRole('button', { name: 'Import or export' }).click();
  await page.getByRole('button', { name: /Import books/ }).click();
  await chooseImportFile(page, content, name);

  expect(content.toString()).toContain(`"'=1+1"`);
  await expect(page.getByText('These books are all in your library already.')).toBeVisible();
});
