import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildBook, buildTag } from '../../../test/recordBuilders';
import { renderApp } from '../../../test/renderApp';
import { chooseOption, pressButton } from '../../../test/userActions';

const book = buildBook({ title: 'Matilda' });
const draft = buildTag({ studentName: 'Zoë Hall', targetId: book.id, targetLabel: 'Old title' });
const printed = buildTag({ studentName: 'Leo Marchetti', state: 'printed' });
const archived = buildTag({ targetType: 'folder', targetLabel: 'Art', state: 'archived' });
const records = { books: [book], tags: [draft, printed, archived] };

function listRowTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: /, (Draft|Printed|Archived)$/ })
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

async function selectAllTags(): Promise<void> {
  await pressButton('Select');
  await pressButton('Select all');
}

describe('the tag list', () => {
  it('puts archived tags last', async () => {
    await renderApp({ records, route: ['Tags'] });

    await waitFor(() => expect(listRowTitles()).toEqual(['Leo Marchetti', 'Zoë Hall', 'Art']));
  });

  it.each(['zoe', 'matilda', draft.codeValue])('finds a tag by %s', async query => {
    await renderApp({ records, route: ['Tags'] });

    fireEvent.changeText(screen.getByLabelText('Search student, title or code'), query);

    await waitFor(() => expect(listRowTitles()).toEqual(['Zoë Hall']));
  });

  it.each([
    [/^Status:/, 'Printed', 'Leo Marchetti'],
    [/^Type:/, 'Folder', 'Art'],
  ])('filters by %s %s', async (chipName, optionName, expectedTitle) => {
    await renderApp({ records, route: ['Tags'] });

    await chooseOption(chipName, optionName);

    await waitFor(() => expect(listRowTitles()).toEqual([expectedTitle]));
  });

  it('starts on the tags of a given book', async () => {
    await renderApp({ records, route: ['Tags', { bookId: book.id }] });

    await waitFor(() => expect(listRowTitles()).toEqual(['Zoë Hall']));
  });

  it('leaves archived tags out of a print', async () => {
    const app = await renderApp({ records, route: ['Tags'] });
    await selectAllTags();

    await pressButton('Print 2 tags');

    expect(app.getCurrentRoute()?.params).toEqual({ tagIds: [printed.id, draft.id] });
  });

  it('archives only the printed tags of a selection', async () => {
    const app = await renderApp({ records, route: ['Tags'] });
    await selectAllTags();
    await pressButton('More');

    await pressButton(/^Archive 1 tag/);

    await screen.findByText('1 tag archived');
    await app.synchronize();
    expect(app.school.listRecords('tags', ({ state }) => state === 'archived')).toHaveLength(2);
  });
});

describe('the tag detail', () => {
  it('restores an archived tag to a draft', async () => {
    const app = await renderApp({ records, route: ['TagDetail', { tagId: archived.id }] });

    await pressButton('Restore');

    await app.synchronize();
    expect(app.school.findRecord('tags', archived.id)?.state).toBe('draft');
  });

  it('deletes the tag after a confirmation', async () => {
    const app = await renderApp({ records, route: ['TagDetail', { tagId: printed.id }] });
    await pressButton('More actions');
    await pressButton('Delete tag');

    await pressButton('Delete');

    await screen.findByText('1 tag deleted');
    await app.synchronize();
    expect(app.school.isDeleted('tags', printed.id)).toBe(true);
  });

  it('opens its book', async () => {
    const app = await renderApp({ records, route: ['TagDetail', { tagId: draft.id }] });

    await pressButton(/^Matilda/);

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'BookDetail',
      params: { bookId: book.id },
    });
  });

  it('says so when another device deletes the tag', async () => {
    const app = await renderApp({ records, route: ['TagDetail', { tagId: draft.id }] });

    app.school.deleteRecord('tags', draft.id);
    await app.synchronize();

    expect(screen.getByText('This tag has been deleted')).toBeOnTheScreen();
  });
});
