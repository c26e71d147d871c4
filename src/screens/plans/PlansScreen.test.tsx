import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildClass, buildMember } from '../../../test/recordBuilders';
import { buildMathsPlan, CLASS_4B, renderPlansApp, TODAY } from '../../../test/renderPlansApp';
import { pressButton, pressRadio } from '../../../test/userActions';
import { addCalendarDays } from '../../domain/calendar';
import type { LessonPlan } from '../../types/records';

function renderList(plans: LessonPlan[]) {
  return renderPlansApp({ route: ['Plans'], records: { plans } });
}

async function chooseAction(title: string, action: string | RegExp) {
  fireEvent(await screen.findByText(title), 'longPress');
  await pressButton(action);
}

describe('Lesson Plans', () => {
  it('lists this week, then later weeks, then earlier ones', async () => {
    await renderList(
      [-7, 0, 7].map(days => buildMathsPlan({ date: addCalendarDays(TODAY, days) })),
    );

    const headings = await screen.findAllByText(/^(This|Next|Last) week$/);

    expect(headings.map(({ props }) => props.children)).toEqual([
      'This week',
      'Next week',
      'Last week',
    ]);
  });

  it('shows the AI requests that are left', async () => {
    await renderList([]);

    expect(await screen.findByText('20 of 20 left today')).toBeOnTheScreen();
  });

  it('names a search without results', async () => {
    await renderList([buildMathsPlan()]);

    fireEvent.changeText(screen.getByLabelText('Search plans'), 'volcano');

    expect(await screen.findByText('No plans match “volcano”')).toBeOnTheScreen();
  });

  it('filters by class', async () => {
    const otherClass = buildClass({ name: '3A' });
    const plans = [buildMathsPlan(), buildMathsPlan({ title: 'Shapes', classId: otherClass.id })];
    await renderPlansApp({ route: ['Plans'], records: { plans, classes: [CLASS_4B, otherClass] } });
    await pressButton('Class: All classes');

    await pressRadio('3A');

    await waitFor(() => expect(screen.queryByText('Fractions')).not.toBeOnTheScreen());
    expect(screen.getByText('Shapes')).toBeOnTheScreen();
  });

  it('marks a ready plan as taught', async () => {
    const plan = buildMathsPlan({ state: 'ready' });
    const { school } = await renderList([plan]);

    await chooseAction('Fractions', 'Mark taught');

    await waitFor(() => expect(school.findRecord('plans', plan.id)?.state).toBe('taught'));
  });

  it('duplicates a plan to the next week as a draft', async () => {
    const { school } = await renderList([
      buildMathsPlan({ state: 'taught', objectives: '<p>Aim</p>' }),
    ]);
    await chooseAction('Fractions', /^Duplicate/);

    await pressButton('Create copy');

    await waitFor(() =>
      expect(school.listRecords('plans')[1]).toMatchObject({
        date: addCalendarDays(TODAY, 7),
        objectives: '<p>Aim</p>',
        state: 'draft',
      }),
    );
  });

  it('creates one copy on a double tap', async () => {
    const app = await renderList([buildMathsPlan()]);
    await chooseAction('Fractions', /^Duplicate/);
    const copyButton = await screen.findByRole('button', { name: 'Create copy' });

    fireEvent.press(copyButton);
    fireEvent.press(copyButton);
    await app.synchronize();

    expect(app.school.listRecords('plans')).toHaveLength(2);
  });

  it('deletes a plan after a confirmation', async () => {
    const { school } = await renderList([buildMathsPlan()]);
    await chooseAction('Fractions', 'Delete plan');

    await pressButton('Delete');

    await waitFor(() => expect(school.listRecords('plans')).toEqual([]));
  });

  it("opens a teacher's plan read-only for an administrator", async () => {
    const teacher = buildMember({ displayName: 'Daniel Osei' });
    const records = { members: [teacher], plans: [buildMathsPlan({ ownerId: teacher.id })] };
    await renderPlansApp({ role: 'admin', route: ['Plans'], records });

    await pressButton(/^Fractions/);

    expect(screen.getByText(/Written by Daniel Osei/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });
});
