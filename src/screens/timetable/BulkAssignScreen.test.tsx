import { screen } from '@testing-library/react-native';
import { USER_ID } from '../../../test/recordBuilders';
import type { RenderedApp } from '../../../test/renderApp';
import {
  buildMathsEntry,
  chooseOption,
  CLASS_3A,
  MONDAY_FIRST,
  MONDAY_SECOND,
  pressButton,
  renderTimetable,
  TUESDAY_FIRST,
} from '../../../test/renderTimetable';

/** Maya Hart is chosen for Maths with 3A, and is busy with 4B in Monday's first period. */
async function renderBulkAssign(): Promise<RenderedApp> {
  const app = await renderTimetable({
    route: ['BulkAssign', { classId: CLASS_3A.id, teacherId: USER_ID }],
    records: { entries: [buildMathsEntry()] },
  });
  await chooseOption('Subject', 'Maths');
  return app;
}

async function listBookedSlotIds(app: RenderedApp): Promise<string[]> {
  await app.synchronize();
  return app.school.listRecords('entries').map(entry => entry.slotId);
}

describe('Quick fill', () => {
  it('adds a lesson for each tapped period', async () => {
    const app = await renderBulkAssign();

    await pressButton('Monday at 08:45 · Free');
    await pressButton('Tuesday at 08:00 · Free');

    expect(await listBookedSlotIds(app)).toEqual([
      MONDAY_FIRST.id,
      MONDAY_SECOND.id,
      TUESDAY_FIRST.id,
    ]);
  });

  it('asks for a missing choice before adding a lesson', async () => {
    await renderTimetable({ route: ['BulkAssign', { classId: CLASS_3A.id, teacherId: USER_ID }] });

    await pressButton('Monday at 08:45 · Free');

    expect(await screen.findByText('Choose a subject.')).toBeOnTheScreen();
  });

  it('names the clash of a busy period', async () => {
    await renderBulkAssign();

    await pressButton('Monday at 08:00 · Busy: Maths with 4B');

    expect(await screen.findByText(/^Maya Hart already teaches Maths with 4B/)).toBeOnTheScreen();
  });

  it('undoes the latest lesson', async () => {
    const app = await renderBulkAssign();
    await pressButton('Monday at 08:45 · Free');
    await pressButton('Tuesday at 08:00 · Free');

    await pressButton('Undo');

    expect(await listBookedSlotIds(app)).toEqual([MONDAY_FIRST.id, MONDAY_SECOND.id]);
  });

  it('empties a period that is tapped again', async () => {
    const app = await renderBulkAssign();
    await pressButton('Monday at 08:45 · Free');

    await pressButton('Monday at 08:45 · Added: Maths with 3A');

    expect(await listBookedSlotIds(app)).toEqual([MONDAY_FIRST.id]);
  });

  it('names the clash when the server refuses an offline lesson', async () => {
    const app = await renderBulkAssign();
    await app.setOffline(true);
    await pressButton('Monday at 08:45 · Free');
    app.school.putRecord('entries', buildMathsEntry({ slotId: MONDAY_SECOND.id }));

    await app.setOffline(false);

    expect(
      await screen.findByText(
        /wasn't saved. Maya Hart already teaches Maths with 4B on Monday at 08:45/,
      ),
    ).toBeOnTheScreen();
  });
});
