import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { goOffline } from '../support/device';
import { expect, test } from '../support/fixtures';
import { getButton, getTextField } from '../support/locators';
import { openMenuItem, pressButton } from '../support/navigation';
import { takeScreenshots } from '../support/screenshots';

const SEARCH_LABEL = 'Search title, author or ISBN';

test('library', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.maya);
  await openMenuItem(page, 'Library');
  await expect(getButton(page, 'Select')).toBeVisible();
  await takeScreenshots(page, 'library-list');

  await getTextField(page, SEARCH_LABEL).fill('moon');
  await expect(getButton(page, 'Show the whole school')).toBeVisible();
  await takeScreenshots(page, 'library-other-classes');

  await pressButton(page, 'Clear search');
  await pressButton(page, /^Sort and group/);
  await page.getByRole('radio', { name: 'Subject' }).click();
  await takeScreenshots(page, 'library-sort');

  await pressButton(page, 'Done');
  await pressButton(page, 'Select');
  await page.getByRole('checkbox').first().click();
  await takeScreenshots(page, 'library-grouped-selection');

  await pressButton(page, 'Move');
  await expect(getButton(page, 'Move books')).toBeVisible();
  await takeScreenshots(page, 'library-move');
});

test('book', async ({ openDevice }) => {
  const page = await openDevice(TEST_LOGINS.maya);
  await openMenuItem(page, 'Library');
  await getTextField(page, SEARCH_LABEL).fill('charlotte');
  await pressButton(page, /^Charlotte/);
  await expect(getButton(page, 'Edit')).toBeVisible();
  await takeScreenshots(page, 'book-detail');

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete book');
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await takeScreenshots(page, 'book-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Edit');
  await expect(getButton(page, 'Save book')).toBeVisible();
  await takeScreenshots(page, 'book-edit');
});

test('first book', async ({ teacher, openDevice }) => {
  const page = await openDevice(teacher);
  await openMenuItem(page, 'Library');
  await takeScreenshots(page, 'library-empty');

  await pressButton(page, 'Add book');
  await getTextField(page, 'ISBN').fill('078073004508');
  await pressButton(page, 'Save book');
  await expect(page.getByText(/ISBN printed inside/)).toBeVisible();
  await takeScreenshots(page, 'book-add-errors');

  await getTextField(page, 'ISBN').fill('9780142501122');
  await expect(getTextField(page, 'Title')).toHaveValue('Room on the Broom');
  await takeScreenshots(page, 'book-add-found');

  await teacher.api.saveRecord('books', { title: 'Room on the Broom', isbn: '9780142501122' });
  await pressButton(page, 'Open it');
  await expect(getButton(page, 'Add 1 copy')).toBeVisible();
  await takeScreenshots(page, 'book-duplicate');
});

test('long names on a narrow phone', async ({ admin, openDevice }) => {
  const { api } = admin;
  const classGroup = await api.saveRecord('classes', {
    name: 'Upper Juniors (Kingfishers)',
    gradeLevel: 'Years 5 and 6',
  });
  const subject = await api.saveRecord('subjects', {
    name: 'Design and Technology',
    colour: '#0F766E',
  });
  const book = await api.saveRecord('books', {
    title: 'Alexander and the Terrible, Horrible, No Good, Very Bad Day: Anniversary Edition',
    author: 'Judith Viorst, with illustrations by Ray Cruz',
    isbn: '9780689711732',
    classId: classGroup.id,
    subjectId: subject.id,
    gradeLevel: classGroup.gradeLevel,
    copies: 1200,
    notes: 'Top shelf of the reading corner. Two copies have loose pages.',
  });
  await api.saveRecord('books', { title: '9781234567897', isbn: '9781234567897' });
  const page = await openDevice(admin, { viewport: { width: 320, height: 640 } });
  await openMenuItem(page, 'Library');
  await takeScreenshots(page, 'library-narrow');

  await pressButton(page, /^Alexander/);
  await expect(getButton(page, 'Edit')).toBeVisible();
  await takeScreenshots(page, 'book-detail-narrow');

  await api.request('DELETE', `/books/${book.id}`);
  await expect(page.getByText('This book has been deleted')).toBeVisible();
  await takeScreenshots(page, 'book-not-found-narrow');

  await pressButton(page, 'Go back');
  await goOffline(page);
  await getTextField(page, SEARCH_LABEL).fill('zebra');
  await takeScreenshots(page, 'library-no-results-offline-narrow');

  await pressButton(page, 'Clear filters');
  await pressButton(page, /^Needs a name/);
  await expect(getButton(page, 'Save book')).toBeVisible();
  await takeScreenshots(page, 'book-name-offline-narrow');
});
