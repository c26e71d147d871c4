import { screen, userEvent } from '@testing-library/react-native';
import {
  buildMathsEntry,
  MONDAY_SECOND,
  pressButton,
  renderTimetable,
  TUESDAY_FIRST,
} from '../../../test/renderTimetable';

const tuesdayEntry = buildMathsEntry({ slotId: TUESDAY_FIRST.id });

function renderGenerator() {
  return renderTimetable({
    route: ['SlotGenerator'],
    records: { entries: [buildMathsEntry(), tuesdayEntry] },
  });
}

function setPeriodLength(text: string): Promise<void> {
  return userEvent.paste(screen.getByLabelText('Period length in minutes'), text);
}

describe('the Slot Generator', () => {
  it('previews the current day with a new period length and marks a shortened period', async () => {
    await renderGenerator();

    await setPeriodLength('60');

    expect(screen.getByText('09:00 to 09:30')).toBeOnTheScreen();
    expect(screen.getByText('Shortened')).toBeOnTheScreen();
  });

  it('shows a limit as an inline error and blocks saving', async () => {
    await renderGenerator();

    await setPeriodLength('121');

    expect(screen.getByText('A period lasts 20 to 120 minutes.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Create periods' })).toBeDisabled();
  });

  it('keeps the lessons when clearing them is declined', async () => {
    const app = await renderGenerator();
    await pressButton(/^Create/);

    await pressButton('Cancel');

    await app.synchronize();
    expect(app.school.listRecords('entries')).toHaveLength(2);
  });

  it('clears only the lessons of the chosen days', async () => {
    const app = await renderGenerator();
    await userEvent.press(screen.getByRole('checkbox', { name: 'Tuesday' }));
    await pressButton(/^Create/);

    await pressButton('Clear 1 lesson');

    await screen.findByRole('button', { name: 'Quick fill' });
    expect(app.school.listRecords('entries')).toMatchObject([{ id: tuesdayEntry.id }]);
  });

  it('asks again when a lesson is added during the confirmation', async () => {
    const app = await renderGenerator();
    await pressButton(/^Create/);
    await screen.findByText('Clear 2 lessons?');
    app.school.putRecord('entries', buildMathsEntry({ slotId: MONDAY_SECOND.id }));

    await pressButton('Clear 2 lessons');

    expect(await screen.findByText('Clear 3 lessons?')).toBeOnTheScreen();
  });

  it('says that saving needs a connection', async () => {
    const app = await renderGenerator();

    await app.setOffline(true);

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Create/ })).toBeDisabled();
  });

  it('is closed to a teacher', async () => {
    await renderTimetable({ role: 'teacher', route: ['SlotGenerator'] });

    expect(screen.getByText('Only an administrator can change the timetable.')).toBeOnTheScreen();
  });
});
