import { goOffline, goOnline } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getTextField } from './support/locators';
import { openMenuItem, pressButton } from './support/navigation';

test('an ISBN with a bad check digit blocks saving with an error', async ({
  teacher,
  openDevice,
}) => {
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Library');
  await pressButton(page, 'Add book');

  await getTextField(page, 'ISBN').fill('9780000000001');
  await getTextField(page, 'Title').fill('Moon');
  await pressButton(page, 'Save book');

  await expect(page.getByRole('alert')).toContainText('That ISBN has a mistyped digit');
  await expect(getButton(page, 'Save book')).toBeVisible();
  expect(await teacher.api.listRecords('books')).toEqual([]);
});

test('a typed ISBN is looked up, and the saved book is in the library', async ({
  teacher,
  openDevice,
}) => {
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Library');
  await pressButton(page, 'Add book');

  await getTextField(page, 'ISBN').fill('0-14-250112-3');
  await expect(getTextField(page, 'Title')).toHaveValue('Room on the Broom');
  await pressButton(page, 'Save book');
  await expect(page.getByRole('heading', { name: 'Room on the Broom' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, /^Room on the Broom, Julia Donaldson/)).toBeVisible();
});

test('a book deleted offline loses its draft tag and archives its printed one', async ({
  teacher,
  openDevice,
}) => {
  const book = await teacher.api.saveRecord('books', { title: 'Holes', isbn: '9781234567897' });
  const tag = {
    templateId: 'book-label',
    targetType: 'book',
    targetId: book.id,
    targetLabel: book.title,
    codeType: 'qr',
    codeValue: '9781234567897',
  } as const;
  const printedAt = new Date().toISOString();
  await teacher.api.saveRecords('tags', [tag, { ...tag, state: 'printed', printedAt }]);
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Library');
  await goOffline(page);

  await pressButton(page, /^Holes/);
  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete book');
  await expect(page.getByText(/1 draft tag will be deleted/)).toBeVisible();
  await pressButton(page, 'Delete book');
  await expect(page.getByText('No books yet')).toBeVisible();
  await goOnline(page);

  await expect.poll(() => teacher.api.listRecords('books')).toEqual([]);
  expect(await teacher.api.listRecords('tags')).toMatchObject([{ state: 'archived' }]);
});
