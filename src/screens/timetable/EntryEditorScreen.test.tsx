import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  buildMathsEntry,
  chooseOption,
  CLASS_3A,
  DANIEL,
  MONDAY_FIRST,
  pressButton,
  pressRadio,
  renderTimetable,
  TUESDAY_FIRST,
} from '../../../test/renderTimetable';

const entry = buildMathsEntry({ room: 'Hall' });
const slotId = MONDAY_FIRST.id;

describe('adding a lesson beside another', () => {
  function renderNewEntry() {
    return renderTimetable({
      route: ['EntryEditor', { slotId, classId: CLASS_3A.id }],
      records: { entries: [entry] },
    });
  }

  it('asks for the missing choices', async () => {
    await renderNewEntry();

    await pressButton('Save lesson');

    expect(await screen.findByText('Choose a teacher.')).toBeOnTheScreen();
  });

  it('lists free teachers before busy ones', async () => {
    await renderNewEntry();

    await pressButton(/^Teacher/);

    const options = screen.getAllByRole('radio', { name: /, (Free|Busy)/ });
    expect(options[0]).toHaveAccessibleName('Daniel Osei, Free');
    expect(options[1]).toHaveAccessibleName('Maya Hart, Busy: Maths with 4B');
  });

  it('rejects a busy class and names its lesson', async () => {
    await renderNewEntry();
    await chooseOption('Class', '4B, Busy');
    await chooseOption('Subject', 'Maths');
    await chooseOption('Teacher', 'Daniel');

    await pressButton('Save lesson');

    expect(
      await screen.findByText('Not saved. 4B already has Maths with Maya Hart on Monday at 08:00.'),
    ).toBeOnTheScreen();
  });

  it('warns about a room in use, and still saves', async () => {
    const app = await renderNewEntry();
    await chooseOption('Subject', 'Maths');
    await chooseOption('Teacher', 'Daniel');
    await userEvent.paste(screen.getByLabelText('Room'), 'hall');
    expect(screen.getByText('Maths with 4B is also in this room then.')).toBeOnTheScreen();

    await pressButton('Save lesson');

    await app.synchronize();
    expect(app.school.listRecords('entries')).toHaveLength(2);
  });

  it('saves it once on a double tap', async () => {
    const app = await renderNewEntry();
    await chooseOption('Subject', 'Maths');
    await chooseOption('Teacher', 'Daniel');
    const saveButton = screen.getByRole('button', { name: 'Save lesson' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    await screen.findByText('Lesson saved');
    await app.synchronize();
    expect(screen.queryByText(/needs your attention/)).not.toBeOnTheScreen();
  });
});

describe('editing a lesson', () => {
  function renderEntry() {
    return renderTimetable({
      route: ['EntryEditor', { slotId, entryId: entry.id }],
      records: { entries: [entry] },
    });
  }

  it('moves it without overwriting a change from another device', async () => {
    const app = await renderEntry();
    await pressRadio('Day: Tuesday');
    app.school.putRecord('entries', { ...entry, teacherId: DANIEL.id });
    await app.synchronize();

    await pressButton('Save lesson');

    await app.synchronize();
    expect(app.school.findRecord('entries', entry.id)).toMatchObject({
      slotId: TUESDAY_FIRST.id,
      teacherId: DANIEL.id,
    });
  });

  it('removes it', async () => {
    const app = await renderEntry();

    await pressButton('Remove');

    await app.synchronize();
    expect(app.school.listRecords('entries')).toEqual([]);
  });

  it('restores it after a removal', async () => {
    const app = await renderEntry();
    await pressButton('Remove');

    await pressButton('Undo');

    await app.synchronize();
    expect(app.school.listRecords('entries')).toMatchObject([{ slotId, room: 'Hall' }]);
  });

  it('says when another device has deleted it', async () => {
    const app = await renderEntry();

    app.school.deleteRecord('entries', entry.id);
    await app.synchronize();

    expect(screen.getByText('This lesson has been deleted')).toBeOnTheScreen();
  });
});
