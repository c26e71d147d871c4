import { act, screen, waitFor } from '@testing-library/react-native';
import { buildPlan } from '../../../test/recordBuilders';
import type { RenderedApp } from '../../../test/renderApp';
import {
  buildMathsEntry,
  chooseOption,
  CLASS_3A,
  CLASS_4B,
  DANIEL,
  MATHS,
  MONDAY_FIRST,
  pressButton,
  pressRadio,
  renderTimetable,
  TUESDAY_FIRST,
} from '../../../test/renderTimetable';
import type { LocalFile } from '../../platform/FileStorage';

const ownEntry = buildMathsEntry();
const otherEntry = buildMathsEntry({ classId: CLASS_3A.id, teacherId: DANIEL.id });
const entries = [ownEntry, otherEntry];
const plan = buildPlan({
  classId: CLASS_4B.id,
  subjectId: MATHS.id,
  date: '2027-01-11',
  state: 'ready',
});

describe("a teacher's timetable", () => {
  function renderOwnWeek(time?: string) {
    return renderTimetable({
      role: 'teacher',
      route: ['Timetable'],
      time,
      records: { entries, plans: [plan] },
    });
  }

  /** Returns the functions that settle the renderer's pending promise. */
  async function shareAndCancelPdf({ pdf }: RenderedApp['platform']) {
    const settlers = { resolve: (_file: LocalFile) => {}, reject: (_error: Error) => {} };
    pdf.generatePdf.mockReturnValue(
      new Promise((resolve, reject) => Object.assign(settlers, { resolve, reject })),
    );
    await pressButton('Share as PDF');
    await waitFor(() => expect(pdf.generatePdf).toHaveBeenCalled());
    await pressButton('Cancel');
    return settlers;
  }

  it('offers only their own lessons, and no tools', async () => {
    await renderOwnWeek();

    expect(screen.getAllByRole('button', { name: /day at / })).toHaveLength(1);
    expect(screen.queryByRole('button', { name: 'Quick fill' })).not.toBeOnTheScreen();
  });

  it('marks today and the current period', async () => {
    await renderOwnWeek('08:10');

    expect(screen.getByRole('button', { name: 'Monday 11 January, today' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/· Now ·/)).toHaveAccessibleName(/^Monday at 08:00/);
  });

  it("opens a lesson's plan", async () => {
    const app = await renderOwnWeek();

    await pressButton(/Maths with 4B.*Plan ready/);

    expect(app.getCurrentRoute()).toMatchObject({
      name: 'PlanEditor',
      params: { planId: plan.id },
    });
  });

  it("starts a plan for the lesson's date in another week", async () => {
    const app = await renderOwnWeek();
    await pressButton('Next week');
    await pressRadio('Day');

    await pressButton(/Maths.*Add plan/);

    expect(app.getCurrentRoute()?.params).toMatchObject({
      lesson: { date: '2027-01-18', slotId: MONDAY_FIRST.id },
    });
  });

  it('offers a retry when the PDF cannot be made', async () => {
    const { platform } = await renderOwnWeek();
    platform.pdf.generatePdf.mockRejectedValueOnce(new Error('No space left on device'));
    await pressButton('Share as PDF');

    await pressButton('Retry');

    await waitFor(() => expect(platform.shareSheet.shareFile).toHaveBeenCalledTimes(1));
  });

  it('does not share a PDF that was cancelled', async () => {
    const { platform } = await renderOwnWeek();
    const { resolve } = await shareAndCancelPdf(platform);

    await act(async () => resolve(platform.files.createFile('a.pdf', 'application/pdf', '')));

    expect(platform.shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it('does not report the failure of a PDF that was cancelled', async () => {
    const { platform } = await renderOwnWeek();
    const { reject } = await shareAndCancelPdf(platform);

    await act(async () => reject(new Error('No space left on device')));

    expect(screen.queryByText("The PDF couldn't be made.")).not.toBeOnTheScreen();
  });

  it('says so when they have no lessons', async () => {
    await renderTimetable({ role: 'librarian', route: ['Timetable'] });

    expect(screen.getByText('No lessons yet')).toBeOnTheScreen();
  });
});

describe("an administrator's timetable", () => {
  function renderSchoolWeek() {
    return renderTimetable({ route: ['Timetable'], records: { entries } });
  }

  async function copyMondayToTuesday(): Promise<void> {
    await pressButton('Tools');
    await pressButton(/^Copy a day/);
    await pressRadio('To: Tuesday');
    await pressButton('Copy 2 lessons');
  }

  it('lists every class of a period', async () => {
    await renderSchoolWeek();

    await pressButton('Monday at 08:00 · 2 of 2 classes');

    expect(screen.getByRole('button', { name: '3A · Maths, Daniel Osei' })).toBeOnTheScreen();
  });

  it("shows a column per class for the school's day", async () => {
    await renderSchoolWeek();

    await pressRadio('Day');

    expect(
      screen.getAllByRole('button', { name: /^(3A|4B) · Monday at 08:00 · Maths/ }),
    ).toHaveLength(2);
  });

  it("switches to a teacher's week", async () => {
    await renderSchoolWeek();

    await chooseOption('Teacher', 'Daniel Osei');

    expect(screen.getByRole('button', { name: /^Monday at 08:00/ })).toHaveAccessibleName(
      /with 3A/,
    );
  });

  it('returns to the whole school when the shown class is deleted', async () => {
    const app = await renderTimetable({ route: ['Timetable'] });
    await pressRadio('3A');

    app.school.deleteRecord('classes', CLASS_3A.id);
    await app.synchronize();

    expect(screen.getByRole('radio', { name: 'Whole school' })).toBeChecked();
  });

  it('shows a lesson of Quick fill after going back', async () => {
    await renderSchoolWeek();
    await pressRadio('3A');
    await pressButton('Quick fill');
    await chooseOption('Subject', 'Maths');
    await chooseOption('Teacher', 'Daniel');
    await pressButton('Tuesday at 08:00 · Free');

    await pressButton('Done');

    expect(
      await screen.findByRole('button', { name: 'Tuesday at 08:00 · Maths with 3A · Daniel Osei' }),
    ).toBeOnTheScreen();
  });

  it('copies a day', async () => {
    const app = await renderSchoolWeek();

    await copyMondayToTuesday();

    await app.synchronize();
    expect(
      app.school.listRecords('entries', ({ slotId }) => slotId === TUESDAY_FIRST.id),
    ).toHaveLength(2);
  });

  it('undoes a copy', async () => {
    const app = await renderSchoolWeek();
    await copyMondayToTuesday();

    await pressButton('Undo');

    await app.synchronize();
    expect(app.school.listRecords('entries')).toHaveLength(2);
  });
});
