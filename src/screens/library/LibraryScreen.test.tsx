import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildBook,
  buildClass,
  buildSubject,
  buildTag,
  USER_ID,
} from '../../../test/recordBuilders';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../../test/renderApp';

const ownClass = buildClass({ name: '4B', gradeLevel: '4', teacherIds: [USER_ID] });
const otherClass = buildClass({ name: '5A', gradeLevel: '5' });
const science = buildSubject({ name: 'Science' });
const matilda = buildBook({ title: 'Matilda', classId: ownClass.id, gradeLevel: '4' });
const holes = buildBook({ title: 'Holes', classId: otherClass.id, createdBy: null });
const volcanoes = buildBook({ title: 'Volcanoes', subjectId: science.id });
const records = {
  classes: [ownClass, otherClass],
  subjects: [science],
  books: [matilda, holes, volcanoes],
  tags: [buildTag({ targetId: matilda.id, state: 'printed' })],
};

function renderLibrary(options: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderApp({ route: ['Library'], records, ...options });
}

function getListedTitles(): string[] {
  return screen
    .queryAllByLabelText(/, (Tagged|Not tagged)$/)
    .map(row => row.props.accessibilityLabel.split(',')[0])
    .sort();
}

function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function chooseOption(buttonName: RegExp, optionName: string): Promise<void> {
  pressButton(buttonName);
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

function searchFor(query: string): void {
  fireEvent.changeText(screen.getByLabelText('Search title, author or ISBN'), query);
}

describe('browsing', () => {
  it('offers to import into an empty library', async () => {
    const app = await renderLibrary({ records: {} });

    pressButton('Import a list');

    expect(app.getCurrentRoute()?.name).toBe('ImportBooks');
  });

  it('searches as the user types', async () => {
    await renderLibrary();

    searchFor('MAT');

    await waitFor(() => expect(getListedTitles()).toEqual(['Matilda']));
  });

  it('clears a search that has no results', async () => {
    await renderLibrary();
    searchFor('zebra');
    await screen.findByText('No books match “zebra”');

    pressButton('Clear filters');

    await waitFor(() => expect(getListedTitles()).toHaveLength(3));
  });

  it('filters by subject', async () => {
    await renderLibrary();

    await chooseOption(/^Subject:/, 'Science');

    expect(getListedTitles()).toEqual(['Volcanoes']);
  });

  it('opens on the untagged books when the route asks for them', async () => {
    await renderLibrary({ role: 'teacher', route: ['Library', { isTagged: false }] });

    expect(getListedTitles()).toEqual(['Holes', 'Volcanoes']);
  });

  it('starts a teacher on their own classes', async () => {
    await renderLibrary({ role: 'teacher' });

    expect(getListedTitles()).toEqual(['Matilda', 'Volcanoes']);
  });

  it("offers a teacher the rest of the school's matches", async () => {
    await renderLibrary({ role: 'teacher' });
    searchFor('holes');

    fireEvent.press(await screen.findByRole('button', { name: 'Show the whole school' }));

    await waitFor(() => expect(getListedTitles()).toEqual(['Holes']));
  });

  it("counts the rest of the school's matches above a teacher's own", async () => {
    await renderLibrary({ role: 'teacher' });

    searchFor('ol');

    expect(await screen.findByText('1 match elsewhere in the school.')).toBeOnTheScreen();
  });

  it('collapses a group', async () => {
    await renderLibrary();
    await chooseOption(/^Sort and group/, 'Subject');
    pressButton('Done');

    fireEvent.press(await screen.findByRole('button', { name: 'No subject, 2 books' }));

    expect(getListedTitles()).toEqual(['Volcanoes']);
  });

  it('lists the books that need a name, but not those being looked up', async () => {
    const missing = buildBook({ title: '9781234567897', isbn: '9781234567897' });
    const pending = buildBook({ title: '9781234567835', isbn: '9781234567835' });
    const books = [volcanoes, missing, { ...pending, isLookupPending: true }];
    await renderLibrary({ records: { ...records, tags: [], books } });

    pressButton('Show');

    expect(getListedTitles()).toEqual(['Needs a name']);
  });
});

describe('selecting', () => {
  it('moves the selected book to a class and its grade', async () => {
    const app = await renderLibrary();
    fireEvent(screen.getByRole('button', { name: /^Matilda/ }), 'longPress');
    pressButton('Move');
    await chooseOption(/^To class/, '5A');

    fireEvent.press(await screen.findByRole('button', { name: 'Move books' }));
    await app.synchronize();

    expect(app.school.listRecords('books', book => book.id === matilda.id)).toMatchObject([
      { classId: otherClass.id, gradeLevel: '5' },
    ]);
  });

  it('selects all of the listed books, and no others, for tags', async () => {
    const app = await renderLibrary({ role: 'teacher' });
    pressButton('Select');
    pressButton('Select all');

    pressButton('Make tags');

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'Templates',
      params: { bookIds: [matilda.id, volcanoes.id] },
    });
  });

  it('deletes the selected books after a confirmation', async () => {
    await renderLibrary();
    pressButton('Select');
    fireEvent.press(screen.getByRole('checkbox', { name: /^Holes/ }));
    fireEvent.press(screen.getByRole('checkbox', { name: /^Matilda/ }));

    pressButton('Delete selected books');
    fireEvent.press(await screen.findByRole('button', { name: 'Delete 2 books' }));

    await waitFor(() => expect(getListedTitles()).toEqual(['Volcanoes']));
  });

  it('ends on Back instead of leaving the library', async () => {
    const app = await renderLibrary();
    pressButton('Select');

    app.goBack();

    expect(screen.getByRole('button', { name: 'Add book' })).toBeOnTheScreen();
  });
});
