import { screen, userEvent, waitFor } from '@testing-library/react-native';
import {
  buildBook,
  buildClass,
  buildEntry,
  buildPlan,
  buildSlot,
  buildSubject,
} from '../../../test/recordBuilders';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../../test/renderApp';
import { createRecord, createRecords, updateRecord } from '../../store/records/recordActions';

const ISBN = '9780064400558';
const book = buildBook({ isbn: ISBN, copies: 2 });
const classGroup = buildClass({ name: '4B' });
const subject = buildSubject({ name: 'English' });
const references = { classId: classGroup.id, subjectId: subject.id };

async function renderOffline(records?: RenderAppOptions['records']): Promise<RenderedApp> {
  const app = await renderApp({
    records: { books: [book], classes: [classGroup], subjects: [subject], ...records },
    route: ['SyncStatus'],
  });
  await app.setOffline(true);
  return app;
}

async function renderSupersededEdit(): Promise<RenderedApp> {
  const app = await renderOffline();
  app.getStore().dispatch(updateRecord('books', book, { notes: 'Torn cover' }));
  const updatedAt = new Date(Date.now() + 60_000).toISOString();
  app.school.putRecord('books', { ...book, notes: 'Repaired', updatedAt });
  await app.setOffline(false);
  return app;
}

async function renderDuplicateBook(): Promise<RenderedApp> {
  const app = await renderOffline();
  app
    .getStore()
    .dispatch(createRecord('books', { title: 'Web', isbn: ISBN, copies: 3, ...references }));
  await app.setOffline(false);
  return app;
}

async function renderRejectedBooks(): Promise<RenderedApp> {
  const app = await renderOffline({ books: [] });
  app.api.refuseRequests('PUT /books', { status: 409, code: 'conflict' }, 1);
  app.getStore().dispatch(createRecords('books', [{ title: 'Holes' }, { title: 'Wonder' }]));
  await app.setOffline(false);
  return app;
}

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

describe('the sync screen', () => {
  it('lists a waiting change', async () => {
    const app = await renderOffline();

    app.getStore().dispatch(createRecord('books', { title: 'Holes' }));

    expect(await screen.findByText('Holes')).toBeOnTheScreen();
    expect(screen.getByText(/^New book/)).toBeOnTheScreen();
  });

  it('reports repeated server errors', async () => {
    const app = await renderApp({ route: ['SyncStatus'] });
    app.api.refuseRequests('GET /sync', { status: 500, code: 'internal_error' });
    await app.synchronize();
    await app.synchronize();

    await pressButton('Sync now');

    expect(await screen.findByText(/The last \d+ tries failed/)).toBeOnTheScreen();
  });
});

describe('a superseded edit', () => {
  it('shows both versions', async () => {
    await renderSupersededEdit();

    expect(screen.getByText('Torn cover')).toBeOnTheScreen();
    expect(screen.getByText('Repaired')).toBeOnTheScreen();
  });

  it('is sent again as the chosen version', async () => {
    const app = await renderSupersededEdit();
    app.school.putRecord('books', { ...book, notes: 'Repaired' });

    await pressButton('Use my version');

    await waitFor(() => expect(app.school.findRecord('books', book.id)?.notes).toBe('Torn cover'));
  });

  it('is discarded after a confirmation', async () => {
    await renderSupersededEdit();

    await pressButton('Discard');
    await pressButton('Discard change');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });
});

describe('a duplicate ISBN', () => {
  it('shows names instead of ids', async () => {
    await renderDuplicateBook();

    expect(screen.getByText('4B')).toBeOnTheScreen();
  });

  it('adds its copies to the existing book', async () => {
    const { school } = await renderDuplicateBook();

    await pressButton('Add the copies');

    await waitFor(() => expect(school.listRecords('books')).toMatchObject([{ copies: 5 }]));
  });

  it('opens the existing book', async () => {
    const app = await renderDuplicateBook();

    await pressButton('Open the book');

    expect(app.getCurrentRoute()).toMatchObject({ params: { bookId: book.id } });
  });
});

describe('an edit of a deleted plan', () => {
  it('keeps its text selectable and cannot be retried', async () => {
    const plan = buildPlan(references);
    const app = await renderOffline({ plans: [plan] });
    const activities = '<ol><li><p>Read &amp; draw</p></li><li><p>Share</p></li></ol>';
    app.getStore().dispatch(updateRecord('plans', plan, { activities }));
    app.school.deleteRecord('plans', plan.id);

    await app.setOffline(false);

    expect(screen.getByText('1. Read & draw\n2. Share')).toHaveProp('selectable', true);
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });
});

describe('a timetable clash', () => {
  const slot = buildSlot({ day: 1, start: '09:00' });
  const entry = buildEntry({ slotId: slot.id, ...references });

  async function renderClash(): Promise<RenderedApp> {
    const app = await renderOffline({ slots: [slot] });
    app.school.putRecord('entries', entry);
    app
      .getStore()
      .dispatch(createRecord('entries', buildEntry({ slotId: slot.id, ...references })));
    await app.setOffline(false);
    return app;
  }

  it('names the clashing lesson and cannot be retried', async () => {
    await renderClash();

    expect(screen.getByText(/already teaches English with 4B on Monday/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it('can be retried once the period is free', async () => {
    const app = await renderClash();

    app.school.deleteRecord('entries', entry.id);
    await app.synchronize();

    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

describe('several failed changes', () => {
  it('are retried at once', async () => {
    const { school } = await renderRejectedBooks();

    await pressButton('Resolve all');
    await pressButton(/^Retry 2 changes/);

    await waitFor(() => expect(school.listRecords('books')).toHaveLength(2));
  });

  it('are discarded at once', async () => {
    await renderRejectedBooks();

    await pressButton('Resolve all');
    await pressButton('Discard 2 changes');
    await pressButton('Discard all');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
  });
});
