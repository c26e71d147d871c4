import { chooseImportFile, openImportScreen, POLISH_CSV } from '../support/bookImport';
import { goOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { takeScreenshots } from '../support/screenshots';

const CLASS_LIST = [
  'Title,Author,ISBN,Class,Subject,Copies,Shelf',
  "Charlotte's Web,E. B. White,9780064400558,4B,English,28,A1",
  'Esperanza Rising,Pam Muñoz Ryan,9780439120425,4B,English,2,A1',
  'The Magic School Bus Inside the Earth and Other Very Long Field Trips,Joanna Cole,9.78059E+12,3A,Science,1,B2',
  ',Roald Dahl,,4B,English,1,A2',
  'Hidden Figures,Margot Lee Shetterly,9780062662378,4B,History,a few,C1',
  'The Dot,Peter H. Reynolds,,3A,,1,C4',
  'Total,,,,,33,',
].join('\n');

test('import', async ({ openDevice, admin }) => {
  const page = await openDevice(admin);
  await openImportScreen(page);
  await expect(page.getByText('Files that work')).toBeVisible();
  await takeScreenshots(page, 'import-introduction');

  await chooseImportFile(page, '%PDF-1.7', 'Reading list.pdf');
  await expect(page.getByText('This is a PDF')).toBeVisible();
  await takeScreenshots(page, 'import-refused');

  await page.route('**/books/import', () => undefined, { times: 1 });
  await chooseImportFile(page, CLASS_LIST);
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await takeScreenshots(page, 'import-progress');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await chooseImportFile(page, 'Titel;Autor;EAN\nMomo;Michael Ende;9783522202107');
  await expect(page.getByText('which column holds the titles')).toBeVisible();
  await takeScreenshots(page, 'import-unknown-columns');

  await chooseImportFile(page, POLISH_CSV);
  await expect(page.getByText('Text read as')).toBeVisible();
  await takeScreenshots(page, 'import-encoding');

  await chooseImportFile(page, CLASS_LIST);
  await expect(page.getByText('This also creates')).toBeVisible();
  await takeScreenshots(page, 'import-preview');
  await page.getByText('The list has headings').scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'import-columns');
  await page.getByRole('button', { name: 'See all' }).click();
  await expect(page.getByText('a few')).toBeVisible();
  await takeScreenshots(page, 'import-problems');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Add 5 books' }).click();
  await expect(page.getByText('5 books added')).toBeVisible();
  await takeScreenshots(page, 'import-result');
});

test('import on a small phone, offline', async ({ openDevice, admin }) => {
  const page = await openDevice(admin, { viewport: { width: 320, height: 640 } });
  await openImportScreen(page);
  await chooseImportFile(page, CLASS_LIST, 'Riverside_Primary_library_catalogue_autumn_final.csv');
  await expect(page.getByText('This also creates')).toBeVisible();

  await goOffline(page);

  await expect(page.getByText('Importing needs a connection')).toBeVisible();
  await takeScreenshots(page, 'import-small-offline');
  await page.getByText('The list has headings').scrollIntoViewIfNeeded();
  await takeScreenshots(page, 'import-small-columns');
});
