import { fireEvent, screen } from '@testing-library/react-native';
import { buildBook, buildClass, buildSubject } from '../../../test/recordBuilders';
import { renderApp } from '../../../test/renderApp';

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function saveNewClass(name: string) {
  await pressButton('Add class');
  fireEvent.changeText(await screen.findByLabelText('Class name'), name);
  await pressButton('Save class');
}

async function openSubject(name: RegExp) {
  fireEvent.press(screen.getByRole('radio', { name: 'Subjects' }));
  await pressButton(name);
}

it('adds a class with the grade that its name suggests', async () => {
  await renderApp({ route: ['Classes'] });

  await saveNewClass('Year 5');

  expect(await screen.findByRole('button', { name: /^Year 5, Grade 5/ })).toBeOnTheScreen();
});

it('shows a named grade as typed', async () => {
  const classes = [buildClass({ name: 'Owls', gradeLevel: 'Reception' })];

  await renderApp({ route: ['Classes'], records: { classes } });

  expect(await screen.findByRole('button', { name: /^Owls, Reception/ })).toBeOnTheScreen();
});

it('rejects a class name that the school already has', async () => {
  await renderApp({ route: ['Classes'], records: { classes: [buildClass({ name: '4B' })] } });

  await saveNewClass(' 4b ');

  expect(await screen.findByText('Your school already has this class.')).toBeOnTheScreen();
});

it("changes a subject's colour", async () => {
  const subjects = [buildSubject({ name: 'Art', colour: '#4F46E5' })];
  const app = await renderApp({ route: ['Classes'], records: { subjects } });
  await openSubject(/^Art/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Pink' }));
  await pressButton('Save subject');
  await app.synchronize();

  expect(app.school.listRecords('subjects')).toMatchObject([{ colour: '#BE185D' }]);
});

it('moves the books of a deleted subject to the chosen one', async () => {
  const [art, craft] = [buildSubject({ name: 'Art' }), buildSubject({ name: 'Craft' })];
  const records = { subjects: [art, craft], books: [buildBook({ subjectId: art.id })] };
  const app = await renderApp({ route: ['Classes'], records });
  await openSubject(/^Art/);

  await pressButton('Delete subject');
  fireEvent.press(await screen.findByRole('radio', { name: 'Craft' }));
  await pressButton('Move and delete');
  await screen.findByText('Art deleted');

  expect(app.school.listRecords('books')).toMatchObject([{ subjectId: craft.id }]);
});
