import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildBook } from '../../../test/recordBuilders';
import { buildMathsPlan, LESSON, renderPlansApp } from '../../../test/renderPlansApp';
import { pressButton } from '../../../test/userActions';
import type { LessonPlan } from '../../types/records';

async function renderEditor(overrides: Partial<LessonPlan> = {}) {
  const plan = buildMathsPlan(overrides);
  const app = await renderPlansApp({
    route: ['PlanEditor', { planId: plan.id }],
    records: { plans: [plan], books: [buildBook({ title: 'Matilda' })] },
  });
  return { ...app, plan };
}

function changeTitle(title: string) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

async function writeObjectives(html: string) {
  await pressButton(/^Objectives: /);
  fireEvent.changeText(screen.getByPlaceholderText(/What will pupils/), html);
}

describe('Plan Editor', () => {
  it('saves a new plan with its rich text and a usage event', async () => {
    const app = await renderPlansApp({ route: ['PlanEditor', { lesson: LESSON }] });
    changeTitle('Fractions');
    await writeObjectives('<p>Compare halves</p>');
    await pressButton('Done');

    await pressButton('Save as ready');
    await app.synchronize();

    expect(app.school.listRecords('plans')).toMatchObject([
      { ...LESSON, title: 'Fractions', objectives: '<p>Compare halves</p>', state: 'ready' },
    ]);
    expect(app.school.listRecords('events')).toMatchObject([{ type: 'plan_create' }]);
  });

  it('shows an error under each missing field', async () => {
    await renderPlansApp({ route: ['PlanEditor'] });

    await pressButton('Save draft');

    expect(
      screen.getAllByText(/^(Give the plan a title|Choose a (class|subject))\.$/),
    ).toHaveLength(3);
  });

  it('explains a cut-off draft that arrived by sync', async () => {
    await renderEditor({ aiNotice: 'truncated' });

    expect(screen.getByText(/was cut off/)).toBeOnTheScreen();
  });

  it('clears the notice of a cut-off draft on saving', async () => {
    const app = await renderEditor({ aiNotice: 'truncated' });

    await pressButton('Save draft');
    await app.synchronize();

    expect(app.school.findRecord('plans', app.plan.id)?.aiNotice).toBeNull();
  });

  it('links a book from the library', async () => {
    const { school, plan } = await renderEditor();
    await pressButton('Link library books');
    await userEvent.press(await screen.findByRole('checkbox', { name: /Matilda/ }));
    await pressButton('Done');

    await pressButton('Save draft');

    await waitFor(() => expect(school.findRecord('plans', plan.id)?.bookIds).toHaveLength(1));
  });

  it('sends only the changed fields', async () => {
    const app = await renderEditor();
    changeTitle('Halves');

    await pressButton('Save draft');
    await app.synchronize();

    expect(app.api.listRequests('PUT /plans')).toMatchObject([
      { body: { changedFields: ['title'] } },
    ]);
  });

  it('keeps typed text and takes the other fields when a sync arrives', async () => {
    const app = await renderEditor();
    changeTitle('Halves');

    app.school.putRecord('plans', { ...app.plan, title: 'Remote', durationMin: 60 });
    await app.synchronize();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Halves');
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('60');
  });

  it('restores unsaved rich text after the app is killed', async () => {
    const app = await renderEditor();
    await writeObjectives('<p>Compare halves</p>');

    await app.restart();
    app.navigate('Plans');
    await pressButton('Continue');

    expect(screen.getByText('Compare halves')).toBeOnTheScreen();
  });

  it('forgets changes that were discarded', async () => {
    const app = await renderEditor();
    changeTitle('Halves');
    app.goBack();

    await pressButton('Discard');
    await waitFor(() => expect(app.getCurrentRoute()?.name).toBe('Home'));
    app.navigate('PlanEditor', { planId: app.plan.id });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Fractions');
  });

  it('saves an edit of a plan that another device deleted as a new plan', async () => {
    const app = await renderEditor({ objectives: '<p>Aim</p>' });
    changeTitle('Halves');
    app.school.deleteRecord('plans', app.plan.id);
    await app.synchronize();

    await pressButton('Save draft');
    await app.synchronize();

    expect(app.school.listRecords('plans')).toMatchObject([
      { title: 'Halves', objectives: '<p>Aim</p>' },
    ]);
  });

  it('keeps the other fields of a plan that is deleted before the first keystroke', async () => {
    const app = await renderEditor({ activities: '<p>Fold</p>', aiGenerated: true });
    await pressButton(/^Objectives: /);
    app.school.deleteRecord('plans', app.plan.id);
    await app.synchronize();

    fireEvent.changeText(screen.getByPlaceholderText(/What will pupils/), '<p>Aim</p>');
    await pressButton('Done');
    await pressButton('Save draft');
    await app.synchronize();

    expect(app.school.listRecords('plans')).toMatchObject([
      { objectives: '<p>Aim</p>', activities: '<p>Fold</p>', aiGenerated: true },
    ]);
  });

  it('says so when an untouched plan is deleted', async () => {
    const app = await renderEditor();

    app.school.deleteRecord('plans', app.plan.id);
    await app.synchronize();

    expect(screen.getByText('This plan has been deleted')).toBeOnTheScreen();
  });

  it('passes only sanitised HTML to the rich-text editor', async () => {
    await renderEditor({ objectives: '<p onclick="a()">Aim</p><img src="https://a.example">' });

    await pressButton(/^Objectives: /);

    expect(screen.getByPlaceholderText(/What will pupils/)).toHaveDisplayValue('<p>Aim</p>');
  });
});
